from uuid import UUID

from pydantic import Field

from linnet.conversations.schemas import ConversationResponse, ConversationState
from linnet.messages.schemas import Counter, MessageResponse
from linnet.schemas import Page, Schema

MAX_MESSAGE_PAGE_SIZE = 200


class SyncQuery(Schema):
    cursor: UUID | None = None


class SyncResponse(Page[ConversationState]):
    account_revision: int


class HistoryQuery(Schema):
    before_sequence: Counter | None = None
    limit: int = Field(default=50, ge=1, le=MAX_MESSAGE_PAGE_SIZE)


class HistoryResponse(Page[MessageResponse]):
    """Messages, newest first. `nextCursor` is the next page's `beforeSequence`."""

    conversation: ConversationResponse


class ChangesQuery(Schema):
    after_revision: Counter = 0
    limit: int = Field(default=MAX_MESSAGE_PAGE_SIZE, ge=1, le=MAX_MESSAGE_PAGE_SIZE)


class ChangesResponse(Page[MessageResponse]):
    """Changed messages in revision order. `nextCursor` is null on the last page."""

    conversation: ConversationResponse
    revision: int = Field(
        description="The cursor to store, and the next `afterRevision`."
    )
