from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from app.core.tables import Entity


class Photo(Entity, table=True):
    """An uploaded image. `id` is the `photoKey` of a punch or visitor.

    Those references have no foreign key, because a photo can arrive after its record, or never.
    """

    __tablename__ = "photos"

    site_id: UUID = Field(foreign_key="sites.id")
    uploaded_at: datetime
    # The row stays until a sweep has confirmed that the file is gone.
    is_deleted: bool = False
