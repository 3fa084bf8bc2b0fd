from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field, StringConstraints

from app.core.field_types import MULTILINE, SINGLE_LINE, Name, OptionalName
from app.core.pagination import Page
from app.core.schemas import ApiModel
from app.sites.models import MAX_MATCH_THRESHOLD, MIN_MATCH_THRESHOLD

# Files in the zone database that are not places, and that a terminal cannot resolve.
PSEUDO_TIME_ZONES = {"localtime", "Factory"}


@cache
def get_time_zones_by_lowercase_name() -> dict[str, str]:
    return {name.lower(): name for name in available_timezones() - PSEUDO_TIME_ZONES}


def normalize_time_zone(name: str) -> str:
    time_zone = get_time_zones_by_lowercase_name().get(name.lower().replace(" ", "_"))
    if time_zone is None:
        raise ValueError("expected an IANA time zone such as Europe/London")
    return time_zone


TimeZone = Annotated[Name, AfterValidator(normalize_time_zone), Field(examples=["Europe/London"])]
CodePrefix = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{3}$", to_upper=True), SINGLE_LINE]
MatchThreshold = Annotated[float, Field(ge=MIN_MATCH_THRESHOLD, le=MAX_MATCH_THRESHOLD)]
AgreementText = Annotated[str, StringConstraints(min_length=1, max_length=10_000), MULTILINE]


class SiteCreate(ApiModel):
    organisation_name: OptionalName = Field(
        default=None, description="Required for the first site, and ignored afterwards"
    )
    name: Name
    time_zone: TimeZone
    code_prefix: CodePrefix


class SiteUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    organisation_name: Name | None = None
    name: Name | None = None
    time_zone: TimeZone | None = None
    code_prefix: CodePrefix | None = None
    match_threshold: MatchThreshold | None = None
    pin_fallback: bool | None = None
    liveness_enabled: bool | None = None
    agreement_text: AgreementText | None = None


class SiteResponse(ApiModel):
    id: UUID
    organisation_id: UUID
    organisation_name: str
    name: str
    time_zone: str
    code_prefix: str
    match_threshold: float
    pin_fallback: bool
    liveness_enabled: bool
    agreement_text: str
    agreement_version: int


class SitePage(Page[SiteResponse]):
    pass
