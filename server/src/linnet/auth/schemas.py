from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, StringConstraints

from linnet.phone_numbers import PhoneInput
from linnet.schemas import Schema
from linnet.text import VisibleText, normalize_code
from linnet.users.models import Language
from linnet.users.schemas import CurrentUser

DeviceLabel = Annotated[str, VisibleText(max_length=100, is_single_line=True)]


class SendCodeRequest(Schema):
    phone: PhoneInput
    language: Language = Language.ENGLISH


class SendCodeResponse(Schema):
    resend_after_seconds: int


class VerifyCodeRequest(Schema):
    phone: PhoneInput
    code: Annotated[
        str, StringConstraints(max_length=32), AfterValidator(normalize_code)
    ]
    language: Language = Language.ENGLISH
    device_name: DeviceLabel | None = None
    system_name: DeviceLabel | None = None


class VerifyCodeResponse(Schema):
    token: str
    user: CurrentUser


class DeviceSessionResponse(Schema):
    id: UUID
    device_name: str | None
    system_name: str | None
    last_active_at: datetime
    is_current: bool
