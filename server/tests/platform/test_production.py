import subprocess
import sys
from unittest.mock import patch

import pytest

from linnet.production import create_production_app

# Nothing connects to these addresses while the app is built.
REQUIRED_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://database.invalid/linnet",
    "REDIS_URL": "redis://redis.invalid/0",
    "SECRET_KEY": "s" * 32,
    "KANNEL_SENDSMS_URL": "http://kannel.invalid/cgi-bin/sendsms",
    "KANNEL_USERNAME": "linnet",
    "KANNEL_PASSWORD": "kannel-secret",
    "KANNEL_REPORT_SERVER_URL": "http://web.invalid",
    "JANUS_URL": "ws://janus.invalid",
    "JANUS_API_SECRET": "janus-secret",
    "SIP_TRUNK_HOST": "trunk.invalid",
    "TURN_URLS": "turn:turn.invalid:3478",
    "TURN_SECRET": "turn-secret",
}


@pytest.mark.parametrize("variable_name", REQUIRED_ENVIRONMENT)
def test_production_refuses_to_start_without_a_required_variable(variable_name):
    with (
        patch.dict("os.environ", REQUIRED_ENVIRONMENT | {variable_name: ""}),
        pytest.raises(SystemExit, match=variable_name),
    ):
        create_production_app()


def test_production_has_no_dev_routes():
    command = [sys.executable, "-m", "flask", "--app", "linnet.wsgi", "routes"]

    routes = subprocess.check_output(command, env=REQUIRED_ENVIRONMENT, text=True)

    assert "/auth/code" in routes
    assert "/dev/" not in routes
