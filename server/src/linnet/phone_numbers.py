"""Parsing of phone numbers as users type them."""

from typing import Annotated

import phonenumbers
from phonenumbers import (
    NumberParseException,
    PhoneNumber,
    PhoneNumberFormat,
    PhoneNumberType,
)
from pydantic import StringConstraints

from linnet.errors import ApiError, ErrorCode
from linnet.text import normalize_code

PhoneInput = Annotated[str, StringConstraints(max_length=64)]
RegionCode = Annotated[str, StringConstraints(max_length=2, to_upper=True)]

# The owner of such a number can receive a share of what its callers pay.
PREMIUM_NUMBER_TYPES = (
    PhoneNumberType.PREMIUM_RATE,
    PhoneNumberType.SHARED_COST,
    PhoneNumberType.PERSONAL_NUMBER,
)


def parse_phone_number(text: str, region: str | None = None) -> PhoneNumber:
    """National formats and exit codes need `region`, an ISO 3166 country code."""
    try:
        number = phonenumbers.parse(normalize_code(text), region)
    except NumberParseException as error:
        raise ApiError(
            ErrorCode.INVALID_PHONE, f"phone cannot be parsed: {error}"
        ) from error
    if not phonenumbers.is_valid_number(number):
        raise ApiError(
            ErrorCode.INVALID_PHONE,
            f"phone is invalid for country_code={number.country_code}",
        )
    return number


def reject_premium_number(number: PhoneNumber) -> None:
    if phonenumbers.number_type(number) in PREMIUM_NUMBER_TYPES:
        raise ApiError(ErrorCode.PREMIUM_NUMBER, "phone is a premium-rate number")


def format_e164(number: PhoneNumber) -> str:
    return phonenumbers.format_number(number, PhoneNumberFormat.E164)
