from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentCaller, CurrentStaff
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.core.pagination import CursorQuery, LimitQuery
from app.roll_calls import queries, service
from app.roll_calls.schemas import (
    LatestMarksResponse,
    PresenceResponse,
    RollCallPage,
    RollCallReceipt,
    RollCallResponse,
    RollCallUpdate,
)
from app.sites.access import get_site

# Each item of a page counts all of its people.
REPORT_PAGE_SIZE = 20

router = APIRouter(tags=["rollCalls"])


@router.get("/sites/{id}/presence")
def get_presence(
    id: UUID, caller: CurrentCaller, session: DatabaseSession, now: CurrentTime
) -> PresenceResponse:
    """Everything that a device stores in order to hold a roll call offline."""
    return queries.get_presence(session, get_site(session, caller, id), now)


@router.get("/sites/{id}/roll-call-marks")
def get_latest_marks(
    id: UUID, caller: CurrentCaller, session: DatabaseSession, now: CurrentTime
) -> LatestMarksResponse:
    """The marks of the latest roll call. When `revision` has changed, read the presence again."""
    return queries.get_latest_marks(session, get_site(session, caller, id), now)


@router.put("/roll-calls/{id}")
def update_roll_call(
    id: UUID,
    update: RollCallUpdate,
    caller: CurrentCaller,
    session: DatabaseSession,
    now: CurrentTime,
) -> RollCallReceipt:
    """Start the roll call if `id` is new, and merge people, marks and an end into it."""
    service.apply_update(session, caller, id, update, now)
    return RollCallReceipt(id=id)


@router.get("/roll-calls")
def list_roll_calls(
    site_id: SiteIdQuery,
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
    cursor: CursorQuery = None,
    limit: LimitQuery = REPORT_PAGE_SIZE,
) -> RollCallPage:
    """List the site's roll calls, newest first."""
    return queries.list_roll_calls(session, get_site(session, user, site_id), now, cursor, limit)


@router.get("/roll-calls/{id}")
def get_roll_call(
    id: UUID, user: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> RollCallResponse:
    """The report. `id` can be any of its `partIds`."""
    return queries.get_roll_call(session, user, id, now)
