import random
from contextlib import ExitStack

import pytest
from sqlmodel import Session, update

from app.core.pagination import decode_cursor, encode_cursor
from app.employees.models import Employee
from app.sync.cursor import CURSOR_ADAPTER, Snapshot
from harness.processes import wait_until


def rename_employee(session, employee, name):
    session.exec(update(Employee).where(Employee.id == employee.id).values(name=name))


def read_names(feed):
    return sorted(employee["name"] for employee in feed.read_round("employees"))


@pytest.fixture
def employees(factory, site, monkeypatch):
    """Five employees in page order, with two to a page."""
    monkeypatch.setattr("app.sync.kiosk_data.EMPLOYEE_PAGE_SIZE", 2)
    return sorted((factory.create_employee(site) for _ in range(5)), key=lambda row: row.id)


def test_a_full_sync_sends_each_row_once(kiosk_feed, employees):
    assert read_names(kiosk_feed) == sorted(employee.name for employee in employees)


@pytest.mark.usefixtures("employees")
def test_only_the_first_page_of_a_full_sync_has_the_count(kiosk_feed):
    counts = [kiosk_feed.read_page()["fullSyncCount"] for _ in range(4)]

    assert counts == [5, None, None, None]


@pytest.mark.usefixtures("employees")
def test_a_refresh_without_changes_is_empty(kiosk_feed):
    read_names(kiosk_feed)

    assert read_names(kiosk_feed) == []


def test_a_change_that_commits_after_a_later_one_is_sent(kiosk_feed, employees, runtime):
    read_names(kiosk_feed)

    with runtime.open_transaction() as slow_session:
        rename_employee(slow_session, employees[0], "Slow")
        with runtime.open_transaction() as fast_session:
            rename_employee(fast_session, employees[1], "Fast")
        assert read_names(kiosk_feed) == ["Fast"]
        assert read_names(kiosk_feed) == []

    assert read_names(kiosk_feed) == ["Slow"]


def test_a_change_to_a_page_already_read_is_sent_in_the_next_round(kiosk_feed, employees, runtime):
    kiosk_feed.read_page()
    with runtime.open_transaction() as session:
        rename_employee(session, employees[0], "Renamed")
    read_names(kiosk_feed)

    assert read_names(kiosk_feed) == ["Renamed"]


@pytest.mark.parametrize("max_running_id_count", [1, 100])
def test_a_replica_converges_under_interleaved_writes_commits_and_pages(
    kiosk_feed, employees, runtime, factory, monkeypatch, max_running_id_count
):
    monkeypatch.setattr("app.sync.cursor.MAX_RUNNING_ID_COUNT", max_running_id_count)
    generator = random.Random(max_running_id_count)
    received_rows = []
    with ExitStack() as stack:
        sessions = [stack.enter_context(Session(runtime.engine)) for _ in employees]
        for step_index in range(120):
            session, employee = generator.choice(list(zip(sessions, employees, strict=True)))
            match generator.choice(["write", "commit", "read"]):
                case "write":
                    rename_employee(session, employee, f"Name {step_index}")
                case "commit":
                    session.commit()
                case "read":
                    received_rows += kiosk_feed.read_page()["employees"]
    expected_names = {str(row.id): row.name for row in factory.list_rows(Employee)}

    def has_converged():
        received_rows.extend(kiosk_feed.read_round("employees"))
        return {row["id"]: row["name"] for row in received_rows} == expected_names

    # A truncated snapshot defers changes until other databases' transactions have ended.
    wait_until(has_converged)
    assert has_converged()


@pytest.mark.usefixtures("employees")
@pytest.mark.parametrize("difference", [{"database_id": 1}, {"since": Snapshot(2**60, [])}])
def test_a_cursor_from_before_a_restore_starts_a_full_sync(kiosk_feed, difference):
    read_names(kiosk_feed)
    cursor = decode_cursor(kiosk_feed.cursor, CURSOR_ADAPTER)
    kiosk_feed.cursor = encode_cursor(cursor.model_copy(update=difference))

    assert kiosk_feed.read_page()["fullSyncCount"] == 5


def test_a_row_restored_from_another_cluster_is_sent_once(kiosk_feed, factory, site):
    factory.create_employee(site, name="Restored", change_txid=2**60)

    assert [read_names(kiosk_feed), read_names(kiosk_feed)] == [["Restored"], []]


def test_a_malformed_cursor_is_refused(terminal_client, kiosk_feed):
    response = terminal_client.get(kiosk_feed.url, params={"cursor": "abc"})

    assert (response.status_code, response.json()["code"]) == (422, "invalidCursor")
