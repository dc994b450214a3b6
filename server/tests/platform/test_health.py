from unittest.mock import Mock

from redis import RedisError

from linnet.extensions import get_redis


def test_health_is_ok_when_both_data_stores_respond(anonymous_client):
    assert anonymous_client.get("/health").status_code == 200


def test_health_is_unavailable_when_redis_fails(anonymous_client, monkeypatch):
    monkeypatch.setattr(get_redis(), "ping", Mock(side_effect=RedisError))

    response = anonymous_client.get("/health")

    assert response.status_code == 503
    assert response.json["error"]["code"] == "server_busy"
