from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select

from app.audit.models import AuditAction
from app.audit.schemas import AuditChange
from app.audit.service import apply_changes, record_audit_entry
from app.core.errors import NotFoundError
from app.core.security import generate_token, hash_token
from app.realtime.events import EventName, publish_event
from app.sites.access import build_site_filter, get_site
from app.sites.models import Site
from app.terminals.code_suffix import format_code_suffix
from app.terminals.models import Terminal
from app.terminals.schemas import (
    PairingResponse,
    TerminalCreate,
    TerminalResponse,
    TerminalStatusReport,
    TerminalUpdate,
)
from app.users.models import AppUser

# A terminal reports every minute, so this tolerates two lost reports.
OFFLINE_THRESHOLD = timedelta(minutes=3)
IS_PAIRED = col(Terminal.revoked_at).is_(None)


def _is_online(terminal: Terminal, now: datetime) -> bool:
    return now - terminal.last_seen_at <= OFFLINE_THRESHOLD


def _build_response(terminal: Terminal, now: datetime) -> TerminalResponse:
    is_online = _is_online(terminal, now)
    is_behind = terminal.has_unsent_records or not is_online
    return TerminalResponse(**terminal.model_dump(), is_online=is_online, is_behind=is_behind)


def _find_terminal(session: Session, admin: AppUser, terminal_id: UUID) -> Terminal | None:
    statement = select(Terminal).where(
        Terminal.id == terminal_id, IS_PAIRED, build_site_filter(admin, col(Terminal.site_id))
    )
    return session.exec(statement.with_for_update(key_share=True)).first()


def get_terminal(session: Session, admin: AppUser, terminal_id: UUID) -> Terminal:
    terminal = _find_terminal(session, admin, terminal_id)
    if terminal is None:
        raise NotFoundError("terminalNotFound", f"Terminal {terminal_id} does not exist")
    return terminal


def _record_change(
    session: Session,
    admin: AppUser,
    terminal: Terminal,
    action: AuditAction,
    now: datetime,
    *changes: AuditChange,
) -> None:
    record_audit_entry(
        session,
        admin,
        action,
        now,
        site_id=terminal.site_id,
        subject_id=terminal.id,
        subject_name=terminal.label,
        changes=changes,
    )
    publish_event(session, terminal.site_id, EventName.TERMINAL_UPDATED, [terminal.id])


def _allocate_code_suffix(session: Session, site: Site) -> str:
    """Revoked terminals count too, because their unsent visits can still arrive."""
    # The row lock serialises concurrent pairings.
    session.refresh(site, with_for_update={"key_share": True})
    terminal_count = session.exec(select(func.count()).where(Terminal.site_id == site.id)).one()
    return format_code_suffix(terminal_count)


def pair_terminal(
    session: Session, admin: AppUser, request: TerminalCreate, now: datetime
) -> PairingResponse:
    site = get_site(session, admin, request.site_id)
    replaced_id = request.replaced_terminal_id
    if replaced_id and (replaced_terminal := _find_terminal(session, admin, replaced_id)):
        revoke_terminal(session, admin, replaced_terminal, now)
    token = generate_token()
    terminal = Terminal(
        site_id=site.id,
        label=request.label,
        admin_pin_hash=request.admin_pin_hash,
        token_hash=hash_token(token),
        code_suffix=_allocate_code_suffix(session, site),
        paired_at=now,
        last_seen_at=now,
    )
    session.add(terminal)
    _record_change(session, admin, terminal, AuditAction.TERMINAL_PAIRED, now)
    return PairingResponse(terminal=_build_response(terminal, now), terminal_token=token)


def list_terminals(session: Session, site: Site, now: datetime) -> list[TerminalResponse]:
    statement = (
        select(Terminal)
        .where(Terminal.site_id == site.id, IS_PAIRED)
        .order_by(func.lower(Terminal.label), col(Terminal.paired_at))
    )
    return [_build_response(terminal, now) for terminal in session.exec(statement)]


def update_terminal(
    session: Session, admin: AppUser, terminal: Terminal, request: TerminalUpdate, now: datetime
) -> TerminalResponse:
    if changes := apply_changes(terminal, request.model_dump(exclude_none=True)):
        _record_change(session, admin, terminal, AuditAction.TERMINAL_UPDATED, now, *changes)
    return _build_response(terminal, now)


def revoke_terminal(session: Session, admin: AppUser, terminal: Terminal, now: datetime) -> None:
    terminal.revoked_at = now
    _record_change(session, admin, terminal, AuditAction.TERMINAL_REVOKED, now)


def record_status(
    session: Session, terminal: Terminal, report: TerminalStatusReport, now: datetime
) -> None:
    changes = apply_changes(terminal, report.model_dump())
    if changes or not _is_online(terminal, now):
        publish_event(session, terminal.site_id, EventName.TERMINAL_UPDATED, [terminal.id])
    terminal.last_seen_at = now
