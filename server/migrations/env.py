from importlib import import_module
from pathlib import Path
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, create_engine
from sqlmodel import AutoString, SQLModel, UTCDateTime

from app.core.database import parse_database_url
from app.core.settings import DatabaseSettings, load_settings


def render_item(_kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render SQLModel's column types as SQLAlchemy's, so that revisions do not import SQLModel."""
    if isinstance(item, AutoString):
        return f"sa.String({item.length or ''})"
    if isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations() -> None:
    # Importing a domain's models registers its tables in the metadata.
    for path in sorted(Path(__file__).parent.parent.glob("app/*/models.py")):
        import_module(f"app.{path.parent.name}.models")
    database_url = (
        context.config.attributes.get("database_url")
        or load_settings(DatabaseSettings).database_url
    )
    engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
