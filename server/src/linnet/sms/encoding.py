"""The SMS alphabets of 3GPP TS 23.038."""

from enum import StrEnum

GSM_BASIC_CHARACTERS = frozenset(
    "@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !\"#¤%&'()*+,-./0123456789:;<=>?"
    "¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà"
)
GSM_EXTENSION_CHARACTERS = frozenset("\f^{}\\[~]|€")


class SmsEncoding(StrEnum):
    GSM_7 = "GSM-7"
    UCS_2 = "UCS-2"


def detect_encoding(text: str) -> SmsEncoding:
    is_gsm = set(text) <= GSM_BASIC_CHARACTERS | GSM_EXTENSION_CHARACTERS
    return SmsEncoding.GSM_7 if is_gsm else SmsEncoding.UCS_2
