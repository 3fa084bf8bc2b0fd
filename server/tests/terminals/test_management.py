import pytest

from app.audit.models import AuditEntry

NEW_PIN_HASH = "$2b$06$" + "a" * 53


def report_status(client, **overrides):
    body = {"appVersion": "1.2.0", "pendingCount": 0, "failedCount": 0, "hasUnsentRecords": False}
    return client.post("/terminals/status", json=body | overrides)


def list_terminals(client, site, path="/terminals"):
    return client.get(path, params={"siteId": site.id}).raise_for_status().json()["items"]


def test_the_list_shows_the_last_report(admin_client, terminal_client, site, clock):
    clock.advance_time(hours=1)
    report_status(terminal_client, pendingCount=12, failedCount=1)

    [item] = list_terminals(admin_client, site)

    assert (item["appVersion"], item["pendingCount"], item["failedCount"]) == ("1.2.0", 12, 1)
    assert item["lastSeenAt"] == "2026-03-02T10:00:00Z"


def test_a_report_returns_the_server_time(terminal_client):
    assert report_status(terminal_client).json() == {"serverTime": "2026-03-02T09:00:00Z"}


def test_an_unchanged_report_emits_no_event(terminal_client, events):
    report_status(terminal_client)
    report_status(terminal_client)

    assert [event.name for event in events] == ["terminal:updated"]


def test_a_report_after_an_outage_emits_an_event(terminal_client, events, clock):
    report_status(terminal_client)
    events.clear()
    clock.advance_time(hours=1)

    report_status(terminal_client)

    assert [event.name for event in events] == ["terminal:updated"]


def test_the_token_works_after_30_days_offline(terminal_client, clock):
    clock.advance_time(days=30)

    assert report_status(terminal_client).status_code == 200


@pytest.mark.parametrize(
    ("silent_seconds", "report", "expected_count"),
    [
        (180, {}, 0),
        (181, {}, 1),
        (0, {"pendingCount": 3}, 0),
        (0, {"pendingCount": 3, "hasUnsentRecords": True}, 1),
    ],
)
def test_a_silent_or_backlogged_terminal_is_lagging(
    receptionist_client, terminal_client, site, clock, silent_seconds, report, expected_count
):
    report_status(terminal_client, **report)
    clock.advance_time(seconds=silent_seconds)

    assert len(list_terminals(receptionist_client, site, "/terminals/lagging")) == expected_count


def test_a_receptionist_learns_only_the_label_and_last_contact(
    receptionist_client, terminal, site, clock
):
    clock.advance_time(hours=1)

    assert list_terminals(receptionist_client, site, "/terminals/lagging") == [
        {
            "id": str(terminal.id),
            "label": "Lobby",
            "lastSeenAt": "2026-03-02T09:00:00Z",
            "isOnline": False,
        }
    ]


@pytest.mark.parametrize(("field", "value"), [("label", "Gate"), ("adminPinHash", NEW_PIN_HASH)])
def test_a_change_reaches_the_terminal(admin_client, terminal_client, terminal, site, field, value):
    admin_client.patch(f"/terminals/{terminal.id}", json={field: value})

    assert terminal_client.get(f"/sites/{site.id}/kiosk-data").json()["terminal"][field] == value


def test_the_audit_log_omits_the_pin_hash(admin_client, terminal, factory):
    admin_client.patch(f"/terminals/{terminal.id}", json={"adminPinHash": NEW_PIN_HASH})

    [entry] = factory.list_rows(AuditEntry)
    assert entry.changes == [{"field": "adminPinHash", "oldValue": None, "newValue": None}]


def test_a_revoked_terminal_is_told_so(admin_client, terminal_client, terminal):
    admin_client.delete(f"/terminals/{terminal.id}")

    response = report_status(terminal_client)

    assert (response.status_code, response.json()["code"]) == (401, "terminalRevoked")


def test_a_revoked_terminal_is_not_listed(admin_client, terminal, site):
    admin_client.delete(f"/terminals/{terminal.id}")

    assert list_terminals(admin_client, site) == []
