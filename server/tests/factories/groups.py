from sqlalchemy.dialects.postgresql import insert

from linnet.conversations.models import Conversation
from linnet.extensions import db
from linnet.friends.models import Friendship, FriendshipStatus
from linnet.groups import membership, service
from linnet.transactions import commit_transaction
from tests.factories.messages import fetch_history
from tests.factories.users import create_user


def create_friends(user, friend_count):
    friends = [create_user() for _ in range(friend_count)]
    _insert_friendships(user, friends)
    return friends


def create_group(admin, members, title="Sunday lunch"):
    """Also makes `members` friends of `admin`. The system message has sequence 1."""
    _insert_friendships(admin, members)
    group_id = service.create_group(
        creator_id=admin.id, title=title, member_ids=[user.id for user in members]
    )
    commit_transaction()
    return db.session.get(Conversation, group_id)


def add_new_member(group, admin):
    [user] = create_friends(admin, 1)
    membership.add_members(
        conversation_id=group.id, admin_id=admin.id, user_ids=[user.id]
    )
    commit_transaction()
    return user


def list_event_types(group, user):
    """Returns the type of each message, oldest first. All must be system messages."""
    return [
        message["systemEvent"]["type"]
        for message in reversed(fetch_history(group, user))
    ]


def _insert_friendships(user, friends):
    """One statement, because create_friendship is too slow for a full group."""
    rows = [
        {
            "user_id": first.id,
            "friend_id": second.id,
            "status": FriendshipStatus.ACCEPTED,
        }
        for friend in friends
        for first, second in [(user, friend), (friend, user)]
    ]
    db.session.execute(insert(Friendship).on_conflict_do_nothing(), rows)
    db.session.commit()
