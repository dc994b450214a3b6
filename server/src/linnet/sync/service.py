"""The reads that bring a device up to date. Each page comes from one snapshot.

With separate snapshots, a cursor could pass a change that its page does not contain.
"""

from uuid import UUID

from sqlalchemy import bindparam, select

from linnet.conversations.summaries import (
    list_conversation_states,
    read_conversation_snapshot,
)
from linnet.messages.queries import list_changes, list_history
from linnet.pagination import split_page
from linnet.prepared_queries import PreparedQuery
from linnet.sync.schemas import ChangesResponse, HistoryResponse, SyncResponse
from linnet.users.models import User

SYNC_PAGE_SIZE = 1000

ACCOUNT_REVISION_QUERY = PreparedQuery(
    "select_account_revision",
    select(User.account_revision).where(User.id == bindparam("user_id")),
)


def get_sync_state(*, user_id: UUID, after_id: UUID | None) -> SyncResponse:
    """Needs no snapshot: the states come from one statement."""
    account_revision = ACCOUNT_REVISION_QUERY.run_in_transaction(
        {"user_id": user_id}
    ).scalar_one()
    states = list_conversation_states(
        user_id=user_id, after_id=after_id, limit=SYNC_PAGE_SIZE + 1
    )
    items, next_cursor = split_page(states, SYNC_PAGE_SIZE, lambda state: state.id)
    return SyncResponse(
        account_revision=account_revision, items=items, next_cursor=next_cursor
    )


def get_history(
    *, conversation_id: UUID, user_id: UUID, before_sequence: int | None, limit: int
) -> HistoryResponse:
    conversation = read_conversation_snapshot(
        conversation_id=conversation_id, user_id=user_id
    )
    messages = list_history(
        conversation_id=conversation_id,
        user_id=user_id,
        before_sequence=before_sequence,
        limit=limit + 1,
    )
    items, next_cursor = split_page(messages, limit, lambda message: message.sequence)
    return HistoryResponse(
        conversation=conversation, items=items, next_cursor=next_cursor
    )


def get_changes(
    *, conversation_id: UUID, user_id: UUID, after_revision: int, limit: int
) -> ChangesResponse:
    conversation = read_conversation_snapshot(
        conversation_id=conversation_id, user_id=user_id
    )
    messages = list_changes(
        conversation_id=conversation_id,
        user_id=user_id,
        after_revision=after_revision,
        limit=limit + 1,
    )
    items, next_cursor = split_page(messages, limit, lambda message: message.revision)
    return ChangesResponse(
        conversation=conversation,
        items=items,
        next_cursor=next_cursor,
        revision=conversation.revision if next_cursor is None else items[-1].revision,
    )
