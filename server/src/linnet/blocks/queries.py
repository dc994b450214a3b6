from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    and_,
    exists,
    or_,
    select,
)

from linnet.blocks.models import Block
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.users.models import IS_ACTIVE_USER, User

UserIdExpression = UUID | SQLColumnExpression[UUID]


def build_block_condition(
    user_id: UserIdExpression, other_user_id: UserIdExpression
) -> ColumnElement[bool]:
    """SQL condition that is true when either user has blocked the other."""
    return (
        exists()
        .where(
            or_(
                and_(Block.blocker_id == user_id, Block.blocked_id == other_user_id),
                and_(Block.blocker_id == other_user_id, Block.blocked_id == user_id),
            )
        )
        .correlate_except(Block)
    )


def is_recipient_available(*, sender_id: UUID, recipient_id: UUID) -> bool:
    statement = select(User.id).where(
        User.id == recipient_id,
        IS_ACTIVE_USER,
        ~build_block_condition(sender_id, recipient_id),
    )
    return db.session.scalar(statement) is not None


def require_recipient_available(*, sender_id: UUID, recipient_id: UUID) -> None:
    """A block raises the same error as a missing user, which keeps it private."""
    if not is_recipient_available(sender_id=sender_id, recipient_id=recipient_id):
        raise ApiError(
            ErrorCode.RECIPIENT_UNAVAILABLE,
            f"recipient_id={recipient_id} is unavailable",
        )


def find_block(*, blocker_id: UUID, blocked_id: UUID) -> Block | None:
    return db.session.get(Block, (blocker_id, blocked_id))


def select_blocked_ids(blocker_id: UUID) -> Select[UUID]:
    return select(Block.blocked_id).where(Block.blocker_id == blocker_id)


def select_blocker_ids(blocked_id: UUID) -> Select[UUID]:
    return select(Block.blocker_id).where(Block.blocked_id == blocked_id)
