from typing import Annotated

from fastapi import APIRouter, Depends, Request

from app.auth import password_changes, registration, service, throttling
from app.auth.access_tokens import verify_access_token
from app.auth.dependencies import PASSWORD_HASHING_LIMIT, BearerToken, CurrentStaff
from app.auth.schemas import (
    AuthResponse,
    LoginRequest,
    PasswordChange,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshTokenRequest,
    RegistrationRequest,
    RegistrationStatus,
)
from app.core.dependencies import CurrentRuntime, CurrentTime, DatabaseSession

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_client_address(request: Request) -> str:
    # A Unix socket has no peer address.
    return request.client.host if request.client else "local"


ClientAddress = Annotated[str, Depends(get_client_address)]


@router.get("/registration")
def get_registration_status(
    session: DatabaseSession, runtime: CurrentRuntime
) -> RegistrationStatus:
    return registration.get_registration_status(session, runtime.settings)


@router.post("/register", status_code=201, dependencies=[PASSWORD_HASHING_LIMIT])
def register_admin(
    body: RegistrationRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> AuthResponse:
    """Create an organisation and its first admin, and sign that admin in."""
    limits = throttling.get_setup_code_limits(client_address)
    with throttling.limit_failures(runtime, session, limits):
        admin = registration.register_admin(session, runtime.settings, body, now)
    return service.start_login_session(session, runtime.settings, admin, now)


@router.post("/login", dependencies=[PASSWORD_HASHING_LIMIT])
def log_in(
    body: LoginRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> AuthResponse:
    limits = throttling.get_login_limits(body.email, client_address)
    with throttling.limit_failures(runtime, session, limits):
        user = service.verify_credentials(session, body.email, body.password)
    return service.start_login_session(session, runtime.settings, user, now)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, runtime: CurrentRuntime, now: CurrentTime
) -> AuthResponse:
    """Rotate the refresh token. The request can be repeated until the new token is used."""
    return service.rotate_refresh_token(session, runtime.settings, body.refresh_token, now)


@router.post("/logout", status_code=204)
def log_out(body: RefreshTokenRequest, session: DatabaseSession) -> None:
    """Invalidate the session's refresh token, access tokens and sockets."""
    service.end_login_session(session, body.refresh_token)


@router.post("/change-password", status_code=204, dependencies=[PASSWORD_HASHING_LIMIT])
def change_password(
    body: PasswordChange,
    user: CurrentStaff,
    access_token: BearerToken,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> None:
    """Change the caller's password and sign out their other devices."""
    login_session_id = verify_access_token(runtime.settings, access_token, now)
    limits = throttling.get_password_change_limits(user.email)
    with throttling.limit_failures(runtime, session, limits):
        password_changes.change_password(session, user, login_session_id, body, now)


@router.post("/forgot-password", status_code=204)
def request_password_reset(
    body: PasswordResetRequest,
    client_address: ClientAddress,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> None:
    """E-mail a six-digit code. The response does not reveal whether the account exists."""
    limits = throttling.get_reset_request_limits(body.email, client_address)
    throttling.count_attempt(runtime, limits)
    password_changes.send_reset_code(session, runtime.settings, body.email, now)


@router.post("/reset-password", dependencies=[PASSWORD_HASHING_LIMIT])
def reset_password(
    body: PasswordResetConfirmation,
    session: DatabaseSession,
    runtime: CurrentRuntime,
    now: CurrentTime,
) -> AuthResponse:
    """Set a new password with an e-mailed code, sign out every device and sign this one in."""
    with throttling.limit_failures(runtime, session, throttling.get_reset_code_limits(body.email)):
        user = password_changes.redeem_reset_code(session, runtime.settings, body, now)
    return service.start_login_session(session, runtime.settings, user, now)
