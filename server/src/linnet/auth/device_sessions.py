"""Device sessions. A token only names one; its row decides whether it is valid."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, update

from linnet.auth.models import DeviceSession
from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.realtime.publishing import disconnect_device_session

IDLE_TIMEOUT = timedelta(days=180)
# Keeps a burst of reconnections from writing one row for each socket.
ACTIVITY_WRITE_INTERVAL = timedelta(hours=1)


def create_device_session(user_id: UUID) -> str:
    """Returns the token of a new device session."""
    device_session = DeviceSession(user_id=user_id)
    db.session.add(device_session)
    db.session.flush()
    return create_access_token(str(device_session.id), expires_delta=False)


def authenticate_token(token: str, *, for_update: bool = False) -> DeviceSession:
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException):
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is missing or invalid") from None
    device_session = db.session.get(
        DeviceSession, UUID(claims["sub"]), with_for_update=for_update
    )
    if device_session is None or device_session.revoked_at is not None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The device session is revoked")
    if device_session.last_active_at + IDLE_TIMEOUT <= get_current_time():
        raise ApiError(ErrorCode.UNAUTHORIZED, "The device session has expired")
    return device_session


def record_activity(device_session: DeviceSession) -> None:
    if device_session.last_active_at + ACTIVITY_WRITE_INTERVAL <= get_current_time():
        device_session.last_active_at = get_current_time()


def revoke_device_session(device_session_id: UUID) -> None:
    _revoke_device_sessions(DeviceSession.id == device_session_id)


def revoke_idle_device_sessions() -> None:
    _revoke_device_sessions(
        DeviceSession.last_active_at <= get_current_time() - IDLE_TIMEOUT
    )


def _revoke_device_sessions(condition: ColumnElement[bool]) -> None:
    revoked_ids = db.session.scalars(
        update(DeviceSession)
        .where(condition, DeviceSession.revoked_at.is_(None))
        .values(revoked_at=get_current_time())
        .returning(DeviceSession.id)
    )
    for device_session_id in revoked_ids:
        disconnect_device_session(device_session_id)
