from linnet.calls.models import Call, Participant
from linnet.calls.schemas import CallResponse, CallSignal
from linnet.calls.serialization import serialize_call
from linnet.realtime.publishing import declare_event, publish_event

CALL_INCOMING = declare_event("call:incoming", CallResponse)
CALL_STATE = declare_event("call:state", CallResponse)
CALL_SIGNAL = declare_event("call:signal", CallSignal)


def publish_call_change(call: Call, recipients: list[Participant]) -> None:
    """Increments the call's revision and sends each recipient its own view.

    Of two peers, the later one in position order sends the offer, so `recipients`
    must be in that order for the offer to arrive after the state that it follows.
    """
    call.revision += 1
    for recipient in recipients:
        publish_event(CALL_STATE, serialize_call(recipient), [recipient.user_id])
