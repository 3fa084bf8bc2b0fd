import pytest

from tests.auth.requests import log_in


@pytest.fixture
def tokens(anonymous_client, admin):
    return log_in(anonymous_client, admin.email).json()
