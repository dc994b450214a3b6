"""Device sessions. A token only names one; its row decides whether it is valid."""

from datetime import datetime, timedelta
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, and_, bindparam, select, update

from linnet.auth.models import DeviceSession
from linnet.auth.schemas import DeviceSessionResponse
from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.prepared_queries import PreparedQuery
from linnet.realtime.publishing import disconnect_device_session
from linnet.users.models import IS_ACTIVE_USER, User

IDLE_TIMEOUT = timedelta(days=180)
MAX_LISTED_SESSION_COUNT = 100
MAX_CACHED_TOKEN_COUNT = 10_000
# Keeps a burst of reconnections from writing one row for each socket.
ACTIVITY_WRITE_INTERVAL = timedelta(hours=1)


def build_validity_condition() -> ColumnElement[bool]:
    # The callable runs at each execution, so a statement can be built in advance.
    idle_cutoff: ColumnElement[datetime] = bindparam(
        "idle_cutoff", callable_=lambda: get_current_time() - IDLE_TIMEOUT, unique=True
    )
    return and_(
        DeviceSession.revoked_at.is_(None), DeviceSession.last_active_at > idle_cutoff
    )


SELECT_SESSION = (
    select(
        DeviceSession.id,
        DeviceSession.user_id,
        DeviceSession.last_active_at,
        User.suspended_at,
    )
    .join_from(DeviceSession, User)
    .where(DeviceSession.id == bindparam("session_id"), build_validity_condition())
)
SESSION_QUERY = PreparedQuery("select_session", SELECT_SESSION)
LOCK_SESSION_QUERY = PreparedQuery(
    "lock_session", SELECT_SESSION.with_for_update(of=DeviceSession, key_share=True)
)


class AuthenticatedSession(NamedTuple):
    id: UUID
    user_id: UUID
    last_active_at: datetime


class AccountSuspendedError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(ErrorCode.ACCOUNT_SUSPENDED, f"user_id={user_id} is suspended")


def create_device_session(
    user_id: UUID, *, device_name: str | None = None, system_name: str | None = None
) -> str:
    """Returns the token of a new device session."""
    device_session = DeviceSession(
        user_id=user_id, device_name=device_name, system_name=system_name
    )
    db.session.add(device_session)
    db.session.flush()
    token: str = create_access_token(str(device_session.id), expires_delta=False)
    return token


def authenticate_token(token: str, *, for_update: bool = False) -> AuthenticatedSession:
    query = LOCK_SESSION_QUERY if for_update else SESSION_QUERY
    row = query.run_in_transaction({"session_id": _decode_session_id(token)}).first()
    if row is None:
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is revoked or expired")
    if row.suspended_at is not None:
        raise AccountSuspendedError(row.user_id)
    return AuthenticatedSession(row.id, row.user_id, row.last_active_at)


def filter_valid_device_session_ids(device_session_ids: set[UUID]) -> set[UUID]:
    statement = (
        select(DeviceSession.id)
        .join(User)
        .where(
            DeviceSession.id.in_(device_session_ids),
            build_validity_condition(),
            IS_ACTIVE_USER,
        )
    )
    return set(db.session.scalars(statement))


def record_activity(device_session: AuthenticatedSession) -> None:
    if device_session.last_active_at + ACTIVITY_WRITE_INTERVAL <= get_current_time():
        db.session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == device_session.id)
            .values(last_active_at=get_current_time())
        )


def revoke_device_session(device_session_id: UUID) -> None:
    db.session.get_one(DeviceSession, device_session_id).revoked_at = get_current_time()
    disconnect_device_session(device_session_id)


def disconnect_user(user_id: UUID) -> None:
    """Disconnects the user's sockets without revoking their device sessions."""
    statement = select(DeviceSession.id).where(
        DeviceSession.user_id == user_id, build_validity_condition()
    )
    for device_session_id in db.session.scalars(statement):
        disconnect_device_session(device_session_id)


def revoke_own_device_session(device_session_id: UUID, *, user_id: UUID) -> None:
    device_session = db.session.get(DeviceSession, device_session_id)
    if device_session is None or device_session.user_id != user_id:
        raise ApiError(
            ErrorCode.NOT_FOUND, f"device_session_id={device_session_id} was not found"
        )
    revoke_device_session(device_session_id)


def list_device_sessions(
    *, user_id: UUID, current_id: UUID
) -> list[DeviceSessionResponse]:
    """Returns the current session, then the most recently active ones."""
    is_current = (DeviceSession.id == current_id).label("is_current")
    rows = db.session.execute(
        select(DeviceSession.__table__, is_current)
        .where(DeviceSession.user_id == user_id, build_validity_condition())
        .order_by(is_current.desc(), DeviceSession.last_active_at.desc())
        .limit(MAX_LISTED_SESSION_COUNT)
    )
    return [DeviceSessionResponse.model_validate(row) for row in rows]


# A token has no expiry time, so its result never changes. Failures are not cached.
@lru_cache(maxsize=MAX_CACHED_TOKEN_COUNT)
def _decode_session_id(token: str) -> UUID:
    try:
        return UUID(decode_token(token)["sub"])
    except (PyJWTError, JWTExtendedException):
        raise ApiError(ErrorCode.UNAUTHORIZED, "token is missing or invalid") from None
