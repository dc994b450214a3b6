from linnet.calls.models import Participant
from linnet.calls.schemas import CallResponse, ParticipantResponse
from linnet.calls.state_machine import get_call_state
from linnet.clock import get_current_time
from linnet.gateways import get_gateways


def serialize_call(viewer: Participant) -> CallResponse:
    call = viewer.call
    peers = _list_visible_peers(viewer)
    return CallResponse(
        id=call.id,
        kind=call.kind,
        room_name=str(call.id),
        caller_id=call.caller_id,
        participants=[
            str(participant.user_id)
            for participant in call.participants
            if participant in (viewer, *peers) and _is_remaining(participant, viewer)
        ],
        state=get_call_state(
            viewer.state,
            is_held=viewer.is_held,
            peer_hold_flags=[peer.is_held for peer in viewer.joined_peers],
        ),
        started_at=viewer.started_at,
        answered_at=viewer.answered_at,
        ended_at=viewer.ended_at,
        duration_seconds=_get_duration_seconds(viewer),
        revision=call.revision,
        own_participant=ParticipantResponse.model_validate(viewer),
        peers=[ParticipantResponse.model_validate(peer) for peer in peers],
        device_session_id=viewer.device_session_id,
        ice_configuration=(
            get_gateways().relay.create_ice_configuration(viewer.user_id)
            if viewer.is_joined
            else None
        ),
    )


def _list_visible_peers(viewer: Participant) -> list[Participant]:
    """Returns each other user's newest participant that overlapped with the viewer."""
    peers_by_user_id = {
        peer.user_id: peer
        for peer in viewer.call.participants
        if peer.user_id != viewer.user_id
        and (peer.ended_at is None or peer.ended_at >= viewer.started_at)
        and (viewer.ended_at is None or viewer.ended_at >= peer.started_at)
    }
    return list(peers_by_user_id.values())


def _is_remaining(participant: Participant, viewer: Participant) -> bool:
    """Returns whether `participant` is in the call now, or was when the viewer left."""
    return participant.ended_at is None or (
        viewer.ended_at is not None and participant.ended_at >= viewer.ended_at
    )


def _get_duration_seconds(viewer: Participant) -> int | None:
    if viewer.answered_at is None:
        return None
    ended_at = viewer.ended_at or get_current_time()
    return int((ended_at - viewer.answered_at).total_seconds())
