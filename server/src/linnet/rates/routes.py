from flask import Blueprint

from linnet.http import validate_route
from linnet.rates import queries
from linnet.rates.quotes import quote_number
from linnet.rates.schemas import CountryRates, Quote, QuoteQuery
from linnet.schemas import Page

blueprint = Blueprint("rates", __name__)


@blueprint.get("/rates")
@validate_route
def list_country_rates() -> Page[CountryRates]:
    """Lists the price ranges of every country that has a rate, in one page."""
    return Page[CountryRates](items=queries.list_country_rates())


@blueprint.get("/rates/quote")
@validate_route
def get_quote(query: QuoteQuery) -> Quote:
    return quote_number(query.phone, query.region)
