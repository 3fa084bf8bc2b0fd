import csv
from codecs import BOM_UTF8
from datetime import date, datetime
from io import BytesIO, StringIO
from zoneinfo import ZoneInfo

import pytest

from app.exports.csv_writer import write_csv
from app.exports.sheets import CellType, Column, Sheet

NAMES = Sheet("Names", [Column("Name")])


def write_bytes(sheets, rows):
    file = BytesIO()
    write_csv(file, sheets, rows)
    return file.getvalue()


def write_and_parse(sheets, rows):
    return list(csv.reader(StringIO(write_bytes(sheets, rows).decode("utf-8-sig"), newline="")))


def test_file_starts_with_byte_order_mark():
    assert write_bytes([NAMES], []) == BOM_UTF8 + b"Name\r\n"


@pytest.mark.parametrize(
    "name", ["José", "陈伟", "অনিতা", "فرح", 'Lee, "Jo"', "Two\nlines", "Anne-Marie", "0042"]
)
def test_text_is_unchanged(name):
    assert write_and_parse([NAMES], [(NAMES, [name])])[1] == [name]


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)", " =1+1", "＝1+1"])
def test_leading_formula_character_is_escaped(text):
    assert write_and_parse([NAMES], [(NAMES, [text])])[1] == [f"'{text}"]


def test_formula_after_semicolon_is_escaped():
    assert write_and_parse([NAMES], [(NAMES, ["Jo;=1+1;"])])[1] == ["Jo;'=1+1;"]


def test_values_are_formatted_by_cell_type():
    sheet = Sheet("Types", [Column(cell_type.name, cell_type) for cell_type in CellType])
    local_time = datetime(2026, 10, 19, 7, 30, 45, tzinfo=ZoneInfo("Australia/Brisbane"))

    rows = write_and_parse([sheet], [(sheet, [None, 760, 7.5, date(2026, 10, 19), local_time])])

    assert rows[1] == ["", "760", "7.50", "2026-10-19", "2026-10-19 07:30"]


def test_several_sheets_form_one_table():
    totals = Sheet("Totals", [Column("Name"), Column("Total", CellType.INTEGER)])
    shifts = Sheet("Shifts", [Column("Name"), Column("Minutes", CellType.INTEGER)])

    rows = write_and_parse([totals, shifts], [(totals, ["Amara", 90]), (shifts, ["Amara", 90])])

    assert rows == [
        ["Row type", "Name", "Total", "Minutes"],
        ["Totals", "Amara", "90", ""],
        ["Shifts", "Amara", "", "90"],
    ]
