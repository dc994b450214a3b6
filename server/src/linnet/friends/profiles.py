"""A user's public profile together with their relationship to the viewer."""

from uuid import UUID

from linnet.blocks.queries import find_block, is_recipient_available
from linnet.errors import ApiError, ErrorCode
from linnet.friends.queries import count_mutual_friends, find_friendship
from linnet.friends.schemas import Relationship, UserProfile
from linnet.users.handles import find_user_by_handle
from linnet.users.models import User
from linnet.users.pins import find_user_by_pin
from linnet.users.queries import get_user
from linnet.users.schemas import PublicUser


def get_user_profile(*, viewer_id: UUID, user_id: UUID) -> UserProfile:
    return UserProfile(
        **dict(PublicUser.model_validate(get_user(user_id))),
        relationship=get_relationship(viewer_id=viewer_id, user_id=user_id),
        mutual_friend_count=0
        if user_id == viewer_id
        else count_mutual_friends(viewer_id, user_id),
    )


def get_user_profile_by_pin(*, viewer_id: UUID, pin: str) -> UserProfile:
    return _get_discoverable_profile(viewer_id, find_user_by_pin(pin))


def get_user_profile_by_handle(*, viewer_id: UUID, handle: str) -> UserProfile:
    return _get_discoverable_profile(viewer_id, find_user_by_handle(handle))


def _get_discoverable_profile(viewer_id: UUID, user: User | None) -> UserProfile:
    if user is None or not is_recipient_available(
        sender_id=viewer_id, recipient_id=user.id
    ):
        raise ApiError(ErrorCode.NOT_FOUND, "No user matches the lookup")
    return get_user_profile(viewer_id=viewer_id, user_id=user.id)


def get_relationship(*, viewer_id: UUID, user_id: UUID) -> Relationship:
    if user_id == viewer_id:
        return Relationship.SELF
    if find_block(blocker_id=viewer_id, blocked_id=user_id):
        return Relationship.BLOCKED
    outgoing = find_friendship(user_id=viewer_id, friend_id=user_id)
    incoming = find_friendship(user_id=user_id, friend_id=viewer_id)
    if outgoing and incoming:
        return Relationship.FRIEND
    if outgoing:
        return Relationship.REQUEST_SENT
    if incoming:
        return Relationship.REQUEST_RECEIVED
    return Relationship.NONE
