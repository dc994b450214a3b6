"""Credit for phone calls. Each minute is reserved before it starts."""

import math
from uuid import UUID

from linnet.credit import limits
from linnet.credit.ledger import append_entry
from linnet.credit.models import (
    SECONDS_PER_MINUTE,
    LedgerEntry,
    LedgerReason,
    Reservation,
)
from linnet.credit.queries import find_entry
from linnet.extensions import db
from linnet.users.queries import lock_users


def compute_call_cost_cents(duration_seconds: int, rate_cents: int) -> int:
    return math.ceil(duration_seconds / SECONDS_PER_MINUTE) * rate_cents


def open_reservation(
    *, participant_id: UUID, user_id: UUID, phone: str, rate_cents: int
) -> None:
    """Reserves the first minute. `rate_cents` is zero for a free destination."""
    lock_users([user_id])
    _require_minutes(user_id, rate_cents, minute_count=1)
    db.session.add(
        Reservation(
            participant_id=participant_id,
            user_id=user_id,
            phone=phone,
            rate_cents=rate_cents,
            minute_count=1,
        )
    )


def extend_reservation(participant_id: UUID, minute_count: int) -> None:
    """Raises the total to `minute_count`. An ApiError leaves it unchanged."""
    reservation = _lock_reservation(participant_id)
    if reservation is None:
        raise LookupError(f"participant_id={participant_id} has no reservation")
    added_minute_count = minute_count - reservation.minute_count
    if added_minute_count > 0:
        _require_minutes(
            reservation.user_id, reservation.rate_cents, added_minute_count
        )
        reservation.minute_count = minute_count


def settle_reservation(participant_id: UUID, duration_seconds: float) -> int:
    """Charges each started minute, at most the reserved ones, and returns cost_cents.

    A repeated call writes nothing and returns the same cost.
    """
    ref_id = f"participant:{participant_id}"
    reservation = _lock_reservation(participant_id)
    if reservation is None:
        entry = find_entry(LedgerReason.CALL, ref_id)
        return -entry.amount_cents if entry else 0

    billed_seconds = min(
        max(0, math.ceil(duration_seconds)),
        SECONDS_PER_MINUTE * reservation.minute_count,
    )
    cost_cents = compute_call_cost_cents(billed_seconds, reservation.rate_cents)
    db.session.delete(reservation)
    if billed_seconds > 0:
        append_entry(
            LedgerEntry(
                user_id=reservation.user_id,
                amount_cents=-cost_cents,
                reason=LedgerReason.CALL,
                ref_id=ref_id,
                phone=reservation.phone,
                rate_cents=reservation.rate_cents,
                duration_seconds=billed_seconds,
            )
        )
    return cost_cents


def count_reservable_minutes(user_id: UUID, rate_cents: int) -> int | None:
    """Counts the minutes available beyond the reserved ones. None means no limit."""
    if rate_cents == 0:
        return limits.count_remaining_free_minutes(user_id)
    spendable_cents = limits.get_available_cents(user_id)
    remaining_daily_cents = limits.get_remaining_daily_cents(user_id)
    if remaining_daily_cents is not None:
        spendable_cents = min(spendable_cents, remaining_daily_cents)
    return spendable_cents // rate_cents


def _find_reservation(participant_id: UUID) -> Reservation | None:
    return db.session.get(Reservation, participant_id, populate_existing=True)


def _lock_reservation(participant_id: UUID) -> Reservation | None:
    """Locks the payer, then reads again because the lock holder may have changed it."""
    reservation = _find_reservation(participant_id)
    if reservation is None:
        return None
    lock_users([reservation.user_id])
    return _find_reservation(participant_id)


def _require_minutes(user_id: UUID, rate_cents: int, minute_count: int) -> None:
    if rate_cents == 0:
        limits.require_free_minutes(user_id, minute_count)
    else:
        limits.require_spendable_cents(user_id, rate_cents * minute_count)
