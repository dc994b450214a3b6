"""Finds the country that a number prefix belongs to."""

import re

import phonenumbers
from phonenumbers import PhoneNumberType

from linnet.phone_numbers import format_e164
from linnet.text import normalize_code

MAX_CALLING_CODE_LENGTH = 3
PREFIX_PATTERN = re.compile(r"(?:\+|00)?([1-9][0-9]{0,14})")


def parse_prefix(text: str) -> str:
    """Returns the digits of a prefix such as "+1 (876)" or "0044"."""
    # Spreadsheets keep a leading plus as text by writing '+44 or ="+44".
    match = PREFIX_PATTERN.fullmatch(re.sub(r"""[()'"=]""", "", normalize_code(text)))
    if match is None or not list_calling_code_regions(match[1]):
        raise ValueError("expected digits that start with a country calling code")
    return match[1]


def list_calling_code_regions(prefix: str) -> tuple[str, ...]:
    """Lists the regions of the calling code that starts `prefix`, the main one first."""
    for length in range(1, MAX_CALLING_CODE_LENGTH + 1):
        if regions := phonenumbers.region_codes_for_country_code(int(prefix[:length])):
            return regions
    return ()


def infer_region(prefix: str) -> str:
    """Returns the first region of the calling code with numbers that match `prefix`."""
    regions = list_calling_code_regions(prefix)
    if len(regions) == 1:
        return regions[0]
    return next(
        (region for region in regions if _has_numbers(region, prefix)), regions[0]
    )


def _has_numbers(region: str, prefix: str) -> bool:
    """libphonenumber classifies only whole numbers, so examples complete the prefix."""
    for number_type in (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE):
        example = phonenumbers.example_number_for_type(region, number_type)
        if example is None:
            continue
        example_digits = format_e164(example).removeprefix("+")
        number = phonenumbers.parse(f"+{prefix}{example_digits[len(prefix) :]}")
        if phonenumbers.region_code_for_number(number) == region:
            return True
    return False
