"""Turns the rows below the header into validated employee details."""

import re
from dataclasses import dataclass
from itertools import islice

from openpyxl.cell.cell import ERROR_CODES
from pydantic import ValidationError

from app.employee_import.errors import SpreadsheetError
from app.employee_import.header import LAYOUTS_BY_FIELD, Header
from app.employee_import.schemas import ImportRowError
from app.employee_import.tables import Row
from app.employees.schemas import EmployeeDetails

MAX_ROW_COUNT = 20_000
# Excel's own limit. It bounds the time spent on empty rows.
MAX_ROW_NUMBER = 1_048_576

# What spreadsheets make of an identifier: 1.23E+11, 42.0, 1,200, ="0042" or '0042.
REFORMATTED_NUMBER = re.compile(
    r"\d([.,]\d+)?E\+\d+|\d+[.,]0+|[1-9]\d{0,2}([.,'’ ]\d{3})+([.,]0+)?|[='].*", re.IGNORECASE
)
EMPTY_VALUE_PLACEHOLDER = re.compile(r"[-–—?]+|n/a|null|none|nan", re.IGNORECASE)
ZERO_WIDTH_SPACE = re.compile("[\u200b\ufeff]")


@dataclass
class ParsedRow:
    row_number: int
    number: str | None
    name: str | None
    department: str | None
    email: str | None
    error: ImportRowError | None


class InvalidRowError(Exception):
    def __init__(self, code: ImportRowError) -> None:
        self.code = code


def parse_rows(header: Header) -> list[ParsedRow]:
    indexes_by_field = {name: header.get_column_indexes(name) for name in LAYOUTS_BY_FIELD}
    header_values = read_values(header.cells, indexes_by_field)
    numbered_rows = enumerate(header.table.read_rows(), start=1)
    rows: list[ParsedRow] = []
    for row_number, cells in islice(numbered_rows, header.row_number, None):
        values = read_values(cells, indexes_by_field)
        is_empty = all(value == "" for value in values.values())
        # Paged reports repeat the header, as do headings that are merged over two rows.
        if not is_empty and values != header_values:
            has_extra_cells = header.table.is_delimited and any(cells[len(header.cells) :])
            rows.append(parse_row(row_number, values, has_extra_cells=has_extra_cells))
        if len(rows) > MAX_ROW_COUNT or row_number > MAX_ROW_NUMBER:
            raise SpreadsheetError("tooManyRows", f"file has more than {MAX_ROW_COUNT} rows")
    if not rows:
        raise SpreadsheetError("emptyFile", "file has no rows below its header")
    mark_repeated_numbers(rows)
    return rows


def read_values(cells: Row, indexes_by_field: dict[str, list[int]]) -> dict[str, str | None]:
    return {name: join_cells(cells, indexes) for name, indexes in indexes_by_field.items()}


def join_cells(cells: Row, column_indexes: list[int]) -> str | None:
    """Return the cells as one line of text, or None when one of them has no usable text."""
    parts: list[str] = []
    for cell in (cells[index] for index in column_indexes if index < len(cells)):
        if cell is None or cell.strip() in ERROR_CODES:
            return None
        parts += ZERO_WIDTH_SPACE.sub("", cell).split()
    return " ".join(parts)


def parse_row(
    row_number: int, values: dict[str, str | None], *, has_extra_cells: bool
) -> ParsedRow:
    try:
        if has_extra_cells:
            raise InvalidRowError(ImportRowError.EXTRA_CELLS)
        return ParsedRow(row_number, **validate_values(values).model_dump(), error=None)
    except InvalidRowError as error:
        shown_values = {name: value or None for name, value in values.items()}
        return ParsedRow(row_number, **shown_values, error=error.code)


def validate_values(values: dict[str, str | None]) -> EmployeeDetails:
    present_values: dict[str, str] = {}
    for field_name, value in values.items():
        # U+FFFD marks a character that an earlier conversion lost.
        if value is None or "\ufffd" in value:
            raise InvalidRowError(ImportRowError(f"{field_name}Invalid"))
        if value and not EMPTY_VALUE_PLACEHOLDER.fullmatch(value):
            present_values[field_name] = value
    try:
        details = EmployeeDetails.model_validate(present_values)
    except ValidationError as error:
        raise InvalidRowError(get_row_error(error)) from error
    if REFORMATTED_NUMBER.fullmatch(details.number):
        raise InvalidRowError(ImportRowError.NUMBER_INVALID)
    # Excel's non-Unicode CSV writes "?" for each letter that its code page lacks.
    if "?" in details.name or not any(map(str.isalpha, details.name)):
        raise InvalidRowError(ImportRowError.NAME_INVALID)
    return details


def get_row_error(error: ValidationError) -> ImportRowError:
    first_error = error.errors()[0]
    causes_by_type = {"missing": "Missing", "string_too_long": "TooLong"}
    cause = causes_by_type.get(first_error["type"], "Invalid")
    return ImportRowError(f"{first_error['loc'][0]}{cause}")


def mark_repeated_numbers(rows: list[ParsedRow]) -> None:
    seen_numbers: set[str] = set()
    for row in rows:
        if row.number is None:
            continue
        if row.number.lower() in seen_numbers and row.error is None:
            row.error = ImportRowError.NUMBER_REPEATED
        seen_numbers.add(row.number.lower())
