"""The `flask operators` commands, which are the only way to create an operator."""

import re

import click
from flask import Blueprint

from linnet.console import operators
from linnet.console.forms import EMAIL_PATTERN, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH
from linnet.extensions import db
from linnet.moderation.models import Operator
from linnet.transactions import commit_transaction

blueprint = Blueprint("operator_commands", __name__, cli_group="operators")
blueprint.cli.help = "Manage the accounts of the operator console."


@blueprint.cli.command("create")
@click.argument("email", type=operators.normalize_email)
def create_operator(email: str) -> None:
    """Create an operator, who also receives report mail at EMAIL."""
    if not re.match(EMAIL_PATTERN, email):
        raise click.ClickException(f"email={email} is not a valid address")
    if operators.find_operator(email) is not None:
        raise click.ClickException(f"email={email} already belongs to an operator")
    operator = Operator(email=email)
    operators.set_password(operator, _prompt_password())
    db.session.add(operator)
    commit_transaction()
    click.echo(f"Created {email}")


@blueprint.cli.command("set-password")
@click.argument("email")
def set_password(email: str) -> None:
    """Replace a password, which also enables a disabled operator."""
    operators.set_password(_require_operator(email), _prompt_password())
    commit_transaction()
    click.echo(f"Set the password of {email}")


@blueprint.cli.command("disable")
@click.argument("email")
def disable_operator(email: str) -> None:
    """End an operator's sessions, sign-in and mail."""
    operators.set_password(_require_operator(email), None)
    commit_transaction()
    click.echo(f"Disabled {email}")


def _require_operator(email: str) -> Operator:
    operator = operators.find_operator(email)
    if operator is None:
        raise click.ClickException(f"No operator has email={email}")
    return operator


def _prompt_password() -> str:
    password: str = click.prompt("Password", hide_input=True, confirmation_prompt=True)
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise click.ClickException(
            f"The password needs {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
        )
    return password
