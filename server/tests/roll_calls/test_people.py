from datetime import timedelta
from uuid import uuid4

from tests.roll_calls.devices import build_reference, get_statuses
from tests.visits.actions import check_out_visit, dump_database


def test_offline_start_gains_those_present_at_that_moment(phone, amara, factory, clock):
    start = phone.build_start()
    clock.advance_time(minutes=10)
    ended_at = phone.format_time()
    clock.advance_time(hours=2)
    factory.create_punch(amara, "out")

    phone.send_update(start, endedAt=ended_at)

    assert get_statuses(phone.get_report(start)) == {"Amara": "onSite"}


def test_person_known_only_to_the_device_is_possibly_on_site(phone, employee):
    phone.start_roll_call(people=[build_reference(employee)])

    assert get_statuses(phone.get_roll_call()) == {employee.name: "possiblyOnSite"}


def test_running_roll_call_gains_late_punches_and_arrivals(phone, clock_in, check_in, clock):
    phone.start_roll_call()
    clock.advance_time(minutes=10)
    clock_in("Amara", clock.now - timedelta(hours=1))
    check_in("Lena")

    assert get_statuses(phone.get_roll_call()) == {"Amara": "onSite", "Lena": "waiting"}


def test_clocking_out_does_not_remove_a_person(phone, amara, factory, clock):
    phone.start_roll_call()
    clock.advance_time(minutes=2)
    factory.create_punch(amara, "out")

    assert get_statuses(phone.get_roll_call()) == {"Amara": "onSite"}


def test_report_has_arrivals_up_to_the_end(phone, clock_in, clock):
    start = phone.start_roll_call()
    clock.advance_time(minutes=10)
    clock_in("Amara")
    phone.end_roll_call(start)
    clock.advance_time(minutes=1)
    clock_in("Ben")

    assert get_statuses(phone.get_report(start)) == {"Amara": "onSite"}


def test_queued_visit_gets_its_name_when_it_arrives(kiosk, check_in):
    visit_id = str(uuid4())
    kiosk.start_roll_call(people=[{"id": visit_id, "kind": "visitor"}])
    assert get_statuses(kiosk.get_roll_call()) == {None: "possiblyOnSite"}

    check_in("Lena", visit_id)

    assert get_statuses(kiosk.get_roll_call()) == {"Lena": "waiting"}


def test_id_from_another_organisation_reveals_no_name(phone, factory, other_site):
    phone.start_roll_call(people=[build_reference(factory.create_employee(other_site))])

    assert get_statuses(phone.get_roll_call()) == {None: "possiblyOnSite"}


def test_erasure_and_deletion_remove_names_from_reports(phone, amara, check_in, runtime):
    visit = check_in("Lena Fischer")
    start = phone.start_roll_call(endedAt=phone.format_time())

    check_out_visit(phone.client, visit)
    phone.client.post(f"/visits/{visit['id']}/erasure", json={}).raise_for_status()
    phone.client.delete(f"/employees/{amara.id}").raise_for_status()

    assert [person["name"] for person in phone.get_report(start)["people"]] == [None, None]
    assert "Lena Fischer" not in dump_database(runtime)
