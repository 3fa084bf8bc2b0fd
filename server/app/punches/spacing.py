"""The rule that an employee's punches are at least 60 seconds apart, by punch time."""

from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, DateTime, Row, Uuid, any_, bindparam, func
from sqlmodel import Session, col, select

from app.employees.models import Employee
from app.punches.models import IS_COUNTED, Punch

MIN_PUNCH_INTERVAL = timedelta(seconds=60)

# Every punch runs these statements, and building one costs more than executing it.
EMPLOYEE_IDS = bindparam("employee_ids", type_=ARRAY(Uuid()))
LOCK_STATEMENT = (
    select(Employee.id, Employee.has_overnight_shifts, Employee.consent_at, Employee.deleted_at)
    .where(Employee.site_id == bindparam("site_id"), col(Employee.id) == any_(EMPLOYEE_IDS))
    # One lock order prevents deadlocks between overlapping batches.
    .order_by(col(Employee.id))
    .with_for_update(key_share=True)
)
CANDIDATES = select(
    func.unnest(EMPLOYEE_IDS).label("employee_id"),
    func.unnest(bindparam("times", type_=ARRAY(DateTime(timezone=True)))).label("at"),
).subquery()
NEARBY_STATEMENT = select(Punch.id, Punch.employee_id, Punch.at).where(
    Punch.employee_id == CANDIDATES.c.employee_id,
    Punch.at > CANDIDATES.c.at - MIN_PUNCH_INTERVAL,
    Punch.at < CANDIDATES.c.at + MIN_PUNCH_INTERVAL,
    IS_COUNTED,
)


class LockedEmployee(NamedTuple):
    id: UUID
    has_overnight_shifts: bool
    consent_at: datetime | None
    deleted_at: datetime | None


def lock_employees(
    session: Session, site_id: UUID, employee_ids: Iterable[UUID]
) -> dict[UUID, LockedEmployee]:
    """Serialise, across processes, all writes to these employees' punches until the commit."""
    parameters = {"site_id": site_id, "employee_ids": list(employee_ids)}
    rows = session.connection().execute(LOCK_STATEMENT, parameters).all()
    return {employee.id: employee for employee in map(LockedEmployee._make, rows)}


def find_nearby_punches(
    session: Session, employee_ids: list[UUID], times: list[datetime]
) -> Sequence[Row[UUID, UUID, datetime]]:
    """Return (id, employee_id, at) of the punches too close to an employee's matching time."""
    parameters = {"employee_ids": employee_ids, "times": times}
    return session.connection().execute(NEARBY_STATEMENT, parameters).all()
