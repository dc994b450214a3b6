from datetime import timedelta

from linnet.auth.device_sessions import revoke_idle_device_sessions
from linnet.auth.sign_in_codes import delete_expired_codes
from linnet.config import get_settings
from linnet.gateways import get_gateways
from linnet.sms.encoding import detect_encoding
from linnet.sms.gateway import SmsGatewayError, SmsSegment
from linnet.task_queue import celery


# Acknowledged early, because a redelivered task would send the SMS twice.
@celery.task(
    acks_late=False, autoretry_for=(SmsGatewayError,), retry_backoff=True, max_retries=5
)
def send_sign_in_sms(phone: str, text: str) -> None:
    segment = SmsSegment(
        sender=get_settings().sign_in_sms_sender,
        recipient=phone,
        text=text,
        encoding=detect_encoding(text),
    )
    get_gateways().sms.send_segment(segment)


@celery.task
def expire_credentials() -> None:
    delete_expired_codes()
    revoke_idle_device_sessions()


celery.add_periodic_task(timedelta(minutes=10), expire_credentials.s())
