"""The e-mail that tells a host that their visitor has arrived."""

from datetime import datetime
from zoneinfo import ZoneInfo

from app.mail.content import MailContent
from app.sites.models import Site
from app.visits.models import Visit, Visitor


def format_site_time(instant: datetime, time_zone: str) -> str:
    local_time = instant.astimezone(ZoneInfo(time_zone))
    return f"{local_time:%A} {local_time.day} {local_time:%B %Y, %H:%M (%Z)}"


def build_arrival_mail(site: Site, visit: Visit, visitor: Visitor) -> MailContent:
    return MailContent(
        subject=f"{visitor.name} is here to see you",
        heading="Your visitor has arrived",
        paragraphs=[f"{visitor.name} has checked in at {site.name} and is at reception."],
        rows={
            "Company": visitor.company,
            "Purpose": visit.purpose,
            "Checked in": format_site_time(visit.check_in_at, site.time_zone),
        },
    )
