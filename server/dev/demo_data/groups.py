from dataclasses import dataclass
from datetime import timedelta

import time_machine

from dev.demo_data.conversations import get_start_time, store_transcript
from dev.demo_data.transcripts import Transcript
from linnet.conversations.member_settings import update_settings
from linnet.conversations.schemas import UpdateSettingsRequest
from linnet.groups.service import create_group
from linnet.users.models import User


@dataclass(frozen=True)
class DemoGroup:
    """The transcript's senders are the members, and the first is the creator."""

    title: str
    transcript: Transcript
    is_muted: bool = False


DEMO_GROUPS = [
    DemoGroup(
        "Sunday lunch",
        Transcript(
            timedelta(minutes=9),
            [
                ("sam", "Lunch at mine this Sunday? One o'clock"),
                ("ana", "I'm in"),
                ("dewi", "Only if you make the rendang again"),
                ("sam", "Deal. Starting it at nine this time"),
                ("leila", "Can I bring my mum? She's here until Tuesday"),
                ("ana", "@sam do you have enough chairs?"),
                (
                    "dewi",
                    "This is the salad I meant: https://example.com/recipes/gado_gado",
                ),
                ("kenji", "I can bring dessert 🍰"),
            ],
            unread_count=4,
            quoted_indexes={3: 2},
            reactions=[
                (0, "ana", "👍"),
                (0, "kenji", "👍"),
                (3, "dewi", "😂"),
                (7, "leila", "❤️"),
            ],
        ),
    ),
    DemoGroup(
        "Five-a-side",
        Transcript(
            timedelta(days=2, hours=3),
            [
                ("kenji", "Pitch 3 is booked for Thursday at seven"),
                ("minjun", "I'll bring the bibs"),
                ("sam", "I can go in goal for the first half"),
                ("linh", "Running ten minutes late, start without me"),
                ("omar", "6–5! Same time next week ⚽"),
            ],
            reactions=[(4, "sam", "🎉"), (4, "linh", "🎉")],
        ),
        is_muted=True,
    ),
]


def create_demo_groups(users: dict[str, User]) -> None:
    for group in DEMO_GROUPS:
        creator_id, *member_ids = (
            users[handle].id for handle, _ in group.transcript.messages
        )
        with time_machine.travel(get_start_time(group.transcript)):
            group_id = create_group(
                creator_id=creator_id, title=group.title, member_ids=member_ids
            )
        store_transcript(group_id, users, group.transcript)
        update_settings(
            conversation_id=group_id,
            user_id=users["sam"].id,
            request=UpdateSettingsRequest(muted=group.is_muted),
        )
