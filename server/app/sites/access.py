"""Tenant scoping. Every query for a site's data starts from one of these functions."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression
from sqlmodel import Session, col, select

from app.auth.callers import Caller
from app.core.errors import NotFoundError
from app.sites.models import Site
from app.terminals.models import Terminal


def build_site_filter(caller: Caller, site_id: SQLColumnExpression[UUID]) -> ColumnElement[bool]:
    """Match rows whose `site_id` is a terminal's own site, or a site of a user's organisation."""
    if isinstance(caller, Terminal):
        return site_id == caller.site_id
    site_ids = select(Site.id).where(Site.organisation_id == caller.organisation_id)
    return site_id.in_(site_ids.correlate(None))


def get_site(session: Session, caller: Caller, site_id: UUID) -> Site:
    """Return the site, or raise the same 404 for an unknown id and for another tenant's."""
    statement = select(Site).where(Site.id == site_id, build_site_filter(caller, col(Site.id)))
    site = session.exec(statement).first()
    if site is None:
        raise NotFoundError("siteNotFound", f"Site {site_id} does not exist")
    return site
