"""An admin's changes to punches. Each keeps the earlier values and enters the audit log."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlmodel import Session

from app.audit.models import AuditAction
from app.audit.service import apply_changes, record_audit_entry
from app.core.errors import ConflictError, InvalidInputError
from app.employees.models import Employee
from app.punches.models import CorrectionAction, Punch, PunchCorrection, PunchMethod
from app.punches.queries import get_punch, get_punch_employee
from app.punches.schemas import PunchCreate, PunchUpdate
from app.punches.spacing import MIN_PUNCH_INTERVAL, find_nearby_punches, lock_employees
from app.realtime.events import EventName, publish_event
from app.users.models import AppUser

AUDIT_ACTIONS = {
    CorrectionAction.ADDED: AuditAction.PUNCH_ADDED,
    CorrectionAction.EDITED: AuditAction.PUNCH_EDITED,
    CorrectionAction.VOIDED: AuditAction.PUNCH_VOIDED,
}


def add_punch(session: Session, admin: AppUser, request: PunchCreate, now: datetime) -> Punch:
    employee = get_punch_employee(session, admin, request.employee_id)
    lock_employees(session, employee.site_id, [employee.id])
    punch = Punch(
        site_id=employee.site_id,
        employee_id=employee.id,
        kind=request.kind,
        method=PunchMethod.ADMIN,
        at=request.at,
        received_at=now,
        is_overnight=employee.has_overnight_shifts,
    )
    _check_time(session, punch, request.at, now)
    _save_correction(session, admin, punch, CorrectionAction.ADDED, request.note, now)
    return punch


def edit_punch(
    session: Session, admin: AppUser, punch_id: UUID, request: PunchUpdate, now: datetime
) -> Punch:
    punch = _lock_punch(session, admin, punch_id)
    values = request.model_dump(include={"at", "kind"}, exclude_none=True)
    if request.at is not None:
        _check_time(session, punch, request.at, now)
        punch.has_clock_skew = False
    # This repairs a night shift that was worked before the employee's setting was turned on.
    if values and session.get_one(Employee, punch.employee_id).has_overnight_shifts:
        punch.is_overnight = True
    _save_correction(session, admin, punch, CorrectionAction.EDITED, request.note, now, **values)
    return punch


def void_punch(session: Session, admin: AppUser, punch_id: UUID, note: str, now: datetime) -> Punch:
    punch = _lock_punch(session, admin, punch_id)
    punch.voided_at = now
    _save_correction(session, admin, punch, CorrectionAction.VOIDED, note, now)
    return punch


def _lock_punch(session: Session, admin: AppUser, punch_id: UUID) -> Punch:
    punch = get_punch(session, admin, punch_id)
    lock_employees(session, punch.site_id, [punch.employee_id])
    # Another correction may have committed while this one waited for the lock.
    session.refresh(punch)
    if punch.voided_at is not None:
        raise ConflictError("punchVoided", f"Punch {punch_id} has been voided")
    return punch


def _check_time(session: Session, punch: Punch, at: datetime, now: datetime) -> None:
    if at > now:
        raise InvalidInputError("punchInFuture", f"at {at.isoformat()} is in the future", "at")
    if any(row.id != punch.id for row in find_nearby_punches(session, [punch.employee_id], [at])):
        detail = f"at {at.isoformat()} is within {MIN_PUNCH_INTERVAL.seconds} s of another punch"
        raise ConflictError("duplicatePunch", detail, "at")


def _save_correction(
    session: Session,
    admin: AppUser,
    punch: Punch,
    action: CorrectionAction,
    note: str,
    now: datetime,
    **new_values: object,
) -> None:
    is_added = action == CorrectionAction.ADDED
    previous_values: dict[str, Any] = {
        "previous_kind": punch.kind,
        "previous_at": punch.at,
        "previous_method": punch.method,
    }
    changes = apply_changes(punch, new_values)
    punch.method = PunchMethod.ADMIN
    punch.edited_by = admin.id
    punch.note = note
    session.add(punch)
    session.flush()
    session.add(
        PunchCorrection(
            punch_id=punch.id,
            action=action,
            corrected_by=admin.id,
            corrected_at=now,
            note=note,
            kind=punch.kind,
            at=punch.at,
            **({} if is_added else previous_values),
        )
    )
    record_audit_entry(
        session,
        admin,
        AUDIT_ACTIONS[action],
        now,
        site_id=punch.site_id,
        subject_id=punch.employee_id,
        subject_name=session.get_one(Employee, punch.employee_id, populate_existing=True).name,
        changes=changes,
        details={"punchId": punch.id, "kind": punch.kind, "at": punch.at, "note": note},
    )
    session.flush()
    event_name = EventName.PUNCH_CREATED if is_added else EventName.PUNCH_UPDATED
    publish_event(session, punch.site_id, event_name, [punch.id])
