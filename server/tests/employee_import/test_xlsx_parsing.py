import io
import zipfile
from datetime import date

import pytest

from app.employee_import.errors import SpreadsheetError
from app.employee_import.sheet_table import MAX_EXPANDED_BYTES
from tests.employee_import.spreadsheets import (
    create_workbook,
    parse_staff_list,
    parse_values,
    save_workbook,
)

STAFF_ROWS = [["Number", "Name"], ["0042", "José Ruiz"], [42, "Ben Li"]]
EXPECTED_VALUES = [("0042", "José Ruiz", None, None, None), ("42", "Ben Li", None, None, None)]


def replace_sheet_xml(old_xml, new_xml):
    source = zipfile.ZipFile(io.BytesIO(save_workbook(create_workbook(STAFF_ROWS))))
    assert old_xml in source.read("xl/worksheets/sheet1.xml")
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as target:
        for name in source.namelist():
            target.writestr(name, source.read(name).replace(old_xml, new_xml))
    return buffer.getvalue()


def parse_number_cell(value, number_format):
    workbook = create_workbook([["Number", "Name"], [value, "Ana"]])
    workbook.active["A2"].number_format = number_format
    return parse_staff_list(save_workbook(workbook))[0]


def test_text_and_numeric_cells_are_read():
    assert parse_values(save_workbook(create_workbook(STAFF_ROWS))) == EXPECTED_VALUES


@pytest.mark.parametrize(
    ("value", "number_format", "expected_number"),
    [
        (42, "0000", "0042"),
        (42, '"EMP-"0000', "EMP-0042"),
        (42, r"\E000", "E042"),
        (42.0, "0.00", "42"),
        (1200, "#,##0", "1200"),
        (123456789012, "General", "123456789012"),
    ],
)
def test_number_keeps_its_displayed_digits(value, number_format, expected_number):
    assert parse_number_cell(value, number_format).number == expected_number


@pytest.mark.parametrize(
    ("value", "number_format"),
    [(date(2026, 1, 2), "d-mmm"), (1.5, "0.00"), (10**16, "0"), (1234, "000-000"), (True, "0")],
)
def test_converted_number_is_a_row_error(value, number_format):
    assert parse_number_cell(value, number_format).error == "numberInvalid"


def test_staff_list_is_found_behind_a_cover_sheet():
    workbook = create_workbook(STAFF_ROWS)
    workbook.create_sheet("Cover", 0).append(["Staff list"])

    assert parse_values(save_workbook(workbook)) == EXPECTED_VALUES


def test_hidden_sheet_is_ignored():
    workbook = create_workbook(STAFF_ROWS)
    workbook.copy_worksheet(workbook.active).sheet_state = "hidden"

    assert parse_values(save_workbook(workbook)) == EXPECTED_VALUES


def test_two_staff_sheets_are_refused():
    workbook = create_workbook(STAFF_ROWS)
    workbook.copy_worksheet(workbook.active)

    with pytest.raises(SpreadsheetError, match="more than one sheet"):
        parse_staff_list(save_workbook(workbook))


def test_note_beside_the_table_is_ignored():
    workbook = create_workbook(STAFF_ROWS)
    workbook.active["F2"] = "Starts in March"

    assert parse_values(save_workbook(workbook)) == EXPECTED_VALUES


def test_understated_dimension_drops_no_row():
    assert parse_values(replace_sheet_xml(b'ref="A1:B3"', b'ref="A1:B2"')) == EXPECTED_VALUES


def test_expansion_over_the_limit_is_refused():
    content = replace_sheet_xml(b"<sheetData>", b"<sheetData>" + b" " * MAX_EXPANDED_BYTES)

    with pytest.raises(SpreadsheetError, match="expands to"):
        parse_staff_list(content)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", id="xls"),
        pytest.param(save_workbook(create_workbook(STAFF_ROWS))[:900], id="truncated"),
        pytest.param(replace_sheet_xml(b"</sheetData>", b""), id="malformed XML"),
        pytest.param(
            replace_sheet_xml(b"<worksheet ", b'<!DOCTYPE a [<!ENTITY b "c">]><worksheet '),
            id="XML entity",
        ),
    ],
)
def test_unreadable_workbook_is_refused(content):
    with pytest.raises(SpreadsheetError) as raised:
        parse_staff_list(content)

    assert raised.value.code == "unsupportedFile"


def parse_merged_sheet(rows, *merged_ranges):
    workbook = create_workbook(rows)
    for merged_range in merged_ranges:
        workbook.active.merge_cells(merged_range)
    return parse_values(save_workbook(workbook))


def test_merged_department_applies_to_each_of_its_rows():
    rows = [["Number", "Name", "Department"], [1, "Ana", "Sales"], [], [2, "Ben"], [3, "Chen"]]

    assert parse_merged_sheet(rows, "C2:C4") == [
        ("1", "Ana", "Sales", None, None),
        ("2", "Ben", "Sales", None, None),
        ("3", "Chen", None, None, None),
    ]


def test_number_merged_over_two_people_is_a_row_error():
    values = parse_merged_sheet([["Number", "Name"], [1, "Ana"], [None, "Ben"]], "A2:A3")

    assert values[1] == ("1", "Ben", None, None, "numberRepeated")


def test_subheading_merged_across_columns_is_a_row_error():
    values = parse_merged_sheet([["Number", "Name"], ["Sales"]], "A2:B2")

    assert values == [("Sales", None, None, None, "nameMissing")]


@pytest.mark.parametrize(
    ("rows", "merged_ranges"),
    [
        ([["Number", "Name"], [None, "First", "Last"], [1, "Ana", "Gil"]], ["A1:A2", "B1:C1"]),
        ([["Number", "Name", "Dates"], [None, None, "Start"], [1, "Ana Gil"]], ["A1:A2", "B1:B2"]),
    ],
)
def test_header_of_two_rows_is_read(rows, merged_ranges):
    assert parse_merged_sheet(rows, *merged_ranges) == [("1", "Ana Gil", None, None, None)]


def test_range_of_the_largest_size_is_not_expanded():
    merged_xml = b'</sheetData><mergeCells><mergeCell ref="C1:XFD1048576"/></mergeCells>'

    assert parse_values(replace_sheet_xml(b"</sheetData>", merged_xml)) == EXPECTED_VALUES


def test_name_heading_merged_over_two_filled_columns_is_refused():
    with pytest.raises(SpreadsheetError, match="filled column after the name"):
        parse_merged_sheet([["Number", "Name"], [1, "Ana", "Gil"]], "B1:C1")
