from app.auth.models import AttemptCounter, LoginSession
from app.auth.tasks import delete_expired_credentials
from tests.auth.requests import get_current_user, log_in, refresh_tokens
from tests.helpers import get_refusal

INVALID_REFRESH_TOKEN = (401, "invalidRefreshToken", None)


def test_access_token_expires_after_15_minutes(anonymous_client, tokens, clock):
    clock.advance_time(minutes=15)

    assert get_refusal(get_current_user(anonymous_client, tokens)) == (401, "tokenExpired", None)


def test_refresh_replaces_both_tokens(anonymous_client, tokens, clock):
    clock.advance_time(hours=1)

    new_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert get_current_user(anonymous_client, new_tokens).status_code == 200


def test_retry_after_a_lost_response_returns_the_same_successor(anonymous_client, tokens, clock):
    lost_tokens = refresh_tokens(anonymous_client, tokens).json()
    clock.advance_time(days=2)

    retried_tokens = refresh_tokens(anonymous_client, tokens).json()

    assert retried_tokens["refreshToken"] == lost_tokens["refreshToken"]
    assert refresh_tokens(anonymous_client, retried_tokens).status_code == 200


def test_token_is_refused_once_its_successor_was_used(anonymous_client, tokens):
    refresh_tokens(anonymous_client, refresh_tokens(anonymous_client, tokens).json())

    assert get_refusal(refresh_tokens(anonymous_client, tokens)) == INVALID_REFRESH_TOKEN


def test_refresh_token_expires_after_30_days(anonymous_client, tokens, clock):
    clock.advance_time(days=30)

    assert get_refusal(refresh_tokens(anonymous_client, tokens)) == INVALID_REFRESH_TOKEN


def test_refresh_token_is_stored_hashed(tokens, factory):
    [login_session] = factory.list_rows(LoginSession)

    assert tokens["refreshToken"] not in login_session.model_dump_json()


def test_logout_invalidates_both_tokens(anonymous_client, tokens):
    anonymous_client.post("/auth/logout", json=tokens)

    assert get_refusal(refresh_tokens(anonymous_client, tokens)) == INVALID_REFRESH_TOKEN
    assert get_current_user(anonymous_client, tokens).status_code == 401


def test_logout_keeps_other_devices_signed_in(anonymous_client, admin, tokens):
    anonymous_client.post("/auth/logout", json=log_in(anonymous_client, admin.email).json())

    assert get_current_user(anonymous_client, tokens).status_code == 200


def test_sweep_deletes_only_expired_rows(tokens, runtime, clock, factory):
    clock.advance_time(days=1)

    delete_expired_credentials(runtime)

    assert factory.list_rows(AttemptCounter) == []
    assert len(factory.list_rows(LoginSession)) == 1
