"""The layout of MEDIA_DIRECTORY: one directory per media key."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from linnet.config import get_settings


def get_media_directory(media_key: UUID) -> Path:
    # The prefix keeps the number of entries in one directory small.
    return get_settings().media_directory / media_key.hex[:3] / str(media_key)


@contextmanager
def create_staging_directory() -> Iterator[Path]:
    """Yields a temporary directory on the same file system as the stored media."""
    staging_root = _get_staging_root()
    staging_root.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(dir=staging_root) as directory:
        yield Path(directory)


def store_media_directory(media_key: UUID, source_directory: Path) -> None:
    directory = get_media_directory(media_key)
    directory.parent.mkdir(exist_ok=True)
    source_directory.rename(directory)


def delete_media_directory(media_key: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_media_directory(media_key))


def delete_staging_directories(*, modified_before: datetime) -> None:
    for directory in _get_staging_root().glob("*"):
        with suppress(FileNotFoundError):
            if directory.stat().st_mtime < modified_before.timestamp():
                shutil.rmtree(directory)


def _get_staging_root() -> Path:
    return get_settings().media_directory / "staging"
