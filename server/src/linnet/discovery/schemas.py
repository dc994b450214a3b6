from uuid import UUID

from pydantic import ConfigDict, Field

from linnet.contacts.schemas import MAX_CONTACT_COUNT
from linnet.schemas import Schema
from linnet.users.schemas import PublicUser


class LocationUpdate(Schema):
    # Refuses coordinates, which must never be sent.
    model_config = ConfigDict(extra="forbid")

    geohash: str = Field(pattern=r"^[0-9b-hjkmnp-z]{5}$")


class NearbyUser(Schema):
    """`distanceKm` is between cell centers, and zero only for the viewer's own cell."""

    user: PublicUser
    geohash: str
    distance_km: int


class RecommendationsRequest(Schema):
    """`contactUserIds` are the users that POST /contacts/matches returned."""

    contact_user_ids: list[UUID] = Field(default=[], max_length=MAX_CONTACT_COUNT)


class Recommendation(Schema):
    user: PublicUser
    mutual_friend_count: int
    is_contact: bool
