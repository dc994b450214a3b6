from uuid import UUID

from linnet.schemas import Schema


class PresenceResponse(Schema):
    online_user_ids: list[UUID]


class PresenceChange(Schema):
    user_id: UUID
    is_online: bool
