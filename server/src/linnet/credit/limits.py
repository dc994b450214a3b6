"""What a user may still spend. A check holds only while the user's row is locked."""

from datetime import timedelta
from uuid import UUID

from linnet.clock import get_current_time
from linnet.config import get_settings
from linnet.credit import queries
from linnet.errors import ApiError, ErrorCode

DAILY_LIMIT_WINDOW = timedelta(hours=24)


def get_available_cents(user_id: UUID) -> int:
    return max(
        0, queries.get_balance_cents(user_id) - queries.get_reserved_cents(user_id)
    )


def get_remaining_daily_cents(user_id: UUID) -> int | None:
    """Returns None when spending has no daily limit."""
    limit_cents = get_settings().daily_spending_limit_cents
    if limit_cents is None:
        return None
    spent_cents = queries.get_spent_cents(
        user_id, get_current_time() - DAILY_LIMIT_WINDOW
    )
    return max(0, limit_cents - spent_cents - queries.get_reserved_cents(user_id))


def count_remaining_free_minutes(user_id: UUID) -> int | None:
    """Returns None when free calls have no daily limit."""
    minute_limit = get_settings().daily_free_minute_limit
    if minute_limit is None:
        return None
    start_time = get_current_time() - DAILY_LIMIT_WINDOW
    return max(0, minute_limit - queries.count_free_minutes(user_id, start_time))


def require_spendable_cents(user_id: UUID, cost_cents: int) -> None:
    available_cents = get_available_cents(user_id)
    if cost_cents > available_cents:
        raise ApiError(
            ErrorCode.INSUFFICIENT_CREDIT,
            f"cost_cents={cost_cents} exceeds available_cents={available_cents}",
        )
    remaining_cents = get_remaining_daily_cents(user_id)
    if remaining_cents is not None and cost_cents > remaining_cents:
        raise ApiError(
            ErrorCode.DAILY_SPENDING_LIMIT_REACHED,
            f"cost_cents={cost_cents} exceeds remaining_cents={remaining_cents}",
        )


def require_free_minutes(user_id: UUID, minute_count: int) -> None:
    remaining_count = count_remaining_free_minutes(user_id)
    if remaining_count is not None and minute_count > remaining_count:
        raise ApiError(
            ErrorCode.DAILY_FREE_LIMIT_REACHED,
            f"minute_count={minute_count} exceeds remaining_count={remaining_count}",
        )
