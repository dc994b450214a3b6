from linnet.auth.sign_in_codes import delete_expired_codes
from linnet.config import get_settings
from linnet.gateways import get_gateways
from linnet.sms.gateway import SmsGatewayError, SmsSegment
from linnet.sms.segmentation import detect_encoding
from linnet.task_queue import celery

CLEANUP_INTERVAL_SECONDS = 3600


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
def delete_expired_sign_in_codes() -> None:
    delete_expired_codes()


celery.add_periodic_task(CLEANUP_INTERVAL_SECONDS, delete_expired_sign_in_codes.s())
