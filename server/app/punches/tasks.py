from datetime import timedelta

from app.core.runtime import Runtime
from app.core.sweeps import Sweep
from app.punches.retention import delete_expired_snapshots


def sweep_punch_snapshots(runtime: Runtime) -> None:
    while True:
        with runtime.open_transaction() as session:
            if delete_expired_snapshots(session, runtime.clock()) == 0:
                return


SWEEPS = [Sweep(sweep_punch_snapshots, timedelta(hours=1))]
