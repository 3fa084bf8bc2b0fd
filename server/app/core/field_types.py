"""Constrained types for request schemas. Every accepted value can be stored in PostgreSQL."""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BeforeValidator,
    EmailStr,
    Field,
    StringConstraints,
)

DateT = TypeVar("DateT", bound=date)

MIN_YEAR = 1900
MAX_YEAR = 2999
# Control characters other than whitespace, and unpaired surrogates.
FORBIDDEN_CHARACTER_PATTERN = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\ud800-\udfff]")


def clean_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    if match := FORBIDDEN_CHARACTER_PATTERN.search(value):
        raise ValueError(f"character U+{ord(match.group()):04X} is not allowed")
    return "\n".join(unicodedata.normalize("NFC", value).strip().splitlines())


def clean_single_line(value: object) -> object:
    return clean_text(" ".join(value.split())) if isinstance(value, str) else value


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def check_year(value: DateT) -> DateT:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


# List these after StringConstraints, so that the length of the cleaned text is checked.
SINGLE_LINE = BeforeValidator(clean_single_line)
MULTILINE = BeforeValidator(clean_text)
BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, StringConstraints(min_length=1, max_length=120), SINGLE_LINE]
OptionalName = Annotated[Name | None, BLANK_AS_NONE]
Note = Annotated[str, StringConstraints(min_length=1, max_length=500), MULTILINE]
SearchText = Annotated[str, StringConstraints(max_length=120), SINGLE_LINE]
Email = Annotated[EmailStr, AfterValidator(str.lower), SINGLE_LINE]
OptionalEmail = Annotated[Email | None, BLANK_AS_NONE]
# A bcrypt hash of cost 4 to 12. Verifying a higher cost would freeze a terminal.
PinHash = Annotated[
    str, StringConstraints(pattern=r"^\$2[aby]\$(0[4-9]|1[0-2])\$[./A-Za-z0-9]{53}$")
]

Instant = Annotated[AwareDatetime, AfterValidator(check_year), AfterValidator(convert_to_utc)]
SiteDate = Annotated[date, AfterValidator(check_year)]
Count = Annotated[int, Field(ge=0, lt=2**31)]
Version = Annotated[int, Field(ge=1, lt=2**31)]
