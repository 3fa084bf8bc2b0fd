from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, func, select
from sqlmodel.sql.expression import SelectOfScalar

from app.audit.models import AuditAction
from app.audit.schemas import AuditChange
from app.audit.service import apply_changes, record_audit_entry
from app.auth.passwords import hash_password
from app.auth.service import revoke_credentials
from app.core.database import get_constraint_name
from app.core.errors import ConflictError, NotFoundError
from app.sites.models import Organisation
from app.users.models import UNIQUE_EMAIL_INDEX, AppUser, UserRole
from app.users.schemas import NewAccount, UserCreate, UserUpdate


def list_users(session: Session, admin: AppUser) -> Sequence[AppUser]:
    statement = _select_organisation_users(admin).order_by(
        func.lower(AppUser.name), col(AppUser.id)
    )
    return session.exec(statement).all()


def insert_user(
    session: Session, organisation_id: UUID, account: NewAccount, role: UserRole, now: datetime
) -> AppUser:
    user = AppUser(
        organisation_id=organisation_id,
        role=role,
        name=account.name,
        email=account.email,
        password_hash=hash_password(account.password),
        created_at=now,
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        if get_constraint_name(error) != UNIQUE_EMAIL_INDEX:
            raise
        detail = f"email {account.email!r} already has an account"
        raise ConflictError("emailTaken", detail, "email") from error
    return user


def create_user(session: Session, admin: AppUser, request: UserCreate, now: datetime) -> AppUser:
    user = insert_user(session, admin.organisation_id, request, request.role, now)
    record_user_action(session, admin, AuditAction.USER_CREATED, user, now)
    return user


def update_user(
    session: Session, admin: AppUser, user_id: UUID, request: UserUpdate, now: datetime
) -> AppUser:
    user = _get_user_for_update(session, admin, user_id)
    if request.role == UserRole.RECEPTIONIST:
        _require_other_admin(session, user)
    if changes := apply_changes(user, request.model_dump(exclude_none=True)):
        record_user_action(session, admin, AuditAction.USER_UPDATED, user, now, changes)
    return user


def remove_user(session: Session, admin: AppUser, user_id: UUID, now: datetime) -> None:
    user = _get_user_for_update(session, admin, user_id)
    _require_other_admin(session, user)
    user.removed_at = now
    user.password_hash = None
    revoke_credentials(session, user.id)
    record_user_action(session, admin, AuditAction.USER_REMOVED, user, now)


def record_user_action(
    session: Session,
    actor: AppUser,
    action: AuditAction,
    subject: AppUser,
    now: datetime,
    changes: Sequence[AuditChange] = (),
) -> None:
    record_audit_entry(
        session,
        actor,
        action,
        now,
        subject_id=subject.id,
        subject_name=subject.name,
        changes=changes,
        details={"role": subject.role} if action == AuditAction.USER_CREATED else None,
    )


def _select_organisation_users(user: AppUser) -> SelectOfScalar[AppUser]:
    return select(AppUser).where(
        AppUser.organisation_id == user.organisation_id, col(AppUser.removed_at).is_(None)
    )


def _get_user_for_update(session: Session, admin: AppUser, user_id: UUID) -> AppUser:
    # Locking the organisation stops its last two admins from removing each other concurrently.
    session.get_one(Organisation, admin.organisation_id, with_for_update={"key_share": True})
    user = session.exec(_select_organisation_users(admin).where(AppUser.id == user_id)).first()
    if user is None:
        raise NotFoundError("userNotFound", f"User {user_id} does not exist")
    return user


def _require_other_admin(session: Session, user: AppUser) -> None:
    other_admins = _select_organisation_users(user).where(
        AppUser.role == UserRole.ADMIN, AppUser.id != user.id
    )
    if session.exec(other_admins.limit(1)).first() is None:
        raise ConflictError("lastAdmin", f"User {user.id} is the organisation's only admin")
