from pydantic import Field

from linnet.phone_numbers import PhoneInput
from linnet.schemas import Schema
from linnet.users.schemas import PublicUser

MAX_CONTACT_COUNT = 5000


class MatchContactsRequest(Schema):
    """A number that is not in E.164 format matches no user."""

    phones: list[PhoneInput] = Field(max_length=MAX_CONTACT_COUNT)


class ContactMatch(Schema):
    """`index` is the position of the user's number in the request."""

    index: int
    user: PublicUser
