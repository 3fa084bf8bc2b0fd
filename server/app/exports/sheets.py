"""The format-independent description of an export."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum, StrEnum, auto


class ExportFormat(StrEnum):
    CSV = "csv"
    XLSX = "xlsx"


class CellType(Enum):
    TEXT = auto()
    INTEGER = auto()
    DECIMAL = auto()
    DATE = auto()
    DATE_TIME = auto()


@dataclass(frozen=True)
class Column:
    header: str
    cell_type: CellType = CellType.TEXT
    width: int = 18


@dataclass(frozen=True, eq=False)
class Sheet:
    name: str
    columns: Sequence[Column]


# A datetime is written as the wall-clock time of its own zone. None is an empty cell.
Cell = str | int | float | date | datetime | None
SheetRow = tuple[Sheet, Sequence[Cell]]
SheetRows = Iterable[SheetRow]
