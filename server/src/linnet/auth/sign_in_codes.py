"""One-time sign-in codes and the lockout after wrong ones."""

import hmac
import math
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from linnet.auth.models import SignInCode
from linnet.clock import get_current_time
from linnet.config import get_settings
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=10)
# An expired code keeps its failure count for this long.
RETENTION_PERIOD = timedelta(days=1)


def issue_code(phone: str) -> str:
    """Replaces the code of `phone`, keeping its failure count, and returns it."""
    sign_in_code = _lock_or_create_row(phone)
    _require_no_lockout(sign_in_code)
    if get_settings().rate_limits_enabled:
        _require_resend_interval(sign_in_code)

    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    sign_in_code.code_digest = _compute_code_digest(phone, code)
    sign_in_code.issued_at = get_current_time()
    return code


def consume_code(phone: str, code: str) -> None:
    """Deletes the code of `phone` if `code` matches; otherwise raises ApiError.

    The caller must commit after that error too, so that the failure is counted. The
    row lock serializes concurrent attempts.
    """
    sign_in_code = db.session.get(SignInCode, phone, with_for_update=True)
    if sign_in_code is None:
        raise ApiError(ErrorCode.CODE_EXPIRED, "phone has no unused code")
    _require_no_lockout(sign_in_code)
    if sign_in_code.issued_at + CODE_LIFETIME <= get_current_time():
        raise ApiError(
            ErrorCode.CODE_EXPIRED, f"code is older than CODE_LIFETIME={CODE_LIFETIME}"
        )
    if not hmac.compare_digest(
        sign_in_code.code_digest, _compute_code_digest(phone, code)
    ):
        _record_failure(sign_in_code)
        _require_no_lockout(sign_in_code)
        raise ApiError(
            ErrorCode.CODE_INCORRECT,
            f"code does not match, failure_count={sign_in_code.failure_count}",
        )
    db.session.delete(sign_in_code)


def delete_expired_codes() -> None:
    cutoff_time = get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(SignInCode).where(SignInCode.issued_at < cutoff_time))


def _record_failure(sign_in_code: SignInCode) -> None:
    sign_in_code.failure_count += 1
    if sign_in_code.failure_count >= MAX_FAILURE_COUNT:
        sign_in_code.failure_count = 0
        sign_in_code.locked_until = get_current_time() + LOCKOUT_DURATION


def _lock_or_create_row(phone: str) -> SignInCode:
    """A new row starts with an expired code. The no-op update locks an existing one."""
    return db.session.scalars(
        insert(SignInCode)
        .values(
            phone=phone, code_digest="", issued_at=get_current_time() - CODE_LIFETIME
        )
        .on_conflict_do_update(index_elements=[SignInCode.phone], set_={"phone": phone})
        .returning(SignInCode)
    ).one()


def _require_no_lockout(sign_in_code: SignInCode) -> None:
    locked_until = sign_in_code.locked_until
    if locked_until is not None and locked_until > get_current_time():
        raise ApiError(
            ErrorCode.SIGN_IN_LOCKED,
            f"phone is locked after MAX_FAILURE_COUNT={MAX_FAILURE_COUNT} wrong codes",
            retry_after_seconds=_count_seconds_until(locked_until),
        )


def _require_resend_interval(sign_in_code: SignInCode) -> None:
    resend_time = sign_in_code.issued_at + RESEND_INTERVAL
    if resend_time > get_current_time():
        raise ApiError(
            ErrorCode.CODE_ALREADY_SENT,
            f"phone was sent a code within RESEND_INTERVAL={RESEND_INTERVAL}",
            retry_after_seconds=_count_seconds_until(resend_time),
        )


def _count_seconds_until(deadline: datetime) -> int:
    return math.ceil((deadline - get_current_time()).total_seconds())


def _compute_code_digest(phone: str, code: str) -> str:
    """The digest is keyed because a plain hash of six digits is trivial to reverse."""
    secret_key = get_settings().secret_key.get_secret_value()
    return hmac.new(
        secret_key.encode(), f"{phone}:{code}".encode(), "sha256"
    ).hexdigest()
