"""The WHERE clause of the visit list and of its export. It reads only the visits table."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_
from sqlmodel import Session, col, select

from app.core.search import build_search_filter, build_search_text
from app.core.site_time import MAX_DAY_DURATION, get_day_bounds, get_day_start
from app.core.sql import build_uuid_array
from app.employees.models import Employee
from app.sites.models import Site
from app.visits.closure import CLOSED_AT
from app.visits.codes import parse_visit_code
from app.visits.models import Visit
from app.visits.schemas import VisitFilter
from app.visits.status import build_status_filter


def build_visit_conditions(
    session: Session, site: Site, query: VisitFilter, now: datetime
) -> Iterator[ColumnElement[bool]]:
    check_in_at = col(Visit.check_in_at)
    yield col(Visit.site_id) == site.id
    if query.status:
        yield build_status_filter(query.status, now)
    if query.date:
        day_start, day_end = get_day_bounds(query.date, site.time_zone)
        yield check_in_at > day_start - MAX_DAY_DURATION
        yield check_in_at < day_end
        yield day_start <= CLOSED_AT
    if query.start_date:
        yield check_in_at >= get_day_start(query.start_date, site.time_zone)
    if query.end_date:
        _, range_end = get_day_bounds(query.end_date, site.time_zone)
        yield check_in_at < range_end
    if words := build_search_text(query.search).split():
        has_code = col(Visit.code) == parse_visit_code(query.search)
        yield has_code | _build_word_filter(session, site.id, words)


def _build_word_filter(session: Session, site_id: UUID, words: list[str]) -> ColumnElement[bool]:
    """Match visits that have every word in the visitor's name or company, or the host's name."""
    # Employee.search_text also holds the number and the department, which must not match.
    has_any_word = or_(*(build_search_filter(col(Employee.search_text), word) for word in words))
    candidates = session.exec(
        select(Employee.id, Employee.name).where(Employee.site_id == site_id, has_any_word)
    )
    host_names = [(host_id, build_search_text(name)) for host_id, name in candidates]
    word_filters = []
    # The longest word rejects the most rows, so it is tested first.
    for word in sorted(set(words), key=len, reverse=True):
        word_filter = build_search_filter(col(Visit.search_text), word)
        if host_ids := [host_id for host_id, name in host_names if word in name]:
            # A subquery is hashed once; `= ANY(array)` may scan the array for every visit.
            host_id_rows = select(func.unnest(build_uuid_array(host_ids)))
            word_filter |= col(Visit.host_employee_id).in_(host_id_rows)
        word_filters.append(word_filter)
    return and_(*word_filters)
