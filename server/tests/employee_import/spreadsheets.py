import io

from openpyxl import Workbook

from app.employee_import.header import find_header
from app.employee_import.rows import parse_rows
from app.employee_import.tables import open_tables


def create_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


def parse_staff_list(content):
    return parse_rows(find_header(open_tables(content)))


def parse_values(content):
    return [
        (row.number, row.name, row.department, row.email, row.error)
        for row in parse_staff_list(content)
    ]
