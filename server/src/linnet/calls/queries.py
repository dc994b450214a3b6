from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload, selectinload

from linnet.calls.models import Bridge, Call, Participant
from linnet.extensions import db
from linnet.pagination import order_newest_first
from linnet.users.queries import lock_users

IS_LIVE = Participant.ended_at.is_(None)


def find_call(call_id: UUID) -> Call | None:
    return db.session.scalar(
        select(Call)
        .where(Call.id == call_id)
        .options(selectinload(Call.participants).joinedload(Participant.user))
        .execution_options(populate_existing=True)
    )


def lock_call(call_id: UUID, user_ids: Iterable[UUID] = ()) -> Call | None:
    """Locks the call's users and `user_ids`, then all their live calls, in id order.

    A change to one call can hold or resume another call of the same user.
    """
    participant_user_ids = db.session.scalars(
        select(Participant.user_id).where(Participant.call_id == call_id, IS_LIVE)
    )
    locked_user_ids = {*filter(None, participant_user_ids), *user_ids}
    lock_users(locked_user_ids)
    live_call_ids = db.session.scalars(
        select(Participant.call_id).where(
            Participant.user_id.in_(locked_user_ids), IS_LIVE
        )
    )
    db.session.execute(
        select(Call.id)
        .where(Call.id.in_({call_id, *live_call_ids}))
        .order_by(Call.id)
        .with_for_update()
    )
    return find_call(call_id)


def list_live_participants(user_id: UUID) -> Sequence[Participant]:
    return db.session.scalars(
        _select_participants(user_id).where(IS_LIVE).order_by(Participant.started_at)
    ).all()


def count_unseen_calls(user_id: UUID) -> int:
    return db.session.execute(
        select(func.count()).where(
            Participant.user_id == user_id, Participant.is_unseen
        )
    ).scalar_one()


def list_bridge_ids() -> Sequence[UUID]:
    return db.session.scalars(select(Bridge.id)).all()


def list_ended_participants(
    user_id: UUID, *, before_participant_id: UUID | None, limit: int
) -> Sequence[Participant]:
    statement = order_newest_first(
        _select_participants(user_id).where(~IS_LIVE),
        Participant.started_at,
        Participant.id,
        before_participant_id,
    )
    return db.session.scalars(statement.limit(limit)).all()


def _select_participants(user_id: UUID) -> Select[Participant]:
    return (
        select(Participant)
        .where(Participant.user_id == user_id)
        .options(
            joinedload(Participant.call)
            .selectinload(Call.participants)
            .joinedload(Participant.user)
        )
    )
