from linnet.auth.socket_handlers import disconnect_invalid_sockets
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.moderation.enforcement import suspend_user
from linnet.transactions import commit_transaction
from tests.commands import run_command
from tests.factories.auth import sign_in_with_code
from tests.factories.calls import CallClient, create_active_call
from tests.factories.users import connect_socket, create_client, create_user


def commit_suspension(user):
    suspend_user(user.id)
    commit_transaction()


def test_suspension_disconnects_sockets_and_refuses_new_ones():
    user = create_user()
    sockets = [connect_socket(user), connect_socket(user)]

    commit_suspension(user)

    assert not any(socket.is_connected for socket in [*sockets, connect_socket(user)])


def test_periodic_check_covers_a_lost_disconnection_event():
    user = create_user()
    socket = connect_socket(user)
    user.suspended_at = get_current_time()
    db.session.commit()

    disconnect_invalid_sockets()

    assert not socket.is_connected


def test_requests_explain_the_suspension():
    user = create_user()

    commit_suspension(user)

    response = create_client(user).get("/me")
    assert (response.status_code, response.json["error"]["code"]) == (
        403,
        "account_suspended",
    )


def test_suspended_user_cannot_sign_in():
    user = create_user(phone="+12025550142")
    commit_suspension(user)

    response = sign_in_with_code(user.phone)

    assert response.json["error"]["code"] == "account_suspended"


def test_suspension_ends_a_call_and_refuses_the_next():
    caller, callee = CallClient(), CallClient()
    call_id = create_active_call(caller, callee)

    commit_suspension(callee.user)

    assert caller.get_state(call_id) == "ended"
    assert caller.invite(callee)["error"]["code"] == "recipient_unavailable"


def test_suspended_user_is_not_discoverable():
    user, client = create_user(), create_client(create_user())

    commit_suspension(user)

    assert client.get(f"/users/by-pin/{user.pin}").status_code == 404
    assert (
        client.post("/contacts/matches", json={"phones": [user.phone]}).json["items"]
        == []
    )


def test_socket_that_outlives_a_suspension_stores_no_location():
    user = create_user(nearby_visible=True)
    socket = connect_socket(user)
    user.suspended_at = get_current_time()
    db.session.commit()

    socket.emit("presence:location", {"geohash": "gcpuv"})

    assert user.last_location is None


def test_existing_token_works_after_the_suspension_is_lifted():
    user = create_user()
    client = create_client(user)
    commit_suspension(user)

    run_command("users", "unsuspend", f"@{user.handle}")

    assert client.get("/me").status_code == 200
