from collections.abc import Callable, Collection
from enum import StrEnum, auto
from typing import Protocol
from uuid import UUID

from linnet.calls.signals import CandidateSignal


class CarrierError(Exception):
    """The gateway is unreachable, refused a request, or has lost a leg."""


class LegStatus(StrEnum):
    RINGING = auto()
    ANSWERED = auto()
    BUSY = auto()
    UNANSWERED = auto()
    HUNG_UP = auto()
    FAILED = auto()


class BridgeSession(Protocol):
    """An audio room that mixes users and phone legs. Methods raise CarrierError."""

    def dial_number(
        self, participant_id: UUID, *, phone: str, caller_phone: str
    ) -> None: ...

    def get_leg_status(self, participant_id: UUID) -> LegStatus:
        """ANSWERED confirms that the leg is connected at the time of this call."""

    def send_tone(self, participant_id: UUID, digit: str) -> None: ...

    def connect_user(self, participant_id: UUID, offer_sdp: str) -> str:
        """Replaces any earlier connection of the participant. Returns the answer SDP."""

    def add_candidate(
        self, participant_id: UUID, candidate: CandidateSignal
    ) -> None: ...

    def has_lost_audio(self, participant_id: UUID) -> bool:
        """Returns whether a user's audio had stopped at the last `get_leg_status`."""

    def retain_participants(self, participant_ids: Collection[UUID]) -> None:
        """Disconnects every other user, and hangs up every other leg."""

    def dump_state(self) -> str:
        """Returns what another process needs to resume this session."""

    def close(self) -> None:
        """Hangs up every leg and destroys the room."""


class CarrierGateway(Protocol):
    def open_session(
        self, bridge_id: UUID, state: str | None, on_change: Callable[[], None]
    ) -> BridgeSession:
        """Creates a session, or resumes one from `state`.

        `on_change` is called, on any thread, when a leg's status may have changed.
        """
