"""A valid request for every route. Building one creates the records that it acts on."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import uuid4

import httpx2

from harness.samples import PASSWORD, build_punch, build_visit
from harness.site_driver import (
    PHOTO,
    SITE_FIELDS,
    Json,
    SiteDriver,
    build_account,
    build_auth_headers,
    build_templates,
)

ID_LAST4 = "7K2Q"
TERMINAL_STATUS = {
    "appVersion": "1.0",
    "pendingCount": 0,
    "failedCount": 0,
    "hasUnsentRecords": False,
}


@dataclass(frozen=True)
class Example:
    path_id: str = ""
    query: Json | None = None
    body: Json | None = None
    file: tuple[str, bytes] | None = None


def send_example(
    client: httpx2.Client, route: str, example: Example, token: str | None
) -> httpx2.Response:
    method, path = route.split()
    return client.request(
        method,
        path.format(id=example.path_id, photoKey=example.path_id),
        params=example.query,
        json=example.body,
        files={"file": example.file} if example.file else None,
        headers=build_auth_headers(token),
    )


def build_site_query(site: SiteDriver, **query: object) -> Example:
    return Example(query={"siteId": site.site_id} | query)


def build_day_query(site: SiteDriver, **query: object) -> Example:
    return build_site_query(site, date=site.format_date(days_ago=1), **query)


def build_period_query(site: SiteDriver, day_count: int = 31, **query: object) -> Example:
    start_date, end_date = site.format_date(days_ago=day_count), site.format_date(days_ago=1)
    return build_site_query(site, startDate=start_date, endDate=end_date, **query)


def build_import(site: SiteDriver, row_count: int = 1) -> Example:
    rows = "".join(f"N{index},New Starter {index},Sales\n" for index in range(row_count))
    return Example(
        query={"siteId": site.site_id, "dryRun": True},
        file=("staff.csv", f"Number,Name,Department\n{rows}".encode()),
    )


def build_running_roll_call(site: SiteDriver) -> Example:
    site.create_roll_call()
    return Example(site.site_id)


EXAMPLES: dict[str, Callable[[SiteDriver], Example]] = {
    "GET /health": lambda _: Example(),
    "GET /auth/registration": lambda _: Example(),
    "POST /auth/register": lambda _: Example(body=build_account()),
    "POST /auth/login": lambda site: Example(
        body={"email": site.admin["email"], "password": PASSWORD}
    ),
    "POST /auth/refresh": lambda site: Example(body=site.log_in(site.admin)),
    "POST /auth/logout": lambda site: Example(body=site.log_in(site.admin)),
    "POST /auth/change-password": lambda _: Example(
        body={"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    "POST /auth/forgot-password": lambda site: Example(body={"email": site.create_user()["email"]}),
    "POST /auth/reset-password": lambda site: Example(
        body=site.request_reset_code() | {"newPassword": PASSWORD}
    ),
    "GET /users/me": lambda _: Example(),
    "GET /users": lambda _: Example(),
    "POST /users": lambda _: Example(body=build_account() | {"role": "admin"}),
    "PATCH /users/{id}": lambda site: Example(site.create_user()["id"], body={"role": "admin"}),
    "DELETE /users/{id}": lambda site: Example(site.create_user()["id"]),
    "GET /sites": lambda _: Example(),
    "POST /sites": lambda _: Example(body=SITE_FIELDS),
    "GET /sites/{id}": lambda site: Example(site.site_id),
    "PATCH /sites/{id}": lambda site: Example(site.site_id, body={"agreementText": str(site.now)}),
    "GET /audit-entries": build_site_query,
    "POST /terminals": lambda site: Example(body=site.build_terminal()),
    "GET /terminals": build_site_query,
    "GET /terminals/lagging": build_site_query,
    "POST /terminals/status": lambda _: Example(body=TERMINAL_STATUS),
    "PATCH /terminals/{id}": lambda site: Example(
        site.pair_terminal()["terminal"]["id"], body={"label": "Side door"}
    ),
    "DELETE /terminals/{id}": lambda site: Example(site.pair_terminal()["terminal"]["id"]),
    "GET /sites/{id}/templates": lambda site: Example(site.site_id),
    "GET /sites/{id}/kiosk-data": lambda site: Example(site.site_id),
    "POST /employees": lambda site: Example(body=site.build_employee()),
    "GET /employees": build_site_query,
    "POST /employees/import": build_import,
    "POST /employees/face-match": lambda site: Example(
        body=build_templates() | {"siteId": site.site_id}
    ),
    "GET /employees/{id}": lambda site: Example(site.create_employee()),
    "PATCH /employees/{id}": lambda site: Example(site.create_employee(), body={"active": False}),
    "DELETE /employees/{id}": lambda site: Example(site.create_employee()),
    "GET /departments": build_site_query,
    "GET /hosts": build_site_query,
    "POST /punches/batch": lambda site: Example(
        body={"punches": [build_punch(site.create_employee(), site.now)]}
    ),
    "GET /punches": build_day_query,
    "POST /punches": lambda site: Example(
        body={
            "employeeId": site.create_employee(),
            "kind": "out",
            "at": site.now.isoformat(),
            "note": "Forgot",
        }
    ),
    "GET /punches/{id}": lambda site: Example(site.create_punch()),
    "PATCH /punches/{id}": lambda site: Example(
        site.create_punch(), body={"kind": "out", "note": "Was leaving"}
    ),
    "POST /punches/{id}/void": lambda site: Example(site.create_punch(), body={"note": "Mistake"}),
    "GET /attendance": build_day_query,
    "GET /attendance/summary": build_day_query,
    "GET /attendance/employees/{id}": lambda site: Example(
        site.create_employee(), query={"date": site.format_date()}
    ),
    "GET /timesheets": build_period_query,
    "GET /timesheets/summary": build_period_query,
    "GET /timesheets/export": lambda site: build_period_query(site, format="csv"),
    "POST /visits": lambda site: Example(body=build_visit(site.create_employee(), site.now)),
    "GET /visits": build_site_query,
    "GET /visits/export": lambda site: build_site_query(site, format="csv"),
    "POST /visits/lookup": lambda site: Example(body={"code": site.create_visit()["code"]}),
    "GET /visits/{id}": lambda site: Example(site.create_visit()["id"]),
    "POST /visits/{id}/verify": lambda site: Example(
        site.create_visit()["id"], body={"idType": "passport", "idLast4": ID_LAST4}
    ),
    "POST /visits/{id}/reject": lambda site: Example(
        site.create_visit()["id"], body={"reason": "No ID"}
    ),
    "POST /visits/{id}/checkout": lambda site: Example(site.create_visit()["id"], body={}),
    "GET /visits/{id}/erasure": lambda site: Example(site.create_closed_visit()),
    "POST /visits/{id}/erasure": lambda site: Example(site.create_closed_visit(), body={}),
    "POST /invitations": lambda site: Example(body=site.build_invitation()),
    "GET /invitations": build_site_query,
    "POST /invitations/lookup": lambda site: Example(
        body={"code": site.create_invitation()["code"]}
    ),
    "POST /invitations/{id}/resend": lambda site: Example(site.create_invitation()["id"]),
    "POST /invitations/{id}/cancel": lambda site: Example(site.create_invitation()["id"]),
    "POST /invitations/{id}/erasure": lambda site: Example(site.create_invitation()["id"]),
    "GET /sites/{id}/presence": lambda site: Example(site.site_id),
    "GET /sites/{id}/roll-call-marks": build_running_roll_call,
    "PUT /roll-calls/{id}": lambda site: Example(str(uuid4()), body=site.build_roll_call()),
    "GET /roll-calls": build_site_query,
    "GET /roll-calls/{id}": lambda site: Example(site.create_roll_call()),
    "POST /photos": lambda _: Example(file=("photo.jpg", PHOTO)),
    "GET /photos/{photoKey}": lambda site: Example(site.create_visitor_photo()),
}
