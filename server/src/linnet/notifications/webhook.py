"""Posts notifications to the operator's relay, which forwards them to APNs and FCM."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

import requests

from linnet.config import get_settings
from linnet.notifications.models import NotificationCategory
from linnet.notifications.queries import PushDevice, list_push_devices
from linnet.notifications.schemas import PushNotification
from linnet.notifications.texts import get_default_body
from linnet.presence.leases import list_connected_device_session_ids
from linnet.transactions import commit_transaction

MAX_PREVIEW_LENGTH = 140
REQUEST_TIMEOUT_SECONDS = 10


class PushWebhookError(Exception):
    pass


@dataclass(frozen=True)
class PushContent:
    category: NotificationCategory
    # The route of the app that a tap opens.
    path: str
    title: str
    preview: str | None = None


def send_push(
    content: PushContent,
    user_ids: Collection[UUID],
    *,
    unreached_user_ids: Collection[UUID] = (),
) -> None:
    """Notifies the disconnected devices of `user_ids`.

    The sockets of `unreached_user_ids` are known to deliver nothing, so they are ignored.
    """
    devices = list_push_devices(user_ids, content.category)
    commit_transaction()
    connected_ids = list_connected_device_session_ids(
        {device.user_id for device in devices}.difference(unreached_user_ids)
    )
    _post_notifications(
        [
            _build_notification(content, device)
            for device in devices
            if device.device_session_id not in connected_ids
        ]
    )


def _build_notification(content: PushContent, device: PushDevice) -> PushNotification:
    if content.preview and device.shows_previews:
        body = content.preview[:MAX_PREVIEW_LENGTH]
    else:
        body = get_default_body(content.category, device.language)
    return PushNotification(
        platform=device.platform,
        token=device.token,
        category=content.category,
        path=content.path,
        title=content.title,
        body=body,
    )


def _post_notifications(notifications: list[PushNotification]) -> None:
    url = get_settings().push_webhook_url
    if url is None or not notifications:
        return
    items = [notification.model_dump(mode="json") for notification in notifications]
    try:
        response = requests.post(
            url.get_secret_value(),
            json={"items": items},
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
    except requests.RequestException as error:
        # The cause is omitted, because its message quotes the URL and its credentials.
        raise PushWebhookError(f"Request failed with {type(error).__name__}") from None
    if not response.ok:
        raise PushWebhookError(f"Response has status_code={response.status_code}")
