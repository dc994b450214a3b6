import statistics
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select

from linnet.credit.models import (
    SECONDS_PER_MINUTE,
    LedgerEntry,
    LedgerReason,
    Reservation,
)
from linnet.extensions import db
from linnet.pagination import order_newest_first

USUAL_PHONE_SAMPLE_SIZE = 50


def get_balance_cents(user_id: UUID) -> int:
    return _query_sum(LedgerEntry.amount_cents, LedgerEntry.user_id == user_id)


def get_reserved_cents(user_id: UUID) -> int:
    return _query_sum(
        Reservation.rate_cents * Reservation.minute_count,
        Reservation.user_id == user_id,
    )


def get_spent_cents(user_id: UUID, start_time: datetime) -> int:
    """Returns the charges after `start_time`, minus the refunds of charges."""
    return -_query_sum(
        LedgerEntry.amount_cents,
        LedgerEntry.user_id == user_id,
        LedgerEntry.created_at > start_time,
        LedgerEntry.rate_cents.is_not(None),
    )


def count_free_minutes(user_id: UUID, start_time: datetime) -> int:
    """Counts the started minutes of free calls after `start_time`, and reserved ones."""
    used_minute_count = _query_sum(
        func.ceil(LedgerEntry.duration_seconds / SECONDS_PER_MINUTE),
        LedgerEntry.user_id == user_id,
        LedgerEntry.created_at > start_time,
        LedgerEntry.reason == LedgerReason.CALL,
        LedgerEntry.rate_cents == 0,
    )
    return used_minute_count + _query_sum(
        Reservation.minute_count,
        Reservation.user_id == user_id,
        Reservation.rate_cents == 0,
    )


def find_entry(reason: LedgerReason, ref_id: str) -> LedgerEntry | None:
    return db.session.scalar(
        select(LedgerEntry).filter_by(reason=reason, ref_id=ref_id)
    )


def find_usual_phone(user_id: UUID) -> str | None:
    """Returns the most frequent destination of the user's latest entries."""
    phones = db.session.scalars(
        select(LedgerEntry.phone)
        .where(LedgerEntry.user_id == user_id, LedgerEntry.phone.is_not(None))
        .order_by(LedgerEntry.created_at.desc())
        .limit(USUAL_PHONE_SAMPLE_SIZE)
    ).all()
    return statistics.mode(phones) if phones else None


def list_entries(
    user_id: UUID, *, before_entry_id: UUID | None, limit: int
) -> Sequence[LedgerEntry]:
    statement = select(LedgerEntry).where(LedgerEntry.user_id == user_id)
    return db.session.scalars(
        order_newest_first(
            statement, LedgerEntry.created_at, LedgerEntry.id, before_entry_id
        ).limit(limit)
    ).all()


def _query_sum(
    expression: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> int:
    return int(db.session.scalar(select(func.sum(expression)).where(*conditions)) or 0)
