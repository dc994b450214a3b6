from uuid import UUID

from anyascii import anyascii
from sqlalchemy import select

from linnet.blocks.queries import build_block_condition
from linnet.channels.models import Channel
from linnet.channels.queries import load_channels
from linnet.channels.schemas import ChannelResponse
from linnet.schemas import Page

MAX_RESULT_COUNT = 30


def normalize_search_text(text: str) -> str:
    """Transliterates to ASCII, which the trigram index covers in every database locale."""
    return anyascii(text).lower()


def build_search_text(name: str, slug: str) -> str:
    return normalize_search_text(f"{name}\n{slug}")


def search_channels(viewer_id: UUID, text: str) -> Page[ChannelResponse]:
    """Matches any part of a name or slug. An exact slug ranks above larger channels."""
    search_text = normalize_search_text(text)
    if not search_text:
        return Page[ChannelResponse](items=[])
    statement = (
        select(Channel)
        .where(
            Channel.search_text.contains(search_text, autoescape=True),
            ~build_block_condition(viewer_id, Channel.owner_id),
        )
        .order_by(
            Channel.slug != search_text, Channel.follower_count.desc(), Channel.id
        )
        .limit(MAX_RESULT_COUNT)
    )
    return Page[ChannelResponse](items=load_channels(statement, viewer_id))
