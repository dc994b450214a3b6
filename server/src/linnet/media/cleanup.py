from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select

from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.media.models import Media
from linnet.media.storage import delete_media_directory, list_marker_paths

BATCH_SIZE = 500
# A failed message that is retried within this time can reuse its upload.
UNATTACHED_LIFETIME = timedelta(days=7)


def delete_unreferenced_batch() -> int:
    """Deletes up to BATCH_SIZE rows with their files, and returns the row count."""
    is_expired = Media.created_at < get_current_time() - UNATTACHED_LIFETIME
    unreferenced_keys = (
        select(Media.key)
        .where(or_(Media.was_attached, is_expired), *_build_unreferenced_conditions())
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    # If a reference was committed meanwhile, its foreign key fails this statement.
    deleted_keys = db.session.scalars(
        delete(Media).where(Media.key.in_(unreferenced_keys)).returning(Media.key)
    ).all()
    # Files go before the commit, so a crash leaves rows for the next run, not orphans.
    for media_key in deleted_keys:
        delete_media_directory(media_key)
    return len(deleted_keys)


def delete_uncommitted_directories(*, modified_before: datetime) -> None:
    for marker_path in list_marker_paths(modified_before=modified_before):
        media_key = UUID(marker_path.name)
        if db.session.get(Media, media_key) is None:
            delete_media_directory(media_key)
        marker_path.unlink(missing_ok=True)


def _build_unreferenced_conditions() -> list[ColumnElement[bool]]:
    """Covers every foreign key to media, so that no feature's reference is overlooked."""
    return [
        ~exists().where(foreign_key.parent == Media.key)
        for table in db.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Media.__table__
    ]
