"""The part of a visit that a terminal needs for checkout."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlmodel import Session, col

from app.core.errors import ConflictError, NotFoundError
from app.core.face_vectors import encode_face_vector
from app.core.schemas import ApiModel
from app.core.sql import AnyRow, AnySelect
from app.visits.codes import parse_visit_code
from app.visits.models import Visit, Visitor
from app.visits.status import build_open_filter

# Codes are reused, so an older match is more likely a typing error than the visitor's own code.
LOOKUP_PERIOD = timedelta(days=3)


class KioskVisit(ApiModel):
    id: UUID
    code: str
    visitor_name: str
    check_in_at: datetime
    expires_at: datetime
    face_vector: str | None
    model_id: str | None


def select_kiosk_visits() -> AnySelect:
    return select(
        col(Visit.id),
        col(Visit.code),
        col(Visitor.name).label("visitor_name"),
        col(Visit.check_in_at),
        col(Visit.expires_at),
        col(Visitor.face_vector),
        col(Visitor.model_id),
    ).join_from(Visit, Visitor)


def build_kiosk_visit(row: AnyRow) -> KioskVisit:
    """Convert a row of `select_kiosk_visits`. The visit must be open."""
    face_vector = row.face_vector and encode_face_vector(row.face_vector)
    return KioskVisit.model_validate(row._asdict() | {"face_vector": face_vector})


def find_open_visit(session: Session, site_id: UUID, text: str, now: datetime) -> KioskVisit:
    code = parse_visit_code(text)
    is_open = build_open_filter(now).label("is_open")
    statement = (
        select_kiosk_visits()
        .add_columns(is_open)
        .where(
            col(Visit.site_id) == site_id,
            col(Visit.code) == code,
            col(Visit.check_in_at) > now - LOOKUP_PERIOD,
        )
        .order_by(is_open.desc())
    )
    row = session.connection().execute(statement).first()
    if row is None:
        raise NotFoundError("visitCodeUnknown", f"No recent visit has code {code!r}", "code")
    if not row.is_open:
        raise ConflictError("visitClosed", f"The visit with code {code!r} is closed", "code")
    return build_kiosk_visit(row)
