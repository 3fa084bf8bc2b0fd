import io
import re
import zipfile
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from itertools import islice

from openpyxl.reader.excel import ExcelReader
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from app.core.body_limit import MEBIBYTE
from app.employee_import.errors import SpreadsheetError
from app.employee_import.merged_cells import MergedRanges, fill_merged_cells, read_merged_ranges

MAX_EXPANDED_BYTES = 40 * MEBIBYTE
MAX_COLUMN_COUNT = 256
# Excel keeps 15 significant digits, so a longer number has already been rounded.
MAX_EXACT_NUMBER = 10**15 - 1
# For example 0000 or "EMP-"0000.
ZERO_PADDED_FORMAT = re.compile(r'(?P<prefix>(?:"[^"]*"|\\.|-)*)(?P<zeros>0+)')
# Formats that add no leading digit and no letter to a whole number.
PLAIN_FORMAT = re.compile(r"(General|@|#|(#,##)?0(\.0+)?)(_.)?(;.*)?", re.IGNORECASE)


@dataclass(frozen=True)
class SheetTable:
    sheet: ReadOnlyWorksheet
    merged_ranges: MergedRanges
    is_delimited = False

    def read_first_rows(self, row_count: int) -> list[list[str | None]]:
        return list(islice(self.read_rows(), row_count))

    def read_rows(self) -> Iterator[list[str | None]]:
        return fill_merged_cells(self.read_stored_rows(), self.merged_ranges)

    def read_stored_rows(self) -> Iterator[list[str | None]]:
        # Some exporters declare a smaller range than they fill, which would drop rows.
        self.sheet.reset_dimensions()
        with translate_workbook_errors():
            for row in self.sheet.iter_rows():
                cells = row[:MAX_COLUMN_COUNT]
                yield [format_cell(cell.value, cell.number_format) for cell in cells]


def open_sheet_tables(content: bytes) -> list[SheetTable]:
    with translate_workbook_errors(), zipfile.ZipFile(io.BytesIO(content)) as archive:
        # zipfile never returns more of an entry than its declared size.
        expanded_bytes = sum(entry.file_size for entry in archive.infolist())
    if expanded_bytes > MAX_EXPANDED_BYTES:
        detail = f"file expands to {expanded_bytes} bytes; the limit is {MAX_EXPANDED_BYTES}"
        raise SpreadsheetError("workbookTooLarge", detail)
    with translate_workbook_errors():
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        paths_by_title = {sheet.name: link.target for sheet, link in reader.parser.find_sheets()}
        return [
            SheetTable(sheet, read_merged_ranges(reader.archive.open(paths_by_title[sheet.title])))
            for sheet in reader.wb.worksheets
            if sheet.sheet_state == "visible"
        ]


@contextmanager
def translate_workbook_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        # openpyxl has no error base class: damage surfaces as zip, XML, key, type or value errors.
        raise SpreadsheetError("unsupportedFile", "file is not a readable XLSX workbook") from error


def format_cell(value: object, number_format: str | None) -> str | None:
    """Return None for dates, booleans, fractions and numbers in an unsupported `number_format`."""
    if value is None:
        return ""
    if isinstance(value, str):
        return value
    if isinstance(value, bool) or not isinstance(value, int | float):
        return None
    if not 0 <= value <= MAX_EXACT_NUMBER or value != int(value):
        return None
    return format_whole_number(int(value), number_format or "General")


def format_whole_number(number: int, number_format: str) -> str | None:
    if match := ZERO_PADDED_FORMAT.fullmatch(number_format):
        prefix = re.sub(r'["\\]', "", match["prefix"])
        return prefix + str(number).zfill(len(match["zeros"]))
    return str(number) if PLAIN_FORMAT.fullmatch(number_format) else None
