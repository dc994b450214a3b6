from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, model_validator

from linnet.channels.cursors import PostCursor
from linnet.media.schemas import MediaResponse
from linnet.schemas import Schema
from linnet.slugs import Slug
from linnet.text import BodyText, VisibleText

MAX_SUBSCRIPTION_COUNT = 1000


def _strip_text(value: object) -> object:
    return value.strip() if isinstance(value, str) else value


ChannelName = Annotated[str, VisibleText(max_length=80, is_single_line=True)]
Description = Annotated[
    Annotated[str, VisibleText(max_length=500)] | Literal[""],
    BeforeValidator(_strip_text),
]
PostBody = Annotated[BodyText | Literal[""], BeforeValidator(_strip_text)]


class ChannelSummary(Schema):
    id: UUID
    owner_id: UUID
    name: str
    slug: str
    avatar_url: str | None


class ChannelResponse(ChannelSummary):
    description: str
    follower_count: int
    last_activity_at: datetime
    created_at: datetime
    is_following: bool = False
    is_muted: bool = False
    last_read_at: datetime | None = None
    unread_count: int = 0


class CreateChannelRequest(Schema):
    name: ChannelName
    slug: Slug
    description: Description = ""
    avatar_key: UUID | None = None


class UpdateChannelRequest(Schema):
    name: ChannelName | None = None
    slug: Slug | None = None
    description: Description | None = None
    # An explicit null removes the photo.
    avatar_key: UUID | None = None


class UpdateFollowRequest(Schema):
    is_muted: bool | None = None
    # The createdAt of the newest post that the user has seen.
    last_read_at: AwareDatetime | None = None


class ChannelSearchQuery(Schema):
    text: ChannelName


class SlugAvailabilityQuery(Schema):
    slug: Slug
    # The channel being edited, which may return to one of its earlier slugs.
    channel_id: UUID | None = None


class SlugAvailability(Schema):
    is_available: bool


class PostResponse(Schema):
    id: UUID
    channel_id: UUID
    channel: ChannelSummary
    body: str
    media_key: UUID | None
    media: MediaResponse | None
    like_count: int
    created_at: datetime
    edited_at: datetime | None
    # Always false in an event, which every subscriber receives in the same form.
    is_liked: bool = False


class UpdatePostRequest(Schema):
    body: PostBody = ""
    media_key: UUID | None = None

    @model_validator(mode="after")
    def require_content(self) -> Self:
        if not self.body and self.media_key is None:
            raise ValueError("body is empty and mediaKey is null")
        return self


class CreatePostRequest(UpdatePostRequest):
    id: UUID


class PostPageQuery(Schema):
    cursor: PostCursor | None = None


class PostDeletion(Schema):
    id: UUID
    channel_id: UUID
    created_at: datetime


class ChannelDeletion(Schema):
    id: UUID


class ChannelSubscriptionRequest(Schema):
    channel_ids: list[UUID] = Field(max_length=MAX_SUBSCRIPTION_COUNT)
