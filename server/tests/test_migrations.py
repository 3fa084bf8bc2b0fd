import psycopg
from alembic import command
from sqlalchemy import NullPool, create_engine, text
from sqlmodel import SQLModel

from app.core.database import parse_database_url
from harness.databases import create_alembic_config, create_temporary_database, migrate_database

# PostgreSQL's own definitions, because Alembic compares neither CHECKs nor index predicates.
SCHEMA_QUERY = """
    SELECT table_name::text, concat_ws(' ', column_name, udt_name, character_maximum_length,
        is_nullable, column_default, generation_expression, is_identity, collation_name)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT tablename, indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT conrelid::regclass::text, conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
"""


def read_schema(database_url):
    with psycopg.connect(database_url) as connection:
        return {row for row in connection.execute(SCHEMA_QUERY) if row[0] != "alembic_version"}


def test_migrations_build_the_schema_of_the_models(database_url):
    with create_temporary_database() as models_url:
        with create_engine(
            parse_database_url(models_url), poolclass=NullPool
        ).begin() as connection:
            connection.execute(text("CREATE EXTENSION pg_trgm"))
            SQLModel.metadata.create_all(connection)

        assert read_schema(database_url) == read_schema(models_url)


def test_downgrade_removes_every_table():
    with create_temporary_database() as database_url:
        migrate_database(database_url)

        command.downgrade(create_alembic_config(database_url), "base")

        assert read_schema(database_url) == set()
