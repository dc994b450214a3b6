from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from linnet.conversations.models import ConversationType, MemberRole
from linnet.messages.schemas import MessageResponse
from linnet.schemas import Schema
from linnet.users.schemas import PublicUser

MAX_REQUESTED_ID_COUNT = 100
UUID_PATTERN = "[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"


class CreateConversationRequest(Schema):
    type: Literal[ConversationType.PRIVATE]
    member_ids: list[UUID] = Field(min_length=1, max_length=1)


class ConversationListQuery(Schema):
    cursor: UUID | None = None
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


class ConversationResponse(ConversationState):
    type: ConversationType
    title: str | None
    created_by: UUID
    created_at: datetime
    last_message_at: datetime
    joined_sequence: int = Field(
        description="The first sequence that the caller may read."
    )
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
