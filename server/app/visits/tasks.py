from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, select

from app.core.runtime import Runtime
from app.core.sweeps import Sweep
from app.sites.models import Site
from app.visits.closure import delete_old_visitor_photos, expire_visits


def _sweep_sites(runtime: Runtime, sweep_site: Callable[[Session, UUID, datetime], None]) -> None:
    with runtime.open_transaction() as session:
        site_ids = session.exec(select(Site.id)).all()
    for site_id in site_ids:
        with runtime.open_transaction() as session:
            sweep_site(session, site_id, runtime.clock())


def sweep_expired_visits(runtime: Runtime) -> None:
    _sweep_sites(runtime, expire_visits)


def sweep_visitor_photos(runtime: Runtime) -> None:
    _sweep_sites(runtime, delete_old_visitor_photos)


SWEEPS = [
    Sweep(sweep_expired_visits, timedelta(minutes=1)),
    Sweep(sweep_visitor_photos, timedelta(hours=1)),
]
