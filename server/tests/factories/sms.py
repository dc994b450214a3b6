from uuid import uuid4

from flask import current_app

from tests.factories.rates import MOBILE_PHONE
from tests.factories.users import create_client

KANNEL_REPORT_TYPES = {"delivered": 1, "failed": 2, "sent": 8, "rejected": 16}


def build_sms_request(**fields):
    return {"id": str(uuid4()), "to": MOBILE_PHONE, "body": "hi"} | fields


def send_sms(user, **fields):
    """Returns the response body: the record, or an error."""
    return create_client(user).post("/sms", json=build_sms_request(**fields)).json


def get_sms_status(user, sms):
    return create_client(user).get(f"/sms/{sms['id']}").json["status"]


def build_report_url(report_token, status):
    return (
        f"/sms/kannel-reports?token={report_token}&type={KANNEL_REPORT_TYPES[status]}"
    )


def send_delivery_report(segment, status):
    return current_app.test_client().get(build_report_url(segment.report_token, status))
