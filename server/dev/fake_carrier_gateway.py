"""A carrier without audio. A leg's status depends only on its number and its age."""

from collections.abc import Callable, Collection
from datetime import datetime
from uuid import UUID

from pydantic import BaseModel

from linnet.calls.pstn.gateway import CarrierError, LegStatus
from linnet.calls.signals import CandidateSignal
from linnet.clock import get_current_time

RING_SECONDS = 4
BUSY_PHONE = "+61491570006"
UNANSWERED_PHONE = "+61491570313"
FAILING_PHONE = "+61491570737"
HANG_UP_PHONE = "+61491570110"
HANG_UP_AFTER_SECONDS = 15

# Every other number answers.
STATUSES_AFTER_RINGING = {
    BUSY_PHONE: LegStatus.BUSY,
    UNANSWERED_PHONE: LegStatus.RINGING,
    FAILING_PHONE: LegStatus.FAILED,
}


class FakeLeg(BaseModel):
    phone: str
    caller_phone: str
    dialed_at: datetime
    tones: str = ""


class FakeBridgeSession(BaseModel):
    legs: dict[UUID, FakeLeg] = {}

    def dial_number(
        self, participant_id: UUID, *, phone: str, caller_phone: str
    ) -> None:
        self.legs[participant_id] = FakeLeg(
            phone=phone, caller_phone=caller_phone, dialed_at=get_current_time()
        )

    def get_leg_status(self, participant_id: UUID) -> LegStatus:
        leg = self.legs.get(participant_id)
        if leg is None:
            raise CarrierError(f"participant_id={participant_id} was not dialed")
        age_seconds = (get_current_time() - leg.dialed_at).total_seconds()
        if age_seconds < RING_SECONDS:
            return LegStatus.RINGING
        if (
            leg.phone == HANG_UP_PHONE
            and age_seconds >= RING_SECONDS + HANG_UP_AFTER_SECONDS
        ):
            return LegStatus.HUNG_UP
        return STATUSES_AFTER_RINGING.get(leg.phone, LegStatus.ANSWERED)

    def send_tone(self, participant_id: UUID, digit: str) -> None:
        self.legs[participant_id].tones += digit

    def connect_user(self, participant_id: UUID, offer_sdp: str) -> str:
        return offer_sdp

    def add_candidate(self, participant_id: UUID, candidate: CandidateSignal) -> None:
        pass

    def has_lost_audio(self, participant_id: UUID) -> bool:
        return False

    def retain_participants(self, participant_ids: Collection[UUID]) -> None:
        for participant_id in self.legs.keys() - participant_ids:
            del self.legs[participant_id]

    def dump_state(self) -> str:
        return self.model_dump_json()

    def close(self) -> None:
        self.legs.clear()


class FakeCarrierGateway:
    def open_session(
        self, bridge_id: UUID, state: str | None, on_change: Callable[[], None]
    ) -> FakeBridgeSession:
        return FakeBridgeSession.model_validate_json(state or "{}")
