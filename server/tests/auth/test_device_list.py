from tests.factories.auth import sign_in_with_code
from tests.factories.users import (
    connect_socket,
    create_client,
    create_token,
    create_user,
)


def list_sessions(client):
    return client.get("/auth/sessions").json["items"]


def test_device_is_listed_with_the_names_from_sign_in():
    user = create_user()
    names = {"deviceName": "Pixel 9", "systemName": "Android 16"}
    sign_in_with_code(user.phone, **names)

    _, other_session = list_sessions(create_client(user))

    assert names.items() <= other_session.items()


def test_current_device_is_listed_first():
    user = create_user()
    client = create_client(user)
    create_token(user)
    create_token(create_user())

    assert [session["isCurrent"] for session in list_sessions(client)] == [True, False]


def test_revoked_device_is_disconnected_refused_and_unlisted():
    user = create_user()
    client, other_token = create_client(user), create_token(user)
    other_socket = connect_socket(user, token=other_token)
    current_session, other_session = list_sessions(client)

    client.delete(f"/auth/sessions/{other_session['id']}")

    assert not other_socket.is_connected
    assert create_client(user, token=other_token).get("/me").status_code == 401
    assert list_sessions(client) == [current_session]


def test_another_user_cannot_revoke_a_device():
    client = create_client(create_user())
    [session] = list_sessions(client)

    response = create_client(create_user()).delete(f"/auth/sessions/{session['id']}")

    assert response.json["error"]["code"] == "not_found"
    assert list_sessions(client) == [session]
