from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from app.core.dependencies import DatabaseSession
from app.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"]


@router.get("/health")
def get_health(session: DatabaseSession) -> HealthResponse:
    """Answer 200 when the database does."""
    session.exec(select(1))
    return HealthResponse(status="ok")
