from typing import Annotated

from fastapi import Depends

from app.auth.dependencies import CurrentAdmin
from app.core.dependencies import CurrentTime, DatabaseSession, SiteIdQuery
from app.core.field_types import SiteDate
from app.punches.pairing import Period
from app.sites.access import get_site


def get_requested_day(
    admin: CurrentAdmin,
    session: DatabaseSession,
    now: CurrentTime,
    site_id: SiteIdQuery,
    date: SiteDate,
) -> Period:
    return Period(get_site(session, admin, site_id), date, date, now)


RequestedDay = Annotated[Period, Depends(get_requested_day)]
