"""Runs Kannel from deploy/kannel between a web process and an SMPP server."""

import json
import socket
import subprocess
from contextlib import ExitStack, contextmanager
from pathlib import Path
from string import Template

import pytest

from dev.config import REPOSITORY_DIRECTORY
from dev.web_process import run_web_process
from linnet.gateways import get_gateways
from linnet.sms.kannel_gateway import KannelSettings, KannelSmsGateway
from tests.polling import wait_until

SMPP_PORT = 2775
SMSBOX_PORT = 13001
SENDSMS_PORT = 13013
KANNEL_VARIABLES = {
    "KANNEL_ADMIN_PASSWORD": "admin-secret",
    "KANNEL_USERNAME": "linnet",
    "KANNEL_PASSWORD": "kannel-secret",
    "KANNEL_SENDSMS_INTERFACE": "127.0.0.1",
    "SMPP_HOST": "127.0.0.1",
    "SMPP_PORT": SMPP_PORT,
    "SMPP_USERNAME": "linnet",
    "SMPP_PASSWORD": "secret",
}


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_process(command, *, port, stdout=None):
    with subprocess.Popen(command, stdout=stdout) as process:
        try:
            wait_until(lambda: is_port_open(port))
            yield
        finally:
            process.kill()


def write_kannel_config(directory):
    (directory / "messages").mkdir()
    (directory / "reports").mkdir()
    template_path = REPOSITORY_DIRECTORY / "deploy/kannel/kannel.conf.template"
    config_path = directory / "kannel.conf"
    config_path.write_text(
        Template(template_path.read_text()).substitute(
            KANNEL_VARIABLES, KANNEL_SPOOL_DIRECTORY=directory
        )
    )
    return config_path


@pytest.fixture(scope="session")
def carrier_log_path(tmp_path_factory):
    path = tmp_path_factory.mktemp("carrier") / "segments.jsonl"
    command = ["node", Path(__file__).with_name("smppCarrier.mjs"), str(SMPP_PORT)]
    with path.open("w") as log, run_process(command, port=SMPP_PORT, stdout=log):
        yield path


@pytest.fixture(scope="session")
def kannel_gateway(app, carrier_log_path, tmp_path_factory):
    arguments = [
        "--verbosity",
        "2",
        write_kannel_config(tmp_path_factory.mktemp("kannel")),
    ]
    with ExitStack() as stack:
        stack.enter_context(
            run_process(["/usr/sbin/bearerbox", *arguments], port=SMSBOX_PORT)
        )
        stack.enter_context(
            run_process(["/usr/sbin/smsbox", *arguments], port=SENDSMS_PORT)
        )
        server_url = stack.enter_context(run_web_process(app.extensions["settings"]))
        yield KannelSmsGateway(
            KannelSettings(
                kannel_sendsms_url=f"http://127.0.0.1:{SENDSMS_PORT}/cgi-bin/sendsms",
                kannel_username=KANNEL_VARIABLES["KANNEL_USERNAME"],
                kannel_password=KANNEL_VARIABLES["KANNEL_PASSWORD"],
                kannel_report_server_url=server_url,
            )
        )


@pytest.fixture(autouse=True)
def production_sms_gateway(app_context, kannel_gateway, monkeypatch):
    monkeypatch.setattr(get_gateways().sms, "send_segment", kannel_gateway.send_segment)


@pytest.fixture
def list_received_segments(carrier_log_path):
    """Lists the segments that the carrier has received during this test."""
    offset = carrier_log_path.stat().st_size
    return lambda: [
        json.loads(line) for line in carrier_log_path.read_bytes()[offset:].splitlines()
    ]
