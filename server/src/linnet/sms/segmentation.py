"""Splits text into SMS segments, with the alphabets of 3GPP TS 23.038."""

from enum import StrEnum

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")


class SmsEncoding(StrEnum):
    GSM_7 = "GSM-7"
    UCS_2 = "UCS-2"


# In septets for GSM-7 and UTF-16 code units for UCS-2. A multipart segment is shorter
# because it carries a concatenation header.
SINGLE_SEGMENT_UNIT_COUNTS = {SmsEncoding.GSM_7: 160, SmsEncoding.UCS_2: 70}
MULTIPART_SEGMENT_UNIT_COUNTS = {SmsEncoding.GSM_7: 153, SmsEncoding.UCS_2: 67}


def detect_encoding(text: str) -> SmsEncoding:
    is_gsm = set(text) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS
    return SmsEncoding.GSM_7 if is_gsm else SmsEncoding.UCS_2


def count_units(text: str, encoding: SmsEncoding) -> int:
    if encoding is SmsEncoding.UCS_2:
        return len(text.encode("utf-16-be")) // 2
    return sum(2 if character in GSM_EXTENSION_CHARACTERS else 1 for character in text)


def split_segments(text: str) -> list[str]:
    """No segment ends inside a surrogate pair or a GSM-7 escape sequence."""
    encoding = detect_encoding(text)
    if count_units(text, encoding) <= SINGLE_SEGMENT_UNIT_COUNTS[encoding]:
        return [text]
    segments: list[str] = []
    remaining_unit_count = 0
    for character in text:
        unit_count = count_units(character, encoding)
        if unit_count > remaining_unit_count:
            segments.append("")
            remaining_unit_count = MULTIPART_SEGMENT_UNIT_COUNTS[encoding]
        segments[-1] += character
        remaining_unit_count -= unit_count
    return segments
