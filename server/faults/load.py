import time
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from itertools import count
from threading import Event
from typing import NamedTuple

import httpx2

from harness.deployment import Deployment
from harness.processes import ServiceProcess
from harness.route_examples import Example, send_example
from harness.samples import build_punch, build_visit
from harness.site_driver import PHOTO

PUNCH_ROUTE = "POST /punches/batch"
VISIT_ROUTE = "POST /visits"
PHOTO_ROUTE = "POST /photos"
# The senders of each API process: a route, and the seconds between its requests.
SENDERS = [(PUNCH_ROUTE, 0.05)] * 3 + [(VISIT_ROUTE, 0.5), (PHOTO_ROUTE, 0.2)]
REQUEST_TIMEOUT_SECONDS = 30


class Attempt(NamedTuple):
    route: str
    server_url: str
    duration_seconds: float
    # None when there was no response.
    status_code: int | None
    acknowledged_id: str | None


class Load:
    """Sends punches, visits and photos to each API process, and retries as a terminal does."""

    def __init__(self, deployment: Deployment) -> None:
        self.attempts: list[Attempt] = []
        self._deployment = deployment
        self._stop_event = Event()
        self._sequence = count()
        site = deployment.site
        employee = site.build_employee() | {"email": "host@example.com"}
        self._employee_id = site.post_json("/employees", site.admin_token, employee)["id"]
        self._start_time = site.now

    @contextmanager
    def run_senders(self) -> Iterator[None]:
        api_processes = self._deployment.api_processes
        with ThreadPoolExecutor(len(api_processes) * len(SENDERS)) as executor:
            senders = [
                executor.submit(self._send_repeatedly, api, route, interval_seconds)
                for api in api_processes
                for route, interval_seconds in SENDERS
            ]
            try:
                yield
            finally:
                self._stop_event.set()
        for sender in senders:
            sender.result()

    def get_acknowledged_ids(self, route: str) -> set[str]:
        return {
            attempt.acknowledged_id
            for attempt in self.attempts
            if attempt.route == route and attempt.acknowledged_id
        }

    def _send_repeatedly(self, api: ServiceProcess, route: str, interval_seconds: float) -> None:
        request = self._build_request(route)
        with api.create_client(REQUEST_TIMEOUT_SECONDS) as client:
            while not self._stop_event.wait(interval_seconds):
                start_time = time.perf_counter()
                outcome = self._send_request(client, route, request)
                attempt = Attempt(route, api.url, time.perf_counter() - start_time, *outcome)
                self.attempts.append(attempt)
                if attempt.acknowledged_id:
                    request = self._build_request(route)

    def _build_request(self, route: str) -> Example:
        if route == PUNCH_ROUTE:
            punch_time = self._start_time - timedelta(minutes=2 * next(self._sequence))
            return Example(body={"punches": [build_punch(self._employee_id, punch_time)]})
        if route == VISIT_ROUTE:
            visit = build_visit(self._employee_id, self._deployment.site.now)
            # The host's e-mail names the visitor, which then identifies the visit.
            visit["visitor"]["name"] = visit["id"]
            return Example(body=visit)
        return Example(file=("photo.jpg", PHOTO))

    def _send_request(
        self, client: httpx2.Client, route: str, request: Example
    ) -> tuple[int | None, str | None]:
        try:
            response = send_example(client, route, request, self._deployment.site.terminal_token)
        except httpx2.TransportError:
            return None, None
        if response.is_error:
            return response.status_code, None
        record = response.json()["results"][0] if route == PUNCH_ROUTE else response.json()
        return response.status_code, record["photoKey" if route == PHOTO_ROUTE else "id"]
