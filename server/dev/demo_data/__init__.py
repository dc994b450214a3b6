"""Demo data of the dev server. Each feature has one module."""

from sqlalchemy import select

from dev.demo_data.calls import create_demo_calls
from dev.demo_data.channels import create_demo_channels
from dev.demo_data.conversations import create_demo_conversations
from dev.demo_data.credit import create_demo_credit
from dev.demo_data.friends import create_demo_friendships
from dev.demo_data.groups import create_demo_groups
from dev.demo_data.media import create_demo_media
from dev.demo_data.moderation import create_demo_moderation
from dev.demo_data.rates import create_demo_rates
from dev.demo_data.stickers import create_demo_sticker_packs
from dev.demo_data.users import create_demo_users
from linnet.extensions import db
from linnet.transactions import commit_transaction
from linnet.users.models import User


def load_demo_data() -> None:
    """Fills an empty database, and leaves one that has any user unchanged."""
    if db.session.scalar(select(User.id).limit(1)) is not None:
        return
    users = create_demo_users()
    create_demo_friendships(users)
    create_demo_sticker_packs()
    create_demo_conversations(users)
    create_demo_media(users)
    create_demo_groups(users)
    create_demo_rates()
    create_demo_credit(users)
    create_demo_channels(users)
    create_demo_calls(users)
    create_demo_moderation(users)
    commit_transaction()
