from unittest.mock import Mock

import pytest

from linnet.auth.sms_text import format_sign_in_sms
from linnet.gateways import get_gateways
from linnet.sms.gateway import SmsGatewayError, SmsOutcomeUnknownError
from linnet.sms.segmentation import SmsEncoding
from linnet.users.models import Language
from tests.factories.auth import PHONE, post_code_request


@pytest.fixture
def send_segment(app_context, monkeypatch):
    mock = Mock()
    monkeypatch.setattr(get_gateways().sms, "send_segment", mock)
    return mock


@pytest.mark.parametrize(
    ("language", "expected_prefix", "expected_encoding"),
    [("en", "Your Linnet code", SmsEncoding.GSM_7), ("ar", "رمز", SmsEncoding.UCS_2)],
)
def test_sms_is_in_the_requested_language(
    send_segment, language, expected_prefix, expected_encoding
):
    post_code_request(language=language)

    [segment] = send_segment.call_args.args
    assert segment.text.startswith(expected_prefix)
    assert (segment.recipient, segment.encoding) == (PHONE, expected_encoding)


@pytest.mark.parametrize("language", Language)
def test_sms_contains_the_code_and_fits_one_segment(language):
    text = format_sign_in_sms("045612", language)

    assert "045612" in text
    assert len(text) <= 70


def test_rejected_sms_is_retried(send_segment):
    send_segment.side_effect = [SmsGatewayError(), None]

    post_code_request()

    assert send_segment.call_count == 2


def test_sms_with_an_unknown_outcome_is_not_retried(send_segment):
    send_segment.side_effect = SmsOutcomeUnknownError()

    post_code_request()

    assert send_segment.call_count == 1
