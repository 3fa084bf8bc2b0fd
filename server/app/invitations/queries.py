from datetime import datetime
from uuid import UUID

from sqlalchemy import inspect, select, tuple_
from sqlmodel import Session, col

from app.core.pagination import TIME_KEY_ADAPTER, decode_cursor, split_page
from app.core.search import build_search_filter
from app.core.site_time import get_site_date
from app.core.sql import AnyRow, AnySelect
from app.employees.models import Employee
from app.invitations.codes import format_invitation_code
from app.invitations.models import Invitation, InvitationStatus
from app.invitations.schemas import InvitationListQuery, InvitationPage, InvitationResponse
from app.sites.models import Site
from app.users.models import AppUser


def read_invitation(session: Session, invitation_id: UUID) -> InvitationResponse:
    session.flush()
    statement = _select_invitations().where(col(Invitation.id) == invitation_id)
    return _build_invitation(session.connection().execute(statement).one())


def list_invitations(
    session: Session, site: Site, query: InvitationListQuery, now: datetime
) -> InvitationPage:
    sort_columns = (col(Invitation.scheduled_at), col(Invitation.id))
    statement = _select_invitations().where(
        col(Invitation.site_id) == site.id,
        col(Invitation.email).is_not(None),
        build_search_filter(col(Invitation.search_text), query.search),
    )
    default_start_date = None if query.search else get_site_date(now, site.time_zone)
    if start_date := query.start_date or default_start_date:
        statement = statement.where(col(Invitation.site_date) >= start_date)
    if query.end_date:
        statement = statement.where(col(Invitation.site_date) <= query.end_date)
    if query.exclude_used:
        statement = statement.where(col(Invitation.status) != InvitationStatus.USED)
    if query.status:
        statement = statement.where(col(Invitation.status) == query.status)
    if query.cursor:
        sort_key = decode_cursor(query.cursor, TIME_KEY_ADAPTER)
        statement = statement.where(tuple_(*sort_columns) > sort_key)
    statement = statement.order_by(*sort_columns).limit(query.limit + 1)
    rows, next_cursor = split_page(
        session.connection().execute(statement).all(),
        query.limit,
        lambda row: (row.scheduled_at, row.id),
    )
    return InvitationPage(items=list(map(_build_invitation, rows)), next_cursor=next_cursor)


def _select_invitations() -> AnySelect:
    return (
        select(
            *inspect(Invitation).columns,
            col(Employee.name).label("host_name"),
            col(AppUser.name).label("created_by_name"),
        )
        .join_from(Invitation, Employee)
        .join_from(Invitation, AppUser)
    )


def _build_invitation(row: AnyRow) -> InvitationResponse:
    return InvitationResponse.model_validate(
        row._asdict() | {"code": format_invitation_code(row.code), "date": row.site_date}
    )
