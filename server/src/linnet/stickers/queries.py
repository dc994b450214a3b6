from collections.abc import Sequence

from sqlalchemy import select

from linnet.extensions import db
from linnet.stickers.models import StickerPack


def list_packs() -> Sequence[StickerPack]:
    statement = select(StickerPack).order_by(StickerPack.created_at)
    return db.session.scalars(statement).all()


def find_pack(name: str) -> StickerPack | None:
    return db.session.scalar(select(StickerPack).where(StickerPack.name == name))
