"""Bridges calls to a SIP trunk through Janus.

Each user joins an AudioBridge room. A phone leg is two handles connected to each other,
one in the room and one of the SIP plugin, so no media passes through this process.
"""

import re
from collections.abc import Callable, Collection
from contextlib import ExitStack, suppress
from uuid import UUID

from pydantic import BaseModel, SecretStr

from linnet.calls.pstn.gateway import CarrierError, LegStatus
from linnet.calls.pstn.janus_client import JanusClient, Message, get_plugin_data
from linnet.calls.signals import CandidateSignal
from linnet.config import EnvironmentSettings

STATUSES_BY_SIP_CODE = {
    480: LegStatus.UNANSWERED,
    486: LegStatus.BUSY,
    600: LegStatus.BUSY,
    603: LegStatus.HUNG_UP,
}


class JanusSettings(EnvironmentSettings):
    janus_url: str
    janus_api_secret: SecretStr
    # The host, or host:port.
    sip_trunk_host: str
    # Unset for a trunk that authenticates by IP address.
    sip_trunk_username: str | None = None
    sip_trunk_password: SecretStr = SecretStr("")


class SipCall(BaseModel):
    handle_id: int
    status: LegStatus = LegStatus.RINGING


class SessionState(BaseModel):
    session_id: int | None = None
    room_handle_ids: dict[UUID, int] = {}
    sip_calls: dict[UUID, SipCall] = {}


def assign_static_pcmu_payload_type(sdp: str) -> str:
    """AudioBridge offers PCMU as payload type 111 but sends it as 0."""
    return re.sub(
        r"^(m=audio \S+ \S+ |a=(?:rtpmap|fmtp|rtcp-fb):)111\b",
        r"\g<1>0",
        sdp,
        flags=re.M,
    )


class JanusSession:
    def __init__(self, client: JanusClient, settings: JanusSettings, room: str) -> None:
        self._client = client
        self._settings = settings
        self._room = room
        self._state = SessionState()
        self._control_handle_id = 0
        # Not persisted: the event that clears an id can be lost in a restart.
        self._silent_handle_ids: set[int] = set()

    def create_room(self) -> None:
        self._client.create_session()
        self._control_handle_id = self._client.attach_plugin("audiobridge")
        self._send_room_request("create", sampling_rate=8000, is_private=True)

    def resume_room(self, state: SessionState) -> None:
        try:
            self._client.claim_session(state.session_id or 0)
            self._state = state
        except CarrierError:
            # Janus has hung up the legs. A new session can still destroy the room.
            self._client.create_session()
        self._control_handle_id = self._client.attach_plugin("audiobridge")

    def dial_number(
        self, participant_id: UUID, *, phone: str, caller_phone: str
    ) -> None:
        trunk_host = self._settings.sip_trunk_host
        caller_uri = f"sip:{caller_phone}@{trunk_host}"
        offer_sdp = self._join_room(
            participant_id, {"codec": "pcmu", "generate_offer": True}
        )
        handle_id = self._client.attach_plugin("sip")
        self._state.sip_calls[participant_id] = SipCall(handle_id=handle_id)
        self._client.send_message(
            handle_id, {"request": "register", "type": "guest", "username": caller_uri}
        )
        body: Message = {
            "request": "call",
            "uri": f"sip:{phone}@{trunk_host}",
            "headers": {"P-Asserted-Identity": f"<{caller_uri}>"},
        }
        if self._settings.sip_trunk_username:
            body["authuser"] = self._settings.sip_trunk_username
            body["secret"] = self._settings.sip_trunk_password.get_secret_value()
        offer = {"type": "offer", "sdp": assign_static_pcmu_payload_type(offer_sdp)}
        self._client.send_message(handle_id, body, jsep=offer)

    def get_leg_status(self, participant_id: UUID) -> LegStatus:
        sip_call = self._get_sip_call(participant_id)
        members = self._send_room_request("listparticipants")["participants"]
        while self._client.events:
            self._handle_event(self._client.events.popleft())
        # A hang-up while no controller was connected shows only as a missing member.
        member_id = str(self._state.room_handle_ids[participant_id])
        is_in_room = any(member["id"] == member_id for member in members)
        if sip_call.status is LegStatus.ANSWERED and not is_in_room:
            sip_call.status = LegStatus.HUNG_UP
        return sip_call.status

    def send_tone(self, participant_id: UUID, digit: str) -> None:
        # The room does not forward RTP telephone events, so tones travel as SIP INFO.
        self._client.send_message(
            self._get_sip_call(participant_id).handle_id,
            {"request": "dtmf_info", "digit": digit},
        )

    def connect_user(self, participant_id: UUID, offer_sdp: str) -> str:
        self._disconnect_participant(participant_id)
        return self._join_room(
            participant_id, {}, jsep={"type": "offer", "sdp": offer_sdp}
        )

    def add_candidate(self, participant_id: UUID, candidate: CandidateSignal) -> None:
        if handle_id := self._state.room_handle_ids.get(participant_id):
            self._client.send_request(
                "trickle",
                handle_id=handle_id,
                candidate=candidate.model_dump(exclude={"type"}, exclude_none=True),
            )

    def has_lost_audio(self, participant_id: UUID) -> bool:
        handle_id = self._state.room_handle_ids.get(participant_id)
        return handle_id in self._silent_handle_ids

    def retain_participants(self, participant_ids: Collection[UUID]) -> None:
        for participant_id in self._state.room_handle_ids.keys() - participant_ids:
            self._disconnect_participant(participant_id)

    def dump_state(self) -> str:
        self._state.session_id = self._client.session_id
        return self._state.model_dump_json()

    def close(self) -> None:
        # Each step runs even if an earlier one fails.
        with ExitStack() as stack:
            stack.callback(self._client.close)
            stack.callback(self._client.send_request, "destroy")
            stack.callback(self._send_room_request, "destroy")
            self.retain_participants([])

    def _get_sip_call(self, participant_id: UUID) -> SipCall:
        if participant_id not in self._state.sip_calls:
            raise CarrierError(f"participant_id={participant_id} has no SIP handle")
        return self._state.sip_calls[participant_id]

    def _join_room(
        self, participant_id: UUID, options: Message, **fields: object
    ) -> str:
        """Returns the SDP that Janus generated."""
        handle_id = self._client.attach_plugin("audiobridge")
        self._state.room_handle_ids[participant_id] = handle_id
        body = {"request": "join", "room": self._room, "id": str(handle_id), **options}
        reply = self._client.send_message(handle_id, body, **fields)
        if "jsep" not in reply:
            raise CarrierError(f"Janus sent no SDP for participant_id={participant_id}")
        return str(reply["jsep"]["sdp"])

    def _disconnect_participant(self, participant_id: UUID) -> None:
        if sip_call := self._state.sip_calls.pop(participant_id, None):
            if sip_call.status in (LegStatus.RINGING, LegStatus.ANSWERED):
                # Janus sends no reply if the call has just ended.
                with suppress(CarrierError):
                    self._client.send_message(sip_call.handle_id, {"request": "hangup"})
            self._client.send_request("detach", handle_id=sip_call.handle_id)
        if handle_id := self._state.room_handle_ids.pop(participant_id, None):
            self._client.send_request("detach", handle_id=handle_id)

    def _send_room_request(self, name: str, **options: object) -> Message:
        body = {"request": name, "room": self._room, **options}
        return get_plugin_data(self._client.send_message(self._control_handle_id, body))

    def _handle_event(self, event: Message) -> None:
        if event["janus"] == "event":
            self._handle_plugin_event(event)
        elif event.get("receiving"):
            self._silent_handle_ids.discard(event["sender"])
        else:
            self._silent_handle_ids.add(event["sender"])

    def _handle_plugin_event(self, event: Message) -> None:
        result = get_plugin_data(event).get("result")
        for participant_id, sip_call in self._state.sip_calls.items():
            if sip_call.handle_id != event["sender"] or result is None:
                continue
            # The answer comes with `progress` when the carrier plays early media.
            if "jsep" in event and event["jsep"]["type"] == "answer":
                self._client.send_message(
                    self._state.room_handle_ids[participant_id],
                    {"request": "configure"},
                    jsep=event["jsep"],
                )
            if result["event"] == "accepted":
                sip_call.status = LegStatus.ANSWERED
            elif result["event"] == "hangup" and sip_call.status is LegStatus.ANSWERED:
                sip_call.status = LegStatus.HUNG_UP
            elif result["event"] == "hangup":
                sip_call.status = STATUSES_BY_SIP_CODE.get(
                    result["code"], LegStatus.FAILED
                )


class JanusGateway:
    def __init__(self, settings: JanusSettings) -> None:
        self._settings = settings

    def open_session(
        self, bridge_id: UUID, state: str | None, on_change: Callable[[], None]
    ) -> JanusSession:
        api_secret = self._settings.janus_api_secret.get_secret_value()
        client = JanusClient(self._settings.janus_url, api_secret, on_change)
        session = JanusSession(client, self._settings, room=str(bridge_id))
        try:
            if state is None:
                session.create_room()
            else:
                session.resume_room(SessionState.model_validate_json(state))
        except CarrierError:
            client.close()
            raise
        return session
