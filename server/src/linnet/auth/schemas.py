from typing import Annotated

from pydantic import AfterValidator, StringConstraints

from linnet.phone_numbers import PhoneInput
from linnet.schemas import Schema
from linnet.text import normalize_code
from linnet.users.models import Language
from linnet.users.schemas import CurrentUser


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


class VerifyCodeResponse(Schema):
    token: str
    user: CurrentUser
