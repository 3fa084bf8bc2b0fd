from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from app.audit.models import AuditAction
from app.audit.service import apply_changes, record_audit_entry
from app.core.errors import InvalidInputError
from app.realtime.events import EventName, publish_event
from app.sites.access import get_site
from app.sites.models import Organisation, Site, SupersededAgreement
from app.sites.schemas import SiteCreate, SiteResponse, SiteUpdate
from app.users.models import AppUser


def build_site_response(session: Session, site: Site) -> SiteResponse:
    return _serialize_site(site, session.get_one(Organisation, site.organisation_id))


def list_sites(session: Session, user: AppUser) -> list[SiteResponse]:
    rows = session.exec(
        select(Site, Organisation)
        .join(Organisation)
        .where(Organisation.id == user.organisation_id)
        .order_by(col(Site.created_at), col(Site.name))
    )
    return [_serialize_site(site, organisation) for site, organisation in rows]


def create_site(session: Session, admin: AppUser, request: SiteCreate, now: datetime) -> Site:
    organisation = session.get_one(Organisation, admin.organisation_id)
    if not organisation.name:
        if request.organisation_name is None:
            detail = "organisationName is required for the first site"
            raise InvalidInputError("validationFailed", detail, "organisationName")
        organisation.name = request.organisation_name
    values = request.model_dump(exclude={"organisation_name"})
    site = Site(organisation_id=organisation.id, created_at=now, **values)
    session.add(site)
    session.flush()
    record_audit_entry(
        session, admin, AuditAction.SITE_CREATED, now, site_id=site.id, subject_name=site.name
    )
    publish_event(session, site.id, EventName.SITE_UPDATED, [site.id])
    return site


def update_site(
    session: Session, admin: AppUser, site_id: UUID, request: SiteUpdate, now: datetime
) -> Site:
    site = get_site(session, admin, site_id)
    # Concurrent edits of the agreement must get distinct versions.
    session.refresh(site, with_for_update={"key_share": True})
    values = request.model_dump(exclude_none=True, exclude={"organisation_name", "agreement_text"})
    if request.agreement_text and request.agreement_text != site.agreement_text:
        session.add(
            SupersededAgreement(
                site_id=site.id, version=site.agreement_version, text=site.agreement_text
            )
        )
        site.agreement_text = request.agreement_text
        values["agreement_version"] = site.agreement_version + 1
    changes = apply_changes(site, values)
    if request.organisation_name:
        organisation = session.get_one(Organisation, site.organisation_id)
        for change in apply_changes(organisation, {"name": request.organisation_name}):
            changes.append(change.model_copy(update={"field": "organisationName"}))
    if changes:
        record_audit_entry(
            session,
            admin,
            AuditAction.SITE_UPDATED,
            now,
            site_id=site.id,
            subject_name=site.name,
            changes=changes,
        )
        publish_event(session, site.id, EventName.SITE_UPDATED, [site.id])
    return site


def _serialize_site(site: Site, organisation: Organisation) -> SiteResponse:
    return SiteResponse(organisation_name=organisation.name, **site.model_dump())
