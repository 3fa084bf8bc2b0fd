import psycopg
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.exc import IntegrityError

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


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_timeout=5,
        pool_pre_ping=True,
        # Parameters hold PIN hashes, vectors and ID characters, which must not reach a log.
        hide_parameters=True,
        connect_args={
            "connect_timeout": 3,
            "keepalives_idle": 10,
            "keepalives_interval": 5,
            "tcp_user_timeout": 10_000,
            "options": " ".join(f"-c {name}={value}" for name, value in SESSION_PARAMETERS.items()),
        },
    )


def get_constraint_name(error: IntegrityError) -> str | None:
    """Return the name of the constraint or unique index that `error` violated."""
    return error.orig.diag.constraint_name if isinstance(error.orig, psycopg.Error) else None
