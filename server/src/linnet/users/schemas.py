from datetime import datetime
from typing import Annotated
from uuid import UUID

from linnet.schemas import Schema
from linnet.slugs import Slug
from linnet.text import VisibleText
from linnet.users.models import Language

DisplayName = Annotated[str, VisibleText(max_length=40, is_single_line=True)]


class PublicUser(Schema):
    """What any user may see of another. It must never include the phone or PIN."""

    id: UUID
    # Empty for a deleted account.
    display_name: str
    handle: str
    avatar_url: str | None


class CurrentUser(PublicUser):
    phone: str
    pin: str
    language: Language
    nearby_visible: bool
    findable_by_phone: bool
    is_profile_complete: bool
    created_at: datetime


class UpdateUserRequest(Schema):
    display_name: DisplayName | None = None
    handle: Slug | None = None
    # An explicit null removes the photo.
    avatar_key: UUID | None = None
    language: Language | None = None
    nearby_visible: bool | None = None
    findable_by_phone: bool | None = None


class HandleSuggestionQuery(Schema):
    display_name: DisplayName


class HandleSuggestion(Schema):
    handle: str


class HandleAvailabilityQuery(Schema):
    handle: Slug


class HandleAvailability(Schema):
    is_available: bool


class AccountChange(Schema):
    account_revision: int
