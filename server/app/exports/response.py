from collections.abc import Iterator, Sequence
from contextlib import ExitStack
from tempfile import TemporaryFile
from typing import IO, Any
from urllib.parse import quote

from fastapi.responses import StreamingResponse

from app.core.body_limit import MEBIBYTE
from app.exports.csv_writer import write_csv
from app.exports.sheets import ExportFormat, Sheet, SheetRows
from app.exports.xlsx_writer import write_xlsx

CHUNK_BYTES = MEBIBYTE
WRITERS = {ExportFormat.CSV: write_csv, ExportFormat.XLSX: write_xlsx}
MEDIA_TYPES = {
    ExportFormat.CSV: "text/csv",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}
# The `responses` argument of an export route.
EXPORT_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: {
        "description": "The exported file",
        "content": {
            media_type: {"schema": {"type": "string", "format": "binary"}}
            for media_type in MEDIA_TYPES.values()
        },
    }
}


def create_export_response(
    export_format: ExportFormat, file_stem: str, sheets: Sequence[Sheet], rows: SheetRows
) -> StreamingResponse:
    """Write `rows` to a temporary file, then send that file.

    Memory use is constant, and a failure gives an error status instead of a truncated file.
    """
    with ExitStack() as cleanup:
        file = cleanup.enter_context(TemporaryFile())
        WRITERS[export_format](file, sheets, rows)
        cleanup.pop_all()
    headers = {
        "Content-Disposition": f'attachment; filename="{quote(file_stem)}.{export_format}"',
        "Content-Length": str(file.tell()),
    }
    return StreamingResponse(
        _read_chunks(file), media_type=MEDIA_TYPES[export_format], headers=headers
    )


def _read_chunks(file: IO[bytes]) -> Iterator[bytes]:
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk
