"""Purchases and SMS threads."""

from datetime import timedelta
from typing import NamedTuple
from uuid import uuid4

import time_machine

from linnet.credit.ledger import charge_sms, credit_purchase, refund_sms
from linnet.extensions import db
from linnet.rates.quotes import quote_number
from linnet.sms.models import SmsRecord, SmsStatus
from linnet.sms.segmentation import split_segments
from linnet.users.models import User


class DemoSms(NamedTuple):
    phone: str
    age_minutes: int
    body: str
    status: SmsStatus = SmsStatus.DELIVERED


CREDIT_CENTS_BY_HANDLE = {"sam": 999, "ana": 499, "kenji": 1999}
PURCHASE_AGE = timedelta(days=6)
DEMO_SMS = [
    DemoSms("+61491570158", 4_400, "Is Thursday at 10 still fine for the boiler?"),
    DemoSms("+61491570157", 2_900, "Landed safely. Love you!"),
    DemoSms(
        "+61491570157",
        1_500,
        "The parcel should reach you on Monday. The blue box is for Dad and the scarf "
        "is for you. Ask Paulo to help you carry it up the stairs, because it is "
        "heavier than it looks.",
    ),
    DemoSms("+61491570157", 1_380, "Did the photos arrive?", SmsStatus.FAILED),
    DemoSms("+61491570157", 86, "I will ring you at six"),
]


def create_demo_credit(users: dict[str, User]) -> None:
    with time_machine.travel(-PURCHASE_AGE):
        for handle, credit_cents in CREDIT_CENTS_BY_HANDLE.items():
            credit_purchase(
                user_id=users[handle].id,
                ref_id=f"app_store:demo_{handle}",
                credit_cents=credit_cents,
            )
    for demo_sms in DEMO_SMS:
        with time_machine.travel(-timedelta(minutes=demo_sms.age_minutes)):
            _create_sms(users["sam"], demo_sms)


def _create_sms(sender: User, demo_sms: DemoSms) -> None:
    rate_cents = quote_number(demo_sms.phone).sms_cents
    segment_count = len(split_segments(demo_sms.body))
    record = SmsRecord(
        id=uuid4(),
        user_id=sender.id,
        to=demo_sms.phone,
        body=demo_sms.body,
        segments=segment_count,
        cost_cents=rate_cents * segment_count,
        status=demo_sms.status,
    )
    db.session.add(record)
    charge_sms(
        sms_id=record.id,
        user_id=sender.id,
        phone=record.to,
        rate_cents=rate_cents,
        segment_count=segment_count,
    )
    if record.status is SmsStatus.FAILED:
        refund_sms(record.id)
