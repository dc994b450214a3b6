from linnet.friends.service import add_friend
from linnet.transactions import commit_transaction
from tests.factories.users import create_client


def create_friend_request(sender, recipient):
    add_friend(user_id=sender.id, friend_id=recipient.id)
    commit_transaction()


def create_friendship(user, friend):
    create_friend_request(user, friend)
    create_friend_request(friend, user)


def get_relationships(user, other_user):
    """Returns how each of the two users sees the other."""
    return (
        create_client(user).get(f"/users/{other_user.id}").json["relationship"],
        create_client(other_user).get(f"/users/{user.id}").json["relationship"],
    )
