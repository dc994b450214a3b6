from collections.abc import Sequence
from uuid import UUID

from linnet.conversations.models import (
    Conversation,
    ConversationType,
    Member,
    MemberRole,
)
from linnet.extensions import db
from linnet.groups.membership import insert_members
from linnet.groups.queries import lock_group_as_admin
from linnet.groups.schemas import UpdateGroupRequest
from linnet.media.access import attach_avatar
from linnet.messages.schemas import SystemEventType
from linnet.messages.timeline import append_system_event
from linnet.rate_limits import CONVERSATIONS_PER_USER, enforce_rate_limit
from linnet.users.queries import lock_requester


def create_group(*, creator_id: UUID, title: str, member_ids: Sequence[UUID]) -> UUID:
    enforce_rate_limit(CONVERSATIONS_PER_USER, creator_id)
    lock_requester(creator_id)
    group = Conversation(
        type=ConversationType.GROUP, title=title, created_by=creator_id
    )
    db.session.add(group)
    db.session.flush()
    db.session.add(
        Member(conversation_id=group.id, user_id=creator_id, role=MemberRole.ADMIN)
    )
    insert_members(group, admin_id=creator_id, user_ids=member_ids)
    append_system_event(
        SystemEventType.GROUP_CREATED,
        conversation_id=group.id,
        actor_id=creator_id,
        title=title,
    )
    return group.id


def update_group(
    *, conversation_id: UUID, admin_id: UUID, request: UpdateGroupRequest
) -> None:
    group = lock_group_as_admin(conversation_id=conversation_id, admin_id=admin_id)
    if request.title not in (None, group.title):
        group.title = request.title
        append_system_event(
            SystemEventType.TITLE_CHANGED,
            conversation_id=group.id,
            actor_id=admin_id,
            title=group.title,
        )
    if (
        "avatar_key" in request.model_fields_set
        and request.avatar_key != group.avatar_key
    ):
        group.avatar_key = attach_avatar(request.avatar_key, user_id=admin_id)
        append_system_event(
            SystemEventType.PHOTO_CHANGED, conversation_id=group.id, actor_id=admin_id
        )
