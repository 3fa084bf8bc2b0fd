"""The one definition of shifts, flags and worked minutes.

They are derived on every read from the punches in time order, so they cannot depend on the order
in which punches arrived, nor be stale after a correction.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnCollection,
    ColumnElement,
    DateTime,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    and_,
    case,
    cast,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.orm import class_mapper
from sqlalchemy.sql.functions import FunctionElement
from sqlmodel import col

from app.core.site_time import get_day_start, get_site_date
from app.punches.models import Punch, PunchFlag, PunchKind
from app.sites.models import Site

MAX_OVERNIGHT_SHIFT = timedelta(hours=16)


@dataclass(frozen=True)
class Period:
    """The site's days from `start_date` to `end_date` inclusive, as they stand at `now`."""

    site: Site
    start_date: date
    end_date: date
    now: datetime

    @property
    def dates(self) -> list[date]:
        day_count = (self.end_date - self.start_date).days + 1
        return [self.start_date + timedelta(days=index) for index in range(day_count)]

    @property
    def start_time(self) -> datetime:
        return get_day_start(self.start_date, self.site.time_zone)

    @property
    def end_time(self) -> datetime:
        return get_day_start(self.end_date + timedelta(days=1), self.site.time_zone)


def select_paired_punches(period: Period, *filters: ColumnElement[bool]) -> Subquery:
    """Return each unvoided punch in `period`, and those of overnight shifts across its bounds.

    `filters` must keep either all or none of an employee's punches. Added columns:
    - `work_date`: the day on which the punch's shift began
    - `flag`: a `PunchFlag`, or NULL
    - `is_open`: a clock-in whose clock-out is not overdue
    - `is_shift_end`: a clock-out that closes the previous punch
    - `minutes`, `clock_out_id`, `clock_out_at`, `clock_out_method`: set on a paired clock-in
    """
    punch = _select_punches_with_successor(period, filters).c
    previous_shift_date = _apply_sequence_window(
        func.lag(case((punch.is_paired, punch.listed_date))), punch
    )
    is_shift_end = previous_shift_date.is_not(None)
    flag = case(
        (punch.has_clock_skew, PunchFlag.CLOCK_SKEW.value),
        (or_(punch.is_paired, punch.is_open, is_shift_end), None),
        (punch.kind == PunchKind.IN, PunchFlag.MISSING_CLOCK_OUT.value),
        else_=PunchFlag.MISSING_CLOCK_IN.value,
    )
    minutes = _get_epoch_minute(punch.next_at) - _get_epoch_minute(punch.at)
    return select(
        *(punch[name] for name in Punch.model_fields),
        func.coalesce(previous_shift_date, punch.listed_date).label("work_date"),
        flag.label("flag"),
        punch.is_open,
        is_shift_end.label("is_shift_end"),
        case((punch.is_paired, minutes)).label("minutes"),
        case((punch.is_paired, punch.next_id)).label("clock_out_id"),
        case((punch.is_paired, punch.next_at)).label("clock_out_at"),
        case((punch.is_paired, punch.next_method)).label("clock_out_method"),
    ).subquery("paired_punches")


def select_shifts(period: Period, *filters: ColumnElement[bool]) -> Subquery:
    """Return one row for each shift and each unpaired punch whose `work_date` is in `period`."""
    punches = select_paired_punches(period, *filters)
    is_in_period = build_period_filter(period, punches.c.listed_at)
    return select(punches).where(~punches.c.is_shift_end, is_in_period).subquery("shifts")


def select_clocked_in_employee_ids(site: Site, now: datetime) -> Select[UUID]:
    today = get_site_date(now, site.time_zone)
    punches = select_paired_punches(Period(site, today, today, now))
    return select(punches.c.employee_id).where(punches.c.is_open)


def build_membership_filter(
    employee_id: SQLColumnExpression[UUID], employee_ids: Select[UUID]
) -> ColumnElement[bool]:
    """Use this, and not a join or a plain IN, between a site's employees and these subqueries.

    IS TRUE makes PostgreSQL hash `employee_ids` once. With the stale statistics that follow an
    import, a join can repeat the whole pairing for each employee.
    """
    return employee_id.in_(employee_ids).is_(True)


def build_period_filter(
    period: Period, instant: SQLColumnExpression[datetime]
) -> ColumnElement[bool]:
    return and_(instant >= period.start_time, instant < period.end_time)


def build_open_clock_in_filter(site: Site, instant: datetime) -> ColumnElement[bool]:
    """Match the clock-ins that are open at `instant` unless another punch follows them."""
    day_start = get_day_start(get_site_date(instant, site.time_zone), site.time_zone)
    punch = class_mapper(Punch).local_table.c
    return _build_open_filter(literal(instant), punch.at >= day_start, punch.is_overnight)


def _build_open_filter(
    instant: ColumnElement[datetime],
    is_within_day: ColumnElement[bool],
    is_overnight: ColumnElement[bool],
) -> ColumnElement[bool]:
    punch = class_mapper(Punch).local_table.c
    return and_(
        punch.kind == PunchKind.IN,
        ~punch.has_clock_skew,
        or_(is_within_day, and_(is_overnight, instant <= punch.at + MAX_OVERNIGHT_SHIFT)),
    )


def _select_punches_with_successor(
    period: Period, filters: Sequence[ColumnElement[bool]]
) -> Subquery:
    punch = class_mapper(Punch).local_table.c
    # Python supplies the day boundaries, because PostgreSQL's zone names and data can differ.
    day_starts = [get_day_start(day, period.site.time_zone) for day in period.dates]
    boundaries = literal([*day_starts, period.end_time], ARRAY(DateTime(timezone=True)))

    def get_date(instant: ColumnElement[datetime]) -> ColumnElement[date]:
        day_number = func.width_bucket(instant, boundaries, type_=Integer)
        return literal(period.start_date - timedelta(days=1)) + day_number

    def get_next_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
        return _apply_sequence_window(func.lead(column), punch)

    def is_open_at(
        instant: ColumnElement[datetime], is_overnight: ColumnElement[bool]
    ) -> ColumnElement[bool]:
        return _build_open_filter(instant, get_date(instant) <= get_date(punch.at), is_overnight)

    next_at = get_next_value(punch.at)
    # Either punch may carry the setting, because it can be changed during the shift.
    is_overnight_pair = or_(punch.is_overnight, get_next_value(punch.is_overnight))
    is_paired = and_(
        get_next_value(punch.kind) == PunchKind.OUT.value, is_open_at(next_at, is_overnight_pair)
    )
    is_open = and_(next_at.is_(None), is_open_at(literal(period.now), punch.is_overnight))
    return (
        select(
            *punch,
            get_date(punch.listed_at).label("listed_date"),
            func.coalesce(is_paired, False).label("is_paired"),
            is_open.label("is_open"),
            get_next_value(punch.id).label("next_id"),
            next_at.label("next_at"),
            get_next_value(punch.method).label("next_method"),
        )
        .where(
            punch.site_id == period.site.id,
            punch.voided_at.is_(None),
            punch.listed_at >= period.start_time - MAX_OVERNIGHT_SHIFT,
            punch.listed_at < period.end_time + MAX_OVERNIGHT_SHIFT,
            # Omitting day workers' punches outside the period halves the rows of a single day.
            or_(
                build_period_filter(period, punch.listed_at),
                punch.employee_id.in_(_select_overnight_employee_ids(period)),
            ),
            *filters,
        )
        .subquery("sequenced_punches")
    )


def _select_overnight_employee_ids(period: Period) -> Select[UUID]:
    """Select the employees who can have a shift across the start or the end of `period`."""
    is_near_bound = or_(
        *(
            col(Punch.listed_at).between(bound - MAX_OVERNIGHT_SHIFT, bound + MAX_OVERNIGHT_SHIFT)
            for bound in (period.start_time, period.end_time)
        )
    )
    return (
        select(col(Punch.employee_id))
        .where(col(Punch.site_id) == period.site.id, col(Punch.is_overnight), is_near_bound)
        .correlate(None)
    )


def _apply_sequence_window(
    function: FunctionElement[Any], punch: ColumnCollection[str, Any]
) -> ColumnElement[Any]:
    # Skewed punches form a sequence of their own, so that they interrupt no shift.
    return function.over(
        partition_by=[punch.employee_id, punch.has_clock_skew], order_by=[punch.at, punch.id]
    )


def _get_epoch_minute(instant: ColumnElement[datetime]) -> ColumnElement[int]:
    # Dropping the seconds of both punches makes a duration match the two times that are shown.
    return cast(func.floor(func.date_part("epoch", instant) / 60), Integer)
