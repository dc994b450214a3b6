from itertools import count

from flask import current_app

from linnet.auth.device_sessions import create_device_session
from linnet.extensions import db
from linnet.users.models import Language, User
from linnet.users.pins import generate_unique_pin
from tests.clients import SocketClient

_user_numbers = count(1)


def create_user(**columns):
    number = next(_user_numbers)
    defaults = {
        "phone": f"+1303{5_550_000 + number}",
        "display_name": f"User {number}",
        "handle": f"user_{number}",
        "pin": generate_unique_pin(),
        "language": Language.ENGLISH,
        "is_profile_complete": True,
    }
    user = User(**defaults | columns)
    db.session.add(user)
    db.session.commit()
    return user


def create_token(user):
    token = create_device_session(user.id)
    db.session.commit()
    return token


def create_client(user, *, token=None):
    """Returns a signed-in HTTP client, with a new device session by default."""
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token or create_token(user)}"
    return client


def connect_socket(user, *, token=None):
    """Returns a connected socket client, with a new device session by default."""
    return SocketClient({"token": token or create_token(user)})
