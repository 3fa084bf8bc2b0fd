import csv
import re
from collections.abc import Callable, Sequence
from datetime import date, datetime
from functools import lru_cache
from io import TextIOWrapper
from typing import IO, Any

from app.exports.sheets import CellType, Sheet, SheetRows

SHEET_NAME_HEADER = "Row type"
# Where the list separator is ";", Excel also starts a cell after one, or after a line break.
# East Asian locales accept the full-width operators too.
FORMULA_START = re.compile(r"(?:^|(?<=[;\t\r\n]))(?=[\s\"]*[-=+@＝＋－＠])")


def escape_formula(text: str) -> str:
    return FORMULA_START.sub("'", text)


def format_date_time(value: datetime) -> str:
    return f"{value.date()} {value.time().isoformat('minutes')}"


def write_csv(file: IO[bytes], sheets: Sequence[Sheet], rows: SheetRows) -> None:
    """Write one table with the columns of all `sheets`; equal headers share a column.

    With several sheets, the first column names the sheet of each row.
    """
    headers = list(dict.fromkeys(column.header for sheet in sheets for column in sheet.columns))
    has_sheet_column = len(sheets) > 1
    if has_sheet_column:
        headers.insert(0, SHEET_NAME_HEADER)
    formatters: dict[CellType, Callable[[Any], str]] = {
        # Consecutive rows repeat most of their text.
        CellType.TEXT: lru_cache(escape_formula),
        CellType.INTEGER: str,
        CellType.DECIMAL: "{:.2f}".format,
        CellType.DATE: date.isoformat,
        CellType.DATE_TIME: format_date_time,
    }
    layouts = {
        sheet: [
            (headers.index(column.header), formatters[column.cell_type]) for column in sheet.columns
        ]
        for sheet in sheets
    }

    # Without the byte-order mark, Excel decodes the file in the system's legacy code page.
    text_file = TextIOWrapper(file, encoding="utf-8-sig", newline="")
    writer = csv.writer(text_file)
    writer.writerow(headers)
    for sheet, cells in rows:
        fields = [""] * len(headers)
        if has_sheet_column:
            fields[0] = sheet.name
        for (index, format_cell), cell in zip(layouts[sheet], cells, strict=True):
            if cell is not None:
                fields[index] = format_cell(cell)
        writer.writerow(fields)
    text_file.detach()
