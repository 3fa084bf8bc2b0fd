import csv
from io import BytesIO, StringIO

import openpyxl
import pytest

from app.audit.models import AuditEntry
from tests.visits.actions import check_out_visit, verify_visit


def get_names(visits):
    return [visit["visitor"]["name"] for visit in visits]


@pytest.fixture
def export_visits(receptionist_client, site):
    def send_request(**params):
        params = {"siteId": site.id, "format": "csv"} | params
        return receptionist_client.get("/visits/export", params=params).raise_for_status().content

    return send_request


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("jose", ["José D'Arcy"]),
        ("d’ar", ["José D'Arcy"]),
        ("BRIGHT", ["Lena Fischer"]),
        ("okafor", ["Lena Fischer"]),
        ("amara lena", ["Lena Fischer"]),
        ("amara jose", []),
        ("har 4827 b", ["José D'Arcy"]),
        ("design", []),
        ("%", ["José D'Arcy"]),
        ("_", []),
    ],
)
def test_search_matches_name_company_host_or_code(
    visit, create_visit, list_visits, employee, search, expected_names
):
    create_visit(
        visitor={"name": "José D'Arcy", "company": "100% Cotton"},
        hostEmployeeId=str(employee.id),
        code="HAR4827-B",
    )

    assert get_names(list_visits(search=search)) == expected_names


def test_date_range_is_inclusive_and_in_site_time(create_visit, list_visits):
    for local_time in ["06-30T23:59", "07-01T00:00", "07-02T23:59", "07-03T00:00"]:
        create_visit(visitor={"name": local_time}, checkInAt=f"2025-{local_time}:00+01:00")

    visits = list_visits(startDate="2025-07-01", endDate="2025-07-02")

    assert get_names(visits) == ["07-02T23:59", "07-01T00:00"]


def test_day_includes_a_visit_that_is_still_open_from_the_day_before(create_visit, list_visits):
    create_visit(visitor={"name": "Expired"}, checkInAt="2026-03-01T23:58:00Z")
    create_visit(visitor={"name": "Open"}, checkInAt="2026-03-01T23:59:30Z")

    assert get_names(list_visits(date="2026-03-02")) == ["Open"]


def test_reversed_date_range_is_refused(receptionist_client, site):
    params = {"siteId": site.id, "startDate": "2026-03-02", "endDate": "2026-03-01"}

    response = receptionist_client.get("/visits", params=params)

    assert response.status_code == 422
    assert "startDate 2026-03-02 is after endDate 2026-03-01" in response.json()["detail"]


def test_pages_cover_visits_with_equal_times_once(create_visit, receptionist_client, site):
    expected_ids = sorted((create_visit()["id"] for _ in range(3)), reverse=True)
    params = {"siteId": site.id, "limit": 2}

    first_page = receptionist_client.get("/visits", params=params).json()
    params["cursor"] = first_page["nextCursor"]
    second_page = receptionist_client.get("/visits", params=params).json()

    assert [visit["id"] for visit in first_page["items"] + second_page["items"]] == expected_ids
    assert second_page["nextCursor"] is None


def test_export_has_the_timeline_in_site_time(
    create_visit, receptionist_client, terminal_client, export_visits, clock
):
    clock.advance_time(days=120)
    visit = create_visit()
    verify_visit(receptionist_client, visit)
    check_out_visit(terminal_client, visit)

    [row] = parse_csv(export_visits())

    assert row["Checked in"].startswith("2026-06-30 10:00")
    assert (row["Visitor"], row["Host"]) == ("Lena Fischer", "Amara Okafor")
    assert (row["Verified by"], row["Checked out by"]) == ("Rae Reception", "Visitor")


def test_export_omits_the_id_characters(visit, receptionist_client, export_visits):
    verify_visit(receptionist_client, visit)

    assert b"7K2Q" not in export_visits()


def test_export_applies_the_search(visit, create_visit, export_visits):
    create_visit(visitor={"name": "Omar Haddad"})

    assert [row["Visitor"] for row in parse_csv(export_visits(search="omar"))] == ["Omar Haddad"]


def test_name_is_a_text_cell_in_xlsx(create_visit, export_visits):
    create_visit(visitor={"name": "=1+1"})

    cell = openpyxl.load_workbook(BytesIO(export_visits(format="xlsx"))).active["B2"]

    assert (cell.value, cell.data_type) == ("=1+1", "s")


def test_export_is_audited_without_its_search_text(export_visits, factory, receptionist):
    export_visits(search="Lena", startDate="2026-03-01")

    [entry] = factory.list_rows(AuditEntry)
    assert (entry.action, entry.actor_id) == ("visitorLogExported", receptionist.id)
    assert entry.details == {"format": "csv", "startDate": "2026-03-01"}
