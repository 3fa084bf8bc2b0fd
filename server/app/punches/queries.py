from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnCollection, Select, select, tuple_
from sqlalchemy.orm import class_mapper
from sqlmodel import Session, col

from app.core.errors import NotFoundError
from app.core.pagination import TIME_KEY_ADAPTER, decode_cursor, split_page
from app.core.site_time import get_site_date
from app.core.sql import AnySelect
from app.employees.models import Employee
from app.punches.employee_rows import EMPLOYEE_REFERENCE_COLUMNS
from app.punches.models import Punch, PunchCorrection
from app.punches.pairing import Period, build_period_filter, select_paired_punches
from app.punches.schemas import PunchDetail, PunchPage
from app.sites.access import build_site_filter
from app.sites.models import Site
from app.terminals.models import Terminal
from app.users.models import AppUser

PUNCH_PAGE_SIZE = 2000


def get_punch(session: Session, admin: AppUser, punch_id: UUID) -> Punch:
    punch = session.scalar(
        select(Punch).where(col(Punch.id) == punch_id, build_site_filter(admin, col(Punch.site_id)))
    )
    if punch is None:
        raise NotFoundError("punchNotFound", f"Punch {punch_id} does not exist")
    return punch


def get_punch_employee(session: Session, admin: AppUser, employee_id: UUID) -> Employee:
    """Also return a deleted employee, whose last hours may still need a correction."""
    employee = session.scalar(
        select(Employee).where(
            col(Employee.id) == employee_id, build_site_filter(admin, col(Employee.site_id))
        )
    )
    if employee is None:
        detail = f"Employee {employee_id} does not exist"
        raise NotFoundError("employeeNotFound", detail, "employeeId")
    return employee


def read_punch_page(session: Session, period: Period, cursor: str | None) -> PunchPage:
    sort_key = decode_cursor(cursor, TIME_KEY_ADAPTER) if cursor else None

    def restrict_to_page(statement: AnySelect, punch: ColumnCollection[str, Any]) -> AnySelect:
        if sort_key:
            statement = statement.where(tuple_(punch.listed_at, punch.id) > sort_key)
        return (
            statement.where(build_period_filter(period, punch.listed_at))
            .order_by(punch.listed_at, punch.id)
            .limit(PUNCH_PAGE_SIZE + 1)
        )

    # Pairing dominates the cost, so it is limited to the employees who appear on the page.
    stored = class_mapper(Punch).local_table.c
    site_punches = select(stored.employee_id).where(
        stored.site_id == period.site.id, stored.voided_at.is_(None)
    )
    employee_ids = restrict_to_page(site_punches, stored).correlate(None)
    punch = select_paired_punches(period, stored.employee_id.in_(employee_ids)).c
    statement = select(
        *punch["id", "terminal_id", "kind", "method", "score", "at", "listed_at"],
        *punch["photo_key", "edited_by", "note", "flag"],
        *EMPLOYEE_REFERENCE_COLUMNS,
    ).where(col(Employee.id) == punch.employee_id)
    result = session.connection().execute(restrict_to_page(statement, punch))
    names = list(result.keys())
    rows, next_cursor = split_page(
        result.all(), PUNCH_PAGE_SIZE, lambda row: (row.listed_at, row.id)
    )
    items = [dict(zip(names, row, strict=True), flags=_list_flags(row.flag)) for row in rows]
    return PunchPage.model_validate({"items": items, "next_cursor": next_cursor})


def read_punch_detail(session: Session, punch: Punch, now: datetime) -> PunchDetail:
    site = session.get_one(Site, punch.site_id)
    listed_date = get_site_date(punch.listed_at, site.time_zone)
    paired = select_paired_punches(
        Period(site, listed_date, listed_date, now), col(Punch.employee_id) == punch.employee_id
    )
    statement = (
        select(*EMPLOYEE_REFERENCE_COLUMNS, paired.c.flag, paired.c.work_date)
        .add_columns(col(Terminal.label).label("terminal_label"))
        .select_from(Employee)
        # A voided punch is in no sequence.
        .outerjoin(paired, paired.c.id == punch.id)
        .outerjoin(Terminal, col(Terminal.id) == punch.terminal_id)
        .where(col(Employee.id) == punch.employee_id)
    )
    row = session.connection().execute(statement).mappings().one()
    return PunchDetail.model_validate(
        {
            **punch.model_dump(),
            **row,
            "flags": _list_flags(row["flag"]),
            "work_date": row["work_date"] or listed_date,
            "history": _list_corrections(session, punch.id),
        }
    )


def _list_corrections(session: Session, punch_id: UUID) -> list[dict[str, Any]]:
    statement: Select[PunchCorrection, str] = (
        select(PunchCorrection, col(AppUser.name).label("corrected_by_name"))
        .join(AppUser)
        .where(col(PunchCorrection.punch_id) == punch_id)
        .order_by(col(PunchCorrection.sequence_number))
    )
    return [row._asdict() for row in session.connection().execute(statement)]


def _list_flags(flag: str | None) -> list[str]:
    return [flag] if flag else []
