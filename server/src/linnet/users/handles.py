import secrets
from uuid import UUID

from sqlalchemy import select

from linnet.extensions import db
from linnet.slugs import (
    MAX_SLUG_LENGTH,
    MIN_SLUG_LENGTH,
    SLUG_PATTERN,
    transliterate_to_slug,
)
from linnet.text import convert_digits
from linnet.users.models import User

SUFFIX_DIGIT_COUNTS = (2, 3, 4, 6)
MAX_PREFIX_LENGTH = MAX_SLUG_LENGTH - len("_") - max(SUFFIX_DIGIT_COUNTS)


def generate_handle() -> str:
    return f"user_{secrets.token_hex(8)}"


def find_user_by_handle(text: str) -> User | None:
    handle = convert_digits(text).lower()
    if not SLUG_PATTERN.fullmatch(handle):
        return None
    return db.session.scalar(select(User).where(User.handle == handle))


def filter_available_handles(handles: list[str], user_id: UUID) -> list[str]:
    """Returns, in order, the `handles` that no user other than `user_id` has."""
    taken_handles = set(
        db.session.scalars(
            select(User.handle).where(User.handle.in_(handles), User.id != user_id)
        )
    )
    return [handle for handle in handles if handle not in taken_handles]


def is_handle_available(handle: str, user_id: UUID) -> bool:
    return bool(filter_available_handles([handle], user_id))


def suggest_handle(display_name: str, user_id: UUID) -> str:
    prefix = transliterate_to_slug(display_name, MAX_PREFIX_LENGTH)
    candidates = [prefix] if len(prefix) >= MIN_SLUG_LENGTH else []
    candidates += [
        f"{prefix or 'user'}_{secrets.randbelow(10**digit_count)}"
        for digit_count in SUFFIX_DIGIT_COUNTS
    ]
    available_handles = filter_available_handles(candidates, user_id)
    return available_handles[0] if available_handles else generate_handle()
