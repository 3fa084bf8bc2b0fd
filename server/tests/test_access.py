"""Every route for every kind of caller. live/test_sockets.py covers the socket events."""

from typing import NamedTuple

import pytest
from sqlalchemy import text
from sqlmodel import SQLModel

from app.auth import passwords
from harness.access_table import ACCESS_TABLE, PUBLIC, Scope
from harness.route_examples import EXAMPLES, send_example
from harness.site_driver import SiteDriver, build_auth_headers

SUCCESS = "2xx"


class Caller(NamedTuple):
    token: str | None
    role: str | None
    is_foreign: bool = False


@pytest.fixture
def site_driver(anonymous_client, runtime, settings, monkeypatch):
    settings.allow_registration = True
    # These tests create hundreds of accounts, and hashing is not their subject.
    fast_context = passwords.password_context.copy(bcrypt_sha256__rounds=4)
    monkeypatch.setattr(passwords, "password_context", fast_context)
    return SiteDriver(anonymous_client, runtime)


@pytest.fixture
def callers(site_driver):
    site = site_driver
    admin_headers = build_auth_headers(site.admin_token)
    revoked_pairing = site.pair_terminal()
    site.client.delete(f"/terminals/{revoked_pairing['terminal']['id']}", headers=admin_headers)
    removed_login = site.log_in(site.create_user("admin"))
    site.client.delete(f"/users/{removed_login['user']['id']}", headers=admin_headers)
    second_site_pairing = site.pair_terminal(site.create_site())
    other_organisation = SiteDriver(site.client, site.runtime)
    return {
        "anonymous": Caller(None, None),
        "revoked terminal": Caller(revoked_pairing["terminalToken"], None),
        "removed user": Caller(removed_login["accessToken"], None),
        "another site's terminal": Caller(second_site_pairing["terminalToken"], "terminal", True),
        "another organisation's admin": Caller(other_organisation.admin_token, "admin", True),
        "terminal": Caller(site.terminal_token, "terminal"),
        "receptionist": Caller(site.log_in(site.create_user())["accessToken"], "receptionist"),
        "admin": Caller(site.admin_token, "admin"),
    }


def get_expected_status(rule, caller):
    if rule.roles == PUBLIC:
        return SUCCESS
    if caller.role is None:
        return 401
    if caller.role not in rule.roles:
        return 403
    return 404 if caller.is_foreign and rule.scope == Scope.RECORD else SUCCESS


def read_site_rows(site):
    statement = " UNION ALL ".join(
        f"SELECT {table.name}::text FROM {table.name} WHERE site_id = :site_id"
        for table in SQLModel.metadata.sorted_tables
        if "site_id" in table.columns
    )
    with site.runtime.engine.connect() as connection:
        return set(connection.scalars(text(statement), {"site_id": site.site_id}))


def test_table_covers_every_route(http_api):
    paths = http_api.openapi()["paths"]

    assert set(ACCESS_TABLE) == {
        f"{method.upper()} {path}" for path in paths for method in paths[path]
    }


@pytest.mark.parametrize("route", ACCESS_TABLE)
def test_route_admits_only_its_roles_and_tenant(route, site_driver, callers):
    statuses = {}
    for name, caller in callers.items():
        example = EXAMPLES[route](site_driver)
        response = send_example(site_driver.client, route, example, caller.token)
        statuses[name] = SUCCESS if response.is_success else response.status_code

    rule = ACCESS_TABLE[route]
    assert statuses == {name: get_expected_status(rule, caller) for name, caller in callers.items()}


@pytest.mark.parametrize(
    "route",
    [route for route, rule in ACCESS_TABLE.items() if rule.roles and rule.scope == Scope.CALLER],
)
def test_foreign_caller_neither_reads_nor_changes_the_site(route, site_driver, callers):
    example = EXAMPLES[route](site_driver)
    rows_before = read_site_rows(site_driver)

    for caller in callers.values():
        if caller.is_foreign:
            response = send_example(site_driver.client, route, example, caller.token)
            assert site_driver.site_id not in response.text
            assert site_driver.admin["id"] not in response.text

    assert read_site_rows(site_driver) == rows_before
