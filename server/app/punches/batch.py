"""Stores the punches that terminals send."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col

from app.core.errors import ServiceUnavailableError
from app.punches.models import Punch
from app.punches.schemas import PunchRejectionCode, PunchResult, TerminalPunch
from app.punches.spacing import (
    MIN_PUNCH_INTERVAL,
    LockedEmployee,
    find_nearby_punch_times,
    lock_employees,
)
from app.realtime.events import EventName, publish_event
from app.terminals.models import Terminal

MAX_CLOCK_LEAD = timedelta(minutes=5)
MAX_PUNCH_AGE = timedelta(days=90)


class PunchRow(NamedTuple):
    id: UUID
    employee_id: UUID
    kind: str
    method: str
    score: float | None
    at: datetime
    has_clock_skew: bool
    is_overnight: bool
    photo_key: UUID | None


def store_punch_batch(
    session: Session, terminal: Terminal, punches: Sequence[TerminalPunch], now: datetime
) -> list[PunchResult]:
    """Return one result for each of `punches`; a rejected punch does not affect the others."""
    employees = lock_employees(session, terminal.site_id, {punch.employee_id for punch in punches})
    site_ids_by_punch = _find_stored_site_ids(session, punches)
    times_by_employee = find_nearby_punch_times(
        session, [(punch.employee_id, punch.at) for punch in punches]
    )
    rows: list[PunchRow] = []

    def process_punch(punch: TerminalPunch) -> PunchResult:
        stored_site_id = site_ids_by_punch.get(punch.id)
        if stored_site_id == terminal.site_id:
            return PunchResult(id=punch.id, status="existing", code=None)
        if stored_site_id is not None:
            return _reject_punch(punch, PunchRejectionCode.ID_CONFLICT)
        employee = employees.get(punch.employee_id)
        if employee is None:
            return _reject_punch(punch, PunchRejectionCode.EMPLOYEE_NOT_FOUND)
        row = _build_row(punch, employee, now)
        nearby_times = times_by_employee[employee.id]
        if code := _find_rejection_code(row, employee, nearby_times):
            return _reject_punch(punch, code)
        rows.append(row)
        site_ids_by_punch[row.id] = terminal.site_id
        if not row.has_clock_skew:
            nearby_times.append(row.at)
        return PunchResult(id=punch.id, status="created", code=None)

    # Of two punches less than a minute apart, the earlier is kept wherever it is in the batch.
    # A repeated id sorts with its first occurrence, so that the first one is stored.
    times_by_id = {punch.id: punch.at for punch in reversed(punches)}
    time_order = sorted(range(len(punches)), key=lambda index: times_by_id[punches[index].id])
    results = {index: process_punch(punches[index]) for index in time_order}
    if rows:
        _insert_rows(session, terminal, rows, now)
        publish_event(session, terminal.site_id, EventName.PUNCH_CREATED, [row.id for row in rows])
    return [results[index] for index in range(len(punches))]


def _reject_punch(punch: TerminalPunch, code: PunchRejectionCode) -> PunchResult:
    return PunchResult(id=punch.id, status="rejected", code=code)


def _find_stored_site_ids(session: Session, punches: Sequence[TerminalPunch]) -> dict[UUID, UUID]:
    punch_ids = literal([punch.id for punch in punches], ARRAY(Uuid()))
    statement = select(col(Punch.id), col(Punch.site_id)).where(col(Punch.id) == any_(punch_ids))
    return dict(session.connection().execute(statement).all())


def _build_row(punch: TerminalPunch, employee: LockedEmployee, now: datetime) -> PunchRow:
    applied_setting = punch.has_overnight_shifts
    return PunchRow(
        id=punch.id,
        employee_id=employee.id,
        kind=punch.kind,
        method=punch.method,
        score=punch.score,
        at=punch.at,
        has_clock_skew=not -MAX_CLOCK_LEAD <= now - punch.at <= MAX_PUNCH_AGE,
        is_overnight=employee.has_overnight_shifts if applied_setting is None else applied_setting,
        # Deletion erases snapshots. The sweep of unreferenced uploads removes this one's file.
        photo_key=None if employee.deleted_at else punch.photo_key,
    )


def _find_rejection_code(
    row: PunchRow, employee: LockedEmployee, nearby_times: Sequence[datetime]
) -> PunchRejectionCode | None:
    if employee.deleted_at is None and employee.consent_at is None:
        return PunchRejectionCode.EMPLOYEE_NOT_ENROLLED
    # The remaining rules compare times, and a skewed time proves nothing.
    if row.has_clock_skew:
        return None
    if employee.deleted_at is not None and row.at > employee.deleted_at:
        return PunchRejectionCode.EMPLOYEE_DELETED
    if any(abs(row.at - nearby_time) < MIN_PUNCH_INTERVAL for nearby_time in nearby_times):
        return PunchRejectionCode.DUPLICATE_PUNCH
    return None


def _insert_rows(
    session: Session, terminal: Terminal, rows: Sequence[PunchRow], now: datetime
) -> None:
    # One array for each column gives every batch the same short statement.
    columns = class_mapper(Punch).columns
    values: dict[str, ColumnElement[Any]] = {
        "site_id": literal(terminal.site_id),
        "terminal_id": literal(terminal.id),
        "received_at": literal(now),
    }
    for name, column_values in zip(PunchRow._fields, zip(*rows, strict=True), strict=True):
        array_type = ARRAY(columns[name].type, dimensions=1)
        values[name] = func.unnest(literal(list(column_values), array_type))
    result = session.exec(
        insert(Punch)
        .from_select(list(values), select(*values.values()))
        .on_conflict_do_nothing(index_elements=[col(Punch.id)])
        .execution_options(preserve_rowcount=True)
    )
    # The employee locks do not cover one id that arrives for two employees at the same moment.
    if result.rowcount < len(rows):
        detail = "A concurrent request stored a punch id of this batch; retry for the results"
        raise ServiceUnavailableError("serviceUnavailable", detail)
