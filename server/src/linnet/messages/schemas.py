from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

import emoji
from pydantic import AfterValidator, Field, model_validator

from linnet.media.schemas import MediaResponse
from linnet.messages.models import SERVER_KINDS, MessageKind, VoiceEffect
from linnet.schemas import Schema
from linnet.text import BodyText
from linnet.users.schemas import PublicUser


def validate_emoji(text: str) -> str:
    # Keyboards and emoji data sets disagree on where variation selectors go.
    if not emoji.is_emoji(text.replace("\N{VARIATION SELECTOR-16}", "")):
        raise ValueError("text is not a single emoji")
    return text


# The largest integer that JavaScript represents exactly; it also fits PostgreSQL's bigint.
Counter = Annotated[int, Field(ge=0, le=2**53 - 1)]


class SendMessageRequest(Schema):
    id: UUID
    conversation_id: UUID
    kind: MessageKind
    body: BodyText | None = Field(default=None, description="The text or caption.")
    media_key: UUID | None = None
    effect: VoiceEffect = VoiceEffect.NONE
    reply_to: UUID | None = None
    is_forwarded: bool = False

    @model_validator(mode="after")
    def validate_kind(self) -> Self:
        if self.kind in SERVER_KINDS:
            raise ValueError(f"kind={self.kind} is reserved for the server")
        if self.kind is MessageKind.TEXT and (self.body is None or self.media_key):
            raise ValueError("kind=text requires body and excludes mediaKey")
        if self.kind is not MessageKind.TEXT and self.media_key is None:
            raise ValueError(f"kind={self.kind} requires mediaKey")
        if self.kind is not MessageKind.VOICE and self.effect is not VoiceEffect.NONE:
            raise ValueError(f"effect={self.effect} requires kind=voice")
        return self


class EditMessageRequest(Schema):
    body: BodyText


class DeleteMessageQuery(Schema):
    scope: Literal["me", "all"]


class SharedMediaQuery(Schema):
    category: Literal["visual", "files"]
    before_sequence: Counter | None = None


class ReactionRequest(Schema):
    emoji: Annotated[str, Field(max_length=16), AfterValidator(validate_emoji)]


class ReactionResponse(Schema):
    emoji: str
    user_ids: list[UUID]


class QuotedMessage(Schema):
    id: UUID
    sequence: int
    sender: PublicUser
    kind: MessageKind
    body: str | None = Field(description="The beginning of the quoted body.")
    deleted_for_all: bool


class SystemEventType(StrEnum):
    GROUP_CREATED = "group_created"
    MEMBERS_ADDED = "members_added"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"
    TITLE_CHANGED = "title_changed"
    PHOTO_CHANGED = "photo_changed"
    ADMIN_GRANTED = "admin_granted"
    ADMIN_REVOKED = "admin_revoked"
    ADMIN_SUCCEEDED = "admin_succeeded"


class SystemEvent(Schema):
    """A change that the message's sender made to a group. The app words it."""

    type: SystemEventType
    users: list[PublicUser]
    title: str | None


class CallOutcome(StrEnum):
    ANSWERED = "answered"
    MISSED = "missed"
    DECLINED = "declined"


class CallEntry(Schema):
    """An ended call from the message's sender."""

    is_video: bool
    outcome: CallOutcome
    duration_seconds: int


class MessageResponse(Schema):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sender: PublicUser
    sequence: int = Field(
        description="Position in the conversation: gapless, starting at 1."
    )
    revision: int = Field(
        description="The conversation's revision at this row's last change."
    )
    kind: MessageKind
    created_at: datetime
    counts_as_unread: bool
    body: str | None = None
    media_key: UUID | None = None
    media_size: int = Field(default=0, description="In bytes.")
    media: MediaResponse | None = None
    effect: VoiceEffect = VoiceEffect.NONE
    reply_to: UUID | None = None
    quote: QuotedMessage | None = Field(
        default=None, description="Null if the reader may not read `replyTo`."
    )
    is_forwarded: bool = False
    reactions: list[ReactionResponse] = Field(default_factory=list)
    system_event: SystemEvent | None = None
    call: CallEntry | None = None
    edited_at: datetime | None = None
    deleted_for_all: bool = False
    deleted_for_me: bool = False


class ReceiptRequest(Schema):
    """Covers every message of the conversation up to and including `sequence`."""

    conversation_id: UUID
    sequence: Counter


class ReceiptResponse(Schema):
    conversation_id: UUID
    user_id: UUID
    last_delivered_sequence: int
    last_read_sequence: int
