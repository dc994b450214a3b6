from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4, uuid5

from dev.demo_data.landscapes import DAWN, DUSK, NOON, Palette, draw_landscape
from dev.demo_data.users import ID_NAMESPACE
from linnet.channels.engagement import follow_channel, like_post
from linnet.channels.models import Channel, ChannelSlug, Post
from linnet.channels.search import build_search_text
from linnet.channels.trending import refresh_trending_scores
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.media.models import MediaKind
from linnet.media.service import create_media
from linnet.slugs import transliterate_to_slug
from linnet.users.models import User

# Posts that are newer than this are unread.
UNREAD_AGE = timedelta(hours=6)


@dataclass(frozen=True)
class DemoPost:
    age_hours: float
    like_count: int
    body: str
    palette: Palette | None = None


@dataclass(frozen=True)
class DemoChannel:
    name: str
    description: str
    owner_handle: str
    follower_handles: str
    # Newest first.
    posts: list[DemoPost]


DEMO_CHANNELS = [
    DemoChannel(
        "Trail Notes",
        "Day walks you can reach by train, with honest notes on mud, goats and cake.",
        "ana",
        "sam kenji leila dewi omar chloe mateo minjun linh priya robin",
        [
            DemoPost(
                0.2,
                9,
                "The ridge path is open again. Start before seven and you get this all to yourself.",
                DAWN,
            ),
            DemoPost(
                4,
                4,
                "The footbridge at Mill Lane is closed until Friday. The detour adds ten minutes.",
            ),
            DemoPost(
                30,
                7,
                "Valley loop: 11 km, two stiles, one very good bakery at the end.",
                NOON,
            ),
        ],
    ),
    DemoChannel(
        "Night Market",
        "Who is cooking tonight, and what to queue for.",
        "dewi",
        "ana kenji linh minjun priya mateo omar sam",
        [
            DemoPost(
                1,
                6,
                "Forty stalls tonight, and the dumpling cart is back by the east gate.",
                DUSK,
            ),
            DemoPost(
                3, 2, "Bring cash. The card reader at the satay stall has retired."
            ),
            DemoPost(5, 3, "We open at six today 🏮"),
        ],
    ),
    DemoChannel(
        "Home Cook",
        "Weeknight food from a very small kitchen.",
        "sam",
        "ana leila chloe omar robin",
        [
            DemoPost(
                26,
                4,
                "Jollof for four\n\nBlend 4 tomatoes, 2 red peppers and an onion. Fry until it darkens, add 2 cups of rice and 3 of stock, then cover and leave it alone for 30 minutes.",
            )
        ],
    ),
    DemoChannel(
        "ديوان",
        "بيت من الشعر كل صباح.",
        "omar",
        "leila priya sam",
        [
            DemoPost(
                9,
                2,
                "على قدر أهل العزم تأتي العزائم\nوتأتي على قدر الكرام المكارم\n\nالمتنبي",
            )
        ],
    ),
    DemoChannel(
        "City Desk",
        "Roadworks, trains and what is on this weekend.",
        "chloe",
        "mateo kenji ana sam",
        [
            DemoPost(
                50, 1, "The library stays open until ten on Thursdays from next week."
            )
        ],
    ),
    DemoChannel(
        "Orbit Weekly",
        "What to look for in the night sky. No telescope needed.",
        "kenji",
        "ana leila dewi omar chloe mateo minjun linh priya robin",
        [
            DemoPost(
                7,
                8,
                "Clear skies tonight. The bright point that does not twinkle is Jupiter, and steady binoculars will show its four largest moons.",
            )
        ],
    ),
    DemoChannel(
        "Learn Portuguese",
        "One useful phrase a day.",
        "ana",
        "kenji leila dewi omar chloe mateo minjun linh priya",
        [
            DemoPost(
                11,
                5,
                "“Pois é” means yes, I know, what a shame, or I have stopped listening. Tone is everything.",
            )
        ],
    ),
]


def create_demo_channels(users: dict[str, User]) -> None:
    for demo_channel in DEMO_CHANNELS:
        _create_demo_channel(demo_channel, users)
    refresh_trending_scores()


def _create_demo_channel(demo_channel: DemoChannel, users: dict[str, User]) -> None:
    slug = transliterate_to_slug(demo_channel.name)
    channel = Channel(
        id=uuid5(ID_NAMESPACE, slug),
        owner_id=users[demo_channel.owner_handle].id,
        name=demo_channel.name,
        slug=slug,
        description=demo_channel.description,
        search_text=build_search_text(demo_channel.name, slug),
        last_activity_at=get_current_time() - UNREAD_AGE,
    )
    db.session.add(channel)
    db.session.flush()
    db.session.add(ChannelSlug(slug=slug, channel_id=channel.id))
    followers = [users[handle] for handle in demo_channel.follower_handles.split()]

    for follower in followers:
        follow_channel(user_id=follower.id, channel_id=channel.id)
    for demo_post in reversed(demo_channel.posts):
        post = _create_backdated_post(channel, demo_post)
        for follower in followers[: demo_post.like_count]:
            like_post(user_id=follower.id, post_id=post.id)


def _create_backdated_post(channel: Channel, demo_post: DemoPost) -> Post:
    post = Post(
        id=uuid4(),
        channel_id=channel.id,
        body=demo_post.body,
        created_at=get_current_time() - timedelta(hours=demo_post.age_hours),
    )
    if demo_post.palette is not None:
        post.media = create_media(
            draw_landscape(demo_post.palette),
            kind=MediaKind.IMAGE,
            uploader_id=channel.owner_id,
        )
    channel.last_activity_at = post.created_at
    db.session.add(post)
    return post
