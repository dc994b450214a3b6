"""The text of the demo conversations."""

from dataclasses import dataclass, field
from datetime import timedelta

from linnet.messages.models import MessageKind


@dataclass(frozen=True)
class Transcript:
    last_message_age: timedelta
    # Pairs of sender handle and body, oldest first.
    messages: list[tuple[str, str]]
    unread_count: int = 0
    # The index of the quoted message, by the index of its reply.
    quoted_indexes: dict[int, int] = field(default_factory=dict)
    # The kind of each message that has media, by its index. Its body is the caption.
    media_kinds: dict[int, MessageKind] = field(default_factory=dict)
    # Triples of message index, handle and emoji.
    reactions: list[tuple[int, str, str]] = field(default_factory=list)


def _build_running_log(run_count: int) -> list[tuple[str, str]]:
    """Returns enough messages to fill several pages of history."""
    replies = ["Nice pace", "Same here, legs are done", "Rest day for me", "💪", "Wow"]
    messages = []
    for index in range(run_count):
        distance_km = 4 + index * 7 % 9
        messages.append(("mateo", f"Run {index + 1}: {distance_km} km"))
        messages.append(("sam", replies[index % len(replies)]))
    return messages


PRIVATE_TRANSCRIPTS = [
    Transcript(
        timedelta(minutes=1),
        [
            ("sam", "Are you still doing the ridge walk today?"),
            ("ana", "Left at five. I had the whole trail to myself"),
            ("ana", "Well, me and about forty goats"),
            ("sam", "Five! On a day off!"),
            ("sam", "How are the new boots?"),
            (
                "ana",
                "Not a single blister. I take back everything I said about the price",
            ),
            ("ana", "Made it to the top!"),
            ("sam", "That view. Call tonight?"),
            ("ana", ""),
            ("sam", ""),
            ("sam", "Eight works for me"),
        ],
        quoted_indexes={7: 6},
        media_kinds={
            6: MessageKind.IMAGE,
            8: MessageKind.VOICE,
            9: MessageKind.STICKER,
        },
        reactions=[(2, "sam", "😂"), (6, "sam", "😍")],
    ),
    Transcript(
        timedelta(minutes=25),
        [
            ("sam", "Hi Robin! Ana says you never miss a message"),
            ("robin", "It's true. Write or call any time and I'll answer 👋"),
        ],
    ),
    Transcript(
        timedelta(hours=1, minutes=43),
        [
            ("sam", "Did the bookshelf turn up?"),
            ("kenji", "It did, in 64 pieces"),
            ("sam", "Shout if you need a hand"),
            ("kenji", "Finished! Only three screws left over"),
            ("kenji", "Could I borrow your drill on Sunday?"),
        ],
        unread_count=2,
    ),
    Transcript(
        timedelta(days=1, hours=2),
        [
            ("leila", "Tickets are booked. The 10:15 from platform 4"),
            ("sam", "Perfect. How do I say “see you tomorrow” to your mum?"),
            ("leila", "فردا می‌بینمتون!"),
            ("leila", "She will love that you tried"),
            ("sam", "See you at the station"),
        ],
    ),
    Transcript(
        timedelta(days=3, hours=1),
        [
            ("sam", "How much lemongrass goes in the rendang?"),
            ("dewi", "Three stalks, bruised. And don't rush it, it needs four hours"),
            ("sam", "Four?! Guests arrive at seven"),
            ("dewi", "So how did it turn out? 😄"),
        ],
        unread_count=1,
    ),
    Transcript(
        timedelta(days=7, hours=4),
        [
            ("omar", "I think I left my keys in your car"),
            ("sam", "Found them under the seat. I'll drop them off after work"),
            ("omar", "شكراً جزيلاً يا صديقي!"),
            ("sam", "Any time"),
            ("omar", "Thanks again!"),
        ],
    ),
    Transcript(
        timedelta(days=8, hours=6),
        [
            ("chloe", "I got the job!!"),
            ("sam", "🎉🎉🎉"),
            ("sam", "I knew you would. When do you start?"),
            ("chloe", "Next month. Dinner is on me"),
        ],
    ),
    Transcript(
        timedelta(days=12),
        [
            ("mateo", "Going through my training log. Ready?"),
            *_build_running_log(74),
            ("mateo", "That settles it, I'm signing up for the half marathon"),
        ],
    ),
    Transcript(
        timedelta(hours=5),
        [
            ("ana", "Any ideas for Sam's birthday?"),
            ("kenji", "A second drill, so I can keep the first one"),
        ],
        unread_count=1,
    ),
]
