from collections.abc import Collection
from uuid import UUID

from linnet.realtime.publishing import declare_event, publish_event
from linnet.users.queries import lock_users
from linnet.users.schemas import AccountChange

ACCOUNT_CHANGED = declare_event("account:changed", AccountChange)


def increment_account_revision(user_ids: Collection[UUID]) -> None:
    """Makes the devices of `user_ids` refetch their account data.

    The event is only the fast path: GET /sync returns the same revision.
    """
    for user in lock_users(user_ids):
        user.account_revision += 1
        publish_event(ACCOUNT_CHANGED, AccountChange.model_validate(user), [user.id])
