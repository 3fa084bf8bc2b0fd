from datetime import datetime
from zoneinfo import ZoneInfo

from sqlmodel import Session

from app.employees.models import REMOVED_EMPLOYEE_NAME
from app.exports.sheets import CellType, Column, Sheet, SheetRows
from app.sites.models import Site
from app.visits.filters import build_visit_conditions
from app.visits.models import IdType, VisitStatus
from app.visits.queries import SORT_COLUMNS, select_visits
from app.visits.schemas import VisitFilter
from app.visits.status import get_current_status

FETCH_ROW_COUNT = 2000
STATUS_LABELS = {
    VisitStatus.PENDING: "Pending",
    VisitStatus.ON_SITE: "On site",
    VisitStatus.REJECTED: "Rejected",
    VisitStatus.CHECKED_OUT: "Checked out",
    VisitStatus.EXPIRED: "Expired",
}
ID_TYPE_LABELS = {
    IdType.PASSPORT: "Passport",
    IdType.NATIONAL_ID: "National ID",
    IdType.DRIVING: "Driving licence",
    IdType.OTHER: "Other",
}
# The ID characters are omitted, because an exported file is beyond the reach of erasure.
VISIT_SHEET = Sheet(
    "Visits",
    [
        Column("Checked in", CellType.DATE_TIME),
        Column("Visitor", width=26),
        Column("Company", width=26),
        Column("Phone"),
        Column("Host", width=26),
        Column("Purpose"),
        Column("Visit code", width=12),
        Column("Status", width=12),
        Column("Invited by"),
        Column("Verified", CellType.DATE_TIME),
        Column("Verified by"),
        Column("ID type"),
        Column("Checked out", CellType.DATE_TIME),
        Column("Checked out by"),
        Column("Rejected", CellType.DATE_TIME),
        Column("Rejected by"),
        Column("Rejection reason", width=32),
        Column("Agreement version", CellType.INTEGER),
    ],
)


def generate_visit_rows(
    session: Session, site: Site, query: VisitFilter, now: datetime
) -> SheetRows:
    zone = ZoneInfo(site.time_zone)

    def convert_to_site_time(instant: datetime | None) -> datetime | None:
        return instant.astimezone(zone) if instant else None

    statement = (
        select_visits()
        .where(*build_visit_conditions(session, site, query, now))
        .order_by(*SORT_COLUMNS)
        .execution_options(yield_per=FETCH_ROW_COUNT)
    )
    for row in session.connection().execute(statement):
        cells = (
            convert_to_site_time(row.check_in_at),
            row.name or "Erased visitor",
            row.company,
            row.phone,
            row.host_name or REMOVED_EMPLOYEE_NAME,
            row.purpose,
            row.code,
            STATUS_LABELS[get_current_status(row.status, row.expires_at, now)],
            row.invited_by_name,
            convert_to_site_time(row.verified_at),
            row.verified_by_name,
            ID_TYPE_LABELS.get(row.id_type),
            convert_to_site_time(row.check_out_at),
            (row.checked_out_by_name or "Visitor") if row.check_out_at else None,
            convert_to_site_time(row.rejected_at),
            row.rejected_by_name,
            row.reject_reason,
            row.agreement_version,
        )
        yield VISIT_SHEET, cells
