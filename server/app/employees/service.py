from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, delete, select, update

from app.audit.models import AuditAction
from app.audit.schemas import AuditChange
from app.audit.service import apply_changes, erase_audit_subject, record_audit_entry
from app.core.database import get_constraint_name
from app.core.errors import ConflictError, InvalidInputError, NotFoundError
from app.core.search import build_search_text
from app.employees.models import UNIQUE_NUMBER_INDEX, Employee, FaceTemplate
from app.employees.note_erasure import erase_own_notes, redact_colleague_notes
from app.employees.queries import resolve_department
from app.employees.schemas import EmployeeCreate, EmployeeUpdate
from app.invitations.models import Invitation
from app.mail.service import cancel_mail
from app.photos.deletion import delete_photos
from app.punches.models import Punch
from app.realtime.events import EventName, publish_event
from app.sites.access import build_site_filter, get_site
from app.users.models import AppUser
from app.visits.models import Visit

PERSONAL_FIELDS = ("name", "email")


def get_employee(
    session: Session, admin: AppUser, employee_id: UUID, *, for_update: bool = False
) -> Employee:
    statement = select(Employee).where(
        Employee.id == employee_id,
        col(Employee.deleted_at).is_(None),
        build_site_filter(admin, col(Employee.site_id)),
    )
    if for_update:
        statement = statement.with_for_update(of=Employee)
    employee = session.exec(statement).first()
    if employee is None:
        raise NotFoundError("employeeNotFound", f"Employee {employee_id} does not exist")
    return employee


def create_employee(
    session: Session, admin: AppUser, request: EmployeeCreate, now: datetime
) -> Employee:
    site = get_site(session, admin, request.site_id)
    if request.department:
        request.department = resolve_department(session, site.id, request.department)
    employee = Employee(
        **request.model_dump(exclude={"templates", "model_id"}),
        search_text=build_search_text(request.name, request.number, request.department),
        created_at=now,
    )
    with translate_number_conflict(f"number {request.number!r} is in use at this site"):
        session.add(employee)
        session.flush()
    if request.templates:
        replace_templates(session, employee, request.templates, request.model_id, now)
    record_employee_action(session, admin, AuditAction.EMPLOYEE_CREATED, employee, now)
    publish_event(session, employee.site_id, EventName.EMPLOYEE_UPDATED, [employee.id])
    return employee


def update_employee(
    session: Session, admin: AppUser, employee_id: UUID, request: EmployeeUpdate, now: datetime
) -> Employee:
    employee = get_employee(session, admin, employee_id, for_update=True)
    check_enrolment(employee, request)
    if request.department:
        request.department = resolve_department(
            session, employee.site_id, request.department, excluded_employee_id=employee.id
        )
    changes = apply_changes(employee, get_column_values(request), personal_fields=PERSONAL_FIELDS)
    employee.search_text = build_search_text(employee.name, employee.number, employee.department)
    with translate_number_conflict(f"number {employee.number!r} is in use at this site"):
        session.flush()
    if changes:
        record_employee_action(session, admin, AuditAction.EMPLOYEE_UPDATED, employee, now, changes)
    if request.templates:
        replace_templates(session, employee, request.templates, request.model_id, now)
        record_employee_action(session, admin, AuditAction.FACE_ENROLLED, employee, now)
    elif request.templates == [] and employee.model_id is not None:
        delete_templates(session, employee)
        record_employee_action(session, admin, AuditAction.FACE_CONSENT_WITHDRAWN, employee, now)
    publish_event(session, employee.site_id, EventName.EMPLOYEE_UPDATED, [employee.id])
    return employee


def delete_employee(session: Session, admin: AppUser, employee_id: UUID, now: datetime) -> None:
    """Erase the person. The row keeps the number and department for payroll."""
    employee = get_employee(session, admin, employee_id, for_update=True)
    erase_own_notes(session, employee)
    redact_colleague_notes(session, employee)
    employee.name = employee.email = employee.pin_hash = None
    employee.search_text = build_search_text(employee.number, employee.department)
    employee.active = False
    employee.deleted_at = now
    delete_templates(session, employee)
    delete_snapshots(session, employee)
    cancel_host_mail(session, employee)
    erase_audit_subject(session, employee.id)
    record_employee_action(session, admin, AuditAction.EMPLOYEE_DELETED, employee, now)
    publish_event(session, employee.site_id, EventName.EMPLOYEE_UPDATED, [employee.id])


def check_enrolment(employee: Employee, request: EmployeeUpdate) -> None:
    # Consent to PIN clocking does not cover face data, so first templates need a new consent.
    adds_face = bool(request.templates) and employee.model_id is None
    adds_pin = request.pin_hash is not None and employee.pin_hash is None
    if (adds_face or adds_pin) and request.consent_at is None:
        detail = "consentAt is required with an employee's first pinHash or templates"
        raise InvalidInputError("consentRequired", detail, "consentAt")
    if request.consent_at and not (request.pin_hash or employee.pin_hash):
        detail = "pinHash is required with an employee's first consentAt"
        raise InvalidInputError("validationFailed", detail, "pinHash")


def get_column_values(request: EmployeeUpdate) -> dict[str, object]:
    values = request.model_dump(
        exclude={"templates", "model_id", "consent_version"}, exclude_none=True
    )
    values |= request.model_dump(include={"department", "email"}, exclude_unset=True)
    if request.consent_at:
        values["consent_version"] = request.consent_version
    return values


@contextmanager
def translate_number_conflict(detail: str) -> Iterator[None]:
    try:
        yield
    except IntegrityError as error:
        if get_constraint_name(error) == UNIQUE_NUMBER_INDEX:
            raise ConflictError("employeeNumberTaken", detail, "number") from error
        raise


def replace_templates(
    session: Session, employee: Employee, vectors: list[bytes], model_id: str | None, now: datetime
) -> None:
    if model_id is None:
        raise InvalidInputError("validationFailed", "modelId is required with templates", "modelId")
    delete_templates(session, employee)
    # The flush updates the row even when model_id ends up unchanged, which delta sync relies on.
    session.flush()
    employee.model_id = model_id
    session.add_all(
        FaceTemplate(employee_id=employee.id, vector=vector, captured_at=now) for vector in vectors
    )


def delete_templates(session: Session, employee: Employee) -> None:
    session.exec(delete(FaceTemplate).where(col(FaceTemplate.employee_id) == employee.id))
    employee.model_id = None


def delete_snapshots(session: Session, employee: Employee) -> None:
    has_snapshot = (col(Punch.employee_id) == employee.id) & col(Punch.photo_key).is_not(None)
    photo_keys = session.exec(select(Punch.photo_key).where(has_snapshot)).all()
    session.exec(update(Punch).where(has_snapshot).values(photo_key=None))
    delete_photos(session, employee.site_id, photo_keys)


def cancel_host_mail(session: Session, employee: Employee) -> None:
    """Delete the unsent arrival notices and invitations that name `employee` as the host."""
    visit_ids = select(Visit.id).where(Visit.host_employee_id == employee.id)
    invitation_ids = select(Invitation.id).where(Invitation.host_employee_id == employee.id)
    cancel_mail(session, session.scalars(visit_ids.union_all(invitation_ids)).all())


def record_employee_action(
    session: Session,
    admin: AppUser,
    action: AuditAction,
    employee: Employee,
    now: datetime,
    changes: Sequence[AuditChange] = (),
) -> None:
    record_audit_entry(
        session,
        admin,
        action,
        now,
        site_id=employee.site_id,
        subject_id=employee.id,
        subject_name=employee.name,
        changes=changes,
    )
