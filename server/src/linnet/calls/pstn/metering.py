"""Reserves and charges credit for phone legs. The payer's user row must be locked."""

import math
from datetime import timedelta

from linnet.calls.models import PhoneLeg
from linnet.clock import get_current_time
from linnet.credit import reservations
from linnet.credit.models import SECONDS_PER_MINUTE
from linnet.errors import ApiError

# How long before a minute starts it is reserved.
RESERVATION_LEAD_SECONDS = 3
# The controller confirms a leg every second. An older confirmation means an outage.
MAX_CONFIRMATION_AGE = timedelta(seconds=3)


def get_duration_seconds(leg: PhoneLeg) -> int | None:
    """Returns the running time of a live leg, and the charged time of an ended one."""
    answered_at = leg.participant.answered_at
    if answered_at is None or leg.confirmed_at is None:
        return None
    end = get_current_time() if leg.participant.is_live else leg.confirmed_at
    return min(
        math.ceil((end - answered_at).total_seconds()), _get_reserved_seconds(leg)
    )


def get_cost_cents(leg: PhoneLeg) -> int:
    return reservations.compute_call_cost_cents(
        get_duration_seconds(leg) or 0, leg.rate_cents
    )


def get_max_duration_seconds(leg: PhoneLeg) -> int | None:
    """Returns the duration at which the leg will be cut off, or None without a limit."""
    minute_count = reservations.count_reservable_minutes(leg.payer_id, leg.rate_cents)
    if minute_count is None:
        return None
    return _get_reserved_seconds(leg) + minute_count * SECONDS_PER_MINUTE


def meter_leg(leg: PhoneLeg) -> None:
    """Confirms that `leg` is connected now. Sets `cutoff_code` once it is unpaid."""
    leg.confirmed_at = get_current_time()
    answered_at = leg.participant.answered_at or leg.confirmed_at
    elapsed_seconds = (leg.confirmed_at - answered_at).total_seconds()
    try:
        while elapsed_seconds + RESERVATION_LEAD_SECONDS >= _get_reserved_seconds(leg):
            reservations.extend_reservation(
                leg.participant_id, leg.reserved_minute_count + 1
            )
            leg.reserved_minute_count += 1
    except ApiError as error:
        if elapsed_seconds >= _get_reserved_seconds(leg):
            leg.cutoff_code = error.code


def confirm_hang_up(leg: PhoneLeg) -> None:
    """Charges up to a user's hang-up, unless the controller has stopped confirming."""
    now = get_current_time()
    if leg.confirmed_at is not None and now - leg.confirmed_at <= MAX_CONFIRMATION_AGE:
        leg.confirmed_at = now


def settle_leg(leg: PhoneLeg) -> None:
    reservations.settle_reservation(leg.participant_id, get_duration_seconds(leg) or 0)


def _get_reserved_seconds(leg: PhoneLeg) -> int:
    return leg.reserved_minute_count * SECONDS_PER_MINUTE
