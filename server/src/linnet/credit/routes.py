from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.credit import queries
from linnet.credit.schemas import Credit, LedgerEntryResponse
from linnet.http import validate_route
from linnet.pagination import split_page
from linnet.schemas import Page, PageQuery

blueprint = Blueprint("credit", __name__)

ENTRY_PAGE_SIZE = 50


@blueprint.get("/credit")
@validate_route
def get_credit() -> Credit:
    user_id = get_current_user_id()
    return Credit(
        balance_cents=queries.get_balance_cents(user_id),
        usual_phone=queries.find_usual_phone(user_id),
    )


@blueprint.get("/credit/entries")
@validate_route
def list_ledger_entries(query: PageQuery) -> Page[LedgerEntryResponse]:
    """Lists the user's ledger entries, newest first."""
    entries = queries.list_entries(
        get_current_user_id(), before_entry_id=query.cursor, limit=ENTRY_PAGE_SIZE + 1
    )
    page, next_cursor = split_page(entries, ENTRY_PAGE_SIZE, lambda entry: entry.id)
    return Page[LedgerEntryResponse](
        items=[LedgerEntryResponse.model_validate(entry) for entry in page],
        next_cursor=next_cursor,
    )
