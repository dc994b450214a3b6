"""The only module that writes ledger entries."""

from uuid import UUID

from sqlalchemy import update

from linnet.credit.limits import require_spendable_cents
from linnet.credit.models import LedgerEntry, LedgerReason
from linnet.credit.queries import find_entry, get_balance_cents
from linnet.credit.schemas import Balance
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.realtime.publishing import declare_event, publish_event
from linnet.users.account_revision import increment_account_revision
from linnet.users.queries import lock_users

BALANCE_UPDATE = declare_event("balance:update", Balance)


def append_entry(entry: LedgerEntry) -> None:
    """Appends `entry` without a balance check, unless its reason and ref_id exist."""
    lock_users([entry.user_id])
    if find_entry(entry.reason, entry.ref_id) is not None:
        return
    db.session.add(entry)
    balance = Balance(balance_cents=get_balance_cents(entry.user_id))
    publish_event(BALANCE_UPDATE, balance, [entry.user_id])
    increment_account_revision([entry.user_id])


def charge_sms(
    *, sms_id: UUID, user_id: UUID, phone: str, rate_cents: int, segment_count: int
) -> None:
    cost_cents = rate_cents * segment_count
    ref_id = _format_sms_ref_id(sms_id)
    lock_users([user_id])
    # A deleted account's entry outlives its SMS, and would make this one free.
    if find_entry(LedgerReason.SMS, ref_id) is not None:
        raise ApiError(
            ErrorCode.MESSAGE_ID_CONFLICT, f"sms_id={sms_id} is already charged"
        )
    require_spendable_cents(user_id, cost_cents)
    append_entry(
        LedgerEntry(
            user_id=user_id,
            amount_cents=-cost_cents,
            reason=LedgerReason.SMS,
            ref_id=ref_id,
            phone=phone,
            rate_cents=rate_cents,
            segments=segment_count,
        )
    )


def refund_sms(sms_id: UUID) -> None:
    charge = find_entry(LedgerReason.SMS, _format_sms_ref_id(sms_id))
    if charge is None:
        raise LookupError(f"sms_id={sms_id} has no ledger entry")
    refund_charge(charge)


def refund_charge(charge: LedgerEntry) -> None:
    """Refunds the entry of a call or SMS, at most once."""
    append_entry(
        LedgerEntry(
            user_id=charge.user_id,
            amount_cents=-charge.amount_cents,
            reason=LedgerReason.REFUND,
            ref_id=charge.ref_id,
            phone=charge.phone,
            rate_cents=charge.rate_cents,
            duration_seconds=charge.duration_seconds,
            segments=charge.segments,
        )
    )


def credit_purchase(*, user_id: UUID, ref_id: str, credit_cents: int) -> None:
    append_entry(
        LedgerEntry(
            user_id=user_id,
            amount_cents=credit_cents,
            reason=LedgerReason.PURCHASE,
            ref_id=ref_id,
        )
    )


def revoke_purchase(*, user_id: UUID, ref_id: str, credit_cents: int) -> None:
    """Removes the credit that a store refunded. The balance can become negative."""
    append_entry(
        LedgerEntry(
            user_id=user_id,
            amount_cents=-credit_cents,
            reason=LedgerReason.REFUND,
            ref_id=ref_id,
        )
    )


def anonymize_entries(user_id: UUID) -> None:
    """Erases the phone numbers of a deleted account. Amounts never change."""
    db.session.execute(
        update(LedgerEntry).filter_by(user_id=user_id).values(phone=None)
    )


def _format_sms_ref_id(sms_id: UUID) -> str:
    return f"sms:{sms_id}"
