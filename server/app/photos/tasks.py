from datetime import timedelta

from app.core.runtime import Runtime
from app.core.sweeps import Sweep
from app.photos import deletion


def purge_photos(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        deletion.purge_photos(session, runtime.settings.photo_directory, runtime.clock())


SWEEPS = [Sweep(purge_photos, timedelta(hours=1))]
