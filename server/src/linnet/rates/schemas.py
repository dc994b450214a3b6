from enum import StrEnum, auto

from linnet.phone_numbers import PhoneInput, RegionCode
from linnet.schemas import Schema


class QuotedLineType(StrEnum):
    LANDLINE = auto()
    MOBILE = auto()
    LANDLINE_OR_MOBILE = auto()


class QuoteQuery(Schema):
    phone: PhoneInput
    region: RegionCode | None = None


class Quote(Schema):
    """The prices for one number. `perMinuteCents` is zero when calls are free."""

    phone: str
    region: str
    line_type: QuotedLineType
    per_minute_cents: int
    sms_cents: int
    free: bool


class PriceRange(Schema):
    min_cents: int
    max_cents: int


class CountryRates(Schema):
    region: str
    landline: PriceRange | None
    mobile: PriceRange | None
    sms: PriceRange
