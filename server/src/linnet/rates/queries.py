from collections.abc import Sequence

from phonenumbers import REGION_CODE_FOR_NON_GEO_ENTITY
from sqlalchemy import case, func, select

from linnet.extensions import db
from linnet.rates.models import LineType, Rate
from linnet.rates.schemas import CountryRates, PriceRange


def find_rate(phone: str, region: str, line_type: LineType) -> Rate | None:
    """Returns the region's rate with the longest prefix of the E.164 `phone`."""
    digits = phone.removeprefix("+")
    prefixes = [digits[:length] for length in range(1, len(digits) + 1)]
    return db.session.scalar(
        select(Rate)
        .filter_by(region=region, line_type=line_type)
        .where(Rate.country_prefix.in_(prefixes))
        .order_by(func.length(Rate.country_prefix).desc())
        .limit(1)
    )


def list_rates(region: str | None = None) -> Sequence[Rate]:
    statement = select(Rate).order_by(Rate.region, Rate.country_prefix, Rate.line_type)
    if region is not None:
        statement = statement.filter_by(region=region)
    return db.session.scalars(statement).all()


def list_country_rates() -> list[CountryRates]:
    minute_cents = case((Rate.free, 0), else_=Rate.per_minute_cents)
    is_landline = Rate.line_type == LineType.LANDLINE
    rows = db.session.execute(
        select(
            Rate.region,
            func.min(minute_cents).filter(is_landline).label("min_landline_cents"),
            func.max(minute_cents).filter(is_landline).label("max_landline_cents"),
            func.min(minute_cents).filter(~is_landline).label("min_mobile_cents"),
            func.max(minute_cents).filter(~is_landline).label("max_mobile_cents"),
            func.min(Rate.sms_cents).label("min_sms_cents"),
            func.max(Rate.sms_cents).label("max_sms_cents"),
        )
        .where(Rate.region != REGION_CODE_FOR_NON_GEO_ENTITY)
        .group_by(Rate.region)
        .order_by(Rate.region)
    )
    return [
        CountryRates(
            region=row.region,
            landline=_build_price_range(row.min_landline_cents, row.max_landline_cents),
            mobile=_build_price_range(row.min_mobile_cents, row.max_mobile_cents),
            sms=PriceRange(min_cents=row.min_sms_cents, max_cents=row.max_sms_cents),
        )
        for row in rows
    ]


def _build_price_range(
    min_cents: int | None, max_cents: int | None
) -> PriceRange | None:
    if min_cents is None or max_cents is None:
        return None
    return PriceRange(min_cents=min_cents, max_cents=max_cents)
