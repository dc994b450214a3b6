import math
from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import select

from linnet.calls.models import Call, CallKind, Participant, PhoneLeg
from linnet.calls.state_machine import ParticipantState
from linnet.clock import get_current_time
from linnet.credit.models import LedgerEntry, LedgerReason
from linnet.extensions import db
from linnet.rates.quotes import quote_number
from linnet.users.models import User


class DemoCall(NamedTuple):
    # The caller's handle is first.
    handles: list[str]
    age_minutes: int
    # None for a call that nobody answered.
    duration_seconds: int | None = None
    kind: CallKind = CallKind.APP_VOICE


DEMO_CALLS = [
    DemoCall(["ana", "sam"], 29),
    DemoCall(["ana", "sam"], 54),
    DemoCall(["ana", "sam"], 56),
    DemoCall(["sam", "robin"], 99, 48),
    DemoCall(["sam", "kenji"], 1_400, 2_460, CallKind.APP_VIDEO),
    DemoCall(["leila", "sam"], 1_605, 372),
    DemoCall(["leila", "sam"], 1_620, 95),
    DemoCall(["sam", "omar"], 1_950),
    DemoCall(["sam", "ana", "kenji"], 4_300, 1_130),
    DemoCall(["dewi", "sam"], 5_900, 840, CallKind.APP_VIDEO),
]


def create_demo_calls(users: dict[str, User]) -> None:
    db.session.add_all(_build_call(demo_call, users) for demo_call in DEMO_CALLS)
    charges = db.session.scalars(
        select(LedgerEntry).where(LedgerEntry.reason == LedgerReason.CALL)
    )
    db.session.add_all([_build_phone_call(entry) for entry in charges.all()])


def _build_call(demo_call: DemoCall, users: dict[str, User]) -> Call:
    started_at = get_current_time() - timedelta(minutes=demo_call.age_minutes)
    is_answered = demo_call.duration_seconds is not None
    participants = [
        Participant(
            position=position,
            user_id=users[handle].id,
            state=ParticipantState.LEFT if is_answered else ParticipantState.UNANSWERED,
            started_at=started_at,
            answered_at=started_at if is_answered else None,
            ended_at=started_at + timedelta(seconds=demo_call.duration_seconds or 0),
        )
        for position, handle in enumerate(demo_call.handles)
    ]
    return Call(
        id=uuid4(),
        kind=demo_call.kind,
        caller_id=participants[0].user_id,
        participants=participants,
    )


def _build_phone_call(entry: LedgerEntry) -> Call:
    """Builds the call that a demo ledger entry paid for."""
    quote = quote_number(entry.phone or "")
    duration = timedelta(seconds=entry.duration_seconds or 0)
    columns = {
        "state": ParticipantState.LEFT,
        "started_at": entry.created_at - duration,
        "answered_at": entry.created_at - duration,
        "ended_at": entry.created_at,
    }
    leg = PhoneLeg(
        phone=quote.phone,
        line_type=quote.line_type,
        payer_id=entry.user_id,
        rate_cents=entry.rate_cents,
        reserved_minute_count=math.ceil(duration / timedelta(minutes=1)),
        confirmed_at=entry.created_at,
    )
    return Call(
        id=uuid4(),
        kind=CallKind.PSTN,
        caller_id=entry.user_id,
        participants=[
            Participant(position=0, user_id=entry.user_id, **columns),
            Participant(position=1, phone_leg=leg, **columns),
        ],
    )
