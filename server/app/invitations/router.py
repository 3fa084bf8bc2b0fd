from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from app.auth.dependencies import CurrentAdmin, CurrentStaff, CurrentTerminal
from app.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession
from app.invitations import queries, service
from app.invitations.kiosk import KioskInvitation, find_invitation
from app.invitations.schemas import (
    InvitationCreate,
    InvitationListQuery,
    InvitationPage,
    InvitationResponse,
)
from app.sites.access import get_site
from app.visits.schemas import CodeLookup

router = APIRouter(tags=["invitations"])

InvitationId = Annotated[UUID, Path(alias="id")]


@router.post("/invitations", status_code=201)
def create_invitation(
    body: InvitationCreate,
    user: CurrentStaff,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> InvitationResponse:
    service.create_invitation(session, runtime.settings, user, body, now)
    return queries.read_invitation(session, body.id)


@router.get("/invitations")
def list_invitations(
    query: Annotated[InvitationListQuery, Query()],
    user: CurrentStaff,
    session: DatabaseSession,
    now: CurrentTime,
) -> InvitationPage:
    """List invitations, earliest first."""
    return queries.list_invitations(session, get_site(session, user, query.site_id), query, now)


@router.post("/invitations/lookup")
def look_up_invitation(
    body: CodeLookup, terminal: CurrentTerminal, session: DatabaseSession
) -> KioskInvitation:
    """Find the invitation with a typed or scanned code, whatever its status and date."""
    return find_invitation(session, terminal.site_id, body.code)


@router.post("/invitations/{id}/resend")
def resend_invitation(
    invitation_id: InvitationId,
    user: CurrentStaff,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> InvitationResponse:
    service.resend_invitation(session, runtime.settings, user, invitation_id, now)
    return queries.read_invitation(session, invitation_id)


@router.post("/invitations/{id}/cancel")
def cancel_invitation(
    invitation_id: InvitationId,
    user: CurrentStaff,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> InvitationResponse:
    service.cancel_invitation(session, runtime.settings, user, invitation_id, now)
    return queries.read_invitation(session, invitation_id)


@router.post("/invitations/{id}/erasure", status_code=204)
def erase_invitee(
    invitation_id: InvitationId, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> None:
    """Erase an unused invitation, and the organisation's others with its name and address."""
    service.erase_invitee(session, admin, invitation_id, now)
