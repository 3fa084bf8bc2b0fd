import re
from datetime import datetime, timedelta
from email import message_from_bytes, policy
from typing import Any
from uuid import uuid4

import httpx2
from sqlmodel import select

from app.core.face_vectors import encode_face_vector
from app.core.runtime import Runtime
from app.core.site_time import get_site_date
from app.mail.models import OutboxMail
from app.roll_calls.schemas import MAX_MARK_COUNT
from harness.samples import (
    MODEL_ID,
    PASSWORD,
    PIN_HASH,
    build_punch,
    build_visit,
    create_jpeg,
    create_vector,
)

Json = dict[str, Any]

PHOTO = create_jpeg(640, 480)
SITE_FIELDS = {"name": "Harbour House", "timeZone": "Europe/London", "codePrefix": "HAR"}


def build_auth_headers(token: str | None) -> dict[str, str]:
    return {"Authorization": f"Bearer {token}"} if token else {}


def build_account() -> Json:
    return {"name": "Sam Staff", "email": f"{uuid4().hex}@example.com", "password": PASSWORD}


def build_templates() -> Json:
    vector = encode_face_vector(create_vector(uuid4().int))
    return {"templates": [vector] * 3, "modelId": MODEL_ID}


class SiteDriver:
    """Registers an organisation with one site and terminal, and creates its records over HTTP.

    The server must allow registration. `runtime` supplies its clock and its outbox.
    """

    def __init__(self, client: httpx2.Client, runtime: Runtime, time_zone: str = "UTC") -> None:
        self.client = client
        self.runtime = runtime
        self.time_zone = time_zone
        registration = self.post_json("/auth/register", None, build_account())
        self.admin: Json = registration["user"]
        self.admin_token: str = registration["accessToken"]
        self.site_id = self.create_site()
        self.terminal_token: str = self.pair_terminal()["terminalToken"]

    @property
    def now(self) -> datetime:
        return self.runtime.clock()

    def format_date(self, days_ago: int = 0) -> str:
        return str(get_site_date(self.now, self.time_zone) - timedelta(days=days_ago))

    def post_json(self, path: str, token: str | None, body: Json) -> Json:
        response = self.client.post(path, json=body, headers=build_auth_headers(token))
        if response.is_error:
            raise RuntimeError(f"POST {path} answered {response.status_code}: {response.text}")
        return dict(response.json())

    def create_site(self) -> str:
        body = SITE_FIELDS | {"organisationName": "Harbour Works", "timeZone": self.time_zone}
        return str(self.post_json("/sites", self.admin_token, body)["id"])

    def create_user(self, role: str = "receptionist") -> Json:
        return self.post_json("/users", self.admin_token, build_account() | {"role": role})

    def log_in(self, user: Json) -> Json:
        return self.post_json("/auth/login", None, {"email": user["email"], "password": PASSWORD})

    def request_reset_code(self) -> Json:
        email = self.create_user()["email"]
        self.client.post("/auth/forgot-password", json={"email": email}).raise_for_status()
        with self.runtime.open_transaction() as session:
            mail = session.exec(select(OutboxMail).where(OutboxMail.recipient == email)).one()
        text_part = next(message_from_bytes(mail.message, policy=policy.default).iter_parts())
        return {"email": email, "resetCode": re.findall(r"\d{6}", text_part.get_content())[0]}

    def build_terminal(self) -> Json:
        return {"siteId": self.site_id, "label": "Lobby", "adminPinHash": PIN_HASH}

    def pair_terminal(self, site_id: str | None = None) -> Json:
        body = self.build_terminal() | {"siteId": site_id or self.site_id}
        return self.post_json("/terminals", self.admin_token, body)

    def build_employee(self) -> Json:
        return build_templates() | {
            "siteId": self.site_id,
            "number": uuid4().hex[:12],
            "name": "Maya Chen",
            "pinHash": PIN_HASH,
            "consentAt": self.now.isoformat(),
        }

    def create_employee(self) -> str:
        return str(self.post_json("/employees", self.admin_token, self.build_employee())["id"])

    def create_punch(self) -> str:
        punch = build_punch(self.create_employee(), self.now)
        self.post_json("/punches/batch", self.terminal_token, {"punches": [punch]})
        return str(punch["id"])

    def create_visit(self, **visitor_fields: str) -> Json:
        body = build_visit(self.create_employee(), self.now, **visitor_fields)
        return self.post_json("/visits", self.terminal_token, body)

    def create_closed_visit(self) -> str:
        visit_id = str(self.create_visit()["id"])
        self.post_json(f"/visits/{visit_id}/checkout", self.terminal_token, {})
        return visit_id

    def build_invitation(self) -> Json:
        return {
            "siteId": self.site_id,
            "visitorName": "Ivan Invitee",
            "email": "ivan@example.com",
            "hostEmployeeId": self.create_employee(),
            "purpose": "Interview",
            "scheduledAt": (self.now + timedelta(hours=1)).isoformat(),
        }

    def create_invitation(self) -> Json:
        return self.post_json("/invitations", self.admin_token, self.build_invitation())

    def build_roll_call(self, mark_count: int = 1) -> Json:
        """Return the start of a separate roll call of everyone who is present."""
        headers = build_auth_headers(self.admin_token)
        response = self.client.get(f"/sites/{self.site_id}/presence", headers=headers)
        presence = response.raise_for_status().json()
        people = [{"id": person["id"], "kind": person["kind"]} for person in presence["people"]]
        now = self.now.isoformat()
        return {
            "siteId": self.site_id,
            "sentAt": now,
            "startedAt": now,
            "previousId": presence["rollCall"] and presence["rollCall"]["id"],
            "people": people,
            "marks": [
                {"id": str(uuid4()), "person": person, "markedAt": now, "isRetracted": False}
                for person in people[:mark_count]
            ],
        }

    def create_roll_call(self) -> str:
        response = self.client.put(
            f"/roll-calls/{uuid4()}",
            json=self.build_roll_call(MAX_MARK_COUNT),
            headers=build_auth_headers(self.admin_token),
        )
        return str(response.raise_for_status().json()["id"])

    def create_visitor_photo(self) -> str:
        headers = build_auth_headers(self.terminal_token)
        response = self.client.post("/photos", files={"file": PHOTO}, headers=headers)
        photo_key = str(response.raise_for_status().json()["photoKey"])
        self.create_visit(photoKey=photo_key)
        return photo_key
