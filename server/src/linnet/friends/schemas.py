from enum import StrEnum

from linnet.users.schemas import PublicUser


class Relationship(StrEnum):
    """How a user relates to the viewer. A block of the viewer is reported as `none`."""

    SELF = "self"
    NONE = "none"
    REQUEST_SENT = "request_sent"
    REQUEST_RECEIVED = "request_received"
    FRIEND = "friend"
    BLOCKED = "blocked"


class UserProfile(PublicUser):
    relationship: Relationship
    mutual_friend_count: int
