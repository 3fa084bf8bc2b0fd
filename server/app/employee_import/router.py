from typing import Annotated

from fastapi import APIRouter, Query, UploadFile

from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.employee_import import service
from app.employee_import.header import find_header
from app.employee_import.rows import parse_rows
from app.employee_import.schemas import ImportResult
from app.employee_import.tables import open_tables
from app.sites.access import get_site

router = APIRouter(tags=["employees"])


@router.post("/employees/import")
def import_employees(
    session: DatabaseSession,
    admin: CurrentAdmin,
    now: CurrentTime,
    site_id: SiteIdQuery,
    file: UploadFile,
    is_dry_run: Annotated[bool, Query(alias="dryRun")],
    skips_errors: Annotated[bool, Query(alias="skipErrors")] = False,
) -> ImportResult:
    """Create or update employees by number from a CSV or XLSX file."""
    site = get_site(session, admin, site_id)
    header = find_header(open_tables(file.file.read()))
    rows = service.plan_import(session, site.id, parse_rows(header), for_update=not is_dry_run)
    if not is_dry_run:
        if not skips_errors:
            service.check_row_errors(rows)
        service.apply_import(session, admin, site.id, rows, now)
    return ImportResult(rows=rows, ignored_columns=header.list_ignored_columns())
