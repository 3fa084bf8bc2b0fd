def test_report_names_who_acted_and_when(
    phone, desk, kiosk, amara, admin, receptionist, terminal, clock
):
    start = phone.start_roll_call()
    clock.advance_time(minutes=3)
    kiosk.send_update(start, marks=[kiosk.build_mark(amara)])
    clock.advance_time(minutes=4)
    desk.end_roll_call(start)

    report = desk.get_report(start)

    [mark] = report["marks"]
    assert (report["startedByName"], report["startedAt"]) == (admin.name, "2026-03-02T09:00:00Z")
    assert (mark["markedByName"], mark["markedAt"]) == (terminal.label, "2026-03-02T09:03:00Z")
    assert (report["endedByName"], report["endedAt"]) == (receptionist.name, "2026-03-02T09:07:00Z")


def test_summary_counts_each_person_of_merged_starts_once(phone, desk, amara, ben):
    phone.start_roll_call(marks=[phone.build_mark(amara)])
    desk.start_roll_call(marks=[desk.build_mark(amara)])

    [summary] = desk.list_reports()["items"]

    assert (summary["personCount"], summary["safeCount"]) == (2, 1)


def test_reports_are_paged_newest_first(desk, clock):
    ids = []
    for _ in range(3):
        ids.insert(0, desk.start_roll_call()["id"])
        clock.advance_time(days=1)

    first_page = desk.list_reports(limit=2)
    second_page = desk.list_reports(limit=2, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == ids
    assert second_page["nextCursor"] is None
