import pytest

from app.audit.models import AuditEntry
from app.employee_import.tables import MAX_FILE_BYTES
from app.employees.models import Employee
from tests.employee_import.spreadsheets import create_workbook, save_workbook
from tests.employees.requests import list_names

FILE_WITH_ERROR = b"Number,Name\n1,Ana\n2,\n"


@pytest.fixture
def import_file(admin_client, site):
    def post_file(content, **parameters):
        query = {"siteId": site.id, "dryRun": False} | parameters
        return admin_client.post("/employees/import", params=query, files={"file": content})

    return post_file


@pytest.fixture
def employee(factory, site):
    return factory.create_employee(
        site,
        has_templates=True,
        number="E7",
        name="Ana Gil",
        department="Sales",
        email="ana@example.com",
    )


def test_numbers_with_and_without_leading_zeros_are_two_employees(import_file, factory):
    import_file(b"Number,Name\n0042,Ana\n42,Ben")

    assert {row.number: row.name for row in factory.list_rows(Employee)} == {
        "0042": "Ana",
        "42": "Ben",
    }


def test_imported_person_is_a_host(import_file, receptionist_client, site):
    import_file(save_workbook(create_workbook([["Number", "Name"], [1, "José Ruiz"]])))

    assert list_names(receptionist_client, site, "/hosts", search="jose") == ["José Ruiz"]


def test_imported_person_is_not_enrolled(import_file, factory):
    import_file(b"Number,Name\n1,Ana")

    [employee] = factory.list_rows(Employee)
    assert (employee.pin_hash, employee.consent_at) == (None, None)


def test_dry_run_reports_each_action_and_saves_nothing(import_file, factory, employee):
    rows = import_file(FILE_WITH_ERROR + b"e7,Ana Paz", dryRun=True).json()["rows"]

    assert [
        (row["rowNumber"], row["action"], row["error"], row["previousName"]) for row in rows
    ] == [
        (2, "create", None, None),
        (3, "error", "nameMissing", None),
        (4, "update", None, "Ana Gil"),
    ]
    assert [row.name for row in factory.list_rows(Employee)] == [employee.name]


def test_unread_columns_are_reported(import_file):
    response = import_file(b"Number,Name,,Cost centre\n1,Ana,,12", dryRun=True)

    assert response.json()["ignoredColumns"] == ["Cost centre"]


def test_file_with_an_error_saves_nothing(import_file, factory):
    body = import_file(FILE_WITH_ERROR).json()

    assert body["code"] == "importHasErrors"
    assert "row 3: nameMissing" in body["detail"]
    assert factory.list_rows(Employee) == []


def test_skip_errors_saves_the_other_rows(import_file, admin_client, site):
    import_file(FILE_WITH_ERROR, skipErrors=True)

    assert list_names(admin_client, site) == ["Ana"]


@pytest.mark.parametrize(
    "content", [b"Number,Name\ne7,Ana Paz", b"Number,Name,Department,Email\ne7,Ana Paz,,"]
)
def test_update_changes_only_the_values_in_the_file(import_file, factory, employee, content):
    import_file(content)

    changed_items = (
        factory.reload_row(employee).model_dump().items() - employee.model_dump().items()
    )
    assert dict(changed_items).keys() == {"name", "search_text", "change_txid"}


def test_unchanged_employee_is_not_rewritten(import_file, factory, employee):
    [row] = import_file(b"Number,Name,Department\nE7,Ana Gil,SALES").json()["rows"]

    assert row["action"] == "unchanged"
    assert factory.reload_row(employee).change_txid == employee.change_txid


def test_update_leaves_other_sites_and_deleted_employees(
    import_file, factory, site, other_site, employee, clock
):
    factory.create_employee(other_site, number=employee.number, name="Ben Li")
    factory.create_employee(site, number=employee.number, name=None, deleted_at=clock.now)

    import_file(b"Number,Name\nE7,Ana Paz")

    assert {row.name for row in factory.list_rows(Employee)} == {"Ana Paz", "Ben Li", None}


def test_import_is_audited_with_its_counts(import_file, factory):
    import_file(FILE_WITH_ERROR, skipErrors=True)

    [entry] = factory.list_rows(AuditEntry)
    assert entry.details == {"createdCount": 1, "updatedCount": 0, "skippedCount": 1}


def test_import_publishes_one_event(import_file, events):
    import_file(b"Number,Name\n1,Ana\n2,Ben")

    assert [event.name for event in events] == ["employee:updated"]


def test_file_error_names_its_row(import_file):
    response = import_file(b'Number,Name\n1,"Ana\n2,Ben')

    assert (response.status_code, response.json()["field"]) == (422, "file.2")


def test_file_over_the_size_limit_is_refused(import_file):
    assert import_file(b" " * (MAX_FILE_BYTES + 1)).status_code == 413
