"""Each context manager holds one fault for the duration of its block."""

import signal
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from harness.processes import ServiceProcess
from harness.smtp_server import SmtpServer


@contextmanager
def stop_process(service: ServiceProcess, signal_number: int) -> Iterator[None]:
    service.stop(signal_number)
    try:
        yield
    finally:
        service.start()


@contextmanager
def freeze_process(service: ServiceProcess) -> Iterator[None]:
    service.process.send_signal(signal.SIGSTOP)
    try:
        yield
    finally:
        service.process.send_signal(signal.SIGCONT)


@contextmanager
def stop_smtp_server(server: SmtpServer) -> Iterator[None]:
    server.stop()
    try:
        yield
    finally:
        server.start()


@contextmanager
def make_directory_unwritable(link: Path) -> Iterator[None]:
    """Point the symbolic link `link` at a file. Permissions would not stop a root process."""
    directory = link.resolve()
    regular_file = link.with_suffix(".file")
    regular_file.touch()
    _replace_link(link, regular_file)
    try:
        yield
    finally:
        _replace_link(link, directory)


def _replace_link(link: Path, target: Path) -> None:
    new_link = link.with_suffix(".new")
    new_link.symlink_to(target)
    new_link.replace(link)
