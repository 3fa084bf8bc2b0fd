from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin, CurrentStaff
from app.core.dependencies import CurrentTime, DatabaseSession
from app.sites import access, service
from app.sites.schemas import SiteCreate, SitePage, SiteResponse, SiteUpdate

router = APIRouter(prefix="/sites", tags=["sites"])


@router.get("")
def list_sites(user: CurrentStaff, session: DatabaseSession) -> SitePage:
    """List the organisation's sites, oldest first, in one page."""
    return SitePage(items=service.list_sites(session, user), next_cursor=None)


@router.post("", status_code=201)
def create_site(
    body: SiteCreate, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> SiteResponse:
    return service.build_site_response(session, service.create_site(session, admin, body, now))


@router.get("/{id}")
def get_site(id: UUID, user: CurrentStaff, session: DatabaseSession) -> SiteResponse:
    return service.build_site_response(session, access.get_site(session, user, id))


@router.patch("/{id}")
def update_site(
    id: UUID, body: SiteUpdate, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> SiteResponse:
    """Change settings. A different `agreementText` increments `agreementVersion`."""
    return service.build_site_response(session, service.update_site(session, admin, id, body, now))
