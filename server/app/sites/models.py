from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from app.core.tables import Entity

MIN_MATCH_THRESHOLD = 0.6
MAX_MATCH_THRESHOLD = 0.95
DEFAULT_AGREEMENT_TEXT = (
    "I will follow this site's safety and security instructions, and keep confidential anything "
    "I see or hear during my visit.\n\n"
    "My details are recorded so that reception can confirm who I am and account for me in an "
    "emergency. My photo is deleted 30 days after my visit ends."
)


class Organisation(Entity, table=True):
    __tablename__ = "organisations"

    # Empty until the first site is created.
    name: str = ""
    created_at: datetime


class Site(Entity, table=True):
    __tablename__ = "sites"
    __table_args__ = (
        CheckConstraint("code_prefix ~ '^[A-Z]{3}$'", name="code_prefix"),
        CheckConstraint(
            f"match_threshold BETWEEN {MIN_MATCH_THRESHOLD} AND {MAX_MATCH_THRESHOLD}",
            name="match_threshold",
        ),
    )

    organisation_id: UUID = Field(foreign_key="organisations.id", index=True)
    name: str
    time_zone: str
    code_prefix: str
    match_threshold: float = 0.8
    pin_fallback: bool = True
    liveness_enabled: bool = True
    agreement_text: str = DEFAULT_AGREEMENT_TEXT
    agreement_version: int = 1
    created_at: datetime


class SupersededAgreement(SQLModel, table=True):
    """An earlier agreement text, kept because visits record the version that was accepted."""

    __tablename__ = "superseded_agreements"

    site_id: UUID = Field(foreign_key="sites.id", primary_key=True)
    version: int = Field(primary_key=True)
    text: str
