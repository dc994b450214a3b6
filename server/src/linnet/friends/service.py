from uuid import UUID

from sqlalchemy import delete, tuple_

from linnet.blocks.queries import require_recipient_available
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.friends.models import Friendship, FriendshipStatus
from linnet.friends.queries import count_friendships, find_friendship
from linnet.notifications.tasks import push_friend_request, schedule_push
from linnet.users.account_revision import increment_account_revision
from linnet.users.queries import lock_requester, lock_users

MAX_FRIENDSHIP_COUNT = 5000


def add_friend(*, user_id: UUID, friend_id: UUID) -> None:
    """Accepts the request from `friend_id` if there is one; otherwise sends one."""
    if friend_id == user_id:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"friend_id={friend_id} equals user_id"
        )
    lock_requester(user_id, friend_id)
    require_recipient_available(sender_id=user_id, recipient_id=friend_id)
    if find_friendship(user_id=user_id, friend_id=friend_id):
        return
    if count_friendships(user_id) >= MAX_FRIENDSHIP_COUNT:
        raise ApiError(
            ErrorCode.FRIEND_LIMIT_REACHED,
            f"user_id={user_id} has MAX_FRIENDSHIP_COUNT={MAX_FRIENDSHIP_COUNT}",
        )

    outgoing = Friendship(
        user_id=user_id, friend_id=friend_id, status=FriendshipStatus.PENDING
    )
    incoming = find_friendship(user_id=friend_id, friend_id=user_id)
    if incoming:
        incoming.status = outgoing.status = FriendshipStatus.ACCEPTED
    else:
        schedule_push(push_friend_request, user_id, friend_id)
    db.session.add(outgoing)
    increment_account_revision([user_id, friend_id])


def remove_friend(*, user_id: UUID, friend_id: UUID) -> None:
    """Deletes the friendship or the request, whichever user sent it."""
    lock_users([user_id, friend_id])
    primary_keys = [(user_id, friend_id), (friend_id, user_id)]
    deleted_rows = db.session.execute(
        delete(Friendship)
        .where(tuple_(Friendship.user_id, Friendship.friend_id).in_(primary_keys))
        .returning(Friendship.user_id)
    ).all()
    if deleted_rows:
        increment_account_revision([user_id, friend_id])
