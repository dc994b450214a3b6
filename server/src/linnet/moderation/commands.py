"""The operator's `flask users` commands."""

from contextlib import suppress
from uuid import UUID

import click
from flask import Blueprint

from linnet.credit import ledger
from linnet.credit.models import LedgerEntry, LedgerReason
from linnet.credit.queries import get_balance_cents, list_entries
from linnet.extensions import db
from linnet.moderation.queries import count_reports_against
from linnet.text import normalize_code
from linnet.transactions import commit_transaction
from linnet.users.handles import find_user_by_handle
from linnet.users.models import User
from linnet.users.pins import find_user_by_pin
from linnet.users.queries import find_user_by_phone

LISTED_ENTRY_COUNT = 20

blueprint = Blueprint("user_commands", __name__, cli_group="users")
blueprint.cli.help = "Look up users, lift suspensions and refund charges."


@blueprint.cli.command("show")
@click.argument("identifier")
def show_user(identifier: str) -> None:
    """Print the user with a +phone, @handle, PIN or id, and their latest charges."""
    user = _require_user(identifier)
    fields = {
        "Id": user.id,
        # Quoted, so that the terminal interprets no control character in the name.
        "Name": repr(user.display_name),
        "Handle": f"@{user.handle}",
        "Phone": user.phone,
        "Created": user.created_at,
        "Suspended": user.suspended_at or "no",
        "Reports": count_reports_against(user.id),
        "Balance": f"{get_balance_cents(user.id)} cents",
    }
    for label, value in fields.items():
        click.echo(f"{label:<11}{value}")
    for entry in list_entries(user.id, before_entry_id=None, limit=LISTED_ENTRY_COUNT):
        click.echo(
            f"{entry.id}  {entry.created_at:%Y-%m-%d %H:%M}  {entry.reason:<8}"
            f"{entry.amount_cents:>7}  {entry.phone or ''}"
        )


@blueprint.cli.command("unsuspend")
@click.argument("identifier")
def unsuspend_user(identifier: str) -> None:
    """Lift the suspension of the user with a +phone, @handle, PIN or id."""
    user = _require_user(identifier)
    if user.suspended_at is None:
        raise click.ClickException(f"@{user.handle} is not suspended")
    user.suspended_at = None
    commit_transaction()
    click.echo(f"Lifted the suspension of @{user.handle}")


@blueprint.cli.command("refund")
@click.argument("entry_id", type=click.UUID)
def refund_charge(entry_id: UUID) -> None:
    """Refund the charge for a call or SMS, at most once. `show` lists ENTRY_ID."""
    entry = db.session.get(LedgerEntry, entry_id)
    if entry is None or entry.reason not in (LedgerReason.CALL, LedgerReason.SMS):
        raise click.ClickException(f"entry_id={entry_id} is not a call or SMS charge")
    ledger.refund_charge(entry)
    commit_transaction()
    click.echo(f"Refunded. The balance is {get_balance_cents(entry.user_id)} cents")


def _require_user(identifier: str) -> User:
    user = _find_user(identifier)
    if user is None or user.deleted_at is not None:
        raise click.ClickException(f"No user matches identifier={identifier}")
    return user


def _find_user(identifier: str) -> User | None:
    if identifier.startswith("@"):
        return find_user_by_handle(identifier.removeprefix("@"))
    if identifier.startswith("+"):
        return find_user_by_phone(normalize_code(identifier))
    with suppress(ValueError):
        return db.session.get(User, UUID(identifier))
    return find_user_by_pin(identifier)
