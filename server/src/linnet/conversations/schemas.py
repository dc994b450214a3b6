from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from linnet.conversations.models import ConversationType, MemberRole
from linnet.messages.schemas import Counter, MessageResponse
from linnet.schemas import PageQuery, Schema
from linnet.text import VisibleText
from linnet.users.schemas import PublicUser

MAX_REQUESTED_ID_COUNT = 100
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"

GroupTitle = Annotated[str, VisibleText(max_length=80, is_single_line=True)]


class CreateConversationRequest(Schema):
    type: ConversationType
    member_ids: list[UUID] = Field(min_length=1, description="Excludes the caller.")
    title: GroupTitle | None = None

    @model_validator(mode="after")
    def validate_type(self) -> Self:
        is_group = self.type is ConversationType.GROUP
        if is_group != (self.title is not None):
            raise ValueError("title is required for a group and invalid otherwise")
        if not is_group and len(self.member_ids) != 1:
            raise ValueError("a private conversation requires exactly one member id")
        return self


class UpdateSettingsRequest(Schema):
    pinned: bool | None = None
    muted: bool | None = None
    archived: bool | None = None


class ClearHistoryQuery(Schema):
    through_sequence: Counter | None = Field(
        default=None, description="Later messages, which the user has not seen, remain."
    )


class ConversationReference(Schema):
    conversation_id: UUID


class TypingEvent(Schema):
    conversation_id: UUID
    user: PublicUser


class ConversationListQuery(PageQuery):
    ids: str | None = Field(
        default=None,
        pattern=f"^{UUID_PATTERN}(,{UUID_PATTERN}){{0,{MAX_REQUESTED_ID_COUNT - 1}}}$",
        description="Comma-separated ids that restrict the list.",
    )

    @property
    def conversation_ids(self) -> list[UUID] | None:
        return None if self.ids is None else list(map(UUID, self.ids.split(",")))


class ConversationState(Schema):
    """The counters that tell a device whether its copy of a conversation is current."""

    id: UUID
    revision: int
    last_sequence: int
    last_delivered_sequence: int = Field(
        description="The caller's own delivery receipt."
    )
    last_read_sequence: int = Field(description="The caller's own read receipt.")
    delivered_to_all_sequence: int = Field(
        description="The minimum over the other members."
    )
    read_by_all_sequence: int = Field(description="The minimum over the other members.")
    first_shared_sequence: int = Field(
        description="The lowest `joinedSequence` of the other members. The two minimums"
        " do not apply to earlier messages, which none of these members received."
    )
    first_visible_sequence: int = Field(
        description="The first sequence that the caller may read."
    )
    settings_revision: int = Field(description="Orders the three fields below.")
    pinned_at: datetime | None
    muted: bool
    archived: bool


class ConversationResponse(ConversationState):
    type: ConversationType
    title: str | None
    avatar_url: str | None
    created_by: UUID
    created_at: datetime
    last_message_at: datetime
    joined_sequence: int
    role: MemberRole
    member_count: int
    peers: list[PublicUser] = Field(
        description="The first four members other than the caller."
    )
    last_message: MessageResponse | None
    unread_count: int


class MemberResponse(Schema):
    user: PublicUser
    role: MemberRole
    joined_sequence: int
    last_delivered_sequence: int
    last_read_sequence: int
