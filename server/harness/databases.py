import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

SERVER_DIRECTORY = Path(__file__).parent.parent
# Only the server and credentials of DATABASE_URL are used; its database is never touched.
CLUSTER_URL = os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1:5432")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")


def get_database_url(cluster_url: str, database_name: str) -> str:
    url = make_url(cluster_url).set(drivername="postgresql", database=database_name)
    return url.render_as_string(hide_password=False)


def run_maintenance_statement(cluster_url: str, statement: sql.Composed) -> None:
    try:
        connection = psycopg.connect(get_database_url(cluster_url, "postgres"), autocommit=True)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {make_url(cluster_url)}: "
            "start it or set DATABASE_URL."
        ) from None
    with connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database(cluster_url: str = CLUSTER_URL) -> Iterator[str]:
    """Yield the URL of a new empty database, and drop it on exit."""
    database_name = f"lintel_test_{uuid4().hex[:12]}"
    identifier = sql.Identifier(database_name)
    run_maintenance_statement(cluster_url, sql.SQL("CREATE DATABASE {}").format(identifier))
    try:
        yield get_database_url(cluster_url, database_name)
    finally:
        drop_statement = sql.SQL("DROP DATABASE {} WITH (FORCE)").format(identifier)
        run_maintenance_statement(cluster_url, drop_statement)


def create_alembic_config(database_url: str) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
