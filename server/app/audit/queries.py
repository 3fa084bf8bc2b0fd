from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlmodel import Session, col, or_, select

from app.audit.models import AuditAction, AuditEntry
from app.audit.schemas import AuditCategory, AuditEntryPage, AuditEntryResponse
from app.core.pagination import decode_cursor, split_page
from app.sites.access import get_site
from app.users.models import AppUser

CURSOR_ADAPTER: TypeAdapter[int] = TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)])
CATEGORIES_BY_ACTION = {
    AuditAction.PUNCH_ADDED: AuditCategory.PUNCHES,
    AuditAction.PUNCH_EDITED: AuditCategory.PUNCHES,
    AuditAction.PUNCH_VOIDED: AuditCategory.PUNCHES,
    AuditAction.EMPLOYEE_CREATED: AuditCategory.EMPLOYEES,
    AuditAction.EMPLOYEE_UPDATED: AuditCategory.EMPLOYEES,
    AuditAction.EMPLOYEE_DELETED: AuditCategory.EMPLOYEES,
    AuditAction.EMPLOYEES_IMPORTED: AuditCategory.EMPLOYEES,
    AuditAction.FACE_ENROLLED: AuditCategory.EMPLOYEES,
    AuditAction.FACE_CONSENT_WITHDRAWN: AuditCategory.EMPLOYEES,
    AuditAction.SITE_CREATED: AuditCategory.SETTINGS,
    AuditAction.SITE_UPDATED: AuditCategory.SETTINGS,
    AuditAction.USER_CREATED: AuditCategory.USERS,
    AuditAction.USER_UPDATED: AuditCategory.USERS,
    AuditAction.USER_REMOVED: AuditCategory.USERS,
    AuditAction.PASSWORD_CHANGED: AuditCategory.USERS,
    AuditAction.PASSWORD_RESET: AuditCategory.USERS,
    AuditAction.TERMINAL_PAIRED: AuditCategory.TERMINALS,
    AuditAction.TERMINAL_UPDATED: AuditCategory.TERMINALS,
    AuditAction.TERMINAL_REVOKED: AuditCategory.TERMINALS,
    AuditAction.TIMESHEET_EXPORTED: AuditCategory.EXPORTS,
    AuditAction.VISITOR_LOG_EXPORTED: AuditCategory.EXPORTS,
    AuditAction.VISITOR_ERASED: AuditCategory.VISITORS,
}


def list_audit_entries(
    session: Session,
    admin: AppUser,
    *,
    site_id: UUID | None,
    category: AuditCategory | None,
    cursor: str | None,
    limit: int,
) -> AuditEntryPage:
    statement = (
        select(AuditEntry, AppUser.name)
        .join(AppUser)
        .where(AuditEntry.organisation_id == admin.organisation_id)
        .order_by(col(AuditEntry.sequence_number).desc())
        .limit(limit + 1)
    )
    if site_id:
        site = get_site(session, admin, site_id)
        statement = statement.where(
            or_(AuditEntry.site_id == site.id, col(AuditEntry.site_id).is_(None))
        )
    if category:
        actions = [action for action in AuditAction if CATEGORIES_BY_ACTION[action] == category]
        statement = statement.where(col(AuditEntry.action).in_(actions))
    if cursor:
        last_sequence_number = decode_cursor(cursor, CURSOR_ADAPTER)
        statement = statement.where(AuditEntry.sequence_number < last_sequence_number)
    rows, next_cursor = split_page(
        session.exec(statement).all(), limit, lambda row: row[0].sequence_number
    )
    items = [
        AuditEntryResponse(
            actor_name=actor_name, category=CATEGORIES_BY_ACTION[entry.action], **entry.model_dump()
        )
        for entry, actor_name in rows
    ]
    return AuditEntryPage(items=items, next_cursor=next_cursor)
