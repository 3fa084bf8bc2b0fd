import asyncio
import gc
import logging
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing

from fastapi import FastAPI
from sqlalchemy.exc import OperationalError

from app.attendance.router import router as attendance_router
from app.audit.router import router as audit_router
from app.auth.registration import get_registration_status, get_setup_code
from app.auth.router import router as auth_router
from app.core.body_limit import BodyLimitMiddleware
from app.core.cache_control import NoStoreMiddleware
from app.core.error_handlers import ERROR_RESPONSES, register_error_handlers
from app.core.runtime import Runtime
from app.core.settings import Settings, load_settings
from app.employee_import.router import router as employee_import_router
from app.employees.router import router as employees_router
from app.health.router import router as health_router
from app.invitations.router import router as invitations_router
from app.photos.router import router as photos_router
from app.punches.router import router as punches_router
from app.realtime.socket_server import SocketServer
from app.roll_calls.router import router as roll_calls_router
from app.sites.router import router as sites_router
from app.sync.router import router as sync_router
from app.terminals.router import router as terminals_router
from app.timesheets.router import router as timesheets_router
from app.users.router import router as users_router
from app.visits.router import router as visits_router

logger = logging.getLogger(__name__)

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    sites_router,
    terminals_router,
    sync_router,
    employee_import_router,
    employees_router,
    punches_router,
    attendance_router,
    timesheets_router,
    visits_router,
    invitations_router,
    roll_calls_router,
    photos_router,
    audit_router,
]


def log_setup_code(runtime: Runtime) -> None:
    try:
        with runtime.open_transaction() as session:
            status = get_registration_status(session, runtime.settings)
    except OperationalError as error:
        # The server still starts, and answers 503 until the database is back.
        logger.error("Cannot connect to DATABASE_URL: %s", error.orig)
        return
    if status.requires_setup_code:
        logger.warning("No account exists yet. Setup code: %s", get_setup_code(runtime.settings))


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    with closing(app.state.runtime) as runtime:
        await asyncio.to_thread(log_setup_code, runtime)
        # Otherwise each full collection rescans every imported module, a pause of about 100 ms.
        gc.freeze()
        # A request reacquires the GIL dozens of times, and by default each can wait 5 ms.
        sys.setswitchinterval(0.0005)
        async with app.state.socket_server.run_background_tasks():
            yield


def create_http_api() -> FastAPI:
    """Return the routes without a runtime, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Lintel",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        # The interactive pages load their scripts from a third party.
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(runtime: Runtime | None = None) -> FastAPI:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    app = create_http_api()
    app.state.runtime = runtime or Runtime(load_settings(Settings))
    app.state.socket_server = SocketServer(app.state.runtime)
    app.mount("/socket.io", app.state.socket_server.asgi_app)
    return app
