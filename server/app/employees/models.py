from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlmodel import Field

from app.core.face_vectors import VECTOR_BYTES
from app.core.tables import Entity, create_change_column

REMOVED_EMPLOYEE_NAME = "Removed employee"
UNIQUE_NUMBER_INDEX = "uq_employees_site_id_number"


class Employee(Entity, table=True):
    __tablename__ = "employees"
    __table_args__ = (
        Index(
            UNIQUE_NUMBER_INDEX,
            "site_id",
            text("lower(number)"),
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
        Index(None, "site_id", "change_txid"),
    )

    site_id: UUID = Field(foreign_key="sites.id")
    number: str
    name: str | None
    department: str | None = None
    email: str | None = None
    pin_hash: str | None = None
    consent_at: datetime | None = None
    consent_version: int | None = None
    active: bool = True
    has_overnight_shifts: bool = False
    model_id: str | None = None
    search_text: str
    created_at: datetime
    deleted_at: datetime | None = None
    change_txid: int = Field(default=None, sa_column=create_change_column())


class FaceTemplate(Entity, table=True):
    __tablename__ = "face_templates"
    __table_args__ = (CheckConstraint(f"octet_length(vector) = {VECTOR_BYTES}", name="vector"),)

    employee_id: UUID = Field(foreign_key="employees.id", index=True)
    vector: bytes
    captured_at: datetime
