from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from linnet.clock import get_current_time
from linnet.extensions import Base


class Sticker(Base):
    __tablename__ = "stickers"

    pack_id: Mapped[UUID] = mapped_column(
        ForeignKey("sticker_packs.id", ondelete="CASCADE"), primary_key=True
    )
    # The name of the imported file, without its extension.
    id: Mapped[str] = mapped_column(primary_key=True)
    media_key: Mapped[UUID] = mapped_column(ForeignKey("media.key"), index=True)


class StickerPack(Base):
    __tablename__ = "sticker_packs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    items: Mapped[list[Sticker]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=Sticker.id
    )
