"""A visit's current status. It honours `expires_at` whether or not the expiry sweep has run."""

from datetime import datetime

from sqlalchemy import ColumnElement
from sqlmodel import col

from app.visits.models import OPEN_STATUSES, Visit, VisitStatus


def get_current_status(status: VisitStatus, expires_at: datetime, now: datetime) -> VisitStatus:
    return VisitStatus.EXPIRED if status in OPEN_STATUSES and expires_at <= now else status


def build_open_filter(now: datetime) -> ColumnElement[bool]:
    return col(Visit.status).in_(OPEN_STATUSES) & (col(Visit.expires_at) > now)


def build_overdue_filter(now: datetime) -> ColumnElement[bool]:
    """Match expired visits whose stored status is still open."""
    return col(Visit.status).in_(OPEN_STATUSES) & (col(Visit.expires_at) <= now)


def build_status_filter(status: VisitStatus, now: datetime) -> ColumnElement[bool]:
    has_stored_status = col(Visit.status) == status
    if status == VisitStatus.EXPIRED:
        return has_stored_status | build_overdue_filter(now)
    return has_stored_status & ~build_overdue_filter(now)
