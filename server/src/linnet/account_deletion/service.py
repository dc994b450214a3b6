"""Deletes an account from every feature, in one transaction.

The user's row remains, without personal data, because other users' messages and calls,
the ledger and reports refer to it. The number of statements is fixed: a task updates
each conversation afterwards.
"""

from uuid import UUID

from sqlalchemy import delete, update

from linnet.account_deletion.conversations import schedule_departures
from linnet.auth.device_sessions import disconnect_user
from linnet.auth.models import SignInCode
from linnet.blocks.queries import select_blocker_ids
from linnet.calls.models import PhoneLeg
from linnet.calls.service import end_live_calls
from linnet.channels.engagement import delete_user_engagement
from linnet.channels.service import delete_owned_channels
from linnet.clock import get_current_time
from linnet.credit.ledger import anonymize_entries
from linnet.extensions import db
from linnet.friends.queries import (
    select_friend_ids,
    select_request_recipient_ids,
    select_request_sender_ids,
)
from linnet.sms.models import SmsRecord
from linnet.users.account_revision import increment_account_revision
from linnet.users.models import User
from linnet.users.queries import get_user


def delete_account(user_id: UUID) -> None:
    # This locks the users first and in id order, as every other operation does.
    increment_account_revision([user_id, *_list_related_user_ids(user_id)])
    user = get_user(user_id)
    end_live_calls(user_id)
    delete_user_engagement(user_id)
    delete_owned_channels(user_id)
    _delete_phone_data(user)
    disconnect_user(user_id)
    # Late, because its locks delay other users' messages until the commit.
    schedule_departures(user_id)
    _delete_owned_rows(user_id)
    _anonymize_user(user)


def _list_related_user_ids(user_id: UUID) -> list[UUID]:
    """Returns the users whose friends, requests or blocks include `user_id`."""
    statement = select_friend_ids(user_id).union(
        select_request_recipient_ids(user_id),
        select_request_sender_ids(user_id),
        select_blocker_ids(user_id),
    )
    return list(db.session.scalars(statement))


def _delete_phone_data(user: User) -> None:
    anonymize_entries(user.id)
    db.session.execute(update(PhoneLeg).filter_by(payer_id=user.id).values(phone=""))
    db.session.execute(delete(SmsRecord).filter_by(user_id=user.id))
    db.session.execute(delete(SignInCode).filter_by(phone=user.phone))


def _delete_owned_rows(user_id: UUID) -> None:
    """Applies every ON DELETE CASCADE to users, so that no feature is overlooked."""
    db.session.flush()
    for table in db.metadata.tables.values():
        for foreign_key in table.foreign_keys:
            if (
                foreign_key.column.table is User.__table__
                and foreign_key.ondelete == "CASCADE"
            ):
                db.session.execute(delete(table).where(foreign_key.parent == user_id))


def _anonymize_user(user: User) -> None:
    user.deleted_at = get_current_time()
    # These columns are unique, and a UUID is not a valid value that a lookup could match.
    user.phone = user.handle = user.pin = str(user.id)
    user.display_name = ""
    user.avatar_key = None
    user.nearby_visible = False
    user.last_location = None
    user.location_at = None
