from threading import Timer

import pytest
from limits import parse

from linnet.errors import ApiError, ErrorCode
from linnet.extensions import limiter
from linnet.rate_limits import RateLimit, enforce_rate_limit

pytestmark = pytest.mark.usefixtures("rate_limits")

ONE_PER_MINUTE = RateLimit("one_per_minute", parse("1/minute"))


def test_use_past_the_limit_is_refused_with_a_retry_time():
    enforce_rate_limit(ONE_PER_MINUTE, "key")

    with pytest.raises(ApiError) as error:
        enforce_rate_limit(ONE_PER_MINUTE, "key")

    assert error.value.code == ErrorCode.RATE_LIMITED
    assert 1 <= error.value.retry_after_seconds <= 60


def occupy_redis_connections(duration_seconds):
    pool = limiter.storage.get_connection().connection_pool
    connections = [pool.get_connection() for _ in range(pool.max_connections)]

    def release_connections():
        for connection in connections:
            pool.release(connection)

    Timer(duration_seconds, release_connections).start()


def test_limit_applies_while_every_redis_connection_is_in_use():
    enforce_rate_limit(ONE_PER_MINUTE, "key")
    occupy_redis_connections(duration_seconds=0.1)

    with pytest.raises(ApiError) as error:
        enforce_rate_limit(ONE_PER_MINUTE, "key")

    assert error.value.code == ErrorCode.RATE_LIMITED
