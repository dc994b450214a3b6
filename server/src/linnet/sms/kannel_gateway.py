from http import HTTPStatus

import requests
from pydantic import HttpUrl, SecretStr
from urllib3.exceptions import MaxRetryError

from linnet.config import EnvironmentSettings
from linnet.sms.gateway import SmsGatewayError, SmsOutcomeUnknownError, SmsSegment
from linnet.sms.models import SmsStatus
from linnet.sms.segmentation import SmsEncoding

REQUEST_TIMEOUT_SECONDS = 10
KANNEL_CODINGS = {SmsEncoding.GSM_7: "0", SmsEncoding.UCS_2: "2"}
# Header length, the element "concatenation with an 8-bit reference", and its length.
CONCATENATION_HEADER_PREFIX = bytes([5, 0, 3])
STATUSES_BY_REPORT_TYPE = {
    1: SmsStatus.DELIVERED,
    2: SmsStatus.FAILED,
    8: SmsStatus.SENT,
    16: SmsStatus.FAILED,
}


class KannelSettings(EnvironmentSettings):
    kannel_sendsms_url: HttpUrl
    kannel_username: str
    kannel_password: SecretStr
    # The address at which Kannel reaches the web process.
    kannel_report_server_url: HttpUrl


class KannelSmsGateway:
    """Sends through Kannel's `sendsms` HTTP interface."""

    def __init__(self, settings: KannelSettings) -> None:
        self._settings = settings

    def send_segment(self, segment: SmsSegment) -> None:
        try:
            response = requests.get(
                str(self._settings.kannel_sendsms_url),
                params=self._build_parameters(segment),
                timeout=REQUEST_TIMEOUT_SECONDS,
            )
        except requests.RequestException as error:
            # The cause is dropped because its message has the password and the text.
            message = f"Kannel request failed with {type(error).__name__}"
            if _is_connect_error(error):
                raise SmsGatewayError(message) from None
            raise SmsOutcomeUnknownError(message) from None
        if response.status_code != HTTPStatus.ACCEPTED:
            raise SmsGatewayError(
                f"Kannel returned status={response.status_code}: {response.text}"
            )

    def _build_parameters(self, segment: SmsSegment) -> dict[str, str | bytes]:
        parameters: dict[str, str | bytes] = {
            "username": self._settings.kannel_username,
            "password": self._settings.kannel_password.get_secret_value(),
            "from": segment.sender,
            "to": segment.recipient,
            "text": segment.text,
            "charset": "UTF-8",
            "coding": KANNEL_CODINGS[segment.encoding],
        }
        if part := segment.concatenation:
            parameters["udh"] = CONCATENATION_HEADER_PREFIX + bytes(
                [part.reference, part.segment_count, part.position]
            )
        if segment.validity_minutes is not None:
            parameters["validity"] = str(segment.validity_minutes)
        if segment.report_token:
            server_url = str(self._settings.kannel_report_server_url).rstrip("/")
            # Kannel replaces %d with the report type.
            parameters["dlr-url"] = (
                f"{server_url}/sms/kannel-reports?token={segment.report_token}&type=%d"
            )
            parameters["dlr-mask"] = str(sum(STATUSES_BY_REPORT_TYPE))
        return parameters


def _is_connect_error(error: requests.RequestException) -> bool:
    """requests wraps only failures that precede the request in MaxRetryError."""
    return any(isinstance(argument, MaxRetryError) for argument in error.args)
