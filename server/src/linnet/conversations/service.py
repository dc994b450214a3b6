from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from linnet.blocks.queries import require_recipient_available
from linnet.conversations.authorization import authorize_sender
from linnet.conversations.events import CONVERSATION_TYPING
from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.conversations.schemas import TypingEvent
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.rate_limits import CONVERSATIONS_PER_USER, enforce_rate_limit
from linnet.realtime.publishing import publish_event
from linnet.users.queries import lock_requester


def open_private_conversation(*, user_id: UUID, peer_id: UUID) -> UUID:
    """Authorizes a user's request. An existing conversation opens even after a block."""
    if peer_id == user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "peer_id equals the caller's user_id")
    existing_id = find_private_conversation_id(user_id, peer_id)
    if existing_id is not None:
        return existing_id
    enforce_rate_limit(CONVERSATIONS_PER_USER, user_id)
    lock_requester(user_id, peer_id)
    require_recipient_available(sender_id=user_id, recipient_id=peer_id)
    return get_or_create_private_conversation(user_id=user_id, peer_id=peer_id)


def find_private_conversation_id(user_id: UUID, peer_id: UUID) -> UUID | None:
    return db.session.scalar(_select_private_id(user_id, peer_id))


def get_or_create_private_conversation(*, user_id: UUID, peer_id: UUID) -> UUID:
    """Returns the id of the only private conversation between the two users."""
    inserted_id = db.session.scalar(
        insert(Conversation)
        .values(
            type=ConversationType.PRIVATE,
            private_pair_key=_format_pair_key(user_id, peer_id),
            created_by=user_id,
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if inserted_id is None:
        return db.session.scalars(_select_private_id(user_id, peer_id)).one()

    db.session.add_all(
        Member(conversation_id=inserted_id, user_id=member_id)
        for member_id in (user_id, peer_id)
    )
    db.session.flush()
    return inserted_id


def publish_typing(*, conversation_id: UUID, user_id: UUID) -> None:
    user, member_ids = authorize_sender(
        sender_id=user_id, conversation_id=conversation_id
    )
    event = TypingEvent(conversation_id=conversation_id, user=user)
    publish_event(CONVERSATION_TYPING, event, set(member_ids) - {str(user_id)})


def _select_private_id(user_id: UUID, peer_id: UUID) -> Select[UUID]:
    pair_key = _format_pair_key(user_id, peer_id)
    return select(Conversation.id).where(Conversation.private_pair_key == pair_key)


def _format_pair_key(user_id: UUID, peer_id: UUID) -> str:
    return ":".join(sorted([str(user_id), str(peer_id)]))
