"""Illustrative prices for every country."""

from typing import NamedTuple

import phonenumbers

from linnet.rates.models import LineType
from linnet.rates.rate_input import RateInput
from linnet.rates.service import upsert_rates


class Prices(NamedTuple):
    """Zero marks a free destination."""

    landline_cents: int
    mobile_cents: int
    sms_cents: int


# A zone is the first digit of the country calling code.
PRICES_BY_ZONE = {
    "1": Prices(14, 22, 8),
    "2": Prices(18, 26, 9),
    "3": Prices(3, 9, 7),
    "4": Prices(2, 8, 7),
    "5": Prices(7, 16, 6),
    "6": Prices(9, 14, 7),
    "7": Prices(6, 15, 8),
    "8": Prices(4, 8, 6),
    "9": Prices(12, 19, 8),
}
PRICES_BY_REGION = {
    "AU": Prices(2, 6, 5),
    "BR": Prices(2, 7, 5),
    "CA": Prices(0, 0, 2),
    "CN": Prices(3, 3, 4),
    "ES": Prices(0, 5, 7),
    "FR": Prices(0, 6, 7),
    "GB": Prices(0, 4, 5),
    "ID": Prices(5, 8, 9),
    "IN": Prices(2, 2, 3),
    "JP": Prices(3, 9, 6),
    "KR": Prices(2, 4, 4),
    "MX": Prices(1, 3, 5),
    "TH": Prices(4, 5, 3),
    "US": Prices(0, 0, 2),
    "VN": Prices(9, 10, 6),
}


def create_demo_rates() -> None:
    upsert_rates(
        [
            rate
            for region in phonenumbers.SUPPORTED_REGIONS
            for rate in _build_rates(region)
        ]
    )


def _build_rates(region: str) -> list[RateInput]:
    calling_code = str(phonenumbers.country_code_for_region(region))
    prices = PRICES_BY_REGION.get(region, PRICES_BY_ZONE[calling_code[0]])
    minute_prices = {
        LineType.LANDLINE: prices.landline_cents,
        LineType.MOBILE: prices.mobile_cents,
    }
    return [
        RateInput(
            country_prefix=calling_code,
            region=region,
            line_type=line_type,
            per_minute_cents=per_minute_cents,
            sms_cents=prices.sms_cents,
            free=per_minute_cents == 0,
        )
        for line_type, per_minute_cents in minute_prices.items()
    ]
