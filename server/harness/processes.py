import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Self
from uuid import uuid4

import httpx2
from pydantic import SecretStr
from redis import Redis

from app.core.settings import Settings
from harness.databases import REDIS_URL, SERVER_DIRECTORY

LOOPBACK_HOST = "127.0.0.1"


def wait_until(
    condition: Callable[[], object], timeout_seconds: float = 60, interval_seconds: float = 0.02
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__qualname__} stayed false for {timeout_seconds} s")
        time.sleep(interval_seconds)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK_HOST, port)) == 0


def create_settings(database_url: str, directory: Path, redis_url: str = REDIS_URL) -> Settings:
    """Return settings that share no state with another server."""
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        redis_namespace=f"lintel-test-{uuid4().hex}",
        secret_key=SecretStr(uuid4().hex),
        photo_directory=directory / "photos",
        allow_registration=False,
        access_token_lifetime_seconds=900,
        smtp_host=LOOPBACK_HOST,
        smtp_port=find_free_port(),
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_from="Lintel <lintel@example.com>",
    )


class ServiceProcess:
    """A restartable child process. As a context manager, it runs for the duration of the block."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        *,
        port: int | None = None,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self.command = command
        self.log_path = log_path
        self.port = port
        self.user = user
        self.environment = {**os.environ, **(environment or {})}

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def create_client(self, timeout_seconds: float = 120) -> httpx2.Client:
        # The keep-alive expiry is below uvicorn's 5 s, so no request races a closing connection.
        limits = httpx2.Limits(keepalive_expiry=2)
        return httpx2.Client(
            base_url=self.url, timeout=timeout_seconds, limits=limits, trust_env=False
        )

    def start(self) -> None:
        with self.log_path.open("ab") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=SERVER_DIRECTORY,
                env=self.environment,
                stdout=log,
                stderr=log,
                user=self.user,
            )
        try:
            wait_until(self._is_listening, timeout_seconds=180)
        except BaseException:
            self.stop()
            raise

    def stop(self, signal_number: int = signal.SIGTERM) -> None:
        self.process.send_signal(signal_number)
        self.process.wait(timeout=60)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_exception_info: object) -> None:
        self.stop()

    def _is_listening(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command} exited:\n{self.log_path.read_text()}")
        return self.port is None or is_port_open(self.port)


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        name.upper(): value.get_secret_value() if isinstance(value, SecretStr) else str(value)
        for name, value in settings
        if value is not None
    }


def create_api_process(settings: Settings, log_directory: Path) -> ServiceProcess:
    port = find_free_port()
    arguments = f"-m uvicorn app.main:create_app --factory --host {LOOPBACK_HOST} --port {port}"
    return ServiceProcess(
        [sys.executable, *arguments.split()],
        log_directory / f"api-{port}.log",
        port=port,
        environment=build_environment(settings),
    )


@contextmanager
def start_worker(settings: Settings, log_directory: Path) -> Iterator[ServiceProcess]:
    """Run a Celery worker for the duration of the block, then delete its Redis keys."""
    command = [sys.executable, "-m", "celery", "-A", "app.worker", "worker", "--beat"]
    log_path = log_directory / "worker.log"
    with ServiceProcess(command, log_path, environment=build_environment(settings)) as worker:
        yield worker
    with Redis.from_url(settings.redis_url) as redis:
        for key in redis.scan_iter(f"{settings.redis_namespace}:*"):
            redis.delete(key)
