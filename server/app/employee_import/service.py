from collections import Counter
from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select, text
from sqlmodel import Session, col

from app.audit.models import AuditAction
from app.audit.service import record_audit_entry
from app.core.search import build_search_text
from app.core.sql import AnyRow
from app.employee_import.errors import SpreadsheetError
from app.employee_import.rows import ParsedRow
from app.employee_import.schemas import ImportAction, ImportRow
from app.employees.models import Employee
from app.employees.queries import build_employee_filter, list_departments
from app.employees.service import translate_number_conflict
from app.realtime.events import EventName, publish_event
from app.users.models import AppUser

MAX_REPORTED_ERROR_COUNT = 20

IMPORTED_ROWS = """
    json_to_recordset(CAST(:rows AS json))
    AS imported(number text, name text, department text, email text, search_text text)
"""
STATEMENTS_BY_ACTION = {
    ImportAction.UPDATE: text(f"""
        UPDATE employees
        SET name = imported.name, department = imported.department, email = imported.email,
            search_text = imported.search_text, change_txid = DEFAULT
        FROM {IMPORTED_ROWS}
        WHERE site_id = :site_id AND deleted_at IS NULL
            AND lower(employees.number) = lower(imported.number)
    """),
    ImportAction.CREATE: text(f"""
        INSERT INTO employees (id, site_id, number, name, department, email, search_text,
                               active, has_overnight_shifts, created_at)
        SELECT gen_random_uuid(), :site_id, imported.*, true, false, :now FROM {IMPORTED_ROWS}
    """),
}


def plan_import(
    session: Session, site_id: UUID, parsed_rows: list[ParsedRow], *, for_update: bool
) -> list[ImportRow]:
    statement = select(
        col(Employee.number), col(Employee.name), col(Employee.department), col(Employee.email)
    ).where(build_employee_filter(site_id))
    if for_update:
        # FOR NO KEY UPDATE does not block the foreign key checks of arriving punches.
        statement = statement.order_by(col(Employee.id)).with_for_update(key_share=True)
    stored_rows = {row.number.lower(): row for row in session.connection().execute(statement)}
    unify_departments(parsed_rows, list_departments(session, site_id))
    return [plan_row(row, stored_rows.get((row.number or "").lower())) for row in parsed_rows]


def unify_departments(rows: list[ParsedRow], stored_departments: list[str]) -> None:
    """Give "sales" and "SALES" the stored spelling, or else the file's first."""
    spellings = {department.casefold(): department for department in stored_departments}
    for row in rows:
        if row.department and row.error is None:
            row.department = spellings.setdefault(row.department.casefold(), row.department)


def plan_row(parsed_row: ParsedRow, stored: AnyRow | None) -> ImportRow:
    action = ImportAction.ERROR if parsed_row.error else ImportAction.CREATE
    row = ImportRow(**vars(parsed_row), action=action, previous_name=None)
    if row.error or stored is None:
        return row
    # An absent column or an empty cell keeps the stored value.
    row.department = row.department or stored.department
    row.email = row.email or stored.email
    if row.name != stored.name:
        row.previous_name = stored.name
    is_unchanged = (row.name, row.department, row.email) == (
        stored.name,
        stored.department,
        stored.email,
    )
    row.action = ImportAction.UNCHANGED if is_unchanged else ImportAction.UPDATE
    return row


def check_row_errors(rows: list[ImportRow]) -> None:
    if errors := [f"row {row.row_number}: {row.error}" for row in rows if row.error]:
        examples = "; ".join(errors[:MAX_REPORTED_ERROR_COUNT])
        detail = f"file has {len(errors)} invalid rows and skipErrors is false ({examples})"
        raise SpreadsheetError("importHasErrors", detail)


def apply_import(
    session: Session, admin: AppUser, site_id: UUID, rows: list[ImportRow], now: datetime
) -> None:
    with translate_number_conflict("file has a number that was taken during the import"):
        for action, statement in STATEMENTS_BY_ACTION.items():
            encoded_rows = encode_rows([row for row in rows if row.action == action])
            parameters = {"rows": encoded_rows, "site_id": site_id, "now": now}
            session.connection().execute(statement, parameters)
    counts = Counter(row.action for row in rows)
    details = {
        "createdCount": counts[ImportAction.CREATE],
        "updatedCount": counts[ImportAction.UPDATE],
        "skippedCount": counts[ImportAction.ERROR],
    }
    record_audit_entry(
        session, admin, AuditAction.EMPLOYEES_IMPORTED, now, site_id=site_id, details=details
    )
    publish_event(session, site_id, EventName.EMPLOYEE_UPDATED)


def encode_rows(rows: list[ImportRow]) -> str:
    records = [
        row.model_dump(include={"number", "name", "department", "email"})
        | {"search_text": build_search_text(row.name, row.number, row.department)}
        for row in rows
    ]
    return to_json(records).decode()
