import re
from uuid import uuid4

import pytest

from app.visits import codes
from app.visits.models import Visitor
from tests.helpers import get_refusal, run_concurrently
from tests.visits.actions import FACE, check_out_visit


def test_check_in_creates_a_pending_visit_that_the_desk_lists(visit, list_visits):
    assert re.fullmatch(r"HAR\d{4}", visit["code"])
    assert visit["hostName"] == "Amara Okafor"
    assert list_visits(status="pending") == [visit]


def test_check_in_publishes_an_event(visit, events):
    assert [(event.name, event.payload["ids"]) for event in events] == [
        ("visit:created", [visit["id"]])
    ]


@pytest.mark.parametrize(("sent_version", "expected_version"), [(None, 3), (2, 2)])
def test_agreement_version_defaults_to_the_current_one(
    factory, site, create_visit, sent_version, expected_version
):
    site.agreement_version = 3
    factory.save_row(site)

    assert create_visit(agreementVersion=sent_version)["agreementVersion"] == expected_version


def test_double_submit_and_retry_store_one_visit(create_visit, list_visits, factory):
    visit_id = str(uuid4())

    responses = run_concurrently(*[lambda: create_visit(id=visit_id)] * 2)
    responses.append(create_visit(id=visit_id))

    assert responses == list_visits() * 3
    assert len(factory.list_rows(Visitor)) == 1
    assert len(factory.list_outbox_messages()) == 1


def test_concurrent_check_ins_get_distinct_codes(create_visit, monkeypatch):
    monkeypatch.setattr(codes, "CODE_NUMBER_COUNT", 6)

    visits = run_concurrently(*[create_visit] * 6)

    assert len({visit["code"] for visit in visits}) == 6


def test_check_in_is_refused_when_every_code_is_in_use(post_visit, monkeypatch):
    monkeypatch.setattr(codes, "CODE_NUMBER_COUNT", 1)
    post_visit()

    assert get_refusal(post_visit()) == (409, "visitCodesExhausted", None)


def test_expired_visit_releases_its_code_without_the_worker(create_visit, clock, monkeypatch):
    monkeypatch.setattr(codes, "CODE_NUMBER_COUNT", 1)
    create_visit()
    clock.advance_time(days=1)

    assert create_visit()["code"] == "HAR0000"


def test_offline_code_replaces_the_code_of_a_timed_out_attempt(create_visit, visit, list_visits):
    create_visit(id=visit["id"], code="HAR4827-B")

    assert [item["code"] for item in list_visits()] == ["HAR4827-B"]


def test_delayed_online_attempt_keeps_the_offline_code(create_visit):
    visit = create_visit(code="HAR4827-B")

    assert create_visit(id=visit["id"])["code"] == "HAR4827-B"


def test_code_of_another_open_visit_is_refused(post_visit):
    post_visit(code="HAR4827-B")

    assert get_refusal(post_visit(code="HAR4827-B")) == (409, "visitCodeInUse", "code")


def test_code_of_a_closed_visit_can_be_reused(create_visit, terminal_client):
    check_out_visit(terminal_client, create_visit(code="HAR4827-B"))

    assert create_visit(code="HAR4827-B")["status"] == "pending"


def test_removed_host_is_refused_online(post_visit, admin_client, host):
    admin_client.delete(f"/employees/{host.id}")

    assert get_refusal(post_visit()) == (409, "hostRemoved", "hostEmployeeId")


def test_inactive_host_is_refused_online(post_visit, factory, site):
    inactive_host = factory.create_employee(site, active=False)

    assert get_refusal(post_visit(hostEmployeeId=str(inactive_host.id))) == (
        409,
        "hostRemoved",
        "hostEmployeeId",
    )


def test_offline_visit_is_kept_when_its_host_was_removed(create_visit, admin_client, host):
    admin_client.delete(f"/employees/{host.id}")

    visit = create_visit(code="HAR4827-B")

    assert (visit["status"], visit["hostName"]) == ("pending", None)


def test_host_of_another_site_is_not_found(post_visit, factory, other_site):
    other_host = factory.create_employee(other_site)

    assert get_refusal(post_visit(hostEmployeeId=str(other_host.id))) == (
        404,
        "hostNotFound",
        "hostEmployeeId",
    )


def test_visit_id_of_another_site_is_not_found(
    post_visit, visit, create_client, factory, other_site
):
    other_client = create_client(factory.create_terminal(other_site))

    response = post_visit(client=other_client, id=visit["id"], code="OTH1234-A")

    assert get_refusal(response) == (404, "visitNotFound", None)


@pytest.mark.parametrize("check_in_at", ["2000-01-01T00:05:00Z", "2031-01-01T09:00:00Z"])
def test_visit_from_a_wrong_clock_is_dated_by_its_arrival(create_visit, check_in_at):
    visit = create_visit(code="HAR4827-B", checkInAt=check_in_at)

    assert visit["checkInAt"] == "2026-03-02T09:00:00Z"


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("অনন্যা রায়", "অনন্যা রায়"),
        ("<b>O'Neil</b> & 王", "<b>O'Neil</b> & 王"),
        (" Lena\r\nFischer ", "Lena Fischer"),
    ],
)
def test_name_is_stored_as_one_line_of_text(create_visit, name, expected_name):
    assert create_visit(visitor={"name": name})["visitor"]["name"] == expected_name


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"visitor": {"name": "  "}}, "visitor.name"),
        ({"visitor": {"name": "a" * 121}}, "visitor.name"),
        ({"visitor": {"phone": "1" * 33}}, "visitor.phone"),
        ({"visitor": FACE | {"faceVector": "AAAA"}}, "visitor.faceVector"),
        ({"purpose": "a\x00"}, "purpose"),
        ({"code": "HAR48"}, "code"),
        ({"checkInAt": "2026-03-02T09:00:00"}, "checkInAt"),
    ],
)
def test_invalid_value_is_refused_at_its_field(post_visit, overrides, expected_field):
    response = post_visit(**overrides)

    assert (response.status_code, response.json()["field"]) == (422, expected_field)
