"""Finds the header row of a staff list and the column of each field."""

from collections.abc import Sequence
from dataclasses import dataclass

from app.employee_import.errors import SpreadsheetError
from app.employee_import.headings import Heading, identify_heading
from app.employee_import.tables import Row, Table

HEADER_SEARCH_ROW_COUNT = 50

# The columns that can make up each field, in order of precedence.
LAYOUTS_BY_FIELD = {
    # Beside "Employee ID", a "No." column only counts the rows.
    "number": [
        [Heading.EMPLOYEE_NUMBER],
        [Heading.PAYROLL_NUMBER],
        [Heading.UNQUALIFIED_ID],
        [Heading.UNQUALIFIED_NUMBER],
    ],
    # "Name" is the first name beside "Surname", and the last name beside "Vorname".
    "name": [
        [Heading.FULL_NAME],
        [Heading.FIRST_NAME, Heading.MIDDLE_NAME, Heading.LAST_NAME],
        [Heading.FIRST_NAME, Heading.LAST_NAME],
        [Heading.UNQUALIFIED_NAME, Heading.LAST_NAME, Heading.SECOND_LAST_NAME],
        [Heading.UNQUALIFIED_NAME, Heading.LAST_NAME],
        [Heading.FIRST_NAME, Heading.UNQUALIFIED_NAME],
        [Heading.UNQUALIFIED_NAME],
    ],
    "department": [[Heading.DEPARTMENT], [Heading.TEAM], [Heading.DIVISION]],
    "email": [[Heading.WORK_EMAIL], [Heading.EMAIL]],
}


@dataclass(frozen=True)
class Header:
    table: Table
    row_number: int
    cells: Row
    headings: list[Heading | None]
    headings_by_field: dict[str, list[Heading]]

    @property
    def is_complete(self) -> bool:
        return {"number", "name"} <= self.headings_by_field.keys()

    def get_column_indexes(self, field_name: str) -> list[int]:
        layout = self.headings_by_field.get(field_name, [])
        return [self.headings.index(heading) for heading in layout]

    def list_ignored_columns(self) -> list[str]:
        used_indexes = {i for name in LAYOUTS_BY_FIELD for i in self.get_column_indexes(name)}
        cells = (cell for index, cell in enumerate(self.cells) if index not in used_indexes)
        return [cell.strip() for cell in cells if cell and not cell.isspace()]


def find_header(tables: Sequence[Table]) -> Header:
    candidates = [header for table in tables if (header := find_table_header(table))]
    if not candidates:
        raise SpreadsheetError("emptyFile", "file has no rows")
    if sum(header.is_complete for header in candidates) > 1:
        raise SpreadsheetError("multipleSheets", "file has a staff list on more than one sheet")
    header = max(candidates, key=rank_header)
    validate_header(header)
    return header


def find_table_header(table: Table) -> Header | None:
    rows = enumerate(table.read_first_rows(HEADER_SEARCH_ROW_COUNT), start=1)
    headers = [parse_header(table, row_number, cells) for row_number, cells in rows if any(cells)]
    return max(headers, key=rank_header, default=None)


def rank_header(header: Header) -> tuple[bool, int, int]:
    # In a header of two rows, "First" and "Last" outrank the "Name" above them.
    column_count = sum(map(len, header.headings_by_field.values()))
    return header.is_complete, len(header.headings_by_field), column_count


def parse_header(table: Table, row_number: int, cells: Row) -> Header:
    headings = [identify_heading(cell) if cell else None for cell in cells]
    headings_by_field: dict[str, list[Heading]] = {}
    for field_name, layouts in LAYOUTS_BY_FIELD.items():
        for layout in layouts:
            if all(heading in headings for heading in layout):
                headings_by_field.setdefault(field_name, layout)
    return Header(table, row_number, cells, headings, headings_by_field)


def validate_header(header: Header) -> None:
    if not header.headings_by_field:
        detail = f"file has no header row with number and name in rows 1-{HEADER_SEARCH_ROW_COUNT}"
        raise SpreadsheetError("headerNotFound", detail)
    location = f"file header in row {header.row_number}"
    if "number" not in header.headings_by_field:
        detail = f"{location} has no employee number column"
        raise SpreadsheetError("numberColumnMissing", detail, header.row_number)
    if "name" not in header.headings_by_field:
        detail = f"{location} has neither a name column nor first and last name columns"
        raise SpreadsheetError("nameColumnMissing", detail, header.row_number)
    for field_name, layout in header.headings_by_field.items():
        if any(header.headings.count(heading) > 1 for heading in layout):
            detail = f"{location} has more than one column for {field_name}"
            raise SpreadsheetError(f"{field_name}ColumnAmbiguous", detail, header.row_number)
    if has_split_name(header):
        detail = f"{location} has no heading for the filled column after the name"
        raise SpreadsheetError("nameColumnAmbiguous", detail, header.row_number)


def has_split_name(header: Header) -> bool:
    """Detect one "Name" heading merged over a first name column and a last name column."""
    index = max(header.get_column_indexes("name")) + 1
    if len(header.headings_by_field["name"]) > 1 or any(header.cells[index : index + 1]):
        return False
    first_rows = header.table.read_first_rows(header.row_number + HEADER_SEARCH_ROW_COUNT)
    rows = [row for row in first_rows[header.row_number :] if any(row)]
    # A remark beside the table fills few rows.
    return sum(any(row[index : index + 1]) for row in rows) > len(rows) / 2
