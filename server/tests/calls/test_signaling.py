from linnet.calls.signals import MAX_SDP_LENGTH
from tests.factories.calls import CallClient, create_active_call

OFFER = {"type": "offer", "sdp": "v=0"}


def get_participant_id(client, call_id):
    return client.get_call(call_id)["ownParticipant"]["id"]


def send_signal(sender, recipient, call_id, signal=OFFER):
    peer_id = get_participant_id(recipient, call_id)
    return sender.socket.emit(
        "call:signal", {"callId": call_id, "peerId": peer_id, "signal": signal}
    )


def test_signal_reaches_only_the_device_that_answered(caller, callee):
    second_device = CallClient(callee.user)
    call_id = create_active_call(caller, callee)

    send_signal(caller, callee, call_id)

    assert callee.socket.list_events("call:signal") == [
        {
            "callId": call_id,
            "peerId": get_participant_id(caller, call_id),
            "signal": OFFER,
        }
    ]
    assert second_device.socket.list_events("call:signal") == []


def test_non_participant_cannot_signal(caller, callee, third_party):
    call_id = create_active_call(caller, callee)

    response = send_signal(third_party, callee, call_id)

    assert response["error"]["code"] == "not_found"
    assert callee.socket.list_events("call:signal") == []


def test_ringing_invitee_receives_no_signal(caller, callee, third_party):
    call_id = create_active_call(caller, callee)
    caller.invite(third_party, call_id)

    assert send_signal(caller, third_party, call_id)["error"]["code"] == "not_found"


def test_participant_who_left_cannot_signal(caller, callee, third_party):
    call_id = create_active_call(caller, callee, third_party)
    third_party.end(call_id)

    assert send_signal(third_party, caller, call_id)["error"]["code"] == "call_ended"


def test_oversized_description_is_rejected(caller, callee):
    call_id = create_active_call(caller, callee)
    signal = {"type": "offer", "sdp": "x" * (MAX_SDP_LENGTH + 1)}

    response = send_signal(caller, callee, call_id, signal)

    assert response["error"]["code"] == "invalid_request"
