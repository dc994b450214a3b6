from collections.abc import Sequence

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from linnet.extensions import db
from linnet.rates.models import Rate
from linnet.rates.rate_input import RateInput


def upsert_rates(rates: Sequence[RateInput]) -> None:
    statement = insert(Rate)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Rate.region, Rate.line_type, Rate.country_prefix],
            set_={
                "per_minute_cents": statement.excluded.per_minute_cents,
                "sms_cents": statement.excluded.sms_cents,
                "free": statement.excluded.free,
            },
        ),
        [rate.model_dump() for rate in rates],
    )


def delete_all_rates() -> None:
    db.session.execute(delete(Rate))
