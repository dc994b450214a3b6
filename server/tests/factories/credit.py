from uuid import uuid4

from linnet.credit.ledger import credit_purchase
from linnet.transactions import commit_transaction
from tests.factories.users import create_client, create_user


def add_credit(user, credit_cents):
    credit_purchase(
        user_id=user.id, ref_id=f"app_store:{uuid4()}", credit_cents=credit_cents
    )
    commit_transaction()


def create_funded_user(balance_cents):
    user = create_user()
    add_credit(user, balance_cents)
    return user


def list_entries(user):
    """Returns (reason, amountCents) of each ledger entry, oldest first."""
    entries = create_client(user).get("/credit/entries").json["items"]
    return [(entry["reason"], entry["amountCents"]) for entry in reversed(entries)]
