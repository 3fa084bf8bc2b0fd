import secrets
import textwrap
from datetime import datetime

from sqlmodel import Session, select

from app.audit.models import AuditAction
from app.auth.schemas import RegistrationRequest, RegistrationStatus
from app.core.codes import normalize_code
from app.core.errors import ForbiddenError
from app.core.security import compute_keyed_hash
from app.core.settings import Settings
from app.core.sql import acquire_advisory_lock
from app.sites.models import Organisation
from app.users.models import AppUser, UserRole
from app.users.service import insert_user, record_user_action

REGISTRATION_LOCK_NAME = "registration"


def get_setup_code(settings: Settings) -> str:
    """Derive the code from SECRET_KEY, so that every process prints and accepts the same one."""
    digits = compute_keyed_hash(settings, "setup-code")[:12].upper()
    return "-".join(textwrap.wrap(digits, 4))


def get_registration_status(session: Session, settings: Settings) -> RegistrationStatus:
    if settings.allow_registration:
        return RegistrationStatus(is_open=True, requires_setup_code=False)
    has_no_account = session.exec(select(AppUser.id).limit(1)).first() is None
    return RegistrationStatus(is_open=has_no_account, requires_setup_code=has_no_account)


def register_admin(
    session: Session, settings: Settings, request: RegistrationRequest, now: datetime
) -> AppUser:
    """Create an organisation and its first admin."""
    if not settings.allow_registration:
        _authorize_first_account(session, settings, request.setup_code or "")
    organisation = Organisation(created_at=now)
    session.add(organisation)
    session.flush()
    admin = insert_user(session, organisation.id, request, UserRole.ADMIN, now)
    record_user_action(session, admin, AuditAction.USER_CREATED, admin, now)
    return admin


def _authorize_first_account(session: Session, settings: Settings, setup_code: str) -> None:
    # Without the lock, two concurrent requests could both see an empty users table.
    acquire_advisory_lock(session, REGISTRATION_LOCK_NAME)
    if not get_registration_status(session, settings).is_open:
        raise ForbiddenError(
            "registrationClosed", "The server has an account and ALLOW_REGISTRATION is false"
        )
    expected_code = normalize_code(get_setup_code(settings))
    if not secrets.compare_digest(setup_code.encode(), expected_code.encode()):
        raise ForbiddenError(
            "invalidSetupCode", "setupCode is not the code that the server printed", "setupCode"
        )
