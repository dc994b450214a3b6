"""Every rate limit, by name. Routes and socket events share the counters in Redis."""

import math
import time
from dataclasses import dataclass

import structlog
from limits import RateLimitItem, parse
from redis import RedisError

from linnet.config import get_settings
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import limiter

logger = structlog.get_logger()


@dataclass(frozen=True)
class RateLimit:
    name: str
    rate: RateLimitItem


REQUESTS_PER_USER = RateLimit("requests_per_user", parse("1200/minute"))
EVENTS_PER_USER = RateLimit("events_per_user", parse("1200/minute"))
CONNECTIONS_PER_USER = RateLimit("connections_per_user", parse("120/minute"))
CODES_PER_PHONE = RateLimit("codes_per_phone", parse("5/hour"))
CODES_PER_ADDRESS = RateLimit("codes_per_address", parse("30/hour"))
CODE_ATTEMPTS_PER_ADDRESS = RateLimit("code_attempts_per_address", parse("100/hour"))
PIN_LOOKUPS_PER_USER = RateLimit("pin_lookups_per_user", parse("60/hour"))
VOICE_PREVIEWS_PER_USER = RateLimit("voice_previews_per_user", parse("20/minute"))
HANDLE_LOOKUPS_PER_USER = RateLimit("handle_lookups_per_user", parse("600/hour"))
LOCATION_UPDATES_PER_USER = RateLimit("location_updates_per_user", parse("300/hour"))
FRIEND_REQUESTS_PER_USER = RateLimit("friend_requests_per_user", parse("200/hour"))
CONVERSATIONS_PER_USER = RateLimit("conversations_per_user", parse("100/hour"))
# Separate from EVENTS_PER_USER, because other users' messages cause receipts.
RECEIPTS_PER_USER = RateLimit("receipts_per_user", parse("3000/minute"))
TYPING_EVENTS_PER_USER = RateLimit("typing_events_per_user", parse("120/minute"))
REPORTS_PER_USER = RateLimit("reports_per_user", parse("30/hour"))
CONSOLE_SIGN_INS_PER_EMAIL = RateLimit(
    "console_sign_ins_per_email", parse("5/10 minutes")
)
CONSOLE_SIGN_INS_PER_ADDRESS = RateLimit(
    "console_sign_ins_per_address", parse("20/10 minutes")
)
CALL_INVITATIONS_PER_USER = RateLimit("call_invitations_per_user", parse("20/minute"))
SLUG_CLAIMS_PER_USER = RateLimit("slug_claims_per_user", parse("10/day"))
POSTS_PER_USER = RateLimit("posts_per_user", parse("30/minute"))
FOLLOWS_PER_USER = RateLimit("follows_per_user", parse("300/day"))
CHANNEL_SEARCHES_PER_USER = RateLimit("channel_searches_per_user", parse("120/minute"))
PUBLIC_PAGES_PER_ADDRESS = RateLimit("public_pages_per_address", parse("600/minute"))
PURCHASES_PER_USER = RateLimit("purchases_per_user", parse("60/hour"))
SMS_PER_USER = RateLimit("sms_per_user", parse("100/hour"))
CONTACT_PHONES_PER_USER = RateLimit("contact_phones_per_user", parse("20000/day"))
UPLOADED_MEGABYTES_PER_USER = RateLimit("uploaded_megabytes", parse("3000/hour"))


def enforce_rate_limit(limit: RateLimit, key: object, *, cost: int = 1) -> None:
    """Counts `cost` uses by `key` and raises rate_limited when `limit` is exceeded."""
    if not get_settings().rate_limits_enabled:
        return
    try:
        if limiter.limiter.hit(limit.rate, limit.name, str(key), cost=cost):
            return
        window = limiter.limiter.get_window_stats(limit.rate, limit.name, str(key))
    except RedisError:
        # Messaging must outlive a Redis outage. The sign-in lockout and the
        # spending caps are in PostgreSQL and still apply.
        logger.warning("rate_limit_not_checked", limit_name=limit.name)
        return
    raise ApiError(
        ErrorCode.RATE_LIMITED,
        f"{limit.name} exceeds {limit.rate}",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
