from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import CurrentAdmin, CurrentStaff, CurrentTerminal
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.sites.access import get_site
from app.terminals import service
from app.terminals.schemas import (
    LaggingTerminalPage,
    PairingResponse,
    TerminalCreate,
    TerminalPage,
    TerminalResponse,
    TerminalStatusReceipt,
    TerminalStatusReport,
    TerminalUpdate,
)

router = APIRouter(prefix="/terminals", tags=["terminals"])


@router.post("", status_code=201)
def pair_terminal(
    request: TerminalCreate, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> PairingResponse:
    return service.pair_terminal(session, admin, request, now)


@router.get("")
def list_terminals(
    site_id: SiteIdQuery, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> TerminalPage:
    terminals = service.list_terminals(session, get_site(session, admin, site_id), now)
    return TerminalPage(items=terminals, next_cursor=None)


@router.get("/lagging")
def list_lagging_terminals(
    site_id: SiteIdQuery, user: CurrentStaff, session: DatabaseSession, now: CurrentTime
) -> LaggingTerminalPage:
    """The terminals that may hold punches or visits that the server does not have."""
    terminals = service.list_terminals(session, get_site(session, user, site_id), now)
    return LaggingTerminalPage(
        items=[terminal for terminal in terminals if terminal.is_behind], next_cursor=None
    )


@router.post("/status")
def report_terminal_status(
    report: TerminalStatusReport,
    terminal: CurrentTerminal,
    session: DatabaseSession,
    now: CurrentTime,
) -> TerminalStatusReceipt:
    """The calling terminal's heartbeat. It corrects its clock by `serverTime`."""
    service.record_status(session, terminal, report, now)
    return TerminalStatusReceipt(server_time=now)


@router.patch("/{id}")
def update_terminal(
    id: UUID,
    request: TerminalUpdate,
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
) -> TerminalResponse:
    terminal = service.get_terminal(session, admin, id)
    return service.update_terminal(session, admin, terminal, request, now)


@router.delete("/{id}", status_code=204)
def revoke_terminal(
    id: UUID, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> None:
    service.revoke_terminal(session, admin, service.get_terminal(session, admin, id), now)
