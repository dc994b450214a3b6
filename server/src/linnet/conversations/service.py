from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from linnet.blocks.queries import require_recipient_available
from linnet.conversations.models import Conversation, ConversationType, Member
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.rate_limits import CONVERSATIONS_PER_USER, enforce_rate_limit


def get_or_create_private_conversation(*, user_id: UUID, peer_id: UUID) -> UUID:
    """Returns the id of the only private conversation between the two users."""
    if peer_id == user_id:
        raise ApiError(ErrorCode.INVALID_REQUEST, "peer_id equals the caller's user_id")

    pair_key = ":".join(sorted([str(user_id), str(peer_id)]))
    select_id = select(Conversation.id).where(Conversation.private_pair_key == pair_key)
    # An existing conversation stays readable after a block.
    existing_id = db.session.scalar(select_id)
    if existing_id is not None:
        return existing_id

    enforce_rate_limit(CONVERSATIONS_PER_USER, user_id)
    require_recipient_available(sender_id=user_id, recipient_id=peer_id)
    inserted_id = db.session.scalar(
        insert(Conversation)
        .values(
            type=ConversationType.PRIVATE, private_pair_key=pair_key, created_by=user_id
        )
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if inserted_id is None:
        # A concurrent request has committed the conversation and its members.
        return db.session.scalars(select_id).one()

    db.session.add_all(
        Member(conversation_id=inserted_id, user_id=member_id)
        for member_id in (user_id, peer_id)
    )
    db.session.flush()
    return inserted_id
