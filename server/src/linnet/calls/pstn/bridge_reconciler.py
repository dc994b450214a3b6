"""Makes the carrier gateway match one bridge's call, and the call match its legs."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import delete

from linnet.calls.events import CALL_SIGNAL
from linnet.calls.models import Bridge, Participant, PhoneLeg
from linnet.calls.pstn.bridge_queue import BridgeSignal, dequeue_signals
from linnet.calls.pstn.bridge_transitions import apply_leg_statuses, fail_silent_users
from linnet.calls.pstn.gateway import BridgeSession, CarrierError, LegStatus
from linnet.calls.queries import find_call, lock_call
from linnet.calls.schemas import CallSignal
from linnet.calls.signals import CandidateSignal, DescriptionSignal, ToneSignal
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.gateways import get_gateways
from linnet.realtime.publishing import publish_device_event
from linnet.transactions import commit_transaction

logger = structlog.get_logger()


@dataclass(frozen=True)
class BridgeSnapshot:
    """Everything that the gateway requests need, so that they run outside a transaction."""

    bridge: Bridge
    participants_by_id: dict[UUID, Participant]
    leg_ids: list[UUID]
    # Each leg to dial, with its caller ID.
    new_legs: list[tuple[PhoneLeg, str]]
    signals: list[tuple[UUID, BridgeSignal]]


class BridgeReconciler:
    def __init__(self, bridge_id: UUID, on_change: Callable[[], None]) -> None:
        self._bridge_id = bridge_id
        self._on_change = on_change
        self._session: BridgeSession | None = None
        self._audio_loss_times: dict[UUID, datetime] = {}
        self.is_closed = False

    def reconcile_bridge(self) -> None:
        snapshot = _load_snapshot(self._bridge_id)
        commit_transaction()
        if snapshot is None:
            self.is_closed = True
        elif not snapshot.leg_ids:
            self._close_bridge(snapshot.bridge)
        else:
            statuses = self._update_gateway(snapshot)
            if call := lock_call(snapshot.bridge.call_id):
                fail_silent_users(call, self._audio_loss_times)
                apply_leg_statuses(call, statuses)
        commit_transaction()

    def _get_session(self, bridge: Bridge) -> BridgeSession:
        self._session = self._session or get_gateways().carrier.open_session(
            bridge.id, bridge.gateway_state, self._on_change
        )
        return self._session

    def _update_gateway(self, snapshot: BridgeSnapshot) -> dict[UUID, LegStatus]:
        try:
            session = self._get_session(snapshot.bridge)
            session.retain_participants(snapshot.participants_by_id.keys())
            for leg, caller_phone in snapshot.new_legs:
                session.dial_number(
                    leg.participant_id, phone=leg.phone, caller_phone=caller_phone
                )
            for participant_id, signal in snapshot.signals:
                if participant := snapshot.participants_by_id.get(participant_id):
                    self._forward_signal(session, participant, signal)
            statuses = {
                leg_id: session.get_leg_status(leg_id) for leg_id in snapshot.leg_ids
            }
        except CarrierError:
            logger.exception("bridge_failed", bridge_id=str(self._bridge_id))
            return dict.fromkeys(snapshot.leg_ids, LegStatus.FAILED)
        snapshot.bridge.gateway_state = session.dump_state()
        self._audio_loss_times = {
            participant_id: self._audio_loss_times.get(
                participant_id, get_current_time()
            )
            for participant_id, participant in snapshot.participants_by_id.items()
            if participant.user_id
            and not participant.is_held
            and session.has_lost_audio(participant_id)
        }
        return statuses

    def _forward_signal(
        self, session: BridgeSession, participant: Participant, signal: BridgeSignal
    ) -> None:
        try:
            match signal:
                case ToneSignal():
                    session.send_tone(participant.id, signal.digit)
                case CandidateSignal():
                    session.add_candidate(participant.id, signal)
                case DescriptionSignal(type="offer") if participant.device_session_id:
                    sdp = session.connect_user(participant.id, signal.sdp)
                    answer = CallSignal(
                        call_id=participant.call_id,
                        peer_id=self._bridge_id,
                        signal=DescriptionSignal(type="answer", sdp=sdp),
                    )
                    publish_device_event(
                        CALL_SIGNAL, answer, participant.device_session_id
                    )
        except CarrierError as error:
            # One user's malformed signal must not end the call for the others.
            logger.warning("bridge_signal_refused", reason=str(error))

    def _close_bridge(self, bridge: Bridge) -> None:
        # A gateway that cannot be reached ends its abandoned sessions by itself.
        with suppress(CarrierError):
            self._get_session(bridge).close()
        db.session.execute(delete(Bridge).where(Bridge.id == bridge.id))
        self.is_closed = True


def _load_snapshot(bridge_id: UUID) -> BridgeSnapshot | None:
    bridge = db.session.get(Bridge, bridge_id)
    call = find_call(bridge.call_id) if bridge else None
    if bridge is None or call is None:
        return None
    legs = [leg for leg in call.live_phone_legs if leg.bridge_id == bridge_id]
    new_legs = [leg for leg in legs if not leg.is_dialed]
    # Committed before dialing, so that no crash can dial a number twice.
    for leg in new_legs:
        leg.is_dialed = True
    return BridgeSnapshot(
        bridge=bridge,
        participants_by_id={item.id: item for item in call.live_participants},
        leg_ids=[leg.participant_id for leg in legs],
        new_legs=[(leg, leg.payer.phone) for leg in new_legs],
        signals=dequeue_signals(bridge_id),
    )
