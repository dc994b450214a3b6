"""Runs the commands of deploy/systemd behind deploy/nginx, on an empty database."""

import os
import re
import shlex
import subprocess
import sys
from contextlib import ExitStack
from string import Template
from uuid import uuid4

import pytest
import requests
from dotenv import dotenv_values

from dev.api_client import ApiClient
from dev.config import REPOSITORY_DIRECTORY, create_isolated_settings
from dev.databases import create_database_if_absent, drop_database
from tests.polling import wait_until
from tests.telephony.kannel_config import KANNEL_VARIABLES
from tests.telephony.processes import is_port_open, run_process

DEPLOY_DIRECTORY = REPOSITORY_DIRECTORY / "deploy"
# The virtual environment under test, which may hold an installed wheel.
INSTALL_DIRECTORY = os.environ.get("LINNET_INSTALL_DIRECTORY", sys.prefix)
SERVER_URL = "https://localhost"
WEB_PORT = 8000
TLS_PORT = 443
# All the processes start at once, which is slow on a busy machine.
STARTUP_TIMEOUT_SECONDS = 300


@pytest.fixture
def environment(tmp_path):
    settings = create_isolated_settings(database_suffix="deployment", redis_offset=3)
    drop_database(settings.sqlalchemy_url)
    create_database_if_absent(settings.sqlalchemy_url)
    return dotenv_values(DEPLOY_DIRECTORY / "linnet.env.example") | {
        "PATH": os.environ["PATH"],
        "GUNICORN_CMD_ARGS": f"--timeout={STARTUP_TIMEOUT_SECONDS}",
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "MEDIA_DIRECTORY": str(tmp_path / "media"),
        "SECRET_KEY": uuid4().hex,
        "KANNEL_PASSWORD": KANNEL_VARIABLES["KANNEL_PASSWORD"],
        "TURN_SECRET": "turn-secret",
        "JANUS_API_SECRET": "janus-secret",
        "SIP_TRUNK_HOST": "trunk.invalid",
    }


def read_unit_command(unit_path, environment):
    [command] = re.findall(r"^ExecStart=(.*)$", unit_path.read_text(), re.MULTILINE)
    arguments = shlex.split(Template(command).substitute(environment))
    return [
        argument.replace("/opt/linnet", INSTALL_DIRECTORY) for argument in arguments
    ]


@pytest.fixture
def service_processes(environment, tmp_path):
    options = {"cwd": tmp_path, "env": environment}
    flask_command = [f"{INSTALL_DIRECTORY}/bin/flask", "--app", "linnet.wsgi"]
    subprocess.run([*flask_command, "db", "upgrade"], check=True, **options)
    with ExitStack() as stack:
        processes = []
        for unit_path in DEPLOY_DIRECTORY.glob("systemd/*.service"):
            command = read_unit_command(unit_path, environment)
            process = stack.enter_context(subprocess.Popen(command, **options))
            stack.callback(process.terminate)
            processes.append(process)
        wait_until(lambda: is_port_open(WEB_PORT))
        requests.get(
            f"http://127.0.0.1:{WEB_PORT}/health", timeout=STARTUP_TIMEOUT_SECONDS
        ).raise_for_status()
        yield processes


@pytest.fixture
def certificate_directory(tmp_path, monkeypatch):
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem"
        " -out fullchain.pem -subj /CN=localhost -addext subjectAltName=DNS:localhost"
    )
    subprocess.run(command.split(), cwd=tmp_path, check=True, capture_output=True)
    for name in ("REQUESTS_CA_BUNDLE", "WEBSOCKET_CLIENT_CA_BUNDLE"):
        monkeypatch.setenv(name, str(tmp_path / "fullchain.pem"))
    return tmp_path


@pytest.fixture
def proxy(certificate_directory, tmp_path):
    site_config = (
        (DEPLOY_DIRECTORY / "nginx/linnet.conf")
        .read_text()
        .replace("/etc/letsencrypt/live/linnet.example", str(certificate_directory))
        .replace("/var/log/nginx", str(tmp_path))
        .replace("linnet.example", "localhost")
    )
    config_path = tmp_path / "nginx.conf"
    config_path.write_text(f"events {{}}\nhttp {{\n{site_config}}}\n")
    directives = f"daemon off; master_process off; pid {tmp_path}/nginx.pid;"
    command = ["/usr/sbin/nginx", "-e", "stderr", "-c", config_path, "-g", directives]
    with run_process(command, port=TLS_PORT):
        yield


def sign_up_user(phone, list_received_segments):
    client = ApiClient(SERVER_URL)
    segment_count = len(list_received_segments())
    client.send_request("POST", "/auth/code", {"phone": phone})
    [segment] = wait_until(lambda: list_received_segments()[segment_count:])
    code = re.search(r"\d{6}", segment["text"])[0]
    session = client.send_request(
        "POST", "/auth/verify", {"phone": phone, "code": code}
    )
    client.token = session["token"]
    client.send_request("PATCH", "/me", {"displayName": "New user"})
    client.connect_socket()
    return client


@pytest.fixture
def clients(service_processes, proxy, list_received_segments):
    phones = ("+12025550140", "+12025550141")
    clients = [sign_up_user(phone, list_received_segments) for phone in phones]
    yield clients
    for client in clients:
        client.socket.disconnect()


def test_users_who_signed_in_by_sms_exchange_a_message(clients, service_processes):
    sender, recipient = clients
    received_messages = []
    recipient.socket.on("message:new", received_messages.append)
    recipient_id = recipient.send_request("GET", "/me")["id"]
    conversation = sender.send_request(
        "POST", "/conversations", {"type": "private", "memberIds": [recipient_id]}
    )

    sender.emit_event(
        "message:send",
        {
            "id": str(uuid4()),
            "conversationId": conversation["id"],
            "kind": "text",
            "body": "hi",
        },
    )

    [message] = wait_until(lambda: received_messages)
    assert message["body"] == "hi"
    assert {process.poll() for process in service_processes} == {None}
