from uuid import UUID

from linnet.conversations.models import (
    Conversation,
    ConversationType,
    Member,
    MemberRole,
)
from linnet.conversations.queries import lock_conversation, require_member
from linnet.errors import ApiError, ErrorCode


def lock_group(*, conversation_id: UUID, user_id: UUID) -> tuple[Conversation, Member]:
    conversation = lock_conversation(conversation_id)
    member = require_member(conversation_id=conversation_id, user_id=user_id)
    if conversation.type is not ConversationType.GROUP:
        raise ApiError(
            ErrorCode.FORBIDDEN, f"conversation_id={conversation_id} is not a group"
        )
    return conversation, member


def lock_group_as_admin(*, conversation_id: UUID, admin_id: UUID) -> Conversation:
    group, member = lock_group(conversation_id=conversation_id, user_id=admin_id)
    if member.role is not MemberRole.ADMIN:
        raise ApiError(
            ErrorCode.ADMIN_REQUIRED,
            f"role={member.role} may not manage conversation_id={conversation_id}",
        )
    return group
