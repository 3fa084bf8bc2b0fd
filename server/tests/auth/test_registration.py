import pytest

from app.auth.registration import get_setup_code
from app.main import log_setup_code
from app.sites.models import Organisation
from harness.samples import PASSWORD
from tests.auth.requests import get_current_user, log_in
from tests.helpers import get_refusal, run_concurrently


def register_admin(client, **overrides):
    body = {"name": "Ada", "email": "ada@example.com", "password": PASSWORD}
    return client.post("/auth/register", json=body | overrides)


class TestFirstAccount:
    def test_status_asks_for_the_setup_code(self, anonymous_client):
        status = anonymous_client.get("/auth/registration").json()

        assert status == {"isOpen": True, "requiresSetupCode": True}

    def test_logged_setup_code_creates_a_signed_in_admin(self, anonymous_client, runtime, caplog):
        log_setup_code(runtime)

        response = register_admin(anonymous_client, setupCode=caplog.messages[0].split()[-1])

        assert get_current_user(anonymous_client, response.json()).json()["role"] == "admin"

    def test_setup_code_ignores_case_and_separators(self, anonymous_client, settings):
        typed_code = get_setup_code(settings).lower().replace("-", " ")

        assert register_admin(anonymous_client, setupCode=typed_code).status_code == 201

    @pytest.mark.parametrize("setup_code", [None, "", "0000-0000-0000", "código"])
    def test_wrong_setup_code_is_refused(self, anonymous_client, setup_code):
        response = register_admin(anonymous_client, setupCode=setup_code)

        assert get_refusal(response) == (403, "invalidSetupCode", "setupCode")

    def test_wrong_setup_codes_are_throttled(self, anonymous_client):
        statuses = [register_admin(anonymous_client, setupCode="0").status_code for _ in range(11)]

        assert statuses == [403] * 10 + [429]

    def test_concurrent_registrations_create_one_account(self, anonymous_client, settings):
        code = get_setup_code(settings)

        responses = run_concurrently(
            lambda: register_admin(anonymous_client, setupCode=code),
            lambda: register_admin(anonymous_client, setupCode=code, email="bo@example.com"),
        )

        assert sorted(response.status_code for response in responses) == [201, 403]

    def test_registration_closes_once_an_account_exists(self, anonymous_client, settings, admin):
        response = register_admin(anonymous_client, setupCode=get_setup_code(settings))

        assert get_refusal(response) == (403, "registrationClosed", None)

    def test_setup_code_is_not_logged_once_an_account_exists(self, runtime, admin, caplog):
        log_setup_code(runtime)

        assert caplog.messages == []


class TestOpenRegistration:
    @pytest.fixture(autouse=True)
    def allow_registration(self, settings):
        settings.allow_registration = True

    def test_each_account_gets_its_own_organisation(self, anonymous_client, admin):
        user = register_admin(anonymous_client).json()["user"]

        assert user["organisationId"] != str(admin.organisation_id)

    def test_duplicate_email_creates_nothing(self, anonymous_client, admin, factory):
        response = register_admin(anonymous_client, email=admin.email.upper())

        assert get_refusal(response) == (409, "emailTaken", "email")
        assert len(factory.list_rows(Organisation)) == 1

    @pytest.mark.parametrize("password", ["7 chars", "x" * 129])
    def test_invalid_password_is_refused_without_being_echoed(self, anonymous_client, password):
        response = register_admin(anonymous_client, password=password)

        assert get_refusal(response) == (422, "validationFailed", "password")
        assert password[:7] not in response.text

    def test_password_is_not_truncated_at_72_bytes(self, anonymous_client):
        register_admin(anonymous_client, password="x" * 72 + "a")

        assert log_in(anonymous_client, "ada@example.com", "x" * 72 + "b").status_code == 401

    def test_password_ignores_unicode_composition(self, anonymous_client):
        register_admin(anonymous_client, password="contrase\u00f1a")

        assert log_in(anonymous_client, "ada@example.com", "contrasen\u0303a").status_code == 200
