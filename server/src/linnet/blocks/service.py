from uuid import UUID

from linnet.blocks.models import Block
from linnet.blocks.queries import find_block
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.friends.service import remove_friend
from linnet.users.account_revision import increment_account_revision
from linnet.users.queries import get_user, lock_requester, lock_users


def block_user(*, blocker_id: UUID, blocked_id: UUID) -> None:
    if blocked_id == blocker_id:
        raise ApiError(
            ErrorCode.INVALID_REQUEST, f"blocked_id={blocked_id} equals blocker_id"
        )
    lock_requester(blocker_id, blocked_id)
    blocked_user = get_user(blocked_id)
    if find_block(blocker_id=blocker_id, blocked_id=blocked_id) is not None:
        return
    remove_friend(user_id=blocker_id, friend_id=blocked_id)
    db.session.add(Block(blocker_id=blocker_id, blocked_id=blocked_user.id))
    increment_account_revision([blocker_id])


def unblock_user(*, blocker_id: UUID, blocked_id: UUID) -> None:
    lock_users([blocker_id])
    block = find_block(blocker_id=blocker_id, blocked_id=blocked_id)
    if block is not None:
        db.session.delete(block)
        increment_account_revision([blocker_id])
