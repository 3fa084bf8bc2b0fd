"""Who is in the building. Where the records leave doubt, the person is listed."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, case, func, literal, or_, select, union_all
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col

from app.core.site_time import MAX_DAY_DURATION
from app.punches.models import Punch, PunchKind
from app.punches.pairing import build_open_clock_in_filter
from app.roll_calls.models import PersonKind, PresenceStatus
from app.sites.models import Site
from app.terminals.clock_skew import MAX_CLOCK_LEAD
from app.visits.models import Visit

UNCLOSED_STAY_DURATION = timedelta(hours=24)


def select_presence(
    site: Site, start_time: datetime, end_time: datetime
) -> CompoundSelect[UUID, str, str]:
    """Select `person_id`, `kind` and `status` of everyone present during part of the interval."""
    return union_all(
        _select_employees(site, start_time, end_time), _select_visitors(site, start_time, end_time)
    )


def select_presence_since(
    site: Site, start_time: datetime, now: datetime
) -> CompoundSelect[UUID, str, str]:
    """Include arrivals that a terminal with a fast clock has dated after `now`."""
    return select_presence(site, start_time, now + MAX_CLOCK_LEAD)


def _select_employees(
    site: Site, start_time: datetime, end_time: datetime
) -> Select[UUID, str, str]:
    next_punch_time = func.lead(Punch.listed_at).over(
        partition_by=col(Punch.employee_id), order_by=[col(Punch.listed_at), col(Punch.id)]
    )
    punch = (
        select(
            col(Punch.employee_id),
            col(Punch.kind),
            col(Punch.listed_at),
            build_open_clock_in_filter(site, start_time).label("is_open"),
            next_punch_time.label("next_punch_time"),
        )
        .where(
            col(Punch.site_id) == site.id,
            col(Punch.listed_at).between(start_time - MAX_DAY_DURATION, end_time),
            col(Punch.voided_at).is_(None),
            # The true time of a skewed clock-out is unknown, so it may precede the clock-in.
            or_(col(Punch.kind) == PunchKind.IN, ~col(Punch.has_clock_skew)),
        )
        .subquery()
        .c
    )
    status = case(
        (punch.is_open, PresenceStatus.ON_SITE.value), else_=PresenceStatus.POSSIBLY_ON_SITE.value
    )
    return (
        select(
            punch.employee_id.label("person_id"),
            literal(PersonKind.EMPLOYEE.value).label("kind"),
            status.label("status"),
        )
        .where(
            punch.kind == PunchKind.IN,
            or_(punch.is_open, punch.listed_at >= start_time - UNCLOSED_STAY_DURATION),
            or_(punch.next_punch_time.is_(None), punch.next_punch_time > start_time),
        )
        .ext(distinct_on(punch.employee_id))
        .order_by(punch.employee_id, punch.listed_at.desc())
    )


def _select_visitors(
    site: Site, start_time: datetime, end_time: datetime
) -> Select[UUID, str, str]:
    is_expired = col(Visit.expires_at) <= start_time
    departure_time = func.coalesce(Visit.check_out_at, Visit.rejected_at)
    status = case(
        (is_expired, PresenceStatus.POSSIBLY_ON_SITE.value),
        (col(Visit.verified_at).is_(None), PresenceStatus.WAITING.value),
        else_=PresenceStatus.ON_SITE.value,
    )
    return select(col(Visit.id), literal(PersonKind.VISITOR.value), status).where(
        col(Visit.site_id) == site.id,
        col(Visit.check_in_at).between(start_time - MAX_DAY_DURATION, end_time),
        or_(~is_expired, col(Visit.check_in_at) >= start_time - UNCLOSED_STAY_DURATION),
        or_(departure_time.is_(None), departure_time > start_time),
    )
