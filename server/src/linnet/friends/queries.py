from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select

from linnet.extensions import db
from linnet.friends.models import Friendship, FriendshipStatus


def find_friendship(*, user_id: UUID, friend_id: UUID) -> Friendship | None:
    return db.session.get(Friendship, (user_id, friend_id))


def select_friend_ids(user_id: UUID | SQLColumnExpression[UUID]) -> Select[UUID]:
    return select(Friendship.friend_id).where(
        Friendship.user_id == user_id, Friendship.status == FriendshipStatus.ACCEPTED
    )


def select_request_recipient_ids(sender_id: UUID) -> Select[UUID]:
    return select(Friendship.friend_id).where(
        Friendship.user_id == sender_id, Friendship.status == FriendshipStatus.PENDING
    )


def select_request_sender_ids(recipient_id: UUID) -> Select[UUID]:
    return select(Friendship.user_id).where(
        Friendship.friend_id == recipient_id,
        Friendship.status == FriendshipStatus.PENDING,
    )


def select_mutual_friend_ids(user_id: UUID, other_user_id: UUID) -> Select[UUID]:
    mutual_ids = select_friend_ids(user_id).intersect(select_friend_ids(other_user_id))
    return select(mutual_ids.subquery().c.friend_id)


def count_friendships(user_id: UUID) -> int:
    """Counts the friends and sent requests of `user_id`."""
    return db.session.scalars(
        select(func.count()).where(Friendship.user_id == user_id)
    ).one()


def count_friends_among(user_id: UUID, other_user_ids: Collection[UUID]) -> int:
    return _count_rows(
        select_friend_ids(user_id).where(Friendship.friend_id.in_(other_user_ids))
    )


def count_mutual_friends(user_id: UUID, other_user_id: UUID) -> int:
    return _count_rows(select_mutual_friend_ids(user_id, other_user_id))


def _count_rows(statement: Select[UUID]) -> int:
    return db.session.scalars(
        select(func.count()).select_from(statement.subquery())
    ).one()
