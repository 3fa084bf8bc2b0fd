from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.auth.callers import Caller, authenticate_caller
from app.core.dependencies import CurrentRuntime, DatabaseSession, limit_concurrency
from app.core.errors import ForbiddenError, UnauthorizedError
from app.terminals.models import Terminal
from app.users.models import AppUser, UserRole

# A hash occupies a core for a quarter of a second, so a flood of logins must not delay punches.
PASSWORD_HASHING_LIMIT = limit_concurrency(2)

bearer_scheme = HTTPBearer(auto_error=False, description="An access token or a terminal token")


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> str:
    if credentials is None:
        raise UnauthorizedError("invalidToken", "The Authorization header has no bearer token")
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]


def get_caller(token: BearerToken, session: DatabaseSession, runtime: CurrentRuntime) -> Caller:
    return authenticate_caller(session, runtime.settings, token, runtime.clock())


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def require_staff(caller: CurrentCaller) -> AppUser:
    if not isinstance(caller, AppUser):
        raise ForbiddenError("forbidden", "This route requires the admin or receptionist role")
    return caller


async def require_admin(caller: CurrentCaller) -> AppUser:
    if not isinstance(caller, AppUser) or caller.role != UserRole.ADMIN:
        raise ForbiddenError("forbidden", "This route requires the admin role")
    return caller


async def require_terminal(caller: CurrentCaller) -> Terminal:
    if not isinstance(caller, Terminal):
        raise ForbiddenError("forbidden", "This route requires a terminal token")
    return caller


async def require_admin_or_terminal(caller: CurrentCaller) -> Caller:
    return caller if isinstance(caller, Terminal) else await require_admin(caller)


CurrentStaff = Annotated[AppUser, Depends(require_staff)]
CurrentAdmin = Annotated[AppUser, Depends(require_admin)]
CurrentTerminal = Annotated[Terminal, Depends(require_terminal)]
CurrentAdminOrTerminal = Annotated[Caller, Depends(require_admin_or_terminal)]
