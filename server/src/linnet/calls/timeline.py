from collections.abc import Collection

from linnet.calls.models import Call, CallKind, Participant
from linnet.calls.state_machine import ParticipantState
from linnet.messages.call_entries import add_call_entry
from linnet.messages.schemas import CallEntry, CallOutcome


def record_call_entry(
    call: Call, previous_participants: Collection[Participant]
) -> None:
    """Adds the call to the conversation of its first two users, when either leaves it."""
    caller, callee = call.participants[:2]
    were_live = caller in previous_participants and callee in previous_participants
    if callee.user_id is None or not were_live or (caller.is_live and callee.is_live):
        return
    add_call_entry(
        caller_id=call.caller_id,
        callee_id=callee.user_id,
        call=CallEntry(
            is_video=call.kind is CallKind.APP_VIDEO,
            outcome=_get_outcome(callee),
            duration_seconds=callee.duration_seconds or 0,
        ),
    )


def _get_outcome(callee: Participant) -> CallOutcome:
    if callee.answered_at is not None:
        return CallOutcome.ANSWERED
    if callee.state is ParticipantState.DECLINED:
        return CallOutcome.DECLINED
    return CallOutcome.MISSED
