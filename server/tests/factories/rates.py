from linnet.rates.rate_input import RateInput
from linnet.rates.service import upsert_rates
from linnet.transactions import commit_transaction

MOBILE_PHONE = "+61491570156"


def create_rate(prefix="61", **fields):
    """By default, prices MOBILE_PHONE at 10 cents a minute or segment."""
    defaults = {"line_type": "mobile", "per_minute_cents": 10, "sms_cents": 10}
    upsert_rates([RateInput(country_prefix=prefix, **defaults | fields)])
    commit_transaction()
