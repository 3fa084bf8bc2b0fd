import psycopg
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.exc import DBAPIError, IntegrityError

# The number of requests that one process runs against the database at a time.
POOL_SIZE = 10
# Connections for work outside a request's transaction, such as socket authentication.
POOL_OVERFLOW = 5

SESSION_PARAMETERS = {
    "timezone": "UTC",
    "statement_timeout": "60s",
    "lock_timeout": "8s",
    "idle_in_transaction_session_timeout": "120s",
    # Compilation takes longer than any of the application's queries.
    "jit": "off",
}
CONNECTION_OPTIONS = " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items())


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    engine = create_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=5,
        pool_pre_ping=True,
        # Parameters hold PIN hashes, vectors and ID characters, which must not reach a log.
        hide_parameters=True,
        connect_args={
            # A prepared statement gets a generic plan, which ignores the size of a site or range.
            "prepare_threshold": None,
            "connect_timeout": 3,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 10_000,
            "options": CONNECTION_OPTIONS,
        },
    )
    event.listen(engine, "handle_error", _remove_error_detail)
    return engine


def _remove_error_detail(context: ExceptionContext) -> None:
    """PostgreSQL's DETAIL line quotes the failing row, which a traceback would then log."""
    for error in (context.original_exception, context.sqlalchemy_exception):
        if isinstance(error, psycopg.Error | DBAPIError):
            error.args = tuple(str(argument).partition("\nDETAIL:")[0] for argument in error.args)


def get_constraint_name(error: IntegrityError) -> str | None:
    """Return the name of the constraint or unique index that `error` violated."""
    return error.orig.diag.constraint_name if isinstance(error.orig, psycopg.Error) else None
