from linnet.calls.models import Participant, PhoneLeg
from linnet.calls.pstn import metering
from linnet.calls.schemas import CallResponse, ParticipantResponse, PhoneLegResponse
from linnet.calls.state_machine import get_call_state
from linnet.gateways import get_gateways
from linnet.users.schemas import PublicUser


def serialize_call(viewer: Participant) -> CallResponse:
    call = viewer.call
    peers = _list_visible_peers(viewer)
    responses = {
        participant: _serialize_participant(participant, viewer)
        for participant in call.participants
        if participant in (viewer, *peers)
    }
    return CallResponse(
        id=call.id,
        kind=call.kind,
        room_name=str(call.id),
        caller_id=call.caller_id,
        participants=[
            _format_address(response)
            for participant, response in responses.items()
            if _is_remaining(participant, viewer)
        ],
        state=get_call_state(
            viewer.state,
            is_held=viewer.is_held,
            peer_hold_flags=[peer.is_held for peer in viewer.joined_peers],
        ),
        started_at=viewer.started_at,
        answered_at=viewer.answered_at,
        ended_at=viewer.ended_at,
        duration_seconds=_get_duration_seconds(viewer, peers),
        cost_cents=sum(
            item.phone_leg.cost_cents for item in responses.values() if item.phone_leg
        ),
        revision=call.revision,
        own_participant=responses[viewer],
        peers=[responses[peer] for peer in peers],
        device_session_id=viewer.device_session_id,
        bridge_id=call.bridge_id if viewer.is_live else None,
        ice_configuration=(
            get_gateways().relay.create_ice_configuration(viewer.user_id)
            if viewer.is_live and viewer.user_id and viewer.device_session_id
            else None
        ),
    )


def _serialize_participant(
    participant: Participant, viewer: Participant
) -> ParticipantResponse:
    leg = participant.phone_leg
    return ParticipantResponse(
        id=participant.id,
        position=participant.position,
        user=PublicUser.model_validate(participant.user) if participant.user else None,
        phone_leg=_serialize_leg(leg)
        if leg and leg.payer_id == viewer.user_id
        else None,
        state=participant.state,
        is_held=participant.is_held,
        is_muted=participant.is_muted,
        is_camera_on=participant.is_camera_on,
        is_reconnecting=participant.is_reconnecting,
    )


def _serialize_leg(leg: PhoneLeg) -> PhoneLegResponse:
    return PhoneLegResponse(
        phone=leg.phone,
        line_type=leg.line_type,
        per_minute_cents=leg.rate_cents,
        cost_cents=metering.get_cost_cents(leg),
        duration_seconds=metering.get_duration_seconds(leg),
        max_duration_seconds=(
            metering.get_max_duration_seconds(leg) if leg.participant.is_live else None
        ),
        cutoff_code=leg.cutoff_code,
    )


def _format_address(participant: ParticipantResponse) -> str:
    """Returns the user id or the number; for a hidden number, the participant id."""
    if participant.phone_leg:
        return participant.phone_leg.phone
    return str(participant.user.id if participant.user else participant.id)


def _list_visible_peers(viewer: Participant) -> list[Participant]:
    """Returns the participants that overlapped with the viewer, one for each user."""
    peers_by_id = {
        peer.user_id or peer.id: peer
        for peer in viewer.call.participants
        if peer.user_id != viewer.user_id
        and (peer.ended_at is None or peer.ended_at >= viewer.started_at)
        and (viewer.ended_at is None or viewer.ended_at >= peer.started_at)
    }
    return list(peers_by_id.values())


def _is_remaining(participant: Participant, viewer: Participant) -> bool:
    """Returns whether `participant` is in the call now, or was when the viewer left."""
    return participant.ended_at is None or (
        viewer.ended_at is not None and participant.ended_at >= viewer.ended_at
    )


def _get_duration_seconds(viewer: Participant, peers: list[Participant]) -> int | None:
    """An ended call to one number shows the time that was charged."""
    if not viewer.is_live and len(peers) == 1 and peers[0].phone_leg:
        return metering.get_duration_seconds(peers[0].phone_leg)
    return viewer.duration_seconds
