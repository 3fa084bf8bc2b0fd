"""Requests run in the test's process, so every event reaches its socket through Redis."""

from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest

from app.auth.access_tokens import create_access_token, verify_access_token
from app.realtime.events import EventName, publish_event
from harness.processes import wait_until

ALL_EVENTS = set(EventName)
# Published last to every socket. Its arrival proves that no other event is in transit.
SENTINEL_EVENT = "sentinel"


def wait_for_events(socket, names):
    wait_until(lambda: names <= set(socket.event_names))


def test_each_caller_receives_only_its_own_events(
    connect_caller, runtime, factory, site, other_site, admin, receptionist, terminal
):
    second_site = factory.create_site(organisation_id=site.organisation_id)
    expected_events_by_caller = [
        (admin, ALL_EVENTS),
        (terminal, ALL_EVENTS),
        (receptionist, ALL_EVENTS - {"punch:created", "punch:updated"}),
        (factory.create_terminal(second_site), set()),
        (factory.create_terminal(other_site), set()),
        (factory.create_user(other_site), set()),
    ]
    sockets = [connect_caller(caller) for caller, _ in expected_events_by_caller]

    with runtime.open_transaction() as session:
        for name in EventName:
            publish_event(session, site.id, name)
        for site_id in (site.id, second_site.id, other_site.id):
            publish_event(session, site_id, SENTINEL_EVENT)

    for socket, (_, expected_events) in zip(sockets, expected_events_by_caller, strict=True):
        wait_for_events(socket, expected_events | {SENTINEL_EVENT})
        assert set(socket.event_names) == expected_events | {SENTINEL_EVENT}


def test_burst_of_events_is_merged_without_loss(connect_caller, runtime, admin, site):
    socket = connect_caller(admin)
    punch_ids = {str(uuid4()) for _ in range(100)}

    with runtime.open_transaction() as session:
        for punch_id in punch_ids:
            publish_event(session, site.id, EventName.PUNCH_CREATED, [punch_id], [{"id": punch_id}])

    wait_until(lambda: socket.arrival_times_by_id.keys() == punch_ids)
    assert len(socket.events) < len(punch_ids)
    for event in socket.events:
        assert [punch["id"] for punch in event.payload["punches"]] == event.payload["ids"]


def test_event_carries_only_ids(connect_caller, terminal, admin_client, site):
    socket = connect_caller(terminal)

    admin_client.patch(f"/sites/{site.id}", json={"name": "Renamed"})

    wait_until(lambda: socket.events)
    assert socket.events[0].payload == {"siteId": str(site.id), "ids": [str(site.id)]}


def test_rolled_back_transaction_publishes_nothing(connect_caller, runtime, admin, site):
    socket = connect_caller(admin)

    with suppress(ValueError), runtime.open_transaction() as session:
        publish_event(session, site.id, EventName.VISIT_CREATED)
        raise ValueError
    with runtime.open_transaction() as session:
        publish_event(session, site.id, EventName.SITE_UPDATED)

    wait_for_events(socket, {"site:updated"})
    assert socket.event_names == ["site:updated"]


@pytest.mark.parametrize("auth", [None, {"token": None}, {"token": 7}, {"token": "unknown"}])
def test_anonymous_socket_is_refused(open_socket, auth):
    assert open_socket(auth).refusal_code == "invalidToken"


def test_removed_user_is_disconnected_and_refused(open_socket, factory, admin_client, receptionist):
    auth = {"token": factory.create_token(receptionist)}
    socket = open_socket(auth)

    admin_client.delete(f"/users/{receptionist.id}")

    wait_until(lambda: not socket.is_connected)
    assert open_socket(auth).refusal_code == "invalidToken"


def test_revoked_terminal_is_disconnected_and_refused(connect_caller, admin_client, terminal):
    socket = connect_caller(terminal)

    admin_client.delete(f"/terminals/{terminal.id}")

    wait_until(lambda: not socket.is_connected)
    assert connect_caller(terminal).refusal_code == "terminalRevoked"


def test_role_change_disconnects_only_that_user(
    connect_caller, admin_client, admin, receptionist, terminal
):
    other_sockets = [connect_caller(admin), connect_caller(terminal)]
    socket = connect_caller(receptionist)

    admin_client.patch(f"/users/{receptionist.id}", json={"role": "admin"})

    wait_until(lambda: not socket.is_connected)
    assert all(other_socket.is_connected for other_socket in other_sockets)


def test_socket_does_not_outlive_its_access_token(open_socket, factory, admin, runtime, settings):
    now = runtime.clock()
    login_session_id = verify_access_token(settings, factory.create_token(admin), now)
    issued_at = now - timedelta(seconds=settings.access_token_lifetime_seconds - 2)
    auth = {"token": create_access_token(settings, login_session_id, issued_at)}

    socket = open_socket(auth)

    wait_until(lambda: not socket.is_connected)
    assert open_socket(auth).refusal_code == "tokenExpired"
