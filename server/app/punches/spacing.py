"""The rule that an employee's punches are at least 60 seconds apart, by punch time."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, Uuid, any_, func, literal
from sqlmodel import Session, col, select

from app.employees.models import Employee
from app.punches.models import IS_COUNTED, Punch

MIN_PUNCH_INTERVAL = timedelta(seconds=60)


class LockedEmployee(NamedTuple):
    id: UUID
    has_overnight_shifts: bool
    consent_at: datetime | None
    deleted_at: datetime | None


def lock_employees(
    session: Session, site_id: UUID, employee_ids: Iterable[UUID]
) -> dict[UUID, LockedEmployee]:
    """Serialise, across processes, all writes to these employees' punches until the commit."""
    rows = session.exec(
        select(Employee.id, Employee.has_overnight_shifts, Employee.consent_at, Employee.deleted_at)
        .where(
            Employee.site_id == site_id,
            col(Employee.id) == any_(literal(list(employee_ids), ARRAY(Uuid()))),
        )
        # One lock order prevents deadlocks between overlapping batches.
        .order_by(col(Employee.id))
        .with_for_update(key_share=True)
    )
    return {employee.id: employee for employee in map(LockedEmployee._make, rows)}


def find_nearby_punch_times(
    session: Session, candidates: Sequence[tuple[UUID, datetime]], *filters: ColumnElement[bool]
) -> defaultdict[UUID, list[datetime]]:
    """Return, by employee, the stored times that are too close to an (employee id, time) pair."""
    candidate = select(
        func.unnest(literal([pair[0] for pair in candidates], ARRAY(Uuid()))).label("employee_id"),
        func.unnest(
            literal([pair[1] for pair in candidates], ARRAY(DateTime(timezone=True)))
        ).label("at"),
    ).subquery()
    rows = session.exec(
        select(Punch.employee_id, Punch.at).where(
            Punch.employee_id == candidate.c.employee_id,
            Punch.at > candidate.c.at - MIN_PUNCH_INTERVAL,
            Punch.at < candidate.c.at + MIN_PUNCH_INTERVAL,
            IS_COUNTED,
            *filters,
        )
    )
    times_by_employee = defaultdict(list)
    for employee_id, at in rows:
        times_by_employee[employee_id].append(at)
    return times_by_employee
