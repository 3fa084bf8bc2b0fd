from datetime import datetime
from uuid import UUID

from app.auth.passwords import NewPassword
from app.core.field_types import Email, Name
from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.users.models import UserRole


class NewAccount(ApiModel):
    name: Name
    email: Email
    password: NewPassword


class UserCreate(NewAccount):
    role: UserRole


class UserUpdate(ApiModel):
    name: Name | None = None
    role: UserRole | None = None


class UserResponse(ApiModel):
    id: UUID
    organisation_id: UUID
    name: str
    email: str
    role: UserRole
    created_at: datetime


class UserPage(Page[UserResponse]):
    pass
