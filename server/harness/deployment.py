from collections.abc import Iterator
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path

from app.core.runtime import Runtime
from app.core.settings import Settings
from harness.processes import ServiceProcess, create_api_process, start_worker
from harness.site_driver import SiteDriver
from harness.smtp_server import SmtpServer

API_PROCESS_COUNT = 2


@dataclass(frozen=True)
class Deployment:
    settings: Settings
    api_processes: list[ServiceProcess]
    worker: ServiceProcess
    smtp_server: SmtpServer
    # Its client talks to the first API process.
    site: SiteDriver


def get_midday_time_zone(now: datetime) -> str:
    """Return a zone in which `now` is about noon, so that every run sees the same working day."""
    # The sign of an Etc/GMT zone is the opposite of its UTC offset.
    return f"Etc/GMT{now.hour - 12:+}"


@contextmanager
def start_deployment(settings: Settings, log_directory: Path) -> Iterator[Deployment]:
    """Run two API processes, a worker and an SMTP server on a migrated database."""
    settings = settings.model_copy(
        update={"allow_registration": True, "access_token_lifetime_seconds": 86_400}
    )
    with ExitStack() as stack:
        smtp_server = stack.enter_context(SmtpServer(settings.smtp_port))
        worker = stack.enter_context(start_worker(settings, log_directory))
        api_processes = [
            stack.enter_context(create_api_process(settings, log_directory))
            for _ in range(API_PROCESS_COUNT)
        ]
        runtime = stack.enter_context(closing(Runtime(settings)))
        client = stack.enter_context(api_processes[0].create_client())
        site = SiteDriver(client, runtime, get_midday_time_zone(runtime.clock()))
        yield Deployment(settings, api_processes, worker, smtp_server, site)
