"""The operator's `flask stickers` commands."""

from pathlib import Path

import click
from flask import Blueprint

from linnet.stickers import queries, service
from linnet.transactions import commit_transaction

blueprint = Blueprint("sticker_commands", __name__, cli_group="stickers")
blueprint.cli.help = "Manage sticker packs."


@blueprint.cli.command("import")
@click.argument(
    "directory",
    type=click.Path(exists=True, file_okay=False, resolve_path=True, path_type=Path),
)
@click.option("--name", help="The pack's name. Defaults to the name of DIRECTORY.")
def import_pack(directory: Path, name: str | None) -> None:
    """Add or replace a pack with the WebP, PNG and GIF files in DIRECTORY."""
    try:
        pack = service.import_pack(
            name or directory.name, service.find_sticker_files(directory)
        )
    except service.StickerImportError as error:
        raise click.ClickException(f"Nothing was imported. {error}") from None
    commit_transaction()
    click.echo(f"Imported stickers into {pack.name}: {len(pack.items)}")


@blueprint.cli.command("delete")
@click.argument("name")
def delete_pack(name: str) -> None:
    """Remove the pack called NAME from the picker."""
    pack = queries.find_pack(name)
    if pack is None:
        raise click.ClickException(f"No pack has name={name}")
    service.delete_pack(pack)
    commit_transaction()
    click.echo(f"Deleted {name}")
