"""Fixtures for tests against a real uvicorn process, on the system clock."""

from contextlib import ExitStack, closing

import pytest

from app.core.runtime import Runtime
from harness.processes import create_api_process, create_settings
from harness.site_driver import SiteDriver
from harness.socket_client import SocketClient, wait_for_subscribers


@pytest.fixture(scope="module")
def settings(database_url, tmp_path_factory):
    settings = create_settings(database_url, tmp_path_factory.mktemp("server"))
    settings.allow_registration = True
    return settings


@pytest.fixture(scope="module")
def api_process(settings, tmp_path_factory):
    with create_api_process(settings, tmp_path_factory.mktemp("logs")) as process:
        yield process


@pytest.fixture
def runtime(settings, delete_all_rows):
    delete_all_rows()
    with closing(Runtime(settings)) as runtime:
        yield runtime


@pytest.fixture
def site_driver(api_process, runtime):
    with api_process.create_client() as client:
        yield SiteDriver(client, runtime)


@pytest.fixture
def open_socket(api_process, settings):
    with ExitStack() as stack:

        def connect_client(auth):
            client = stack.enter_context(closing(SocketClient(api_process.url, auth)))
            wait_for_subscribers(settings, 1)
            return client

        yield connect_client


@pytest.fixture
def connect_caller(open_socket, factory):
    return lambda caller: open_socket({"token": factory.create_token(caller)})
