"""Runs Kannel from deploy/kannel between a web process and an SMPP server."""

import json
from contextlib import ExitStack
from pathlib import Path

import pytest

from dev.web_process import run_web_process
from linnet.gateways import get_gateways
from linnet.sms.kannel_gateway import KannelSettings, KannelSmsGateway
from tests.telephony.kannel_config import (
    KANNEL_VARIABLES,
    SENDSMS_PORT,
    SMPP_PORT,
    SMSBOX_PORT,
    write_kannel_config,
)
from tests.telephony.processes import run_process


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
