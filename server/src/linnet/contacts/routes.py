from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.contacts import queries
from linnet.contacts.schemas import ContactMatch, MatchContactsRequest
from linnet.http import validate_route
from linnet.rate_limits import CONTACT_PHONES_PER_USER, enforce_rate_limit
from linnet.schemas import Page

blueprint = Blueprint("contacts", __name__)


@blueprint.post("/contacts/matches")
@validate_route
def match_contacts(json: MatchContactsRequest) -> Page[ContactMatch]:
    """Finds the users among the given numbers. The numbers are not stored."""
    user_id = get_current_user_id()
    enforce_rate_limit(CONTACT_PHONES_PER_USER, user_id, cost=len(json.phones))
    return Page[ContactMatch](items=queries.match_contacts(user_id, json.phones))
