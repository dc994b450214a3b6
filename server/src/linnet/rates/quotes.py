import phonenumbers
from phonenumbers import PhoneNumberType

from linnet.errors import ApiError, ErrorCode
from linnet.phone_numbers import format_e164, parse_phone_number, reject_premium_number
from linnet.rates.models import LineType
from linnet.rates.queries import find_rate
from linnet.rates.schemas import Quote, QuotedLineType
from linnet.text import normalize_code

# 3GPP TS 22.101 lists these for phones in any country.
UNIVERSAL_EMERGENCY_NUMBERS = frozenset(
    {"000", "110", "112", "118", "119", "911", "999"}
)

LINE_TYPES_BY_NUMBER_TYPE = {
    PhoneNumberType.FIXED_LINE: QuotedLineType.LANDLINE,
    PhoneNumberType.TOLL_FREE: QuotedLineType.LANDLINE,
    PhoneNumberType.UAN: QuotedLineType.LANDLINE,
    PhoneNumberType.MOBILE: QuotedLineType.MOBILE,
    PhoneNumberType.FIXED_LINE_OR_MOBILE: QuotedLineType.LANDLINE_OR_MOBILE,
    PhoneNumberType.VOIP: QuotedLineType.LANDLINE_OR_MOBILE,
}


def quote_number(text: str, region: str | None = None) -> Quote:
    """Prices a number as typed in `region`, or raises why it cannot be reached."""
    if _is_emergency_number(normalize_code(text), region):
        raise ApiError(ErrorCode.EMERGENCY_NUMBER, "phone is an emergency number")
    number = parse_phone_number(text, region)
    reject_premium_number(number)
    number_region = phonenumbers.region_code_for_number(number)
    line_type = LINE_TYPES_BY_NUMBER_TYPE.get(phonenumbers.number_type(number))
    if number_region is None or line_type is None:
        raise ApiError(ErrorCode.RATE_UNAVAILABLE, "phone has an unsupported line type")

    phone = format_e164(number)
    is_landline = line_type is QuotedLineType.LANDLINE
    rate = find_rate(
        phone, number_region, LineType.LANDLINE if is_landline else LineType.MOBILE
    )
    if rate is None:
        raise ApiError(
            ErrorCode.RATE_UNAVAILABLE,
            f"No rate for region={number_region}, line_type={line_type}",
        )
    per_minute_cents = 0 if rate.free else rate.per_minute_cents
    return Quote(
        phone=phone,
        region=number_region,
        line_type=line_type,
        per_minute_cents=per_minute_cents,
        sms_cents=rate.sms_cents,
        free=per_minute_cents == 0,
    )


def _is_emergency_number(digits: str, region: str | None) -> bool:
    return digits in UNIVERSAL_EMERGENCY_NUMBERS or (
        region is not None and phonenumbers.is_emergency_number(digits, region)
    )
