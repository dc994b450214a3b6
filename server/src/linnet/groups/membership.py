"""Changes to a group's members. Each holds the group's lock and adds a system message."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import insert, select

from linnet.conversations.events import publish_conversation_change
from linnet.conversations.models import Conversation, Member, MemberRole
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.friends.queries import count_friends_among
from linnet.groups.queries import lock_group, lock_group_as_admin
from linnet.messages.schemas import SystemEventType
from linnet.messages.timeline import append_system_event
from linnet.users.queries import lock_users

MAX_MEMBER_COUNT = 256
EVENT_TYPE_BY_ROLE = {
    MemberRole.ADMIN: SystemEventType.ADMIN_GRANTED,
    MemberRole.MEMBER: SystemEventType.ADMIN_REVOKED,
}


def add_members(
    *, conversation_id: UUID, admin_id: UUID, user_ids: Sequence[UUID]
) -> None:
    lock_users([admin_id])
    group = lock_group_as_admin(conversation_id=conversation_id, admin_id=admin_id)
    added_ids = insert_members(group, admin_id=admin_id, user_ids=user_ids)
    if added_ids:
        append_system_event(
            SystemEventType.MEMBERS_ADDED,
            conversation_id=conversation_id,
            actor_id=admin_id,
            user_ids=added_ids,
        )


def insert_members(
    group: Conversation, *, admin_id: UUID, user_ids: Sequence[UUID]
) -> list[UUID]:
    """Returns the ids that were not yet members. They read from the next message on.

    The caller locks the admin, which excludes the deletion of any friend's account.
    """
    member_ids = set(
        db.session.scalars(select(Member.user_id).filter_by(conversation_id=group.id))
    )
    added_ids = [
        user_id for user_id in dict.fromkeys(user_ids) if user_id not in member_ids
    ]
    if not added_ids:
        return []
    member_count = len(member_ids) + len(added_ids)
    if member_count > MAX_MEMBER_COUNT:
        raise ApiError(
            ErrorCode.GROUP_FULL,
            f"member_count={member_count} exceeds MAX_MEMBER_COUNT={MAX_MEMBER_COUNT}",
        )
    # A block ends the friendship, so this also refuses blocked users.
    if count_friends_among(admin_id, added_ids) < len(added_ids):
        raise ApiError(ErrorCode.NOT_FRIENDS, "user_ids contains a non-friend")

    columns = {
        "conversation_id": group.id,
        "joined_sequence": group.last_sequence + 1,
        "first_visible_sequence": group.last_sequence + 1,
        # Lower receipts would revert the status of earlier messages.
        "last_delivered_sequence": group.last_sequence,
        "last_read_sequence": group.last_sequence,
    }
    db.session.execute(
        insert(Member), [{**columns, "user_id": user_id} for user_id in added_ids]
    )
    return added_ids


def set_member_role(
    *, conversation_id: UUID, admin_id: UUID, user_id: UUID, role: MemberRole
) -> None:
    lock_group_as_admin(conversation_id=conversation_id, admin_id=admin_id)
    if user_id == admin_id:
        # The caller stays an admin, so the group always has one.
        raise ApiError(ErrorCode.FORBIDDEN, "An admin cannot change their own role")
    member = db.session.get(Member, (conversation_id, user_id))
    if member is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} is not a member")
    if member.role is not role:
        member.role = role
        append_system_event(
            EVENT_TYPE_BY_ROLE[role],
            conversation_id=conversation_id,
            actor_id=admin_id,
            user_ids=[user_id],
        )


def remove_member(*, conversation_id: UUID, admin_id: UUID, user_id: UUID) -> None:
    lock_group_as_admin(conversation_id=conversation_id, admin_id=admin_id)
    member = db.session.get(Member, (conversation_id, user_id))
    if member is not None:
        _delete_member(member)
        append_system_event(
            SystemEventType.MEMBER_REMOVED,
            conversation_id=conversation_id,
            actor_id=admin_id,
            user_ids=[user_id],
        )


def leave_group(*, conversation_id: UUID, user_id: UUID) -> None:
    group, member = lock_group(conversation_id=conversation_id, user_id=user_id)
    _delete_member(member)
    complete_departure(group, user_id)


def complete_departure(group: Conversation, user_id: UUID) -> None:
    """Follows the deletion of the user's member row, under the group's lock.

    Deletes the group with its last member, and replaces its last admin.
    """
    # An admin if one remains, and otherwise the longest-standing member.
    successor = db.session.scalar(
        select(Member)
        .filter_by(conversation_id=group.id)
        .order_by(Member.role != MemberRole.ADMIN, Member.join_order)
        .limit(1)
    )
    if successor is None:
        db.session.delete(group)
        return
    append_system_event(
        SystemEventType.MEMBER_LEFT, conversation_id=group.id, actor_id=user_id
    )
    if successor.role is not MemberRole.ADMIN:
        successor.role = MemberRole.ADMIN
        append_system_event(
            SystemEventType.ADMIN_SUCCEEDED,
            conversation_id=group.id,
            actor_id=user_id,
            user_ids=[successor.user_id],
        )


def _delete_member(member: Member) -> None:
    db.session.delete(member)
    publish_conversation_change(
        conversation_id=member.conversation_id, user_id=member.user_id
    )
