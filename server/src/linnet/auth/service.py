from celery.exceptions import OperationalError as BrokerError

from linnet.auth.device_sessions import AccountSuspendedError, create_device_session
from linnet.auth.schemas import VerifyCodeRequest, VerifyCodeResponse
from linnet.auth.sign_in_codes import CODE_LIFETIME, consume_code, issue_code
from linnet.auth.sms_text import format_sign_in_sms
from linnet.auth.tasks import send_sign_in_sms
from linnet.errors import ApiError, ErrorCode
from linnet.phone_numbers import format_e164, parse_phone_number, reject_premium_number
from linnet.rate_limits import CODES_PER_PHONE, enforce_rate_limit
from linnet.users.models import Language
from linnet.users.queries import find_user_by_phone
from linnet.users.schemas import CurrentUser
from linnet.users.service import create_user


def send_code(*, phone_input: str, language: Language) -> None:
    number = parse_phone_number(phone_input)
    reject_premium_number(number)
    phone = format_e164(number)
    text = format_sign_in_sms(issue_code(phone), language)
    # Counted last, so that a request refused above uses none of the number's quota.
    enforce_rate_limit(CODES_PER_PHONE, phone)
    # argsrepr keeps the number and the code out of the worker's log. Celery documents
    # the option, but its type annotations omit it.
    task = send_sign_in_sms.s(phone, text).set(  # type: ignore[call-arg]
        argsrepr="(redacted)", expires=CODE_LIFETIME.total_seconds()
    )
    # Queued before the commit: a failure must roll the code back, or the user would
    # wait for an SMS that never comes and be refused another.
    try:
        task.apply_async(retry=False)
    except BrokerError as error:
        raise ApiError(
            ErrorCode.SERVER_BUSY,
            "The task broker is unreachable",
            retry_after_seconds=1,
        ) from error


def verify_code(request: VerifyCodeRequest) -> VerifyCodeResponse:
    """Signs the number's user in, creating that user if necessary."""
    phone = format_e164(parse_phone_number(request.phone))
    consume_code(phone, request.code)
    user = find_user_by_phone(phone) or create_user(
        phone=phone, language=request.language
    )
    if user.suspended_at is not None:
        raise AccountSuspendedError(user.id)
    return VerifyCodeResponse(
        token=create_device_session(
            user.id, device_name=request.device_name, system_name=request.system_name
        ),
        user=CurrentUser.model_validate(user),
    )
