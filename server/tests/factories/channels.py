from itertools import count
from uuid import uuid4

from linnet.channels import engagement, posting, service
from linnet.channels.schemas import CreateChannelRequest, CreatePostRequest
from linnet.transactions import commit_transaction
from tests.factories.users import create_user

_channel_numbers = count(1)


def create_channel(owner=None, **fields):
    number = next(_channel_numbers)
    defaults = {"name": f"Channel {number}", "slug": f"channel_{number}"}
    channel = service.create_channel(
        (owner or create_user()).id, CreateChannelRequest(**defaults | fields)
    )
    commit_transaction()
    return channel


def create_post(channel, body="Hello", **fields):
    post = posting.create_post(
        user_id=channel.owner_id,
        channel_id=channel.id,
        request=CreatePostRequest(id=uuid4(), body=body, **fields),
    )
    commit_transaction()
    return post


def create_follow(user, channel):
    engagement.follow_channel(user_id=user.id, channel_id=channel.id)
    commit_transaction()


def create_follower(channel):
    user = create_user()
    create_follow(user, channel)
    return user


def create_like(user, post):
    engagement.like_post(user_id=user.id, post_id=post.id)
    commit_transaction()
