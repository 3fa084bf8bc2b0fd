from datetime import datetime
from io import BytesIO
from zoneinfo import ZoneInfo

import pytest
from openpyxl import load_workbook

from app.exports import xlsx_writer
from app.exports.sheets import CellType, Column, Sheet


def write_column(cell_type, values):
    sheet = Sheet("Values", [Column("Value", cell_type)])
    file = BytesIO()
    xlsx_writer.write_xlsx(file, [sheet], ((sheet, [value]) for value in values))
    return load_workbook(file)


@pytest.mark.parametrize(
    "text", ["0042", "1e5", "=1+1", "{=1+1}", "https://example.com", "陈伟", "<r>&</r>"]
)
def test_text_stays_a_text_cell(text):
    cell = write_column(CellType.TEXT, [text])["Values"]["A2"]

    assert (cell.value, cell.data_type, cell.hyperlink) == (text, "s", None)


def test_number_is_a_numeric_cell():
    cell = write_column(CellType.DECIMAL, [7.5])["Values"]["A2"]

    assert (cell.value, cell.data_type) == (7.5, "n")


def test_datetime_keeps_its_wall_clock_time():
    local_time = datetime(2026, 10, 19, 7, 30, tzinfo=ZoneInfo("Australia/Brisbane"))

    cell = write_column(CellType.DATE_TIME, [local_time])["Values"]["A2"]

    assert cell.value.isoformat() == "2026-10-19T07:30:00"


def test_rows_beyond_the_worksheet_limit_continue_in_a_new_worksheet(monkeypatch):
    monkeypatch.setattr(xlsx_writer, "MAX_WORKSHEET_ROWS", 3)

    workbook = write_column(CellType.INTEGER, [1, 2, 3])

    assert {worksheet.title: list(worksheet.values) for worksheet in workbook} == {
        "Values": [("Value",), (1,), (2,)],
        "Values 2": [("Value",), (3,)],
    }
