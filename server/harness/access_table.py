"""Who may call each route."""

from enum import Enum, auto
from typing import NamedTuple

from harness.site_driver import SiteDriver

PUBLIC: frozenset[str] = frozenset()
ADMIN = frozenset({"admin"})
STAFF = frozenset({"admin", "receptionist"})
TERMINAL = frozenset({"terminal"})


class Scope(Enum):
    # The request names a record, so a caller from outside its site gets 404.
    RECORD = auto()
    # The request succeeds for any caller with the role, and acts within that caller's tenant.
    CALLER = auto()


class AccessRule(NamedTuple):
    roles: frozenset[str]
    scope: Scope = Scope.RECORD


ACCESS_TABLE = {
    "GET /health": AccessRule(PUBLIC, Scope.CALLER),
    "GET /auth/registration": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/register": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/login": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/refresh": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/logout": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/change-password": AccessRule(STAFF, Scope.CALLER),
    "POST /auth/forgot-password": AccessRule(PUBLIC, Scope.CALLER),
    "POST /auth/reset-password": AccessRule(PUBLIC, Scope.CALLER),
    "GET /users/me": AccessRule(STAFF, Scope.CALLER),
    "GET /users": AccessRule(ADMIN, Scope.CALLER),
    "POST /users": AccessRule(ADMIN, Scope.CALLER),
    "PATCH /users/{id}": AccessRule(ADMIN),
    "DELETE /users/{id}": AccessRule(ADMIN),
    "GET /sites": AccessRule(STAFF, Scope.CALLER),
    "POST /sites": AccessRule(ADMIN, Scope.CALLER),
    "GET /sites/{id}": AccessRule(STAFF),
    "PATCH /sites/{id}": AccessRule(ADMIN),
    "GET /audit-entries": AccessRule(ADMIN),
    "POST /terminals": AccessRule(ADMIN),
    "GET /terminals": AccessRule(ADMIN),
    "GET /terminals/lagging": AccessRule(STAFF),
    "POST /terminals/status": AccessRule(TERMINAL, Scope.CALLER),
    "PATCH /terminals/{id}": AccessRule(ADMIN),
    "DELETE /terminals/{id}": AccessRule(ADMIN),
    "GET /sites/{id}/templates": AccessRule(ADMIN | TERMINAL),
    "GET /sites/{id}/kiosk-data": AccessRule(TERMINAL),
    "POST /employees": AccessRule(ADMIN),
    "GET /employees": AccessRule(ADMIN),
    "POST /employees/import": AccessRule(ADMIN),
    "POST /employees/face-match": AccessRule(ADMIN),
    "GET /employees/{id}": AccessRule(ADMIN),
    "PATCH /employees/{id}": AccessRule(ADMIN),
    "DELETE /employees/{id}": AccessRule(ADMIN),
    "GET /departments": AccessRule(ADMIN),
    "GET /hosts": AccessRule(STAFF),
    "POST /punches/batch": AccessRule(TERMINAL, Scope.CALLER),
    "GET /punches": AccessRule(ADMIN),
    "POST /punches": AccessRule(ADMIN),
    "GET /punches/{id}": AccessRule(ADMIN),
    "PATCH /punches/{id}": AccessRule(ADMIN),
    "POST /punches/{id}/void": AccessRule(ADMIN),
    "GET /attendance": AccessRule(ADMIN),
    "GET /attendance/summary": AccessRule(ADMIN),
    "GET /attendance/employees/{id}": AccessRule(ADMIN),
    "GET /timesheets": AccessRule(ADMIN),
    "GET /timesheets/summary": AccessRule(ADMIN),
    "GET /timesheets/export": AccessRule(ADMIN),
    "POST /visits": AccessRule(TERMINAL),
    "GET /visits": AccessRule(STAFF),
    "GET /visits/export": AccessRule(STAFF),
    "POST /visits/lookup": AccessRule(TERMINAL),
    "GET /visits/{id}": AccessRule(STAFF),
    "POST /visits/{id}/verify": AccessRule(STAFF),
    "POST /visits/{id}/reject": AccessRule(STAFF),
    "POST /visits/{id}/checkout": AccessRule(STAFF | TERMINAL),
    "GET /visits/{id}/erasure": AccessRule(ADMIN),
    "POST /visits/{id}/erasure": AccessRule(ADMIN),
    "POST /invitations": AccessRule(STAFF),
    "GET /invitations": AccessRule(STAFF),
    "POST /invitations/lookup": AccessRule(TERMINAL),
    "POST /invitations/{id}/resend": AccessRule(STAFF),
    "POST /invitations/{id}/cancel": AccessRule(STAFF),
    "POST /invitations/{id}/erasure": AccessRule(ADMIN),
    "GET /sites/{id}/presence": AccessRule(STAFF | TERMINAL),
    "GET /sites/{id}/roll-call-marks": AccessRule(STAFF | TERMINAL),
    "PUT /roll-calls/{id}": AccessRule(STAFF | TERMINAL),
    "GET /roll-calls": AccessRule(STAFF),
    "GET /roll-calls/{id}": AccessRule(STAFF),
    "POST /photos": AccessRule(TERMINAL, Scope.CALLER),
    "GET /photos/{photoKey}": AccessRule(STAFF),
}


def get_permitted_token(site: SiteDriver, route: str) -> str:
    return site.terminal_token if "terminal" in ACCESS_TABLE[route].roles else site.admin_token
