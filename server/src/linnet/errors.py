"""The error codes of the wire contract. The app translates each code."""

from enum import StrEnum
from http import HTTPStatus
from typing import Self


class ErrorCode(StrEnum):
    """Each member is declared as (wire value, HTTP status)."""

    http_status: HTTPStatus

    def __new__(cls, value: str, http_status: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.http_status = HTTPStatus(http_status)
        return member

    INVALID_REQUEST = "invalid_request", 400
    UNAUTHORIZED = "unauthorized", 401
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SERVER_BUSY = "server_busy", 503

    INVALID_PHONE = "invalid_phone", 400
    PREMIUM_NUMBER = "premium_number", 400
    CODE_INCORRECT = "code_incorrect", 400
    CODE_EXPIRED = "code_expired", 400
    CODE_ALREADY_SENT = "code_already_sent", 429
    SIGN_IN_LOCKED = "sign_in_locked", 429
    HANDLE_TAKEN = "handle_taken", 409
    FRIEND_LIMIT_REACHED = "friend_limit_reached", 409
    RECIPIENT_UNAVAILABLE = "recipient_unavailable", 403
    MESSAGE_ID_CONFLICT = "message_id_conflict", 409
    EDIT_WINDOW_EXPIRED = "edit_window_expired", 403
    ADMIN_REQUIRED = "admin_required", 403
    NOT_FRIENDS = "not_friends", 403
    GROUP_FULL = "group_full", 409
    ACCOUNT_SUSPENDED = "account_suspended", 403

    ALREADY_IN_CALL = "already_in_call", 409
    CALL_ENDED = "call_ended", 409
    CALL_FULL = "call_full", 409
    CALL_NOT_ACTIVE = "call_not_active", 409
    CALL_ON_OTHER_DEVICE = "call_on_other_device", 409

    SLUG_TAKEN = "slug_taken", 409

    INSUFFICIENT_CREDIT = "insufficient_credit", 402
    DAILY_SPENDING_LIMIT_REACHED = "daily_spending_limit_reached", 403
    DAILY_FREE_LIMIT_REACHED = "daily_free_limit_reached", 403
    EMERGENCY_NUMBER = "emergency_number", 400
    RATE_UNAVAILABLE = "rate_unavailable", 400
    PRICE_CHANGED = "price_changed", 409
    SMS_TOO_LONG = "sms_too_long", 400
    INVALID_RECEIPT = "invalid_receipt", 400
    PURCHASE_PENDING = "purchase_pending", 409
    PURCHASE_REFUNDED = "purchase_refunded", 409
    PURCHASE_USER_MISMATCH = "purchase_user_mismatch", 403
    STORE_UNAVAILABLE = "store_unavailable", 503
    INVALID_MEDIA = "invalid_media", 400
    FILE_TOO_LARGE = "file_too_large", 413
    IMAGE_TOO_LARGE = "image_too_large", 413
    VOICE_NOTE_TOO_LONG = "voice_note_too_long", 413


class ApiError(Exception):
    """A failure that is reported to the client, over HTTP or in an acknowledgement."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        retry_after_seconds: int | None = None,
        max_size_bytes: int | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.retry_after_seconds = retry_after_seconds
        self.max_size_bytes = max_size_bytes
