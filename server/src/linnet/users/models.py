from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, column_property, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base
from linnet.media.models import Media, build_media_url


class Language(StrEnum):
    ARABIC = "ar"
    ENGLISH = "en"
    SPANISH = "es"
    PERSIAN = "fa"
    FRENCH = "fr"
    INDONESIAN = "id"
    JAPANESE = "ja"
    KOREAN = "ko"
    PORTUGUESE = "pt"
    THAI = "th"
    VIETNAMESE = "vi"
    SIMPLIFIED_CHINESE = "zh-Hans"
    TRADITIONAL_CHINESE = "zh-Hant"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "last_location",
            "location_at",
            postgresql_where=text("last_location IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    phone: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    handle: Mapped[str] = mapped_column(unique=True)
    pin: Mapped[str] = mapped_column(unique=True)
    avatar_key: Mapped[UUID | None] = mapped_column(ForeignKey(Media.key), index=True)
    avatar_url: Mapped[str | None] = column_property(build_media_url(avatar_key))
    language: Mapped[Language]
    nearby_visible: Mapped[bool] = mapped_column(default=False)
    # A 5-character geohash. Both are null unless nearby_visible is true.
    last_location: Mapped[str | None]
    location_at: Mapped[datetime | None]
    findable_by_phone: Mapped[bool] = mapped_column(default=True)
    # False while display_name is the value generated at sign-up.
    is_profile_complete: Mapped[bool] = mapped_column(default=False)
    account_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    suspended_at: Mapped[datetime | None]
    # A deleted user's row remains, anonymized, for the rows that refer to it.
    deleted_at: Mapped[datetime | None]


IS_ACTIVE_USER = User.suspended_at.is_(None) & User.deleted_at.is_(None)
