from collections import Counter

import pytest
from fastapi.testclient import TestClient

from tests.auth.requests import get_current_user, log_in
from tests.helpers import get_refusal, run_concurrently


def test_login_returns_a_working_access_token(anonymous_client, admin, tokens):
    assert get_current_user(anonymous_client, tokens).json() == tokens["user"]
    assert tokens["user"]["id"] == str(admin.id)


def test_tokens_must_not_be_cached(anonymous_client, admin):
    assert log_in(anonymous_client, admin.email).headers["Cache-Control"] == "no-store"


def test_email_ignores_case_and_surrounding_spaces(anonymous_client, admin):
    assert log_in(anonymous_client, f" {admin.email.upper()} ").status_code == 200


def test_unknown_email_and_wrong_password_get_the_same_response(anonymous_client, admin):
    wrong_password = log_in(anonymous_client, admin.email, "wrong")
    unknown_email = log_in(anonymous_client, "nobody@example.com")

    assert get_refusal(wrong_password) == (401, "invalidCredentials", None)
    assert unknown_email.json() == wrong_password.json()


@pytest.mark.parametrize("token", ["a.b.c", "unknown-terminal-token"])
def test_invalid_bearer_token_is_refused(anonymous_client, token):
    response = get_current_user(anonymous_client, {"accessToken": token})

    assert get_refusal(response) == (401, "invalidToken", None)


def test_successful_logins_are_not_throttled(anonymous_client, admin):
    assert {log_in(anonymous_client, admin.email).status_code for _ in range(12)} == {200}


def test_parallel_guesses_cannot_exceed_the_limit(anonymous_client, admin):
    responses = run_concurrently(*[lambda: log_in(anonymous_client, admin.email, "wrong")] * 13)

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 3}


class TestAfterTenFailures:
    @pytest.fixture(autouse=True)
    def fail_ten_logins(self, anonymous_client, admin):
        for _ in range(10):
            log_in(anonymous_client, admin.email, "wrong")

    def test_correct_password_is_refused_with_a_retry_time(self, anonymous_client, admin, clock):
        clock.advance_time(minutes=5)

        response = log_in(anonymous_client, admin.email)

        assert get_refusal(response) == (429, "tooManyAttempts", None)
        assert response.headers["Retry-After"] == "600"

    def test_lockout_ends_after_15_minutes(self, anonymous_client, admin, clock):
        clock.advance_time(minutes=15)

        assert log_in(anonymous_client, admin.email).status_code == 200

    def test_other_accounts_can_log_in(self, anonymous_client, receptionist):
        assert log_in(anonymous_client, receptionist.email).status_code == 200

    def test_owner_can_log_in_from_another_address(self, http_api, admin):
        other_client = TestClient(http_api, client=("192.0.2.7", 1234))

        assert log_in(other_client, admin.email).status_code == 200
