"""The layout of MEDIA_DIRECTORY: one directory per media key."""

import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import UUID

from linnet.config import get_settings
from linnet.media.processes import run_process
from linnet.transactions import run_after_commit

FLUSH_TIMEOUT_SECONDS = 60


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
    """Until the transaction commits, a marker file lets cleanup find the directory."""
    marker_path = _get_marker_root() / str(media_key)
    marker_path.parent.mkdir(exist_ok=True)
    marker_path.touch()
    run_after_commit(marker_path.unlink)

    directory = get_media_directory(media_key)
    directory.parent.mkdir(exist_ok=True)
    source_directory.rename(directory)
    _flush_directory(directory)


def delete_media_directory(media_key: UUID) -> None:
    with suppress(FileNotFoundError):
        shutil.rmtree(get_media_directory(media_key))


def delete_staging_directories(*, modified_before: datetime) -> None:
    for directory in _list_old_paths(_get_staging_root(), modified_before):
        shutil.rmtree(directory, ignore_errors=True)


def list_marker_paths(*, modified_before: datetime) -> list[Path]:
    """Each is named by the key of a directory whose row may never have been committed."""
    return _list_old_paths(_get_marker_root(), modified_before)


def _flush_directory(directory: Path) -> None:
    """Without this, a power failure could keep the committed row and lose its files.

    os.fsync would block every greenlet.
    """
    paths = [*directory.iterdir(), directory, *directory.parents[:2]]
    run_process(["sync", *paths], timeout_seconds=FLUSH_TIMEOUT_SECONDS)


def _list_old_paths(directory: Path, modified_before: datetime) -> list[Path]:
    paths = []
    for path in directory.glob("*"):
        with suppress(FileNotFoundError):
            if path.stat().st_mtime < modified_before.timestamp():
                paths.append(path)
    return paths


def _get_marker_root() -> Path:
    return get_settings().media_directory / "uncommitted"


def _get_staging_root() -> Path:
    return get_settings().media_directory / "staging"
