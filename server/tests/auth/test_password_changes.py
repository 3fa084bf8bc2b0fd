import re

import pytest
from click.testing import CliRunner

from app import cli
from harness.processes import build_environment
from harness.samples import PASSWORD
from tests.auth.requests import get_current_user, log_in
from tests.helpers import get_refusal

NEW_PASSWORD = "a different password"
INVALID_RESET_CODE = (422, "invalidResetCode", "resetCode")


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.post("/auth/change-password", json=body)


def request_reset_code(client, email):
    return client.post("/auth/forgot-password", json={"email": email})


class TestChangePassword:
    def test_replaces_the_password(self, admin_client, anonymous_client, admin):
        change_password(admin_client)

        assert log_in(anonymous_client, admin.email, NEW_PASSWORD).status_code == 200
        assert log_in(anonymous_client, admin.email).status_code == 401

    def test_signs_out_other_devices_only(self, admin_client, anonymous_client, tokens):
        change_password(admin_client)

        assert admin_client.get("/users/me").status_code == 200
        assert get_current_user(anonymous_client, tokens).status_code == 401

    def test_wrong_current_password_is_a_field_error(self, admin_client):
        response = change_password(admin_client, "wrong")

        assert get_refusal(response) == (422, "wrongPassword", "currentPassword")


class TestResetByCode:
    @pytest.fixture
    def reset_code(self, anonymous_client, admin, factory):
        request_reset_code(anonymous_client, admin.email)
        [(recipient, message)] = factory.list_outbox_messages()
        assert recipient == admin.email
        return re.search(r"\d{6}", message.get_body(["plain"]).get_content()).group()

    @pytest.fixture
    def redeem_code(self, anonymous_client, admin):
        body = {"email": admin.email, "newPassword": NEW_PASSWORD}
        return lambda code: anonymous_client.post(
            "/auth/reset-password", json=body | {"resetCode": code}
        )

    def test_replaces_the_password(self, anonymous_client, admin, reset_code, redeem_code):
        redeem_code(f"{reset_code[:3]} {reset_code[3:]}")

        assert log_in(anonymous_client, admin.email, NEW_PASSWORD).status_code == 200

    def test_signs_in_this_device_only(self, anonymous_client, tokens, reset_code, redeem_code):
        new_tokens = redeem_code(reset_code).json()

        assert get_current_user(anonymous_client, new_tokens).status_code == 200
        assert get_current_user(anonymous_client, tokens).status_code == 401

    def test_code_works_once(self, reset_code, redeem_code):
        redeem_code(reset_code)

        assert get_refusal(redeem_code(reset_code)) == INVALID_RESET_CODE

    def test_code_expires_after_15_minutes(self, reset_code, redeem_code, clock):
        clock.advance_time(minutes=15)

        assert get_refusal(redeem_code(reset_code)) == INVALID_RESET_CODE

    def test_five_wrong_codes_lock_out_the_correct_one(self, reset_code, redeem_code):
        for _ in range(5):
            assert get_refusal(redeem_code("wrong")) == INVALID_RESET_CODE

        assert redeem_code(reset_code).status_code == 429

    def test_unknown_email_succeeds_without_sending(self, anonymous_client, factory):
        assert request_reset_code(anonymous_client, "nobody@example.com").status_code == 204
        assert factory.list_outbox_messages() == []

    def test_requests_are_throttled(self, anonymous_client, admin):
        statuses = [request_reset_code(anonymous_client, admin.email).status_code for _ in range(6)]

        assert statuses == [204] * 5 + [429]

    def test_server_without_smtp_says_so(self, anonymous_client, admin, settings):
        settings.smtp_host = None

        response = request_reset_code(anonymous_client, admin.email)

        assert get_refusal(response) == (409, "mailUnavailable", None)


class TestResetCommand:
    @pytest.fixture
    def run_command(self, settings, runtime):
        runner = CliRunner(env=build_environment(settings))
        return lambda email, password: runner.invoke(
            cli.main, ["reset-password", email], input=f"{password}\n" * 2
        )

    def test_replaces_the_password(self, run_command, anonymous_client, admin):
        run_command(admin.email.upper(), NEW_PASSWORD)

        assert log_in(anonymous_client, admin.email, NEW_PASSWORD).status_code == 200

    def test_names_an_unknown_email(self, run_command):
        result = run_command("nobody@example.com", NEW_PASSWORD)

        assert result.exit_code == 1
        assert "'nobody@example.com'" in result.output

    def test_refuses_a_short_password(self, run_command, admin):
        result = run_command(admin.email, "short")

        assert result.exit_code == 1
        assert "at least 8 characters" in result.output
