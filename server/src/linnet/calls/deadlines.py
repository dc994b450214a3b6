"""Deadlines derive from timestamps in PostgreSQL, so they survive any restart."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, update

from linnet.auth.models import DeviceSession
from linnet.calls.events import publish_call_change
from linnet.calls.models import Participant
from linnet.calls.queries import IS_LIVE, lock_call
from linnet.calls.state_machine import ParticipantEvent, ParticipantState
from linnet.calls.transitions import apply_event
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.realtime.connections import list_local_connections

RING_TIMEOUT = timedelta(seconds=45)
HEARTBEAT_INTERVAL = timedelta(seconds=2)
RECONNECTING_DELAY = 2 * HEARTBEAT_INTERVAL
# The last heartbeat can precede the disconnection by one interval.
RECONNECT_TIMEOUT = timedelta(seconds=30) + HEARTBEAT_INTERVAL


def record_heartbeat() -> None:
    """Extends the deadline of the participants that have a socket in this process.

    Unlike a disconnect handler, this also detects the sockets of a killed process.
    """
    connected_device_session_ids = {
        connection.device_session_id for connection in list_local_connections()
    }
    rows = db.session.execute(
        select(Participant.id, Participant.device_session_id).where(IS_LIVE)
    )
    participant_ids = [
        participant_id
        for participant_id, device_session_id in rows
        if device_session_id in connected_device_session_ids
    ]
    if not participant_ids:
        return
    # Waiting for a row without holding its call's lock could deadlock.
    unlocked_ids = (
        select(Participant.id)
        .where(Participant.id.in_(participant_ids))
        .with_for_update(skip_locked=True)
    )
    db.session.execute(
        update(Participant)
        .where(Participant.id.in_(unlocked_ids))
        .values(last_seen_at=get_current_time())
    )


def list_due_call_ids() -> Sequence[UUID]:
    is_due = or_(*_build_due_conditions().values(), _build_reconnecting_mismatch())
    return db.session.scalars(
        select(Participant.call_id).where(IS_LIVE, is_due).distinct()
    ).all()


def enforce_deadlines(call_id: UUID) -> None:
    lock_call(call_id)
    live_participants = select(Participant).where(
        Participant.call_id == call_id, IS_LIVE
    )
    for event, is_due in _build_due_conditions().items():
        for participant in db.session.scalars(live_participants.where(is_due)).all():
            apply_event(participant, event)

    mismatched_participants = live_participants.where(_build_reconnecting_mismatch())
    for participant in db.session.scalars(mismatched_participants).all():
        participant.is_reconnecting = not participant.is_reconnecting
        publish_call_change(participant.call)


def _build_due_conditions() -> dict[ParticipantEvent, ColumnElement[bool]]:
    now = get_current_time()
    return {
        ParticipantEvent.TIMEOUT: and_(
            Participant.state == ParticipantState.RINGING,
            Participant.started_at <= now - RING_TIMEOUT,
        ),
        ParticipantEvent.HANG_UP: Participant.device_session.has(
            DeviceSession.revoked_at.is_not(None)
        ),
        ParticipantEvent.FAIL: Participant.last_seen_at <= now - RECONNECT_TIMEOUT,
    }


def _build_reconnecting_mismatch() -> ColumnElement[bool]:
    is_disconnected = (
        Participant.last_seen_at <= get_current_time() - RECONNECTING_DELAY
    )
    return Participant.is_reconnecting != is_disconnected
