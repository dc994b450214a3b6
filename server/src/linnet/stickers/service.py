from collections.abc import Mapping
from pathlib import Path

from linnet.errors import ApiError
from linnet.extensions import db
from linnet.media.models import Media, MediaKind
from linnet.media.service import create_media
from linnet.media.storage import delete_media_directory
from linnet.stickers import queries
from linnet.stickers.models import Sticker, StickerPack

IMAGE_EXTENSIONS = (".gif", ".png", ".webp")
MAX_PACK_COUNT = 50
MAX_STICKER_COUNT = 120
# Devices download stickers regardless of their auto-download policy.
MAX_STICKER_SIZE_BYTES = 1024 * 1024


class StickerImportError(Exception):
    pass


def find_sticker_files(directory: Path) -> dict[str, Path]:
    """Returns the paths of the images in `directory` by sticker id."""
    paths = [
        path for path in directory.iterdir() if path.suffix.lower() in IMAGE_EXTENSIONS
    ]
    paths_by_id = {path.stem: path for path in sorted(paths)}
    if len(paths_by_id) < len(paths):
        raise StickerImportError(
            f"directory={directory} has file names that differ only in extension"
        )
    return paths_by_id


def import_pack(name: str, paths_by_id: Mapping[str, Path]) -> StickerPack:
    """Creates the pack called `name`, or replaces its stickers."""
    if not name.strip():
        raise StickerImportError("name is blank")
    if not 1 <= len(paths_by_id) <= MAX_STICKER_COUNT:
        raise StickerImportError(
            f"sticker_count={len(paths_by_id)} is not between 1 and {MAX_STICKER_COUNT}"
        )
    pack = queries.find_pack(name)
    if pack is None and len(queries.list_packs()) >= MAX_PACK_COUNT:
        raise StickerImportError(f"MAX_PACK_COUNT={MAX_PACK_COUNT} is reached")

    pack = pack or StickerPack(name=name)
    pack.items = _create_stickers(paths_by_id)
    db.session.add(pack)
    db.session.flush()
    return pack


def delete_pack(pack: StickerPack) -> None:
    """Messages that were sent with its stickers keep their media."""
    db.session.delete(pack)


def _create_stickers(paths_by_id: Mapping[str, Path]) -> list[Sticker]:
    stickers: list[Sticker] = []
    try:
        for sticker_id, path in paths_by_id.items():
            stickers.append(Sticker(id=sticker_id, media_key=_store_image(path).key))
    except StickerImportError:
        # The rollback removes the rows, but not their files.
        for sticker in stickers:
            delete_media_directory(sticker.media_key)
        raise
    return stickers


def _store_image(path: Path) -> Media:
    if path.stat().st_size > MAX_STICKER_SIZE_BYTES:
        raise StickerImportError(
            f"{path.name} exceeds MAX_STICKER_SIZE_BYTES={MAX_STICKER_SIZE_BYTES}"
        )
    try:
        with path.open("rb") as file:
            return create_media(file, kind=MediaKind.STICKER, uploader_id=None)
    except (ApiError, OSError) as error:
        raise StickerImportError(f"{path.name}: {error}") from error
