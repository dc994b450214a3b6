from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.media.access import get_readable_media, require_media_kind
from linnet.media.models import MediaKind
from linnet.media.schemas import MediaResponse
from linnet.rate_limits import VOICE_PREVIEWS_PER_USER, enforce_rate_limit
from linnet.transactions import commit_transaction
from linnet.voice_notes.effects import create_processed_media
from linnet.voice_notes.schemas import CreateVoicePreviewRequest

PREVIEW_DURATION_SECONDS = 30

blueprint = Blueprint("voice_notes", __name__)


@blueprint.post("/voice-previews")
@validate_route
def create_voice_preview(json: CreateVoicePreviewRequest) -> MediaResponse:
    """Applies an effect to the first 30 seconds of a voice note, for the caller alone."""
    user_id = get_current_user_id()
    enforce_rate_limit(VOICE_PREVIEWS_PER_USER, user_id)
    source = get_readable_media(json.media_key, user_id=user_id)
    require_media_kind(source, {MediaKind.VOICE})
    # FFmpeg must not hold a database connection.
    commit_transaction()
    preview = create_processed_media(
        source.key,
        json.effect,
        uploader_id=user_id,
        max_duration_seconds=PREVIEW_DURATION_SECONDS,
    )
    return MediaResponse.model_validate(preview)
