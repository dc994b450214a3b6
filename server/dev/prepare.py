"""Creates and migrates the dev database: `python -m dev.prepare [--reset]`."""

import shutil

import click
import flask_migrate
from redis import RedisError
from sqlalchemy.exc import DBAPIError

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, drop_database
from dev.demo_data import load_demo_data
from dev.demo_data.locations import refresh_demo_locations
from linnet.config import get_settings
from linnet.extensions import get_redis


@click.command()
@click.option("--reset", is_flag=True, help="Delete the stored data first.")
def prepare_data_stores(reset: bool) -> None:
    with create_dev_app().app_context():
        _prepare_redis(reset=reset)
        _prepare_postgresql(reset=reset)
        if reset:
            shutil.rmtree(get_settings().media_directory, ignore_errors=True)
        flask_migrate.upgrade()
        load_demo_data()
        refresh_demo_locations()


def _prepare_redis(*, reset: bool) -> None:
    try:
        get_redis().ping()
    except RedisError as error:
        raise SystemExit(f"Redis is not reachable at REDIS_URL: {error}") from None
    if reset:
        get_redis().flushdb()


def _prepare_postgresql(*, reset: bool) -> None:
    url = get_settings().sqlalchemy_url
    try:
        if reset:
            drop_database(url)
        create_database_if_absent(url)
    except DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        raise SystemExit(f"PostgreSQL is not usable at DATABASE_URL: {cause}") from None


if __name__ == "__main__":
    prepare_data_stores()
