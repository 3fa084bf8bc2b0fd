import logging

import pytest

from app.visits.models import Visitor
from tests.helpers import get_refusal, run_concurrently
from tests.visits.actions import FACE, check_out_visit, dump_database, reject_visit, verify_visit


def look_up_code(client, code):
    return client.post("/visits/lookup", json={"code": code})


def test_verification_puts_the_visitor_on_site(receptionist_client, visit, list_visits, clock):
    clock.advance_time(minutes=4)

    verify_visit(receptionist_client, visit)

    [on_site] = list_visits(status="onSite")
    assert on_site["verifiedAt"] == "2026-03-02T09:04:00Z"
    assert on_site["verifiedByName"] == "Rae Reception"
    assert (on_site["idType"], on_site["idLast4"]) == ("passport", "7K2Q")


def test_id_characters_are_trimmed_and_upper_cased(receptionist_client, visit):
    assert verify_visit(receptionist_client, visit, " 7k2q ").json()["idLast4"] == "7K2Q"


@pytest.mark.parametrize("id_last4", ["", "7K2", "7K-Q", "٧٧٧٧", "7K2Q\nX"])
def test_id_characters_must_be_four_alphanumerics(receptionist_client, visit, id_last4):
    response = verify_visit(receptionist_client, visit, id_last4)

    assert (response.status_code, response.json()["field"]) == (422, "idLast4")


def test_full_id_number_appears_in_no_row_log_or_response(
    receptionist_client, visit, runtime, caplog
):
    caplog.set_level(logging.DEBUG)

    response = verify_visit(receptionist_client, visit, "XP55317K2Q")

    assert response.status_code == 422
    assert "XP55317K2Q" not in response.text + caplog.text + dump_database(runtime)


def test_rejection_records_the_reason_and_the_user(receptionist_client, visit):
    rejected = reject_visit(receptionist_client, visit, "Host is away").json()

    assert rejected["status"] == "rejected"
    assert rejected["rejectReason"] == "Host is away"
    assert rejected["rejectedByName"] == "Rae Reception"


@pytest.mark.parametrize("reason", ["", " \n "])
def test_empty_reason_is_refused(receptionist_client, visit, reason):
    response = reject_visit(receptionist_client, visit, reason)

    assert (response.status_code, response.json()["field"]) == (422, "reason")


def test_checkout_at_the_desk_records_the_user(receptionist_client, visit, clock):
    verify_visit(receptionist_client, visit)
    clock.advance_time(hours=1)

    closed = check_out_visit(receptionist_client, visit).json()

    assert closed["status"] == "checkedOut"
    assert closed["checkOutAt"] == "2026-03-02T10:00:00Z"
    assert closed["checkedOutByName"] == "Rae Reception"


def test_checkout_before_verification_has_no_verification_time(terminal_client, visit):
    closed = check_out_visit(terminal_client, visit).json()

    assert (closed["status"], closed["verifiedAt"]) == ("checkedOut", None)


@pytest.mark.parametrize(
    ("first_action", "second_action", "expected_code"),
    [
        (verify_visit, verify_visit, "visitAlreadyVerified"),
        (verify_visit, reject_visit, "visitAlreadyVerified"),
        (reject_visit, verify_visit, "visitAlreadyRejected"),
        (reject_visit, check_out_visit, "visitAlreadyRejected"),
        (check_out_visit, verify_visit, "visitAlreadyCheckedOut"),
        (check_out_visit, check_out_visit, "visitAlreadyCheckedOut"),
    ],
)
def test_transition_from_the_wrong_status_names_that_status(
    receptionist_client, visit, first_action, second_action, expected_code
):
    first_action(receptionist_client, visit)

    assert get_refusal(second_action(receptionist_client, visit)) == (409, expected_code, None)


def test_concurrent_verification_and_rejection_have_one_winner(
    receptionist_client, admin_client, visit, list_visits
):
    responses = run_concurrently(
        *[lambda: verify_visit(receptionist_client, visit)] * 3,
        *[lambda: reject_visit(admin_client, visit)] * 3,
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert list_visits() == [response.json() for response in responses if response.is_success]


@pytest.mark.parametrize("action", [verify_visit, reject_visit, check_out_visit])
def test_transition_publishes_an_event(receptionist_client, visit, events, action):
    action(receptionist_client, visit)

    assert (events[-1].name, events[-1].payload["ids"]) == ("visit:updated", [visit["id"]])


@pytest.mark.parametrize("action", [reject_visit, check_out_visit])
def test_closure_erases_the_face_vector(receptionist_client, create_visit, factory, action):
    action(receptionist_client, create_visit(visitor=FACE))

    assert [visitor.face_vector for visitor in factory.list_rows(Visitor)] == [None]


@pytest.mark.parametrize("action", [reject_visit, check_out_visit])
def test_queued_checkout_of_a_closed_visit_succeeds_and_changes_nothing(
    receptionist_client, terminal_client, visit, list_visits, clock, action
):
    closed = action(receptionist_client, visit).json()
    clock.advance_time(hours=1)

    response = check_out_visit(terminal_client, visit, "2026-03-02T09:30:00Z")

    assert response.status_code == 200
    assert list_visits() == [closed]


def test_checkout_time_is_never_before_check_in(terminal_client, visit):
    closed = check_out_visit(terminal_client, visit, "2026-03-02T08:58:00Z").json()

    assert closed["checkOutAt"] == visit["checkInAt"]


def test_terminal_does_not_receive_the_id_characters(receptionist_client, terminal_client, visit):
    verify_visit(receptionist_client, visit)

    assert check_out_visit(terminal_client, visit).json()["idLast4"] is None


@pytest.mark.parametrize("typed_code", ["HAR4827-B", "har4827b", " Har 4827 – b "])
def test_lookup_ignores_case_spaces_and_the_hyphen(terminal_client, create_visit, typed_code):
    visit = create_visit(code="HAR4827-B")

    assert look_up_code(terminal_client, typed_code).json()["id"] == visit["id"]


def test_lookup_reports_an_unknown_code(terminal_client):
    assert get_refusal(look_up_code(terminal_client, "HAR0000")) == (
        404,
        "visitCodeUnknown",
        "code",
    )


def test_lookup_reports_a_closed_visit(terminal_client, visit):
    check_out_visit(terminal_client, visit)

    assert get_refusal(look_up_code(terminal_client, visit["code"])) == (409, "visitClosed", "code")


def test_lookup_of_a_reused_code_finds_the_open_visit(terminal_client, create_visit):
    check_out_visit(terminal_client, create_visit(code="HAR4827-B"))
    open_visit = create_visit(code="HAR4827-B")

    assert look_up_code(terminal_client, "HAR4827-B").json()["id"] == open_visit["id"]
