"""Applies what the carrier gateway reports to a locked call."""

from collections.abc import Mapping
from datetime import datetime
from uuid import UUID

from linnet.calls.deadlines import RECONNECT_TIMEOUT
from linnet.calls.models import Call
from linnet.calls.pstn.gateway import LegStatus
from linnet.calls.pstn.metering import meter_leg
from linnet.calls.state_machine import ParticipantEvent
from linnet.calls.transitions import apply_event
from linnet.clock import get_current_time

EVENTS_BY_FINAL_STATUS = {
    LegStatus.BUSY: ParticipantEvent.BUSY,
    LegStatus.UNANSWERED: ParticipantEvent.TIMEOUT,
    LegStatus.HUNG_UP: ParticipantEvent.HANG_UP,
    LegStatus.FAILED: ParticipantEvent.FAIL,
}


def apply_leg_statuses(call: Call, statuses: Mapping[UUID, LegStatus]) -> None:
    for leg in call.live_phone_legs:
        status = statuses.get(leg.participant_id)
        if status in EVENTS_BY_FINAL_STATUS:
            apply_event(leg.participant, EVENTS_BY_FINAL_STATUS[status])
        elif status is LegStatus.ANSWERED:
            meter_leg(leg)
            if leg.cutoff_code is not None:
                apply_event(leg.participant, ParticipantEvent.HANG_UP)
            elif not leg.participant.is_joined:
                apply_event(leg.participant, ParticipantEvent.ANSWER)


def fail_silent_users(call: Call, audio_loss_times: Mapping[UUID, datetime]) -> None:
    """A lost network stops a user's audio long before their socket times out."""
    for participant in call.live_participants:
        lost_at = audio_loss_times.get(participant.id)
        if lost_at is None or get_current_time() - lost_at < RECONNECT_TIMEOUT:
            continue
        for leg in call.live_phone_legs:
            if leg.payer_id == participant.user_id and leg.participant.answered_at:
                leg.confirmed_at = max(lost_at, leg.participant.answered_at)
        apply_event(participant, ParticipantEvent.FAIL)
