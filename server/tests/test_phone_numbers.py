import pytest

from linnet.errors import ApiError, ErrorCode
from linnet.phone_numbers import format_e164, parse_phone_number


@pytest.mark.parametrize(
    ("text", "region", "expected_phone"),
    [
        ("(202) 555-0143", "US", "+12025550143"),
        ("(202) 555-0143 ext. 12", "US", "+12025550143"),
        ("tel:+1-202-555-0143", None, "+12025550143"),
        ("+44 (0)20 7946 0018", "FR", "+442079460018"),
        ("020.7946.0018", "GB", "+442079460018"),
        ("011 61 491 570 156", "US", "+61491570156"),
        ("۰۰۶۱ ٤٩١ ๕๗๐ 156", "AE", "+61491570156"),
        ("＋６１ ４９１－５７０－１５６", None, "+61491570156"),
        ("\u202a+61\u00a0\u200e491 570 156\u202c", None, "+61491570156"),
    ],
)
def test_typed_number_resolves_to_e164(text, region, expected_phone):
    assert format_e164(parse_phone_number(text, region)) == expected_phone


@pytest.mark.parametrize(
    ("text", "region"),
    [
        ("", "US"),
        ("+", "US"),
        ("+61 491", "AU"),
        ("+1 202 555 0143 456789", "US"),
        ("0491570156", None),
        ("0491570156", "unknown"),
        ("+1202555\x000143", None),
        ("112", "FR"),
        ("*100#", "VN"),
    ],
)
def test_invalid_number_is_rejected(text, region):
    with pytest.raises(ApiError) as error_info:
        parse_phone_number(text, region)

    assert error_info.value.code == ErrorCode.INVALID_PHONE
