"""Conversations as one member sees them, read with a fixed number of statements.

Read them in a snapshot, so that counters, last message and unread count agree.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select, true
from sqlalchemy.orm import aliased

from linnet.conversations.models import Conversation, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.conversations.schemas import ConversationResponse, ConversationState
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.queries import IS_READABLE_BY_MEMBER, get_messages_by_id
from linnet.prepared_queries import PreparedQuery
from linnet.transactions import begin_snapshot
from linnet.users.queries import get_public_users_by_id

MAX_PEER_COUNT = 4

Peer = aliased(Member, name="peer")
IS_PEER_OF_MEMBER = (Peer.conversation_id == Member.conversation_id) & (
    Peer.user_id != Member.user_id
)
PEER_AGGREGATES = (
    select(
        func.count().label("peer_count"),
        func.min(Peer.last_delivered_sequence).label("delivered_sequence"),
        func.min(Peer.last_read_sequence).label("read_sequence"),
        func.min(Peer.joined_sequence).label("joined_sequence"),
    )
    .where(IS_PEER_OF_MEMBER)
    .lateral()
)
FIRST_PEER_IDS = func.array(
    select(Peer.user_id)
    .where(IS_PEER_OF_MEMBER)
    .order_by(Peer.join_order)
    .limit(MAX_PEER_COUNT)
    .scalar_subquery(),
    type_=ARRAY(Uuid),
).label("peer_ids")

LAST_MESSAGE_ID = (
    select(Message.id)
    .where(IS_READABLE_BY_MEMBER)
    .order_by(Message.sequence.desc())
    .limit(1)
    .label("last_message_id")
)
UNREAD_COUNT = (
    select(func.count())
    .where(
        IS_READABLE_BY_MEMBER,
        Message.sequence > Member.last_read_sequence,
        Message.sender_id != Member.user_id,
        Message.counts_as_unread,
    )
    .label("unread_count")
)
SELECT_STATES = (
    select(
        Conversation.id,
        Conversation.revision,
        Conversation.last_sequence,
        Member.last_delivered_sequence,
        Member.last_read_sequence,
        Member.first_visible_sequence,
        Member.settings_revision,
        Member.pinned_at,
        Member.muted,
        Member.archived,
        # Without peers nothing is confirmed. A device keeps the highest value it has seen.
        func.coalesce(PEER_AGGREGATES.c.delivered_sequence, 0).label(
            "delivered_to_all_sequence"
        ),
        func.coalesce(PEER_AGGREGATES.c.read_sequence, 0).label("read_by_all_sequence"),
        func.coalesce(PEER_AGGREGATES.c.joined_sequence, 0).label(
            "first_shared_sequence"
        ),
    )
    .join_from(Member, Conversation)
    .join(PEER_AGGREGATES, true())
    .where(
        Member.user_id == bindparam("user_id"),
        Member.conversation_id > bindparam("after_id"),
    )
    # Unlike last_message_at, the id cannot move a row between two page requests.
    .order_by(Member.conversation_id)
    .limit(bindparam("limit"))
)
# Every device in the foreground runs this twice a minute.
STATES_QUERY = PreparedQuery("select_states", SELECT_STATES)

SELECT_CONVERSATIONS = SELECT_STATES.add_columns(
    Conversation.type,
    Conversation.title,
    Conversation.avatar_url.label("avatar_url"),
    Conversation.created_by,
    Conversation.created_at,
    Conversation.last_message_at,
    Member.joined_sequence,
    Member.role,
    (PEER_AGGREGATES.c.peer_count + 1).label("member_count"),
    FIRST_PEER_IDS,
    LAST_MESSAGE_ID,
    UNREAD_COUNT,
)


def list_conversation_states(
    *, user_id: UUID, after_id: UUID | None, limit: int
) -> list[ConversationState]:
    rows = STATES_QUERY.run_in_transaction(_build_parameters(user_id, after_id, limit))
    return [ConversationState(**row) for row in rows.mappings()]


def list_conversations(
    *,
    user_id: UUID,
    conversation_ids: Sequence[UUID] | None = None,
    after_id: UUID | None = None,
    limit: int,
) -> list[ConversationResponse]:
    statement = SELECT_CONVERSATIONS
    if conversation_ids is not None:
        statement = statement.where(Member.conversation_id.in_(conversation_ids))
    rows = db.session.execute(
        statement, _build_parameters(user_id, after_id, limit)
    ).all()
    peers = get_public_users_by_id(
        {peer_id for row in rows for peer_id in row.peer_ids}
    )
    messages = get_messages_by_id(
        message_ids=[row.last_message_id for row in rows], user_id=user_id
    )
    return [
        ConversationResponse.model_validate(
            {
                **row._asdict(),
                "peers": [peers[peer_id] for peer_id in row.peer_ids],
                "last_message": messages.get(row.last_message_id),
            }
        )
        for row in rows
    ]


def read_conversation_snapshot(
    *, conversation_id: UUID, user_id: UUID
) -> ConversationResponse:
    """Begins a snapshot, which stays open. Raises not_found for a non-member."""
    begin_snapshot()
    conversations = list_conversations(
        user_id=user_id, conversation_ids=[conversation_id], limit=1
    )
    if not conversations:
        raise ConversationNotFoundError(conversation_id)
    return conversations[0]


def _build_parameters(
    user_id: UUID, after_id: UUID | None, limit: int
) -> dict[str, object]:
    return {"user_id": user_id, "after_id": after_id or UUID(int=0), "limit": limit}
