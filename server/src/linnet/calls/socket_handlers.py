from linnet.calls import service
from linnet.calls.deadlines import HEARTBEAT_INTERVAL, record_heartbeat
from linnet.calls.invitations import invite_callee
from linnet.calls.schemas import (
    CallEndRequest,
    CallHoldRequest,
    CallInviteRequest,
    CallMediaRequest,
    CallRequest,
    CallResponse,
    CallSignal,
    CallToneRequest,
)
from linnet.calls.serialization import serialize_call
from linnet.rate_limits import CALL_INVITATIONS_PER_USER
from linnet.realtime.connections import SocketConnection
from linnet.realtime.handlers import handle_event
from linnet.realtime.periodic_jobs import register_periodic_job

register_periodic_job(record_heartbeat, HEARTBEAT_INTERVAL)


@handle_event("call:invite", rate_limit=CALL_INVITATIONS_PER_USER)
def handle_call_invite(
    connection: SocketConnection, payload: CallInviteRequest
) -> CallResponse:
    return serialize_call(invite_callee(connection, payload))


@handle_event("call:answer")
def handle_call_answer(
    connection: SocketConnection, payload: CallRequest
) -> CallResponse:
    return serialize_call(service.answer_call(connection, payload.call_id))


@handle_event("call:end")
def handle_call_end(
    connection: SocketConnection, payload: CallEndRequest
) -> CallResponse:
    return serialize_call(
        service.end_call(connection, payload.call_id, has_failed=payload.has_failed)
    )


@handle_event("call:hold")
def handle_call_hold(
    connection: SocketConnection, payload: CallHoldRequest
) -> CallResponse:
    return serialize_call(
        service.hold_call(connection, payload.call_id, is_held=payload.is_held)
    )


@handle_event("call:media")
def handle_call_media(
    connection: SocketConnection, payload: CallMediaRequest
) -> CallResponse:
    return serialize_call(service.update_media_state(connection, payload))


@handle_event("call:signal")
def handle_call_signal(connection: SocketConnection, payload: CallSignal) -> None:
    service.relay_signal(connection, payload)


@handle_event("call:tone")
def handle_call_tone(connection: SocketConnection, payload: CallToneRequest) -> None:
    service.send_tone(connection, payload)
