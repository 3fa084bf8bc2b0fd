"""Visits as staff read them, with the names that their timeline needs."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Label, SQLColumnExpression, inspect, select, tuple_
from sqlmodel import Session, col

from app.auth.callers import Caller
from app.core.errors import NotFoundError
from app.core.pagination import TIME_KEY_ADAPTER, decode_cursor, split_page
from app.core.sql import AnyRow, AnySelect
from app.employees.models import Employee
from app.invitations.models import Invitation
from app.sites.access import build_site_filter
from app.sites.models import Site
from app.terminals.models import Terminal
from app.users.models import AppUser
from app.visits.filters import build_visit_conditions
from app.visits.models import Visit, Visitor
from app.visits.schemas import VisitListQuery, VisitPage, VisitResponse
from app.visits.status import get_current_status

SORT_COLUMNS = (col(Visit.check_in_at), col(Visit.id))
NEWEST_FIRST = [column.desc() for column in SORT_COLUMNS]


class VisitNotFoundError(NotFoundError):
    def __init__(self, visit_id: UUID) -> None:
        super().__init__("visitNotFound", f"Visit {visit_id} does not exist")


def select_visits() -> AnySelect:
    return (
        select(
            *inspect(Visit).columns,
            col(Visitor.name),
            col(Visitor.company),
            col(Visitor.phone),
            col(Visitor.photo_key),
            col(Visitor.erased_at),
            col(Employee.name).label("host_name"),
            col(Terminal.label).label("terminal_label"),
            col(Invitation.created_at).label("invited_at"),
            _select_user_name(col(Invitation.created_by), "invited_by_name"),
            _select_user_name(col(Visit.verified_by), "verified_by_name"),
            _select_user_name(col(Visit.rejected_by), "rejected_by_name"),
            _select_user_name(col(Visit.checked_out_by), "checked_out_by_name"),
        )
        .join_from(Visit, Visitor)
        .join_from(Visit, Employee)
        .join_from(Visit, Terminal)
        .outerjoin_from(Visit, Invitation)
    )


def read_visit(session: Session, caller: Caller, visit_id: UUID, now: datetime) -> VisitResponse:
    session.flush()
    statement = select_visits().where(
        col(Visit.id) == visit_id, build_site_filter(caller, col(Visit.site_id))
    )
    row = session.connection().execute(statement).first()
    if row is None:
        raise VisitNotFoundError(visit_id)
    visit = _build_visit(row, now)
    if isinstance(caller, Terminal):
        # What reception recorded about a visitor never reaches a lobby tablet.
        visit.id_type = visit.id_last4 = visit.reject_reason = None
    return visit


def list_visits(session: Session, site: Site, query: VisitListQuery, now: datetime) -> VisitPage:
    conditions = list(build_visit_conditions(session, site, query, now))
    if query.cursor:
        conditions.append(tuple_(*SORT_COLUMNS) < decode_cursor(query.cursor, TIME_KEY_ADAPTER))
    # The page is chosen before the joins, so their cost does not grow with the matches.
    page_ids = (
        select(col(Visit.id)).where(*conditions).order_by(*NEWEST_FIRST).limit(query.limit + 1)
    )
    statement = (
        select_visits().where(col(Visit.id).in_(page_ids.correlate(None))).order_by(*NEWEST_FIRST)
    )
    rows, next_cursor = split_page(
        session.connection().execute(statement).all(),
        query.limit,
        lambda row: (row.check_in_at, row.id),
    )
    return VisitPage(items=[_build_visit(row, now) for row in rows], next_cursor=next_cursor)


def _select_user_name(user_id: SQLColumnExpression[Any], label: str) -> Label[str]:
    return select(col(AppUser.name)).where(col(AppUser.id) == user_id).label(label)


def _build_visit(row: AnyRow, now: datetime) -> VisitResponse:
    values = row._asdict()
    values["status"] = get_current_status(row.status, row.expires_at, now)
    values["visitor"] = values | {"id": row.visitor_id}
    return VisitResponse.model_validate(values)
