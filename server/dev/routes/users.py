"""Sessions without a sign-in code, for the test logins and the demo user."""

from uuid import UUID

from flask import Blueprint, Response, abort, jsonify
from sqlalchemy import select

from dev.demo_data.users import AUTOMATED_PROFILE, TEST_LOGIN_PROFILES
from linnet.auth.device_sessions import create_device_session
from linnet.extensions import db
from linnet.http import allow_anonymous
from linnet.transactions import commit_transaction
from linnet.users.models import User
from linnet.users.queries import find_user_by_phone
from linnet.users.schemas import CurrentUser

TEST_LOGIN_PHONES = [profile.phone for profile in TEST_LOGIN_PROFILES]
SELECT_TEST_LOGINS = select(User).where(User.phone.in_(TEST_LOGIN_PHONES))

blueprint = Blueprint("dev_users", __name__)


@blueprint.get("/dev/users")
@allow_anonymous
def list_test_logins() -> Response:
    users = sorted(
        db.session.scalars(SELECT_TEST_LOGINS),
        key=lambda user: TEST_LOGIN_PHONES.index(user.phone),
    )
    return jsonify(items=[_serialize_user(user) for user in users], nextCursor=None)


@blueprint.post("/dev/users/<uuid:user_id>/sessions")
@allow_anonymous
def create_test_login_session(user_id: UUID) -> Response:
    return _create_session(
        db.session.scalar(SELECT_TEST_LOGINS.where(User.id == user_id))
    )


@blueprint.post("/dev/demo-user/sessions")
@allow_anonymous
def create_demo_user_session() -> Response:
    return _create_session(find_user_by_phone(AUTOMATED_PROFILE.phone))


def _create_session(user: User | None) -> Response:
    if user is None:
        abort(404, "No such demo user; `python -m dev.prepare --reset` reloads them")
    token = create_device_session(user.id)
    commit_transaction()
    return jsonify(token=token, user=_serialize_user(user))


def _serialize_user(user: User) -> dict[str, object]:
    return CurrentUser.model_validate(user).model_dump(mode="json")
