from datetime import timedelta

from app.core.runtime import Runtime
from app.core.sweeps import Sweep
from app.mail import delivery


def deliver_mail(runtime: Runtime) -> None:
    # One transaction for each e-mail, so that a crash repeats at most one.
    should_continue = runtime.settings.is_mail_enabled
    while should_continue:
        with runtime.open_transaction() as session:
            should_continue = delivery.deliver_next_mail(session, runtime.settings, runtime.clock())


def delete_expired_mail(runtime: Runtime) -> None:
    with runtime.open_transaction() as session:
        delivery.delete_expired_mail(session, runtime.clock())


# The worker polls the outbox, so that no request has to reach Redis to send an e-mail.
SWEEPS = [
    Sweep(deliver_mail, timedelta(seconds=2)),
    Sweep(delete_expired_mail, timedelta(minutes=5)),
]
