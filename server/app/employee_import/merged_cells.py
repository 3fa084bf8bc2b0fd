"""Cells merged over several rows. The file stores the value in the first row only."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import IO
from xml.sax import ContentHandler
from xml.sax.xmlreader import AttributesImpl

from defusedxml import sax
from openpyxl.worksheet.cell_range import CellRange

MergedRanges = dict[int, dict[int, int]]
"""The last row number of each range, by its first row number and its first column index."""


class MergedRangeHandler(ContentHandler):
    def __init__(self) -> None:
        super().__init__()
        self.ranges: MergedRanges = defaultdict(dict)

    def startElement(self, name: str, attrs: AttributesImpl) -> None:  # noqa: N802
        if name.endswith("mergeCell"):
            cell_range = CellRange(attrs["ref"])
            if cell_range.max_row > cell_range.min_row:
                self.ranges[cell_range.min_row][cell_range.min_col - 1] = cell_range.max_row


def read_merged_ranges(sheet_xml: IO[bytes]) -> MergedRanges:
    # openpyxl omits them in read-only mode, and its other mode allocates every cell of a range.
    handler = MergedRangeHandler()
    sax.parse(sheet_xml, handler)
    return handler.ranges


def fill_merged_cells(
    rows: Iterable[list[str | None]], ranges: MergedRanges
) -> Iterator[list[str | None]]:
    """Repeat each merged value down its first column. An otherwise empty row stays empty.

    A value is not repeated across columns, which would turn a subheading into an employee.
    """
    merges_by_column: dict[int, tuple[int, str | None]] = {}
    for row_number, cells in enumerate(rows, start=1):
        for column_index, last_row_number in ranges.get(row_number, {}).items():
            if column_index < len(cells):
                merges_by_column[column_index] = (last_row_number, cells[column_index])
        if any(cells):
            for column_index, (last_row_number, value) in merges_by_column.items():
                if row_number <= last_row_number:
                    cells.extend([""] * (column_index + 1 - len(cells)))
                    cells[column_index] = value
        yield cells
