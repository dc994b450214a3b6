"""A delivery report can cause a refund, so a signed token names its segment."""

from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer

from linnet.config import get_settings
from linnet.errors import ApiError, ErrorCode


def create_report_token(sms_id: UUID, segment_index: int) -> str:
    return _create_serializer().dumps([str(sms_id), segment_index])


def parse_report_token(token: str) -> tuple[UUID, int]:
    try:
        sms_id, segment_index = _create_serializer().loads(token)
    except BadData:
        raise ApiError(ErrorCode.FORBIDDEN, "token has no valid signature") from None
    return UUID(sms_id), segment_index


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(
        get_settings().secret_key.get_secret_value(), salt="sms-delivery-report"
    )
