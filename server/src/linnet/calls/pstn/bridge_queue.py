"""Carries work from the web processes to the call controller."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import delete, func, select

from linnet.calls.models import BridgeCommand
from linnet.calls.signals import Signal, ToneSignal
from linnet.extensions import db

NOTIFICATION_CHANNEL = "bridge_changed"

BridgeSignal = Signal | ToneSignal

_signal_adapter: TypeAdapter[BridgeSignal] = TypeAdapter(BridgeSignal)


def notify_controller(bridge_id: UUID) -> None:
    """PostgreSQL delivers the notification when the transaction commits."""
    db.session.execute(select(func.pg_notify(NOTIFICATION_CHANNEL, str(bridge_id))))


def enqueue_signal(bridge_id: UUID, participant_id: UUID, signal: BridgeSignal) -> None:
    db.session.add(
        BridgeCommand(
            bridge_id=bridge_id,
            participant_id=participant_id,
            signal=signal.model_dump_json(),
        )
    )
    notify_controller(bridge_id)


def dequeue_signals(bridge_id: UUID) -> list[tuple[UUID, BridgeSignal]]:
    """Returns each waiting signal with its participant's id, oldest first."""
    rows = db.session.execute(
        delete(BridgeCommand)
        .where(BridgeCommand.bridge_id == bridge_id)
        .returning(BridgeCommand.id, BridgeCommand.participant_id, BridgeCommand.signal)
    )
    return [
        (participant_id, _signal_adapter.validate_json(signal))
        for _, participant_id, signal in sorted(rows)
    ]
