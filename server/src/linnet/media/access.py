"""Who may read media: its uploader, and anyone who can read a row that references it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from linnet.channels.models import Channel, Post
from linnet.conversations.models import Conversation, Member
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.models import Media, MediaKind
from linnet.messages.models import Message
from linnet.messages.queries import IS_READABLE_BY_MEMBER
from linnet.users.models import User


def _build_ownership_condition(user_id: UUID) -> ColumnElement[bool]:
    return or_(Media.is_public, Media.uploader_id == user_id)


def _build_user_photo_condition(_user_id: UUID) -> ColumnElement[bool]:
    return exists().where(User.avatar_key == Media.key)


def _build_message_condition(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        Message.media_key == Media.key, Member.user_id == user_id, IS_READABLE_BY_MEMBER
    )


def _build_group_photo_condition(user_id: UUID) -> ColumnElement[bool]:
    return exists().where(
        Conversation.avatar_key == Media.key,
        Member.conversation_id == Conversation.id,
        Member.user_id == user_id,
    )


def _build_channel_condition(_user_id: UUID) -> ColumnElement[bool]:
    return or_(
        exists().where(Channel.avatar_key == Media.key),
        exists().where(Post.media_key == Media.key),
    )


READ_CONDITIONS = (
    _build_ownership_condition,
    _build_user_photo_condition,
    _build_message_condition,
    _build_group_photo_condition,
    _build_channel_condition,
)


def get_readable_media(media_key: UUID, *, user_id: UUID) -> Media:
    """Raises not_found also for media that exists, so that a key reveals nothing."""
    is_readable = or_(
        *(build_condition(user_id) for build_condition in READ_CONDITIONS)
    )
    media = db.session.scalar(select(Media).where(Media.key == media_key, is_readable))
    if media is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"media_key={media_key} was not found")
    return media


def require_media_kind(media: Media, kinds: Collection[MediaKind]) -> None:
    if media.kind not in kinds:
        raise ApiError(
            ErrorCode.INVALID_MEDIA,
            f"media_key={media.key} has kind={media.kind}, expected {', '.join(kinds)}",
        )


def attach_media(
    media_key: UUID, *, user_id: UUID, kinds: Collection[MediaKind]
) -> Media:
    """Authorizes a new reference to media. Store the reference in the same transaction."""
    media = get_readable_media(media_key, user_id=user_id)
    require_media_kind(media, kinds)
    media.was_attached = True
    return media


def attach_avatar(media_key: UUID | None, *, user_id: UUID) -> UUID | None:
    """Authorizes and returns the new value of an avatar_key column."""
    if media_key is not None:
        attach_media(media_key, user_id=user_id, kinds={MediaKind.IMAGE})
    return media_key
