from enum import StrEnum

from pydantic import Field

from app.core.schemas import ApiModel


class ImportAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    ERROR = "error"


class ImportRowError(StrEnum):
    NUMBER_MISSING = "numberMissing"
    NUMBER_REPEATED = "numberRepeated"
    NUMBER_INVALID = "numberInvalid"
    NUMBER_TOO_LONG = "numberTooLong"
    NAME_MISSING = "nameMissing"
    NAME_INVALID = "nameInvalid"
    NAME_TOO_LONG = "nameTooLong"
    DEPARTMENT_INVALID = "departmentInvalid"
    DEPARTMENT_TOO_LONG = "departmentTooLong"
    EMAIL_INVALID = "emailInvalid"
    EXTRA_CELLS = "extraCells"


class ImportRow(ApiModel):
    """The values that the employee has after the import, or the file's values on an error."""

    row_number: int
    number: str | None
    name: str | None
    department: str | None
    email: str | None
    action: ImportAction
    error: ImportRowError | None
    previous_name: str | None = Field(description="Set when the row renames an employee")


class ImportResult(ApiModel):
    rows: list[ImportRow]
    ignored_columns: list[str] = Field(description="Headings of the columns that were not read")
