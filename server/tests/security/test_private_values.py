"""No response about another user and no log line has a phone number, PIN, code or token."""

import io
import logging
import re
from unittest.mock import Mock

import pytest
from sqlalchemy import select

from dev.demo_data import load_demo_data
from linnet.extensions import db
from linnet.gateways import get_gateways
from linnet.logs import create_log_formatter
from linnet.openapi import build_openapi_document
from linnet.sms.gateway import SmsGatewayError
from linnet.users import service
from linnet.users.models import User
from tests.factories.auth import request_code, verify_code
from tests.factories.users import connect_socket, create_client, create_user

PHONE = "+12025550142"


@pytest.fixture
def log_output(caplog):
    """Collects what the production formatter writes at the most verbose level."""
    caplog.set_level(logging.DEBUG)
    handler = logging.StreamHandler(io.StringIO())
    handler.setFormatter(create_log_formatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


def fetch_readable_resources(app, client, path_values):
    """Requests every GET route whose parameters are all in `path_values`."""
    return [
        client.get(
            re.sub(r"<(?:\w+:)?(\w+)>", lambda match: path_values[match[1]], rule.rule)
        )
        for rule in app.url_map.iter_rules()
        if "GET" in rule.methods and rule.arguments <= path_values.keys()
    ]


def test_no_response_has_the_phone_or_pin_of_another_user(app):
    load_demo_data()
    users = {user.handle: user for user in db.session.scalars(select(User))}
    client = create_client(users.pop("sam"))
    private_values = [
        value for user in users.values() for value in (user.phone, user.pin)
    ]
    conversations = client.get("/conversations").json["items"]
    path_values = {
        "user_id": str(users["ana"].id),
        "handle": "ana",
        "pin": users["ana"].pin,
        "conversation_id": next(
            item["id"] for item in conversations if item["type"] == "group"
        ),
        "call_id": client.get("/calls").json["items"][0]["id"],
        "channel_id": client.get("/channels").json["items"][0]["id"],
    }

    responses = fetch_readable_resources(app, client, path_values)
    responses.append(
        client.post("/contacts/matches", json={"phones": [users["ana"].phone]})
    )
    responses.append(client.post("/recommendations", json={}))

    text = "".join(response.text for response in responses)
    assert "Ana Ribeiro" in text
    assert [value for value in private_values if value in text] == []


def test_only_the_users_own_record_has_a_pin_field():
    schemas = build_openapi_document()["components"]["schemas"]

    assert [
        name
        for name, schema in schemas.items()
        if "pin" in schema.get("properties", {})
    ] == ["CurrentUser"]
    assert [
        name for name, schema in schemas.items() if "/CurrentUser'" in str(schema)
    ] == ["VerifyCodeResponse"]


def test_sign_in_logs_no_private_value(log_output):
    code = request_code(PHONE)
    session = verify_code(code, PHONE).json
    connect_socket(None, token=session["token"])

    private_values = [PHONE[1:], f" {code}", session["token"], session["user"]["pin"]]
    assert [value for value in private_values if value in log_output.getvalue()] == []


def test_failed_sms_task_logs_neither_phone_nor_text(
    anonymous_client, log_output, monkeypatch
):
    send_segment = Mock(side_effect=SmsGatewayError(f"Rejected {PHONE}"))
    monkeypatch.setattr(get_gateways().sms, "send_segment", send_segment)

    anonymous_client.post("/auth/code", json={"phone": PHONE})

    assert "Rejected" in log_output.getvalue()
    assert PHONE[1:] not in log_output.getvalue()
    assert send_segment.call_args.args[0].text not in log_output.getvalue()


@pytest.mark.parametrize(
    "new_pin", ["TAKEN234", None], ids=["duplicate_key", "failing_row"]
)
def test_database_error_is_logged_without_row_values(log_output, monkeypatch, new_pin):
    create_user(pin="TAKEN234")
    client = create_client(create_user(phone=PHONE))
    monkeypatch.setattr(service, "generate_unique_pin", lambda: new_pin)

    client.post("/me/pin")

    assert "violates" in log_output.getvalue()
    assert not re.search(f"TAKEN234|{PHONE[1:]}", log_output.getvalue())
