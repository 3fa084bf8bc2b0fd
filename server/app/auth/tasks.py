from datetime import timedelta

from app.auth import service
from app.core.runtime import Runtime
from app.core.sweeps import Sweep


def delete_expired_credentials(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        service.delete_expired_rows(session, runtime.clock())


SWEEPS = [Sweep(delete_expired_credentials, timedelta(hours=1))]
