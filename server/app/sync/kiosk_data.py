from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, bindparam, func, select, union
from sqlmodel import Session, col

from app.core.site_time import MAX_DAY_DURATION
from app.core.sql import AnySelect
from app.employees.models import Employee
from app.invitations.kiosk import build_kiosk_invitation, select_kiosk_invitations
from app.invitations.models import Invitation
from app.punches.models import IS_COUNTED, Punch, PunchKind
from app.sites.models import Site
from app.sites.service import build_site_response
from app.sync.page_reader import PageReader
from app.sync.schemas import KioskDataPage, KioskEmployee, KioskTerminal
from app.terminals.models import Terminal
from app.visits.kiosk import build_kiosk_visit, select_kiosk_visits
from app.visits.models import Visit
from app.visits.status import build_open_filter

# Together about 0.7 MB, or 3 s at 2 Mbit/s.
EMPLOYEE_PAGE_SIZE = 400
VISIT_PAGE_SIZE = 50
INVITATION_PAGE_SIZE = 200
# The day on which an open overnight shift began: 16 hours, plus the longest calendar day.
RECENT_PUNCH_PERIOD = timedelta(hours=42)

IS_ACTIVE_EMPLOYEE = and_(col(Employee.active), col(Employee.deleted_at).is_(None))


def _select_kiosk_employees() -> AnySelect:
    """Each row has the employee's punches as JSON. Takes the parameter `period_start`."""
    counted_punches = (
        select(col(Punch.id), col(Punch.kind), col(Punch.at))
        .where(col(Punch.employee_id) == Employee.id, IS_COUNTED)
        .correlate(Employee)
    )
    punches = union(
        counted_punches.where(col(Punch.at) >= bindparam("period_start")),
        counted_punches.where(col(Punch.kind) == PunchKind.OUT)
        .order_by(col(Punch.at).desc())
        .limit(1),
    ).subquery()
    punches_json = func.json_agg(punches.table_valued()).aggregate_order_by(punches.c.at)
    return select(
        col(Employee.id),
        col(Employee.number),
        col(Employee.name),
        col(Employee.department),
        col(Employee.pin_hash),
        col(Employee.has_overnight_shifts),
        select(func.coalesce(punches_json, func.json_build_array())).label("recent_punches"),
    )


KIOSK_EMPLOYEES = _select_kiosk_employees()


def _read_employees(
    reader: PageReader, site: Site, now: datetime
) -> tuple[list[KioskEmployee], list[UUID]]:
    changed_ids = union(
        select(col(Employee.id))
        .where(
            col(Employee.site_id) == site.id, reader.build_change_filter(col(Employee.change_txid))
        )
        .correlate(None),
        select(col(Punch.employee_id)).where(
            col(Punch.site_id) == site.id, reader.build_change_filter(col(Punch.change_txid))
        ),
    )
    statement = KIOSK_EMPLOYEES.params(period_start=now - RECENT_PUNCH_PERIOD)
    rows, removed_ids = reader.read_collection(
        "employees",
        statement.where(col(Employee.site_id) == site.id),
        is_current=IS_ACTIVE_EMPLOYEE,
        is_changed=col(Employee.id).in_(changed_ids),
        limit=EMPLOYEE_PAGE_SIZE,
    )
    return [KioskEmployee.model_validate(row._asdict()) for row in rows], removed_ids


def read_kiosk_data_page(
    session: Session, site: Site, terminal: Terminal, cursor: str | None, now: datetime
) -> KioskDataPage:
    reader = PageReader(session, cursor)
    employees, removed_employee_ids = _read_employees(reader, site, now)
    visit_rows, closed_visit_ids = reader.read_collection(
        "visits",
        select_kiosk_visits().where(col(Visit.site_id) == site.id),
        is_current=build_open_filter(now),
        is_changed=reader.build_change_filter(col(Visit.change_txid)),
        limit=VISIT_PAGE_SIZE,
    )
    invitation_rows, removed_invitation_ids = reader.read_collection(
        "invitations",
        select_kiosk_invitations().where(col(Invitation.site_id) == site.id),
        is_current=col(Invitation.scheduled_at) >= now - MAX_DAY_DURATION,
        is_changed=reader.build_change_filter(col(Invitation.change_txid)),
        limit=INVITATION_PAGE_SIZE,
    )
    return KioskDataPage(
        site=build_site_response(session, site),
        terminal=KioskTerminal.model_validate(terminal),
        employees=employees,
        removed_employee_ids=removed_employee_ids,
        open_visits=[build_kiosk_visit(row) for row in visit_rows],
        closed_visit_ids=closed_visit_ids,
        invitations=[build_kiosk_invitation(row) for row in invitation_rows],
        removed_invitation_ids=removed_invitation_ids,
        **dict(reader.finish_page()),
    )
