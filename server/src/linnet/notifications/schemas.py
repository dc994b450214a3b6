from typing import Literal

from pydantic import Field

from linnet.notifications.models import NotificationCategory
from linnet.schemas import Schema


class PushRegistrationRequest(Schema):
    platform: Literal["ios", "android"]
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    disabled_categories: list[NotificationCategory] = Field(
        max_length=len(NotificationCategory)
    )
    shows_previews: bool


class PushStatusResponse(Schema):
    is_available: bool = Field(description="Whether the server can reach a closed app.")


class PushNotification(Schema):
    """One item of a request to PUSH_WEBHOOK_URL."""

    platform: str
    token: str
    category: NotificationCategory
    path: str
    title: str
    body: str
