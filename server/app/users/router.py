from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import PASSWORD_HASHING_LIMIT, CurrentAdmin, CurrentStaff
from app.core.dependencies import CurrentTime, DatabaseSession
from app.users import service
from app.users.schemas import UserCreate, UserPage, UserResponse, UserUpdate

router = APIRouter(prefix="/users", tags=["users"])


@router.get("/me")
def get_current_user(user: CurrentStaff) -> UserResponse:
    return UserResponse.model_validate(user)


@router.get("")
def list_users(admin: CurrentAdmin, session: DatabaseSession) -> UserPage:
    """List the organisation's admins and receptionists by name, in one page."""
    users = service.list_users(session, admin)
    return UserPage(items=[UserResponse.model_validate(user) for user in users], next_cursor=None)


@router.post("", status_code=201, dependencies=[PASSWORD_HASHING_LIMIT])
def create_user(
    body: UserCreate, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> UserResponse:
    return UserResponse.model_validate(service.create_user(session, admin, body, now))


@router.patch("/{id}")
def update_user(
    id: UUID, body: UserUpdate, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime
) -> UserResponse:
    return UserResponse.model_validate(service.update_user(session, admin, id, body, now))


@router.delete("/{id}", status_code=204)
def remove_user(id: UUID, admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime) -> None:
    """End the user's access at once. The last admin cannot be removed."""
    service.remove_user(session, admin, id, now)
