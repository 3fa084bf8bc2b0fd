"""The e-mails that an invited visitor receives."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from io import BytesIO

import segno
from icalendar import STATUS, Calendar, Event

from app.invitations.codes import format_invitation_code
from app.invitations.models import Invitation, InvitationStatus
from app.mail.content import Attachment, InlineImage, MailContent
from app.visits.mail import format_site_time

CALENDAR_EVENT_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class InvitationMailContext:
    invitation: Invitation
    organisation_name: str
    site_name: str
    time_zone: str
    host_name: str | None

    @property
    def location(self) -> str:
        return f"{self.organisation_name}, {self.site_name}"


def build_invitation_mail(context: InvitationMailContext, now: datetime) -> MailContent:
    code = format_invitation_code(context.invitation.code)
    return MailContent(
        subject=f"Your visit to {context.organisation_name}",
        heading=f"You’re invited to {context.organisation_name}",
        paragraphs=[
            f"Hello {context.invitation.visitor_name},",
            "When you arrive, tap “I’m a visitor” on the tablet at reception, then scan this QR "
            "code or type the short code.",
        ],
        image=InlineImage(_render_qr_code(code), alt_text=f"QR code for {code}"),
        code=code,
        rows=_build_detail_rows(context),
        footer="The code works once, on the day of your visit. Please bring photo ID.",
        attachments=[_build_calendar_attachment(context, now)],
    )


def build_cancellation_mail(context: InvitationMailContext, now: datetime) -> MailContent:
    return MailContent(
        subject=f"Cancelled: your visit to {context.organisation_name}",
        heading="Your visit has been cancelled",
        paragraphs=[
            f"Hello {context.invitation.visitor_name},",
            "The invitation below has been cancelled, and its code no longer works.",
        ],
        rows=_build_detail_rows(context),
        attachments=[_build_calendar_attachment(context, now)],
    )


def _build_detail_rows(context: InvitationMailContext) -> dict[str, str | None]:
    return {
        "When": format_site_time(context.invitation.scheduled_at, context.time_zone),
        "Where": context.location,
        "Host": context.host_name,
        "Purpose": context.invitation.purpose,
    }


def _render_qr_code(content: str) -> bytes:
    png = BytesIO()
    # segno.make would choose Micro QR for so short a text, which phone scanners cannot read.
    segno.make_qr(content, error="Q").save(png, kind="png", scale=16)
    return png.getvalue()


def _build_calendar_attachment(context: InvitationMailContext, now: datetime) -> Attachment:
    invitation = context.invitation
    is_cancelled = invitation.status == InvitationStatus.CANCELLED
    start = invitation.scheduled_at.astimezone(UTC)
    event = Event.new(
        uid=invitation.id,
        stamp=now,
        start=start,
        end=start + CALENDAR_EVENT_DURATION,
        summary=f"Visit to {context.organisation_name}",
        location=context.location,
        description=f"Check-in code: {format_invitation_code(invitation.code)}",
        status=STATUS.CANCELLED if is_cancelled else STATUS.CONFIRMED,
        # The same UID with a higher sequence number replaces the saved event.
        sequence=int(is_cancelled),
    )
    calendar = Calendar(prodid="-//Lintel//Invitations//EN", version="2.0")
    calendar.add_component(event)
    return Attachment("visit.ics", "text/calendar", calendar.to_ical(), {"charset": "utf-8"})
