import os
from collections.abc import Iterable
from pathlib import Path
from uuid import UUID


def get_photo_path(photo_directory: Path, photo_key: UUID) -> Path:
    return photo_directory / photo_key.hex[:2] / f"{photo_key}.jpg"


def write_photo_file(photo_directory: Path, photo_key: UUID, jpeg: bytes) -> None:
    """Write `jpeg` durably: a terminal deletes its copy once the upload is acknowledged."""
    path = get_photo_path(photo_directory, photo_key)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(jpeg)
        file.flush()
        os.fsync(file.fileno())


def delete_photo_files(photo_directory: Path, photo_keys: Iterable[UUID]) -> None:
    for photo_key in photo_keys:
        get_photo_path(photo_directory, photo_key).unlink(missing_ok=True)
