import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager

from sqlmodel import Session

from app.core.clock import Clock, get_system_time
from app.core.database import create_database_engine
from app.core.event_publisher import EventPublisher
from app.core.settings import Settings

logger = logging.getLogger(__name__)

COMMIT_HOOKS_KEY = "commit_hooks"


class Runtime:
    """The resources of one API, worker or command-line process. They connect on first use."""

    def __init__(self, settings: Settings, clock: Clock = get_system_time) -> None:
        self.settings = settings
        self.clock = clock
        self.engine = create_database_engine(settings.database_url)
        self.event_publisher = EventPublisher(settings)

    @contextmanager
    def open_transaction(self) -> Iterator[Session]:
        """Commit and run the commit hooks on exit, or roll back on an exception."""
        hooks: list[Callable[[Runtime], None]] = []
        session = Session(self.engine, expire_on_commit=False, info={COMMIT_HOOKS_KEY: hooks})
        with session, session.begin():
            yield session
        for hook in hooks:
            try:
                hook(self)
            except Exception:
                # The transaction is durable, so the caller must still see a success.
                logger.exception("Commit hook %r failed", hook)

    def close(self) -> None:
        self.event_publisher.close()
        self.engine.dispose()


def run_after_commit(session: Session, hook: Callable[[Runtime], None]) -> None:
    """Call `hook` once `session`, which `Runtime.open_transaction` opened, has committed."""
    session.info[COMMIT_HOOKS_KEY].append(hook)
