"""Stores the punches that terminals send."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col

from app.core.errors import ServiceUnavailableError
from app.punches.models import Punch
from app.punches.schemas import PunchRejectionCode, PunchResult, TerminalPunch
from app.punches.spacing import (
    MIN_PUNCH_INTERVAL,
    LockedEmployee,
    find_nearby_punches,
    lock_employees,
)
from app.realtime.events import EventName, publish_event
from app.terminals.clock_skew import MAX_CLOCK_LEAD
from app.terminals.models import Terminal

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


def _build_insert_statement() -> Insert:
    # One array for each column gives batches of every size the same short statement.
    columns = class_mapper(Punch).columns
    values: dict[str, ColumnElement[Any]] = {
        name: func.unnest(bindparam(name, type_=ARRAY(columns[name].type, dimensions=1)))
        for name in PunchRow._fields
    }
    for name in ("site_id", "terminal_id", "received_at"):
        values[name] = bindparam(name, type_=columns[name].type)
    return (
        insert(Punch)
        .from_select(list(values), select(*values.values()))
        .on_conflict_do_nothing(index_elements=[col(Punch.id)])
        .execution_options(preserve_rowcount=True)
    )


INSERT_STATEMENT = _build_insert_statement()
STORED_IDS_STATEMENT = select(col(Punch.id), col(Punch.site_id)).where(
    col(Punch.id) == any_(bindparam("ids", type_=ARRAY(Uuid())))
)


def store_punch_batch(
    session: Session, terminal: Terminal, punches: Sequence[TerminalPunch], now: datetime
) -> list[PunchResult]:
    """Return one result for each of `punches`; a rejected punch does not affect the others."""
    employees = lock_employees(session, terminal.site_id, {punch.employee_id for punch in punches})
    site_ids_by_punch = _find_stored_site_ids(session, punches)
    times_by_employee = _find_nearby_times(session, punches)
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
        _publish_rows(session, terminal.site_id, rows)
    return [results[index] for index in range(len(punches))]


def _reject_punch(punch: TerminalPunch, code: PunchRejectionCode) -> PunchResult:
    return PunchResult(id=punch.id, status="rejected", code=code)


def _find_stored_site_ids(session: Session, punches: Sequence[TerminalPunch]) -> dict[UUID, UUID]:
    parameters = {"ids": [punch.id for punch in punches]}
    return dict(session.connection().execute(STORED_IDS_STATEMENT, parameters).all())


def _find_nearby_times(
    session: Session, punches: Sequence[TerminalPunch]
) -> defaultdict[UUID, list[datetime]]:
    employee_ids = [punch.employee_id for punch in punches]
    times_by_employee = defaultdict(list)
    for row in find_nearby_punches(session, employee_ids, [punch.at for punch in punches]):
        times_by_employee[row.employee_id].append(row.at)
    return times_by_employee


def _build_row(punch: TerminalPunch, employee: LockedEmployee, now: datetime) -> PunchRow:
    applied_setting = punch.has_overnight_shifts
    is_time_plausible = -MAX_CLOCK_LEAD <= now - punch.at <= MAX_PUNCH_AGE
    return PunchRow(
        id=punch.id,
        employee_id=employee.id,
        kind=punch.kind,
        method=punch.method,
        score=punch.score,
        at=punch.at,
        has_clock_skew=punch.has_clock_skew or not is_time_plausible,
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
    arrays = dict(zip(PunchRow._fields, map(list, zip(*rows, strict=True)), strict=True))
    shared_values = {"site_id": terminal.site_id, "terminal_id": terminal.id, "received_at": now}
    result = session.connection().execute(INSERT_STATEMENT, arrays | shared_values)
    # The employee locks do not cover one id that arrives for two employees at the same moment.
    if result.rowcount < len(rows):
        detail = "A concurrent request stored a punch id of this batch; retry for the results"
        raise ServiceUnavailableError("serviceUnavailable", detail)


def _publish_rows(session: Session, site_id: UUID, rows: Sequence[PunchRow]) -> None:
    counted_punches = [
        {
            "id": str(row.id),
            "employeeId": str(row.employee_id),
            "kind": str(row.kind),
            "at": row.at.isoformat(),
        }
        for row in rows
        if not row.has_clock_skew
    ]
    punch_ids = [row.id for row in rows]
    publish_event(session, site_id, EventName.PUNCH_CREATED, punch_ids, punches=counted_punches)
