from collections.abc import Sequence
from tempfile import TemporaryDirectory
from typing import IO

from xlsxwriter import Workbook

from app.exports.sheets import Cell, CellType, Sheet, SheetRows

MAX_WORKSHEET_ROWS = 1_048_576
NUMBER_FORMATS = {
    CellType.TEXT: "@",
    CellType.INTEGER: "0",
    CellType.DECIMAL: "0.00",
    CellType.DATE: "yyyy-mm-dd",
    CellType.DATE_TIME: "yyyy-mm-dd hh:mm",
}


class SheetWriter:
    """Appends rows to a worksheet, and continues in a new one at Excel's row limit."""

    def __init__(self, workbook: Workbook, sheet: Sheet) -> None:
        self._workbook = workbook
        self._sheet = sheet
        self._header_format = workbook.add_format({"bold": True, "bottom": 1})
        self._cell_formats = [
            workbook.add_format({"num_format": NUMBER_FORMATS[column.cell_type]})
            for column in sheet.columns
        ]
        self._worksheet_count = 0
        self._add_worksheet()

    def append_row(self, cells: Sequence[Cell]) -> None:
        if self._row_index == MAX_WORKSHEET_ROWS:
            self._add_worksheet()
        for index, (cell, cell_format) in enumerate(zip(cells, self._cell_formats, strict=True)):
            if isinstance(cell, str):
                self._write_text(index, cell)
            elif isinstance(cell, int | float):
                self._worksheet.write_number(self._row_index, index, cell, cell_format)
            elif cell is not None:
                self._worksheet.write_datetime(self._row_index, index, cell, cell_format)
        self._row_index += 1

    def _write_text(self, column_index: int, text: str) -> None:
        cell_format = self._cell_formats[column_index]
        if text.startswith("<r>"):
            # XlsxWriter copies "<r>…</r>" into the file as XML. It escapes rich-text fragments.
            fragments = (text[0], text[1], text[2:])
            self._worksheet.write_rich_string(
                self._row_index, column_index, *fragments, cell_format
            )
        else:
            self._worksheet.write_string(self._row_index, column_index, text, cell_format)

    def _add_worksheet(self) -> None:
        self._worksheet_count += 1
        suffix = f" {self._worksheet_count}" if self._worksheet_count > 1 else ""
        self._worksheet = self._workbook.add_worksheet(self._sheet.name + suffix)
        self._worksheet.freeze_panes(1, 0)
        for index, column in enumerate(self._sheet.columns):
            self._worksheet.set_column(index, index, column.width)
            self._worksheet.write_string(0, index, column.header, self._header_format)
        self._worksheet.autofilter(0, 0, 0, len(self._sheet.columns) - 1)
        self._row_index = 1


def write_xlsx(file: IO[bytes], sheets: Sequence[Sheet], rows: SheetRows) -> None:
    with TemporaryDirectory() as row_directory:
        options = {"constant_memory": True, "tmpdir": row_directory, "remove_timezone": True}
        with Workbook(file, options) as workbook:
            writers = {sheet: SheetWriter(workbook, sheet) for sheet in sheets}
            for sheet, cells in rows:
                writers[sheet].append_row(cells)
