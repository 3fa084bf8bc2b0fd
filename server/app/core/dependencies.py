from collections.abc import AsyncIterator, Iterator
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query, Request, params
from sqlmodel import Session

from app.core.database import POOL_SIZE
from app.core.runtime import Runtime


async def get_runtime(request: Request) -> Runtime:
    runtime: Runtime = request.app.state.runtime
    return runtime


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]


async def get_current_time(runtime: CurrentRuntime) -> datetime:
    return runtime.clock()


def open_session(runtime: CurrentRuntime) -> Iterator[Session]:
    with runtime.open_transaction() as session:
        yield session


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# The function scope commits before the response is sent. The concurrency limit queues requests
# on the event loop; otherwise threads that wait for a connection starve those that hold one.
DatabaseSession = Annotated[
    Session, Depends(open_session, scope="function", max_concurrency=POOL_SIZE)
]
SiteIdQuery = Annotated[UUID, Query(alias="siteId")]


def limit_concurrency(max_requests: int) -> params.Depends:
    """Return a route dependency that queues requests before they take a database connection."""

    async def hold_slot() -> AsyncIterator[None]:
        yield

    return params.Depends(hold_slot, scope="function", max_concurrency=max_requests)
