from uuid import UUID

from sqlmodel import Field

from app.core.tables import Entity


class Visitor(Entity, table=True):
    __tablename__ = "visitors"

    site_id: UUID = Field(foreign_key="sites.id")
    name: str | None
    photo_key: UUID | None = Field(default=None, index=True)


class Visit(Entity, table=True):
    __tablename__ = "visits"

    site_id: UUID = Field(foreign_key="sites.id")
    visitor_id: UUID = Field(foreign_key="visitors.id", index=True)
