from io import BytesIO

from openpyxl import load_workbook

from app.audit.models import AuditEntry
from app.timesheets import export
from tests.punches.helpers import create_shift


def export_timesheets(client, site, export_format):
    parameters = {"siteId": site.id, "startDate": "2026-02-01", "endDate": "2026-03-02"}
    response = client.get("/timesheets/export", params=parameters | {"format": export_format})
    assert response.status_code == 200, response.text
    return response


def export_csv_lines(client, site):
    return export_timesheets(client, site, "csv").content.decode("utf-8-sig").splitlines()


def test_csv_has_each_total_followed_by_its_shifts(admin_client, site, workforce):
    assert export_csv_lines(admin_client, site) == [
        "Row type,Employee number,Name,Department,Total minutes,Total hours,Days worked,"
        "Punches to review,Date,Clock in,Clock out,Minutes,Status",
        "Totals,0042,Amara,Design,740,12.33,2,0,,,,,",
        "Shifts,0042,Amara,Design,,,,,2026-02-02,2026-02-02 09:00,2026-02-02 17:20,500,Complete",
        "Shifts,0042,Amara,Design,,,,,2026-02-04,2026-02-04 09:00,2026-02-04 13:00,240,Corrected",
        "Totals,42,Ben,Design,0,0.00,0,1,,,,,",
        "Shifts,42,Ben,Design,,,,,2026-02-02,2026-02-02 09:00,,,Missing clock-out",
        "Totals,7,Chen,,70,1.17,1,0,,,,,",
        "Shifts,7,Chen,,,,,,2026-02-02,2026-02-02 10:00,2026-02-02 11:10,70,Complete",
    ]


def test_unfinished_shifts_have_a_status_and_no_minutes(
    admin_client, factory, site, employee, clock
):
    create_shift(factory, employee, None, "2026-02-02T17:00")
    create_shift(factory, employee, "2026-03-02T08:00", None)
    create_shift(
        factory, employee, "2000-01-01T00:03", None, has_clock_skew=True, received_at=clock.now
    )

    shift_lines = export_csv_lines(admin_client, site)[2:]

    assert [line.split(",")[-5:] for line in shift_lines] == [
        ["2026-02-02", "", "2026-02-02 17:00", "", "Missing clock-in"],
        ["2026-03-02", "2026-03-02 08:00", "", "", "In progress"],
        ["2026-03-02", "2000-01-01 00:03", "", "", "Wrong terminal clock"],
    ]


def test_times_are_site_local(create_client, factory):
    site = factory.create_site(time_zone="Australia/Brisbane")
    create_shift(factory, factory.create_employee(site), "2026-02-18T21:30", "2026-02-19T05:30")

    lines = export_csv_lines(create_client(factory.create_user(site)), site)

    assert lines[2].endswith("2026-02-19,2026-02-19 07:30,2026-02-19 15:30,480,Complete")


def test_file_does_not_depend_on_the_chunk_size(admin_client, site, workforce, monkeypatch):
    expected = export_csv_lines(admin_client, site)
    monkeypatch.setattr(export, "FETCH_SIZE", 2)

    assert export_csv_lines(admin_client, site) == expected


def test_xlsx_has_totals_with_text_numbers_and_shifts(admin_client, site, workforce):
    workbook = load_workbook(BytesIO(export_timesheets(admin_client, site, "xlsx").content))

    assert list(workbook["Totals"].values)[1:] == [
        ("0042", "Amara", "Design", 740, 12.33, 2, 0),
        ("42", "Ben", "Design", 0, 0, 0, 1),
        ("7", "Chen", None, 70, 1.17, 1, 0),
    ]
    assert [cell.value for cell in workbook["Shifts"]["G"]] == ["Minutes", 500, 240, None, 70]


def test_file_is_named_after_the_site_and_range(admin_client, site):
    disposition = export_timesheets(admin_client, site, "xlsx").headers["Content-Disposition"]

    assert disposition == 'attachment; filename="timesheet-HAR-2026-02-01-2026-03-02.xlsx"'


def test_export_enters_the_audit_log(admin_client, factory, site, admin):
    export_timesheets(admin_client, site, "csv")

    [entry] = factory.list_rows(AuditEntry)

    assert (entry.action, entry.actor_id, entry.details) == (
        "timesheetExported",
        admin.id,
        {"startDate": "2026-02-01", "endDate": "2026-03-02", "format": "csv"},
    )
