from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from app.auth.dependencies import CurrentAdmin, CurrentTerminal
from app.core.dependencies import CurrentTime, DatabaseSession
from app.core.pagination import CursorQuery
from app.punches import corrections, queries
from app.punches.batch import store_punch_batch
from app.punches.dependencies import RequestedDay
from app.punches.schemas import (
    PunchBatch,
    PunchBatchResponse,
    PunchCreate,
    PunchDetail,
    PunchPage,
    PunchUpdate,
    PunchVoid,
)

router = APIRouter(tags=["punches"])

PunchIdPath = Annotated[UUID, Path(alias="id")]


@router.post("/punches/batch")
def submit_punch_batch(
    terminal: CurrentTerminal, session: DatabaseSession, now: CurrentTime, batch: PunchBatch
) -> PunchBatchResponse:
    """Store a terminal's punches. Sending a punch again is safe: its result is `existing`."""
    return PunchBatchResponse(results=store_punch_batch(session, terminal, batch.punches, now))


@router.get("/punches")
def list_punches(
    day: RequestedDay, session: DatabaseSession, cursor: CursorQuery = None
) -> PunchPage:
    """List the punches made on `date`, oldest first, without voided ones."""
    return queries.read_punch_page(session, day, cursor)


@router.post("/punches", status_code=201)
def add_punch(
    admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime, request: PunchCreate
) -> PunchDetail:
    punch = corrections.add_punch(session, admin, request, now)
    return queries.read_punch_detail(session, punch, now)


@router.get("/punches/{id}")
def get_punch(
    admin: CurrentAdmin, session: DatabaseSession, now: CurrentTime, punch_id: PunchIdPath
) -> PunchDetail:
    return queries.read_punch_detail(session, queries.get_punch(session, admin, punch_id), now)


@router.patch("/punches/{id}")
def edit_punch(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    punch_id: PunchIdPath,
    request: PunchUpdate,
) -> PunchDetail:
    punch = corrections.edit_punch(session, admin, punch_id, request, now)
    return queries.read_punch_detail(session, punch, now)


@router.post("/punches/{id}/void")
def void_punch(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    punch_id: PunchIdPath,
    request: PunchVoid,
) -> PunchDetail:
    punch = corrections.void_punch(session, admin, punch_id, request.note, now)
    return queries.read_punch_detail(session, punch, now)
