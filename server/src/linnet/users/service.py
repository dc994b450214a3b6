from uuid import UUID

from psycopg2.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.media.access import attach_avatar
from linnet.users.account_revision import increment_account_revision
from linnet.users.handles import generate_handle
from linnet.users.models import Language, User
from linnet.users.pins import generate_unique_pin
from linnet.users.queries import lock_requester
from linnet.users.schemas import UpdateUserRequest


def create_user(*, phone: str, language: Language) -> User:
    handle = generate_handle()
    user = User(
        phone=phone,
        display_name=handle,
        handle=handle,
        pin=generate_unique_pin(),
        language=language,
    )
    db.session.add(user)
    db.session.flush()
    return user


def update_user(user_id: UUID, changes: UpdateUserRequest) -> User:
    # The lock keeps a concurrent location update from outliving an opt-out.
    user = lock_requester(user_id)
    if changes.display_name is not None:
        user.display_name = changes.display_name
        user.is_profile_complete = True
    if changes.language is not None:
        user.language = changes.language
    if changes.nearby_visible is not None:
        user.nearby_visible = changes.nearby_visible
    if not user.nearby_visible:
        user.last_location = user.location_at = None
    if changes.findable_by_phone is not None:
        user.findable_by_phone = changes.findable_by_phone
    if "avatar_key" in changes.model_fields_set:
        user.avatar_key = attach_avatar(changes.avatar_key, user_id=user_id)
    if changes.handle is not None:
        _set_handle(user, changes.handle)
    increment_account_revision([user_id])
    return user


def regenerate_pin(user_id: UUID) -> User:
    user = lock_requester(user_id)
    user.pin = generate_unique_pin()
    increment_account_revision([user_id])
    return user


def _set_handle(user: User, handle: str) -> None:
    user.handle = handle
    try:
        db.session.flush()
    except IntegrityError as error:
        if isinstance(error.orig, UniqueViolation):
            raise ApiError(
                ErrorCode.HANDLE_TAKEN, f"handle={handle} is in use"
            ) from error
        raise
