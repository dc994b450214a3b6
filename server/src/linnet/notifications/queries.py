from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from linnet.auth.device_sessions import build_validity_condition
from linnet.auth.models import DeviceSession
from linnet.extensions import db
from linnet.notifications.models import NotificationCategory, PushRegistration
from linnet.users.models import IS_ACTIVE_USER, Language, User


@dataclass(frozen=True)
class PushDevice:
    device_session_id: UUID
    platform: str
    token: str
    shows_previews: bool
    user_id: UUID
    language: Language


def list_push_devices(
    user_ids: Collection[UUID], category: NotificationCategory
) -> list[PushDevice]:
    """Lists the signed-in devices of `user_ids` on which `category` is enabled."""
    rows = db.session.execute(
        select(
            PushRegistration.device_session_id,
            PushRegistration.platform,
            PushRegistration.token,
            PushRegistration.shows_previews,
            DeviceSession.user_id,
            User.language,
        )
        .join_from(PushRegistration, DeviceSession)
        .join(User, User.id == DeviceSession.user_id)
        .where(
            DeviceSession.user_id.in_(user_ids),
            build_validity_condition(),
            IS_ACTIVE_USER,
            ~PushRegistration.disabled_categories.contains([category.value]),
        )
    )
    return [PushDevice(**row) for row in rows.mappings()]
