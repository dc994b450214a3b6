from datetime import datetime
from uuid import UUID

from pydantic import Field

from linnet.phone_numbers import PhoneInput, RegionCode
from linnet.schemas import PageQuery, Schema
from linnet.sms.models import SmsStatus
from linnet.text import BodyText


class SendSmsRequest(Schema):
    """With `expectedCostCents`, any other cost is refused as `price_changed`."""

    id: UUID
    to: PhoneInput
    region: RegionCode | None = None
    body: BodyText
    expected_cost_cents: int | None = None


class SmsRecordsQuery(PageQuery):
    to: PhoneInput | None = None


class SmsRecordResponse(Schema):
    id: UUID
    user_id: UUID
    to: str
    body: str
    segments: int
    cost_cents: int
    status: SmsStatus
    created_at: datetime


class KannelReportQuery(Schema):
    token: str = Field(max_length=200)
    type: int
