from unittest.mock import Mock

import pytest

from linnet.app import MAX_REQUEST_SIZE_BYTES
from linnet.extensions import get_redis
from tests.factories.users import create_client, create_user


@pytest.mark.parametrize(
    "body",
    ["", "{", "[]", "null", b"\xff", pytest.param("[" * 100_000, id="nested")],
)
def test_body_that_is_not_a_json_object_is_an_invalid_request(body):
    client = create_client(create_user())

    response = client.patch("/me", data=body, content_type="application/json")

    assert response.json["error"]["code"] == "invalid_request"


def test_form_sent_to_a_json_route_is_an_invalid_request(anonymous_client):
    response = anonymous_client.post("/auth/code", data={"phone": "+12025550100"})

    assert response.json["error"]["code"] == "invalid_request"


def test_oversized_body_is_refused_with_the_limit(anonymous_client):
    body = {"phone": "1" * MAX_REQUEST_SIZE_BYTES}

    response = anonymous_client.post("/auth/code", json=body)

    assert response.json["error"]["code"] == "payload_too_large"
    assert response.json["error"]["maxSizeBytes"] == MAX_REQUEST_SIZE_BYTES


def test_validation_error_names_the_field_without_its_value(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"phone": 12025550100})

    assert response.json["error"]["message"] == "phone: Input should be a valid string"


def test_unknown_path_has_a_coded_error(anonymous_client):
    assert anonymous_client.get("/unknown").json["error"]["code"] == "not_found"


def test_unhandled_exception_is_reported_without_details(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_redis(), "ping", Mock(side_effect=RuntimeError("secret")))

    response = anonymous_client.get("/health")

    assert response.json["error"]["code"] == "internal_error"
    assert "secret" not in response.text
