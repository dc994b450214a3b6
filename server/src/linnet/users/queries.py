from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.pagination import split_page
from linnet.schemas import Page
from linnet.users.models import User
from linnet.users.schemas import PublicUser

USER_PAGE_SIZE = 500

# Lists read columns, because loading a User object takes several times as long.
PUBLIC_USER_COLUMNS = (
    User.id,
    User.display_name,
    User.handle,
    User.avatar_url.label("avatar_url"),
)
SELECT_PUBLIC_USERS = select(*PUBLIC_USER_COLUMNS).where(
    User.id.in_(bindparam("user_ids"))
)


def get_user(user_id: UUID) -> User:
    user = db.session.get(User, user_id)
    if user is None or user.deleted_at is not None:
        raise ApiError(ErrorCode.NOT_FOUND, f"user_id={user_id} was not found")
    return user


def find_user_by_phone(phone: str) -> User | None:
    return db.session.scalar(select(User).where(User.phone == phone))


def lock_users(user_ids: Collection[UUID]) -> list[User]:
    """Locks the existing users in id order, which prevents deadlocks between callers.

    FOR NO KEY UPDATE does not block inserts of rows that reference these users.
    """
    return list(
        db.session.scalars(
            select(User)
            .where(User.id.in_(user_ids))
            .order_by(User.id)
            .with_for_update(key_share=True)
            .execution_options(populate_existing=True)
        )
    )


def lock_requester(user_id: UUID, *other_user_ids: UUID) -> User:
    """Locks all the users, and returns the first, who made the request.

    The account can be deleted between the token check and the lock. The request must
    then fail, or it would store data that nothing erases.
    """
    users_by_id = {user.id: user for user in lock_users([user_id, *other_user_ids])}
    if users_by_id[user_id].deleted_at is not None:
        raise ApiError(ErrorCode.UNAUTHORIZED, f"user_id={user_id} is deleted")
    return users_by_id[user_id]


def get_public_users_by_id(user_ids: Collection[UUID]) -> dict[UUID, PublicUser]:
    rows = db.session.execute(SELECT_PUBLIC_USERS, {"user_ids": list(user_ids)})
    return {row.id: PublicUser.model_validate(row._asdict()) for row in rows}


def list_users(user_ids: Select[UUID], cursor: UUID | None) -> Page[PublicUser]:
    """Returns the page of `user_ids` that follows `cursor`, in id order."""
    statement = select(*PUBLIC_USER_COLUMNS).where(User.id.in_(user_ids))
    if cursor is not None:
        statement = statement.where(User.id > cursor)
    rows = db.session.execute(statement.order_by(User.id).limit(USER_PAGE_SIZE + 1))
    page, next_cursor = split_page(rows.all(), USER_PAGE_SIZE, lambda row: row.id)
    return Page[PublicUser](
        items=[PublicUser.model_validate(row._asdict()) for row in page],
        next_cursor=next_cursor,
    )
