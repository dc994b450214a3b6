from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from linnet.messages.models import MessageKind
from linnet.schemas import Schema
from linnet.text import VisibleText

MAX_BODY_LENGTH = 8000

# The largest integer that JavaScript represents exactly; it also fits PostgreSQL's bigint.
Counter = Annotated[int, Field(ge=0, le=2**53 - 1)]


class SendMessageRequest(Schema):
    id: UUID
    conversation_id: UUID
    kind: MessageKind
    body: Annotated[str, VisibleText(max_length=MAX_BODY_LENGTH)]


class MessageResponse(Schema):
    id: UUID
    conversation_id: UUID
    sender_id: UUID
    sequence: int = Field(
        description="Position in the conversation: gapless, starting at 1."
    )
    revision: int = Field(
        description="The conversation's revision at this row's last change."
    )
    kind: MessageKind
    body: str | None
    created_at: datetime


class ReceiptRequest(Schema):
    """Covers every message of the conversation up to and including `sequence`."""

    conversation_id: UUID
    sequence: Counter


class ReceiptResponse(Schema):
    conversation_id: UUID
    user_id: UUID
    last_delivered_sequence: int
    last_read_sequence: int
