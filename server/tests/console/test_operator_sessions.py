from datetime import timedelta

import pytest
import time_machine

from linnet.clock import get_current_time
from tests.commands import run_command
from tests.factories.moderation import (
    OPERATOR_PASSWORD,
    create_console_client,
    create_operator,
    submit_form,
    submit_sign_in,
)


def run_operator_command(*arguments, password=OPERATOR_PASSWORD):
    return run_command("operators", *arguments, stdin=f"{password}\n{password}\n")


def is_signed_in(client):
    return client.get("/console").status_code == 200


def test_operator_created_by_the_command_can_sign_in(anonymous_client):
    run_operator_command("create", "Ada@Example.com")

    submit_sign_in(anonymous_client, "ada@example.COM")

    assert is_signed_in(anonymous_client)


def test_short_password_is_refused():
    assert (
        run_operator_command("create", "ada@example.com", password="short").exit_code
        == 1
    )


@pytest.mark.parametrize(
    "fields",
    [
        {"password": "wrong"},
        {"email": "nobody@example.com"},
        {"email": "a\0@example.com"},
    ],
)
def test_wrong_credentials_get_one_message(anonymous_client, fields):
    response = submit_sign_in(
        anonymous_client, **{"email": create_operator().email} | fields
    )

    assert "The email or password is incorrect" in response.text
    assert not is_signed_in(anonymous_client)


def test_sign_in_requires_the_csrf_token(anonymous_client):
    anonymous_client.post(
        "/console/sign-in",
        data={"email": create_operator().email, "password": OPERATOR_PASSWORD},
    )

    assert not is_signed_in(anonymous_client)


@pytest.mark.usefixtures("rate_limits")
def test_sixth_attempt_is_refused_even_with_the_right_password(anonymous_client):
    email = create_operator().email
    for _ in range(5):
        submit_sign_in(anonymous_client, email, "wrong")

    assert submit_sign_in(anonymous_client, email).status_code == 429


def test_sign_out_invalidates_a_copied_cookie():
    client = create_console_client()
    cookie = client.get_cookie("session", path="/console")

    submit_form(client, "/console", "/console/sign-out")
    client.set_cookie("session", cookie.value, path="/console")

    assert not is_signed_in(client)


def test_idle_session_expires():
    client = create_console_client()

    with time_machine.travel(get_current_time() + timedelta(hours=9)):
        assert not is_signed_in(client)


@pytest.mark.parametrize("command", ["disable", "set-password"])
def test_command_ends_the_session_and_the_old_password(command):
    operator = create_operator()
    client = create_console_client(operator)

    run_operator_command(command, operator.email, password="another long password")

    assert not is_signed_in(client)
    assert submit_sign_in(client, operator.email).status_code == 401
