import base64

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event

from app.core.body_limit import MAX_JSON_BYTES, MAX_MULTIPART_BYTES
from app.core.runtime import Runtime
from app.main import create_app
from harness.processes import create_settings, find_free_port
from tests.helpers import get_refusal


@pytest.fixture
def patch_site(admin_client, site):
    return lambda content: admin_client.patch(
        f"/sites/{site.id}", content=content, headers={"Content-Type": "application/json"}
    )


def test_validation_error_names_the_parameter_and_its_value(patch_site):
    assert patch_site('{"matchThreshold": 0.5}').json() == {
        "code": "validationFailed",
        "detail": "matchThreshold: Input should be greater than or equal to 0.6 (got 0.5)",
        "field": "matchThreshold",
    }


@pytest.mark.parametrize(
    ("content", "field"),
    [
        (r'{"name": "a\u0000b"}', "name"),
        (r'{"name": "a\ud800b"}', "name"),
        ('{"matchThreshold": NaN}', "matchThreshold"),
        ('{"name": ', None),
        ("[]", None),
    ],
)
def test_value_that_cannot_be_stored_is_a_validation_error(patch_site, content, field):
    assert get_refusal(patch_site(content)) == (422, "validationFailed", field)


def test_missing_field_does_not_echo_the_body(anonymous_client):
    response = anonymous_client.post("/auth/login", json={"password": "my secret"})

    assert get_refusal(response) == (422, "validationFailed", "email")
    assert "my secret" not in response.text


def test_oversized_json_body_is_refused(patch_site):
    assert get_refusal(patch_site(b" " * (MAX_JSON_BYTES + 1))) == (413, "payloadTooLarge", None)


def test_oversized_body_without_content_length_is_refused(patch_site):
    chunks = iter([b" " * MAX_JSON_BYTES, b"{}"])

    assert get_refusal(patch_site(chunks)) == (413, "payloadTooLarge", None)


def test_oversized_multipart_body_is_refused(terminal_client):
    response = terminal_client.post("/photos", files={"file": bytes(MAX_MULTIPART_BYTES)})

    assert get_refusal(response) == (413, "payloadTooLarge", None)


def test_unknown_route_has_the_error_format(anonymous_client):
    assert get_refusal(anonymous_client.get("/unknown")) == (404, "notFound", None)


@pytest.mark.parametrize("cursor", ["!", "é", base64.b64encode(b"9" * 30).decode()])
def test_invalid_cursor_is_a_field_error(admin_client, cursor):
    response = admin_client.get("/audit-entries", params={"cursor": cursor})

    assert get_refusal(response) == (422, "invalidCursor", "cursor")


def test_health_is_ok_when_the_database_answers(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_server_starts_without_the_database_and_answers_503(tmp_path):
    settings = create_settings(f"postgresql://127.0.0.1:{find_free_port()}/lintel", tmp_path)

    with TestClient(create_app(Runtime(settings))) as client:
        assert get_refusal(client.get("/health")) == (503, "serviceUnavailable", None)


def test_failed_commit_is_not_reported_as_a_success(patch_site, runtime, events, factory, site):
    def close_connection(connection):
        connection.connection.driver_connection.close()

    event.listen(runtime.engine, "commit", close_connection, once=True)

    assert get_refusal(patch_site('{"name": "Renamed"}')) == (503, "serviceUnavailable", None)
    assert factory.reload_row(site).name == site.name
    assert events == []
