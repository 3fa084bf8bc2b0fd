import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import AbstractContextManager, ExitStack, suppress
from itertools import repeat
from threading import Barrier

import httpx2
from sqlmodel import select

from app.photos.models import Photo
from app.photos.storage import get_photo_path
from app.punches.models import Punch
from app.visits.models import Visit
from faults.load import PHOTO_ROUTE, PUNCH_ROUTE, SENDERS, VISIT_ROUTE, Attempt, Load
from harness.deployment import Deployment
from harness.processes import wait_until
from harness.report import Report
from harness.route_examples import EXAMPLES, Example, send_example
from harness.socket_client import SocketClient

FAULT_DURATION_SECONDS = 10
APP_TIMEOUT_SECONDS = 10
RECOVERY_LIMIT_SECONDS = 60
DUPLICATE_PUNCH_COUNT = 200


def get_mailed_visit_ids(deployment: Deployment) -> set[str]:
    return {message["Subject"].split()[0] for message in deployment.smtp_server.messages}


def has_recovered(
    deployment: Deployment, sockets: Sequence[SocketClient], attempts: Sequence[Attempt]
) -> bool:
    """Return whether each process has completed each route, a visit with its event and e-mail."""
    notified_ids = get_mailed_visit_ids(deployment).intersection(
        *(socket.arrival_times_by_id for socket in sockets)
    )
    completed_routes = {
        (attempt.server_url, attempt.route)
        for attempt in attempts
        if attempt.acknowledged_id
        and (attempt.route != VISIT_ROUTE or attempt.acknowledged_id in notified_ids)
    }
    return completed_routes == {
        (api.url, route) for api in deployment.api_processes for route, _ in SENDERS
    }


def report_fault(
    report: Report, deployment: Deployment, load: Load, fault: AbstractContextManager[None]
) -> None:
    auth = {"token": deployment.site.admin_token}
    sockets = [SocketClient(api.url, auth) for api in deployment.api_processes]
    fault_index = len(load.attempts)
    with fault:
        time.sleep(FAULT_DURATION_SECONDS)
    repair_index, repair_time = len(load.attempts), time.perf_counter()
    # A socket that stayed open must resume by itself.
    sockets = [
        socket if socket.is_connected else SocketClient(api.url, auth)
        for socket, api in zip(sockets, deployment.api_processes, strict=True)
    ]
    with suppress(TimeoutError):
        wait_until(
            lambda: has_recovered(deployment, sockets, load.attempts[repair_index:]),
            RECOVERY_LIMIT_SECONDS,
            interval_seconds=0.25,
        )
    recovery_seconds = time.perf_counter() - repair_time
    for socket in sockets:
        socket.close()

    attempts = load.attempts[fault_index:]
    failures = [attempt for attempt in attempts if not attempt.acknowledged_id]
    unexpected_count = sum(attempt.status_code not in (None, 503) for attempt in failures)
    slowest_seconds = max(attempt.duration_seconds for attempt in attempts)
    report.add_measurement("Retried requests", len(failures), note=f"of {len(attempts):,}")
    report.add_measurement("Error responses other than 503", unexpected_count, limit=0)
    report.add_measurement("Slowest request", slowest_seconds, "s", limit=APP_TIMEOUT_SECONDS)
    report.add_measurement("Recovery", recovery_seconds, "s", limit=RECOVERY_LIMIT_SECONDS)


def report_losses(report: Report, deployment: Deployment, load: Load) -> None:
    visit_ids = load.get_acknowledged_ids(VISIT_ROUTE)
    with suppress(TimeoutError):
        wait_until(lambda: visit_ids <= get_mailed_visit_ids(deployment), interval_seconds=0.25)
    photo_directory = deployment.settings.photo_directory
    with deployment.site.runtime.open_transaction() as session:
        stored_punch_ids = set(map(str, session.exec(select(Punch.id))))
        stored_visit_ids = set(map(str, session.exec(select(Visit.id))))
        stored_photo_keys = {
            str(photo_key)
            for photo_key in session.exec(select(Photo.id))
            if get_photo_path(photo_directory, photo_key).exists()
        }
    for name, acknowledged_ids, stored_ids in [
        ("punches", load.get_acknowledged_ids(PUNCH_ROUTE), stored_punch_ids),
        ("visits", visit_ids, stored_visit_ids),
        ("photos", load.get_acknowledged_ids(PHOTO_ROUTE), stored_photo_keys),
        ("e-mails", visit_ids, get_mailed_visit_ids(deployment)),
    ]:
        note = f"of {len(acknowledged_ids):,}"
        lost_count = len(acknowledged_ids - stored_ids)
        report.add_measurement(f"Lost {name}", lost_count, limit=0, note=note)


def report_duplicate_punches(report: Report, deployment: Deployment) -> None:
    site = deployment.site
    barrier = Barrier(len(deployment.api_processes))

    def send_punch(client: httpx2.Client, request: Example) -> str:
        barrier.wait()
        response = send_example(client, PUNCH_ROUTE, request, site.terminal_token)
        return str(response.raise_for_status().json()["results"][0]["status"])

    failure_count = 0
    with ExitStack() as stack, ThreadPoolExecutor() as executor:
        clients = [stack.enter_context(api.create_client()) for api in deployment.api_processes]
        for _ in range(DUPLICATE_PUNCH_COUNT):
            statuses = executor.map(send_punch, clients, repeat(EXAMPLES[PUNCH_ROUTE](site)))
            failure_count += sorted(statuses) != ["created", "existing"]
    note = f"of {DUPLICATE_PUNCH_COUNT}"
    report.add_measurement("Punches not created exactly once", failure_count, limit=0, note=note)
