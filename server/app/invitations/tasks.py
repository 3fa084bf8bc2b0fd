from datetime import timedelta

from app.core.runtime import Runtime
from app.core.sweeps import Sweep
from app.invitations.erasure import erase_old_invitations


def sweep_invitations(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        erase_old_invitations(session, runtime.clock())


SWEEPS = [Sweep(sweep_invitations, timedelta(hours=1))]
