from dataclasses import replace
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread
from urllib.parse import parse_qsl, urlsplit

import pytest

from linnet.sms.gateway import SmsGatewayError, SmsOutcomeUnknownError, SmsSegment
from linnet.sms.kannel_gateway import KannelSettings, KannelSmsGateway
from linnet.sms.segmentation import SmsEncoding

SEGMENT = SmsSegment(
    sender="Linnet",
    recipient="+12025550143",
    text="1+1 & €2",
    encoding=SmsEncoding.GSM_7,
)


class FakeKannelHandler(BaseHTTPRequestHandler):
    """Responds with `server.status`, or closes the connection when that is None."""

    def do_GET(self):
        self.server.parameters = dict(parse_qsl(urlsplit(self.path).query))
        if self.server.status is not None:
            self.send_response(self.server.status)
            self.end_headers()


@pytest.fixture
def kannel():
    with HTTPServer(("127.0.0.1", 0), FakeKannelHandler) as server:
        server.status = 202
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
        yield server
        server.shutdown()


@pytest.fixture
def gateway(kannel):
    settings = KannelSettings(
        kannel_sendsms_url=f"http://127.0.0.1:{kannel.server_port}/cgi-bin/sendsms",
        kannel_username="linnet",
        kannel_password="kannel-secret",
        kannel_report_server_url="http://web.invalid",
    )
    return KannelSmsGateway(settings)


def test_segment_is_sent_as_sendsms_parameters(gateway, kannel):
    gateway.send_segment(SEGMENT)

    assert kannel.parameters == {
        "username": "linnet",
        "password": "kannel-secret",
        "from": "Linnet",
        "to": "+12025550143",
        "text": "1+1 & €2",
        "charset": "UTF-8",
        "coding": "0",
    }


def test_ucs2_segment_uses_coding_2(gateway, kannel):
    gateway.send_segment(replace(SEGMENT, text="مرحبا", encoding=SmsEncoding.UCS_2))

    assert (kannel.parameters["text"], kannel.parameters["coding"]) == ("مرحبا", "2")


def test_validity_is_sent_in_minutes(gateway, kannel):
    gateway.send_segment(replace(SEGMENT, validity_minutes=29))

    assert kannel.parameters["validity"] == "29"


def test_rejected_segment_can_be_retried(gateway, kannel):
    kannel.status = 503

    with pytest.raises(SmsGatewayError, match="status=503"):
        gateway.send_segment(SEGMENT)


def test_refused_connection_can_be_retried_and_hides_the_password(gateway, kannel):
    kannel.shutdown()
    kannel.server_close()

    with pytest.raises(SmsGatewayError) as error_info:
        gateway.send_segment(SEGMENT)

    assert "kannel-secret" not in str(error_info.value)


def test_lost_response_has_an_unknown_outcome(gateway, kannel):
    kannel.status = None

    with pytest.raises(SmsOutcomeUnknownError):
        gateway.send_segment(SEGMENT)
