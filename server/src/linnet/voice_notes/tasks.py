from datetime import timedelta
from subprocess import SubprocessError
from uuid import UUID

import structlog
from sqlalchemy import delete, insert, update

from linnet.clock import get_current_time
from linnet.errors import ApiError, ErrorCode
from linnet.extensions import db
from linnet.messages.models import Message
from linnet.messages.schemas import SendMessageRequest
from linnet.messages.service import erase_message, lock_message, set_processed_media
from linnet.task_queue import celery
from linnet.transactions import commit_transaction, run_after_commit
from linnet.voice_notes.effects import create_processed_media
from linnet.voice_notes.models import VoiceEffectJob

logger = structlog.get_logger()

RETRY_CHECK_INTERVAL_SECONDS = 60
RETRY_DELAY = timedelta(minutes=5)
RETRY_WINDOW = timedelta(hours=24)


def schedule_voice_effect(request: SendMessageRequest) -> None:
    db.session.execute(
        insert(VoiceEffectJob).values(
            message_id=request.id, source_key=request.media_key
        )
    )
    _enqueue_job(request.id)


@celery.task
def apply_voice_effect(message_id: UUID) -> None:
    job = db.session.get(VoiceEffectJob, message_id)
    if job is None:
        return
    message = db.session.get_one(Message, job.message_id)
    if not message.deleted_for_all:
        commit_transaction()
        _process_message(message, job.source_key)
    db.session.execute(delete(VoiceEffectJob).filter_by(message_id=message.id))


@celery.task
def retry_voice_effects() -> None:
    """Enqueues the jobs whose task was lost or has failed."""
    current_time = get_current_time()
    message_ids = db.session.scalars(
        update(VoiceEffectJob)
        .where(VoiceEffectJob.enqueued_at < current_time - RETRY_DELAY)
        .values(enqueued_at=current_time)
        .returning(VoiceEffectJob.message_id)
    )
    for message_id in message_ids:
        _enqueue_job(message_id)


def _process_message(message: Message, source_key: UUID) -> None:
    """Deletes a message whose conversion still fails after RETRY_WINDOW.

    Delivering the original instead would reveal the voice that the effect disguises.
    """
    try:
        media = create_processed_media(
            source_key, message.effect, uploader_id=message.sender_id
        )
    except (ApiError, SubprocessError) as error:
        is_busy = isinstance(error, ApiError) and error.code is ErrorCode.SERVER_BUSY
        if is_busy or get_current_time() - message.created_at < RETRY_WINDOW:
            raise
        logger.exception("voice_effect_expired", message_id=str(message.id))
        erase_message(lock_message(message.id))
    else:
        media.was_attached = True
        set_processed_media(message_id=message.id, media_key=media.key)


def _enqueue_job(message_id: UUID) -> None:
    run_after_commit(apply_voice_effect.s(message_id).delay)


celery.add_periodic_task(RETRY_CHECK_INTERVAL_SECONDS, retry_voice_effects.s())
