"""Opens an uploaded file as the tables that it could contain."""

from collections.abc import Iterator, Sequence
from typing import Protocol

from app.core.body_limit import MEBIBYTE
from app.core.errors import PayloadTooLargeError
from app.employee_import.csv_table import open_csv_tables
from app.employee_import.errors import SpreadsheetError
from app.employee_import.sheet_table import open_sheet_tables

MAX_FILE_BYTES = 10 * MEBIBYTE
ZIP_SIGNATURE = b"PK\x03\x04"
# The container of both .xls files and password-protected .xlsx files.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"

Row = Sequence[str | None]
"""A cell is None when the text that the spreadsheet displays cannot be reproduced."""


class Table(Protocol):
    @property
    def is_delimited(self) -> bool:
        """Whether an unquoted delimiter in a value shifts the cells after it."""

    def read_first_rows(self, row_count: int) -> Sequence[Row]: ...

    def read_rows(self) -> Iterator[Row]: ...


def open_tables(content: bytes) -> Sequence[Table]:
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError("payloadTooLarge", f"file exceeds {MAX_FILE_BYTES} bytes")
    if content.startswith(OLE_SIGNATURE):
        raise SpreadsheetError("unsupportedFile", "file is an .xls or an encrypted workbook")
    if content.startswith(ZIP_SIGNATURE):
        return open_sheet_tables(content)
    return open_csv_tables(content)
