"""The Celery application: `celery -A app.worker worker --beat`."""

from collections.abc import Callable
from datetime import UTC, datetime
from functools import cache

from celery import Celery

from app.auth.tasks import SWEEPS as AUTH_SWEEPS
from app.core.event_publisher import REDIS_OPTIONS
from app.core.runtime import Runtime
from app.core.settings import Settings, load_settings
from app.core.sweeps import Sweep
from app.invitations.tasks import SWEEPS as INVITATION_SWEEPS
from app.mail.tasks import SWEEPS as MAIL_SWEEPS
from app.photos.tasks import SWEEPS as PHOTO_SWEEPS
from app.punches.tasks import SWEEPS as PUNCH_SWEEPS
from app.visits.tasks import SWEEPS as VISIT_SWEEPS

SWEEPS = [
    *AUTH_SWEEPS,
    *INVITATION_SWEEPS,
    *MAIL_SWEEPS,
    *PHOTO_SWEEPS,
    *PUNCH_SWEEPS,
    *VISIT_SWEEPS,
]
# A queued run is discarded this long after the next one is due, so runs do not accumulate.
EXPIRY_MARGIN_SECONDS = 60


def register_sweep(celery: Celery, sweep: Sweep, get_runtime: Callable[[], Runtime]) -> None:
    name = f"{sweep.function.__module__}.{sweep.function.__name__}"

    @celery.task(name=name, shared=False)
    def run_sweep() -> None:
        sweep.function(get_runtime())

    celery.conf.beat_schedule[name] = {
        "task": name,
        "schedule": sweep.interval,
        # Due at start, so that frequent restarts cannot postpone a sweep indefinitely.
        "last_run_at": datetime.fromtimestamp(0, UTC),
        "options": {"expires": sweep.interval.total_seconds() + EXPIRY_MARGIN_SECONDS},
    }


def create_celery(settings: Settings) -> Celery:
    celery = Celery("lintel", broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            **REDIS_OPTIONS,
            "global_keyprefix": f"{settings.redis_namespace}:",
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_enable_remote_control=False,
        worker_concurrency=2,
        # The schedule has no state worth a file.
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={},
    )
    # Created on first use, because connections and threads do not survive the pool's fork.
    get_runtime = cache(lambda: Runtime(settings))
    for sweep in SWEEPS:
        register_sweep(celery, sweep, get_runtime)
    return celery


app = create_celery(load_settings(Settings))
