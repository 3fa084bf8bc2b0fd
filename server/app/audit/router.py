from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.audit import queries
from app.audit.schemas import AuditCategory, AuditEntryPage
from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import DatabaseSession
from app.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery

router = APIRouter(tags=["audit"])


@router.get("/audit-entries")
def list_audit_entries(
    admin: CurrentAdmin,
    session: DatabaseSession,
    site_id: Annotated[UUID | None, Query(alias="siteId")] = None,
    category: AuditCategory | None = None,
    cursor: CursorQuery = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
) -> AuditEntryPage:
    """List entries, newest first. `siteId` omits other sites' entries, but not those of users."""
    return queries.list_audit_entries(
        session, admin, site_id=site_id, category=category, cursor=cursor, limit=limit
    )
