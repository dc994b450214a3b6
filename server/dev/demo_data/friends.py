from linnet.friends.service import add_friend
from linnet.users.models import User

FRIEND_HANDLES = {
    "sam": ["ana", "kenji", "leila", "dewi", "omar", "chloe", "mateo", "robin"],
    "ana": ["kenji", "leila", "mateo", "minjun", "priya", "robin"],
    "kenji": ["leila", "omar", "minjun", "linh", "robin"],
    "minh": ["ana", "kenji", "leila", "dewi"],
    "sofia": ["omar", "chloe", "mateo"],
    "jiwoo": ["kenji", "chloe"],
}
# Pairs of sender and recipient.
FRIEND_REQUEST_HANDLES = [("minjun", "sam"), ("linh", "sam"), ("sam", "priya")]


def create_demo_friendships(users: dict[str, User]) -> None:
    for handle, friend_handles in FRIEND_HANDLES.items():
        for friend_handle in friend_handles:
            add_friend(user_id=users[handle].id, friend_id=users[friend_handle].id)
            add_friend(user_id=users[friend_handle].id, friend_id=users[handle].id)
    for sender, recipient in FRIEND_REQUEST_HANDLES:
        add_friend(user_id=users[sender].id, friend_id=users[recipient].id)
