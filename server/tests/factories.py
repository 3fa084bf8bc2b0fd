from datetime import timedelta
from email import message_from_bytes, policy
from itertools import count

from passlib.hash import bcrypt_sha256
from sqlmodel import select

from app.auth.access_tokens import create_access_token
from app.auth.models import LoginSession
from app.core.search import build_search_text
from app.core.security import generate_token, hash_token
from app.employees.models import Employee, FaceTemplate
from app.mail.models import OutboxMail
from app.photos.models import Photo
from app.photos.storage import write_photo_file
from app.punches.models import Punch, PunchKind, PunchMethod
from app.sites.models import Organisation, Site
from app.terminals.models import Terminal
from app.users.models import AppUser, UserRole
from harness.samples import MODEL_ID, PASSWORD, PIN_HASH, create_jpeg, create_vector

PASSWORD_HASH = bcrypt_sha256.using(rounds=4).hash(PASSWORD)


class Factory:
    """Inserts committed rows. Keyword arguments override column values."""

    def __init__(self, runtime):
        self.runtime = runtime
        self.sequence = count(1)
        self.terminal_tokens = {}

    def save_row(self, row):
        with self.runtime.open_transaction() as session:
            session.add(row)
            session.flush()
            session.refresh(row)
        return row

    def reload_row(self, row):
        with self.runtime.open_transaction() as session:
            return session.get(type(row), row.id)

    def list_rows(self, model):
        with self.runtime.open_transaction() as session:
            return session.exec(select(model)).all()

    def list_outbox_messages(self):
        """Return (recipient, EmailMessage) for each unsent e-mail."""
        return [
            (mail.recipient, message_from_bytes(mail.message, policy=policy.default))
            for mail in self.list_rows(OutboxMail)
        ]

    def create_organisation(self, name="Harbour Works"):
        return self.save_row(Organisation(name=name, created_at=self.runtime.clock()))

    def create_site(self, **overrides):
        """Create a site, in a new organisation unless `organisation_id` is given."""
        values = {
            "organisation_id": overrides.get("organisation_id") or self.create_organisation().id,
            "name": "Harbour House",
            "time_zone": "Europe/London",
            "code_prefix": "HAR",
            "created_at": self.runtime.clock(),
        }
        return self.save_row(Site(**values | overrides))

    def create_user(self, site, role="admin", **overrides):
        index = next(self.sequence)
        values = {
            "organisation_id": site.organisation_id,
            "role": UserRole(role),
            "name": f"User {index}",
            "email": f"user{index}@example.com",
            "password_hash": PASSWORD_HASH,
            "created_at": self.runtime.clock(),
        }
        return self.save_row(AppUser(**values | overrides))

    def create_terminal(self, site, **overrides):
        token = generate_token()
        values = {
            "site_id": site.id,
            "label": "Lobby",
            "admin_pin_hash": PIN_HASH,
            "token_hash": hash_token(token),
            "code_suffix": chr(ord("A") + len(self.terminal_tokens)),
            "paired_at": self.runtime.clock(),
            "last_seen_at": self.runtime.clock(),
        }
        terminal = self.save_row(Terminal(**values | overrides))
        self.terminal_tokens[terminal.id] = token
        return terminal

    def create_employee(self, site, *, has_templates=False, **overrides):
        index = next(self.sequence)
        now = self.runtime.clock()
        values = {
            "site_id": site.id,
            "number": f"{1000 + index}",
            "name": f"Employee {index}",
            "department": None,
            "pin_hash": PIN_HASH,
            "consent_at": now,
            "consent_version": 1,
            "model_id": MODEL_ID if has_templates else None,
            "created_at": now,
        } | overrides
        search_text = build_search_text(values["name"], values["number"], values["department"])
        employee = self.save_row(Employee(**{"search_text": search_text} | values))
        for template_index in range(3 if has_templates else 0):
            vector = create_vector([index, template_index])
            self.save_row(FaceTemplate(employee_id=employee.id, vector=vector, captured_at=now))
        return employee

    def create_punch(self, employee, kind="in", at=None, **overrides):
        at = at or self.runtime.clock()
        values = {
            "site_id": employee.site_id,
            "employee_id": employee.id,
            "kind": PunchKind(kind),
            "method": PunchMethod.PIN,
            "at": at,
            "received_at": at,
            "is_overnight": employee.has_overnight_shifts,
        }
        return self.save_row(Punch(**values | overrides))

    def create_photo(self, site, **overrides):
        values = {"site_id": site.id, "uploaded_at": self.runtime.clock()}
        photo = self.save_row(Photo(**values | overrides))
        write_photo_file(self.runtime.settings.photo_directory, photo.id, create_jpeg())
        return photo

    def create_token(self, caller):
        """Return a bearer token that stays valid however far a test advances the clock."""
        if isinstance(caller, Terminal):
            return self.terminal_tokens[caller.id]
        expires_at = self.runtime.clock() + timedelta(days=36500)
        login_session = self.save_row(
            LoginSession(
                user_id=caller.id,
                refresh_token_hash=hash_token(generate_token()),
                expires_at=expires_at,
            )
        )
        return create_access_token(self.runtime.settings, login_session.id, expires_at)
