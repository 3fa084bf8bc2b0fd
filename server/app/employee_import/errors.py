from app.core.errors import InvalidInputError


class SpreadsheetError(InvalidInputError):
    """Refuses the whole file. `field` is `file.<row number>` when one row is the cause."""

    def __init__(self, code: str, detail: str, row_number: int | None = None) -> None:
        super().__init__(code, detail, "file" if row_number is None else f"file.{row_number}")
