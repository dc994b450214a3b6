from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import allow_anonymous, validate_route
from linnet.phone_numbers import format_e164, parse_phone_number
from linnet.rate_limits import SMS_PER_USER, enforce_rate_limit
from linnet.schemas import EmptyResponse, Page, PageQuery
from linnet.sms import queries, service
from linnet.sms.kannel_gateway import STATUSES_BY_REPORT_TYPE
from linnet.sms.schemas import (
    KannelReportQuery,
    SendSmsRequest,
    SmsRecordResponse,
    SmsRecordsQuery,
)
from linnet.sms.statuses import apply_delivery_report

blueprint = Blueprint("sms", __name__)


@blueprint.post("/sms")
@validate_route
def send_sms(json: SendSmsRequest) -> SmsRecordResponse:
    """Charges and sends an SMS. The same id returns the same record."""
    enforce_rate_limit(SMS_PER_USER, get_current_user_id())
    return SmsRecordResponse.model_validate(
        service.send_sms(get_current_user_id(), json)
    )


@blueprint.get("/sms")
@validate_route
def list_sms_records(query: SmsRecordsQuery) -> Page[SmsRecordResponse]:
    """Lists the user's SMS to one number, or to all numbers, newest first."""
    phone = None if query.to is None else format_e164(parse_phone_number(query.to))
    return queries.list_records(get_current_user_id(), phone, query.cursor)


@blueprint.get("/sms/threads")
@validate_route
def list_sms_threads(query: PageQuery) -> Page[SmsRecordResponse]:
    """Lists the user's latest SMS to each number, newest first."""
    return queries.list_threads(get_current_user_id(), query.cursor)


@blueprint.get("/sms/<uuid:sms_id>")
@validate_route
def get_sms_record(sms_id: UUID) -> SmsRecordResponse:
    return SmsRecordResponse.model_validate(
        queries.get_record(sms_id=sms_id, user_id=get_current_user_id())
    )


@blueprint.get("/sms/kannel-reports")
@allow_anonymous
@validate_route
def receive_kannel_report(query: KannelReportQuery) -> EmptyResponse:
    """Kannel's delivery report for one segment, authorized by its signed token."""
    if status := STATUSES_BY_REPORT_TYPE.get(query.type):
        apply_delivery_report(query.token, status)
    return EmptyResponse()
