from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

from linnet.calls.models import Call, CallKind, Participant
from linnet.calls.state_machine import ParticipantState
from linnet.clock import get_current_time
from linnet.extensions import db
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
