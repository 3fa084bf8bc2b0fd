import pytest

from app.audit.models import AuditEntry
from app.terminals.code_suffix import format_code_suffix
from app.terminals.models import Terminal
from harness.samples import PIN_HASH
from harness.site_driver import build_auth_headers
from tests.helpers import run_concurrently


@pytest.fixture
def post_terminal(admin_client, site):
    def send_request(**overrides):
        body = {"siteId": str(site.id), "label": "Lobby", "adminPinHash": PIN_HASH}
        return admin_client.post("/terminals", json=body | overrides)

    return send_request


def test_the_returned_token_reads_the_kiosk_data(post_terminal, anonymous_client, site):
    pairing = post_terminal().json()

    response = anonymous_client.get(
        f"/sites/{site.id}/kiosk-data",
        headers=build_auth_headers(pairing["terminalToken"]),
    )

    assert response.json()["terminal"]["id"] == pairing["terminal"]["id"]


def test_the_token_is_stored_only_as_a_hash(post_terminal, factory):
    token = post_terminal().json()["terminalToken"]

    [terminal] = factory.list_rows(Terminal)
    assert token not in terminal.model_dump_json()


@pytest.mark.parametrize(
    ("field", "value"), [("label", " "), ("label", "x" * 61), ("adminPinHash", "123456")]
)
def test_invalid_input_names_its_field(post_terminal, field, value):
    response = post_terminal(**{field: value})

    assert (response.status_code, response.json()["field"]) == (422, field)


def test_the_suffix_of_a_revoked_terminal_is_not_reused(post_terminal, admin_client):
    first = post_terminal().json()["terminal"]
    admin_client.delete(f"/terminals/{first['id']}")

    second = post_terminal().json()["terminal"]

    assert [first["codeSuffix"], second["codeSuffix"]] == ["A", "B"]


def test_concurrent_pairings_get_different_suffixes(post_terminal):
    responses = run_concurrently(*[post_terminal] * 6)

    assert {response.json()["terminal"]["codeSuffix"] for response in responses} == set("ABCDEF")


def test_suffixes_stay_unique_beyond_one_letter():
    suffixes = [format_code_suffix(index) for index in range(5000)]

    assert suffixes[23:26] == ["Z", "AA", "AB"]
    assert len(set(suffixes)) == len(suffixes)


def test_pairing_again_revokes_the_replaced_terminal(post_terminal, factory, terminal, clock):
    post_terminal(replacedTerminalId=str(terminal.id))

    assert factory.reload_row(terminal).revoked_at == clock.now


def test_pairing_cannot_revoke_another_organisations_terminal(post_terminal, factory, other_site):
    other_terminal = factory.create_terminal(other_site)

    response = post_terminal(replacedTerminalId=str(other_terminal.id))

    assert response.status_code == 201
    assert factory.reload_row(other_terminal).revoked_at is None


def test_pairing_is_audited(post_terminal, factory):
    post_terminal()

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.subject_name) == ("terminalPaired", "Lobby")
