from contextlib import closing

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import MetaData

from app.core.database import create_database_engine
from app.core.runtime import Runtime
from app.main import create_http_api
from harness.databases import create_temporary_database, migrate_database
from harness.processes import create_settings
from harness.site_driver import build_auth_headers
from tests.doubles import FakeClock, RecordedEvent
from tests.factories import Factory


@pytest.fixture(scope="session")
def database_url():
    try:
        with create_temporary_database() as url:
            migrate_database(url)
            yield url
    except SystemExit as error:
        pytest.exit(str(error))


@pytest.fixture(scope="session")
def delete_all_rows(database_url):
    engine = create_database_engine(database_url)
    metadata = MetaData()
    metadata.reflect(engine, only=lambda name, _metadata: name != "alembic_version")

    def delete_rows():
        with engine.begin() as connection:
            for table in reversed(metadata.sorted_tables):
                connection.execute(table.delete())

    yield delete_rows
    engine.dispose()


@pytest.fixture(scope="session")
def http_api():
    return create_http_api()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def settings(database_url, tmp_path):
    return create_settings(database_url, tmp_path)


@pytest.fixture
def events():
    """The socket events that committed transactions have published."""
    return []


@pytest.fixture
def runtime(settings, clock, events, delete_all_rows):
    delete_all_rows()
    with closing(Runtime(settings, clock)) as runtime:
        runtime.event_publisher.emit_event = lambda *event: events.append(RecordedEvent(*event))
        yield runtime


@pytest.fixture
def factory(runtime):
    return Factory(runtime)


@pytest.fixture
def create_client(http_api, runtime, factory):
    """Return a function that makes an HTTP client for a user, a terminal or no caller."""
    http_api.state.runtime = runtime

    def create_caller_client(caller=None):
        headers = build_auth_headers(factory.create_token(caller)) if caller else {}
        return TestClient(http_api, headers=headers)

    return create_caller_client


@pytest.fixture
def site(factory):
    return factory.create_site()


@pytest.fixture
def other_site(factory):
    """A site of another organisation."""
    return factory.create_site(name="Other House", code_prefix="OTH")


@pytest.fixture
def admin(factory, site):
    return factory.create_user(site, "admin", name="Ada Admin")


@pytest.fixture
def receptionist(factory, site):
    return factory.create_user(site, "receptionist", name="Rae Reception")


@pytest.fixture
def terminal(factory, site):
    return factory.create_terminal(site)


@pytest.fixture
def employee(factory, site):
    return factory.create_employee(site)


@pytest.fixture
def anonymous_client(create_client):
    return create_client()


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


@pytest.fixture
def receptionist_client(create_client, receptionist):
    return create_client(receptionist)


@pytest.fixture
def terminal_client(create_client, terminal):
    return create_client(terminal)


@pytest.fixture
def other_admin_client(create_client, factory, other_site):
    return create_client(factory.create_user(other_site))
