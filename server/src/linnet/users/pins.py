import secrets

from sqlalchemy import select

from linnet.extensions import db
from linnet.text import normalize_code
from linnet.users.models import User

PIN_LENGTH = 8
# Omits the ambiguous characters 0, O, 1 and I.
PIN_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_unique_pin() -> str:
    while True:
        pin = "".join(secrets.choice(PIN_ALPHABET) for _ in range(PIN_LENGTH))
        if find_user_by_pin(pin) is None:
            return pin


def find_user_by_pin(text: str) -> User | None:
    """`text` may have any letter case, digit script and separators."""
    pin = normalize_code(text).upper()
    if not set(pin) <= set(PIN_ALPHABET):
        return None
    return db.session.scalar(select(User).where(User.pin == pin))
