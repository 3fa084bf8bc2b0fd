import unicodedata

import pytest

from app.employee_import.errors import SpreadsheetError
from app.employee_import.rows import MAX_ROW_COUNT
from tests.employee_import.spreadsheets import parse_staff_list, parse_values

CLEAN_CSV = "Number,Name,Department,Email\n0042,José Ruiz,Design,jose@example.com\n42,Ben Li,,\n"
EXPECTED_VALUES = [
    ("0042", "José Ruiz", "Design", "jose@example.com", None),
    ("42", "Ben Li", None, None, None),
]
EQUIVALENT_FILES = {
    "clean": CLEAN_CSV,
    "byte-order mark": "\ufeff" + CLEAN_CSV,
    "semicolons": CLEAN_CSV.replace(",", ";"),
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "separator line": "sep=;\n" + CLEAN_CSV.replace(",", ";"),
    "padded cells": CLEAN_CSV.replace(",", " , "),
    "CRLF": CLEAN_CSV.replace("\n", "\r\n"),
    "CR": CLEAN_CSV.replace("\n", "\r"),
    "title": "Staff list, January\nDepartment,All\n\n" + CLEAN_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,,\n  \n"),
    "header case": CLEAN_CSV.replace("Number,Name", "NUMBER,name"),
    "repeated header": CLEAN_CSV + "Number,Name,Department,Email\n",
    "decomposed accents": unicodedata.normalize("NFD", CLEAN_CSV),
    "no-break spaces": CLEAN_CSV.replace(" ", "\u00a0"),
    "zero-width space": CLEAN_CSV.replace("0042", "0042\u200b"),
    "line break in a cell": CLEAN_CSV.replace("Ben Li", '"Ben\nLi"'),
    "placeholders": CLEAN_CSV.replace("Li,,", "Li,-,N/A"),
}


@pytest.mark.parametrize("text", EQUIVALENT_FILES.values(), ids=EQUIVALENT_FILES)
def test_equivalent_file_gives_the_clean_values(text):
    assert parse_values(text.encode()) == EXPECTED_VALUES


@pytest.mark.parametrize(
    "text",
    [
        "Employee #,Full name\n7,Ana Gil Paz",
        "emp_id,first_name,last_name\n7,Ana,Gil Paz",
        "Surname,Middle name,Forename,Staff No.\nPaz,Gil,Ana,7",
        "ID,Name,Surname\n7,Ana,Gil Paz",
        "Personalnummer;Name;Vorname\n7;Gil Paz;Ana",
        "Nº de empleado;Nombre;Primer apellido;Segundo apellido\n7;Ana;Gil;Paz",
        "कर्मचारी संख्या,नाम\n7,Ana Gil Paz",
        "No.,Employee ID,Name,Manager name\n1,7,Ana Gil Paz,Ben Li",
    ],
)
def test_usual_headings_are_recognized(text):
    assert parse_values(text.encode()) == [("7", "Ana Gil Paz", None, None, None)]


def test_row_numbers_count_title_and_empty_rows():
    rows = parse_staff_list(b"Staff\n\nNumber,Name\n1,Ana\n\n2,Ben")

    assert [row.row_number for row in rows] == [4, 6]


@pytest.mark.parametrize(
    ("line", "expected_error"),
    [
        (",Ben,,", "numberMissing"),
        ("2,,,", "nameMissing"),
        ("e1,Ben,,", "numberRepeated"),
        ("1.23E+11,Ben,,", "numberInvalid"),
        ("42.0,Ben,,", "numberInvalid"),
        ('"1,200",Ben,,', "numberInvalid"),
        ("'0042,Ben,,", "numberInvalid"),
        ("2" * 33 + ",Ben,,", "numberTooLong"),
        ("2," + "B" * 201 + ",,", "nameTooLong"),
        ("2,Ben," + "D" * 201 + ",", "departmentTooLong"),
        ("2,?ukasz,,", "nameInvalid"),
        ("2,Jos\ufffd,,", "nameInvalid"),
        ("2,Ben\0,,", "nameInvalid"),
        ("Total,25,,", "nameInvalid"),
        ("2,Ben,#REF!,", "departmentInvalid"),
        ("2,Ben,,ben.example.com", "emailInvalid"),
        ("2,Ben,," + "b" * 300 + "@example.com", "emailInvalid"),
        ("2,Li, Ben,Sales,ben@example.com", "extraCells"),
    ],
)
def test_bad_row_gets_an_error_code(line, expected_error):
    rows = parse_staff_list(f"Number,Name,Department,Email\nE1,Ana,,\n{line}".encode())

    assert [row.error for row in rows] == [None, expected_error]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "emptyFile"),
        (b"Number,Name\n", "emptyFile"),
        (b"1,Ana\n2,Ben", "headerNotFound"),
        (b"Name,Department\nAna,Sales", "numberColumnMissing"),
        (b"Number,First name\n1,Ana", "nameColumnMissing"),
        (b"Staff ID,Employee number,Name\n1,2,Ana", "numberColumnAmbiguous"),
        (CLEAN_CSV.encode("cp1252"), "notUtf8"),
        (CLEAN_CSV.encode("utf-16"), "notUtf8"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(content, expected_code):
    with pytest.raises(SpreadsheetError) as raised:
        parse_staff_list(content)

    assert raised.value.code == expected_code


def test_unclosed_quote_in_an_ignored_column_is_refused():
    with pytest.raises(SpreadsheetError, match="row 3 is not valid CSV"):
        parse_staff_list(b'Number,Name,Notes\n1,Ana,\n2,Ben,"new\n3,Chen,\n')


def test_row_limit_is_inclusive():
    lines = ["Number,Name", *(f"{index},Ana" for index in range(MAX_ROW_COUNT + 1))]

    assert len(parse_staff_list("\n".join(lines[:-1]).encode())) == MAX_ROW_COUNT
    with pytest.raises(SpreadsheetError, match="more than 20000 rows"):
        parse_staff_list("\n".join(lines).encode())
