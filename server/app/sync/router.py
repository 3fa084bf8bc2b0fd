from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdminOrTerminal, CurrentTerminal
from app.core.dependencies import CurrentTime, DatabaseSession, limit_concurrency
from app.core.pagination import CursorQuery
from app.sites.access import get_site
from app.sync.kiosk_data import read_kiosk_data_page
from app.sync.schemas import KioskDataPage, TemplatePage
from app.sync.templates import read_template_page

router = APIRouter(prefix="/sites/{id}", tags=["sync"])


@router.get("/templates")
def list_templates(
    id: UUID, caller: CurrentAdminOrTerminal, session: DatabaseSession, cursor: CursorQuery = None
) -> TemplatePage:
    """Face templates that changed since `cursor`, deletions included; all of them without one."""
    return read_template_page(session, get_site(session, caller, id), cursor)


# One event makes all of a site's terminals refresh at once, which must not delay their punches.
@router.get("/kiosk-data", dependencies=[limit_concurrency(1)])
def get_kiosk_data(
    id: UUID,
    terminal: CurrentTerminal,
    session: DatabaseSession,
    now: CurrentTime,
    cursor: CursorQuery = None,
) -> KioskDataPage:
    """The settings, and the employees, visits and invitations that changed since `cursor`."""
    return read_kiosk_data_page(session, get_site(session, terminal, id), terminal, cursor, now)
