"""Which starts form one roll call. It is derived on read, so arrival order cannot affect it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select

from app.roll_calls.models import RollCallPart

# Starts further apart are separate emergencies: a mark from the first proves nothing later.
MERGE_WINDOW = timedelta(hours=1)
MAX_DURATION = timedelta(hours=12)


@dataclass
class RollCall:
    parts: list[RollCallPart]
    is_superseded: bool = False

    @property
    def part_ids(self) -> list[UUID]:
        return [part.id for part in self.parts]

    @property
    def started_at(self) -> datetime:
        return self.parts[0].started_at

    @property
    def ended_at(self) -> datetime | None:
        """None until every part has ended, so a device cannot end a start that it never saw."""
        end_times = [part.ended_at for part in self.parts if part.ended_at]
        return max(end_times) if len(end_times) == len(self.parts) else None

    @property
    def ended_by(self) -> UUID | None:
        return next(part.ended_by for part in self.parts if part.ended_at == self.ended_at)

    def is_current(self, now: datetime) -> bool:
        return not self.is_superseded and now < self.started_at + MAX_DURATION

    def is_running(self, now: datetime) -> bool:
        return self.is_current(now) and self.ended_at is None

    def accepts_part(self, part: RollCallPart) -> bool:
        return (
            part.started_at <= self.started_at + MERGE_WINDOW
            and (self.ended_at is None or part.started_at < self.ended_at)
            and part.previous_id not in self.part_ids
        )


def load_roll_calls(session: Session, site_id: UUID) -> list[RollCall]:
    """Return the site's roll calls, oldest first."""
    parts = session.exec(
        select(RollCallPart)
        .where(RollCallPart.site_id == site_id)
        .order_by(col(RollCallPart.started_at), col(RollCallPart.id))
    )
    roll_calls: list[RollCall] = []
    for part in parts:
        if roll_calls and roll_calls[-1].accepts_part(part):
            roll_calls[-1].parts.append(part)
        else:
            roll_calls.append(RollCall([part]))
    for roll_call in roll_calls[:-1]:
        roll_call.is_superseded = True
    return roll_calls
