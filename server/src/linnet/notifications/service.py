from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from linnet.extensions import db
from linnet.notifications.models import PushRegistration
from linnet.notifications.schemas import PushRegistrationRequest


def register_push_token(
    device_session_id: UUID, request: PushRegistrationRequest
) -> None:
    # A session that was ended offline is still valid, but no longer owns the device.
    db.session.execute(delete(PushRegistration).filter_by(token=request.token))
    columns = request.model_dump(mode="json", by_alias=False)
    db.session.execute(
        insert(PushRegistration)
        .values(device_session_id=device_session_id, **columns)
        .on_conflict_do_update(index_elements=["device_session_id"], set_=columns)
    )
