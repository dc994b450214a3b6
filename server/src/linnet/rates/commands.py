"""The operator's `flask rates` commands."""

from typing import BinaryIO, TextIO

import click
from flask import Blueprint
from pydantic import ValidationError

from linnet.rates import queries, service
from linnet.rates.csv_format import RateFileError, format_rates, parse_rates
from linnet.rates.rate_input import RateInput, describe_validation_error
from linnet.transactions import commit_transaction

blueprint = Blueprint("rate_commands", __name__, cli_group="rates")
blueprint.cli.help = "Manage the prices of phone calls and SMS."

ROW_FORMAT = "{:<8}{:<18}{:<10}{:>14}{:>11}"


@blueprint.cli.command("import")
@click.argument("file", type=click.File("rb"))
@click.option("--replace", is_flag=True, help="Delete the rates that FILE omits.")
def import_rates(file: BinaryIO, replace: bool) -> None:
    """Add or update the rates in a CSV FILE: all of them, or none."""
    try:
        rates = parse_rates(file.read())
    except RateFileError as error:
        raise click.ClickException(f"Nothing was imported.\n{error}") from None
    if replace:
        service.delete_all_rates()
    service.upsert_rates(rates)
    commit_transaction()
    click.echo(f"Imported rates: {len(rates)}")


@blueprint.cli.command("export")
@click.argument("file", type=click.File("w"), default="-")
def export_rates(file: TextIO) -> None:
    """Write every rate as CSV, to FILE or to standard output."""
    file.write(format_rates(queries.list_rates()))


@blueprint.cli.command("set")
@click.argument("country_prefix")
@click.argument("line_type", metavar="landline|mobile")
@click.option("--per-minute-cents", required=True, metavar="CENTS")
@click.option("--sms-cents", required=True, metavar="CENTS")
@click.option("--free", is_flag=True, help="Calls cost nothing.")
@click.option("--region", default="", help="ISO country code, if the prefix is shared.")
def set_rate(**values: str | bool) -> None:
    """Add or update one rate."""
    try:
        rate = RateInput.model_validate(values)
    except ValidationError as error:
        raise click.UsageError(describe_validation_error(error)) from None
    service.upsert_rates([rate])
    commit_transaction()
    click.echo(
        f"Set the {rate.line_type} rate of +{rate.country_prefix} in {rate.region}"
    )


@blueprint.cli.command("list")
@click.argument("region", required=False, type=str.upper)
def list_rates(region: str | None) -> None:
    """Print the rates of every country, or of REGION (an ISO code such as VN)."""
    click.echo(
        ROW_FORMAT.format("Region", "Prefix", "Line", "Cents/minute", "Cents/SMS")
    )
    for rate in queries.list_rates(region):
        minute_price = "free" if rate.free else rate.per_minute_cents
        click.echo(
            ROW_FORMAT.format(
                rate.region,
                f"+{rate.country_prefix}",
                rate.line_type,
                minute_price,
                rate.sms_cents,
            )
        )
