import csv
import io
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from app.employee_import.errors import SpreadsheetError

DELIMITERS = ",;\t|"


@dataclass(frozen=True)
class CsvTable:
    text: str
    delimiter: str
    is_delimited = True

    def read_first_rows(self, row_count: int) -> list[list[str]]:
        """Never fails, because `delimiter` is not yet known to be the file's."""
        text_prefix = self.text[: csv.field_size_limit()]
        return list(islice(self.create_reader(text_prefix, is_strict=False), row_count))

    def read_rows(self) -> Iterator[list[str]]:
        row_number = 1
        try:
            for cells in self.create_reader(self.text, is_strict=True):
                yield cells
                row_number += 1
        except csv.Error as error:
            # An unclosed quote absorbs the rows after it, so skipping one row would not be safe.
            detail = f"file row {row_number} is not valid CSV: {error}"
            raise SpreadsheetError("malformedCsv", detail, row_number) from error

    def create_reader(self, text: str, *, is_strict: bool) -> Iterator[list[str]]:
        lines = io.StringIO(text, newline="")
        return csv.reader(lines, delimiter=self.delimiter, skipinitialspace=True, strict=is_strict)


def open_csv_tables(content: bytes) -> list[CsvTable]:
    """Return one reading of `content` per delimiter. The header row decides between them."""
    try:
        text = content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        # A guessed code page would misspell names without anyone noticing.
        raise SpreadsheetError("notUtf8", f"file is not UTF-8 at byte {error.start}") from error
    return [CsvTable(text, delimiter) for delimiter in DELIMITERS]
