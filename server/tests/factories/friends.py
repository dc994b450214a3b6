from linnet.extensions import db
from linnet.friends.service import add_friend


def create_friend_request(sender, recipient):
    add_friend(user_id=sender.id, friend_id=recipient.id)
    db.session.commit()


def create_friendship(user, friend):
    create_friend_request(user, friend)
    create_friend_request(friend, user)
