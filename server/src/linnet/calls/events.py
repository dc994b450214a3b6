from collections.abc import Collection

from linnet.calls.models import Call, Participant
from linnet.calls.pstn.bridge_queue import notify_controller
from linnet.calls.schemas import CallResponse, CallSignal
from linnet.calls.serialization import serialize_call
from linnet.realtime.publishing import declare_event, publish_event

CALL_INCOMING = declare_event("call:incoming", CallResponse)
CALL_STATE = declare_event("call:state", CallResponse)
CALL_SIGNAL = declare_event("call:signal", CallSignal)


def publish_call_change(
    call: Call, ended_participants: Collection[Participant] = ()
) -> None:
    """Increments the revision and sends each live or just ended user their own view.

    Of two peers, the later one in position order sends the offer. Publishing in that
    order makes the offer arrive after the state that it follows.
    """
    call.revision += 1
    for participant in call.participants:
        if not (participant.is_live or participant in ended_participants):
            continue
        if participant.user_id is not None:
            publish_event(
                CALL_STATE, serialize_call(participant), [participant.user_id]
            )
        elif participant.phone_leg and participant.phone_leg.bridge_id:
            notify_controller(participant.phone_leg.bridge_id)
