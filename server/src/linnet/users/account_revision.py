from collections.abc import Collection
from uuid import UUID

from sqlalchemy import update

from linnet.extensions import db
from linnet.realtime.publishing import declare_event, publish_event
from linnet.users.models import User
from linnet.users.queries import lock_users
from linnet.users.schemas import AccountChange

ACCOUNT_CHANGED = declare_event("account:changed", AccountChange)


def increment_account_revision(user_ids: Collection[UUID]) -> None:
    """Makes the devices of `user_ids` refetch their account data.

    The event is only the fast path: GET /sync returns the same revision.
    """
    lock_users(user_ids)
    statement = (
        update(User)
        .where(User.id.in_(user_ids))
        .values(account_revision=User.account_revision + 1)
    )
    for user in db.session.execute(statement.returning(User.id, User.account_revision)):
        publish_event(ACCOUNT_CHANGED, AccountChange.model_validate(user), [user.id])
