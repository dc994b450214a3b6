from uuid import UUID

from linnet.media.audio_conversion import MAX_DURATION_SECONDS
from linnet.media.conversion_output import CONTENT_FILE_NAME
from linnet.media.models import Media, MediaKind
from linnet.media.programs import run_ffmpeg
from linnet.media.service import create_media
from linnet.media.storage import create_staging_directory, get_media_directory
from linnet.messages.models import VoiceEffect

# The sample rates assume 48 kHz input, which every stored voice note has.
FILTERS = {
    VoiceEffect.NONE: "anull",
    VoiceEffect.CHIPMUNK: "asetrate=72000,aresample=48000,atempo=0.666667",
    VoiceEffect.DEEP: "asetrate=36000,aresample=48000,atempo=1.333333",
    VoiceEffect.ROBOT: (
        "afftfilt=real='hypot(re,im)*cos(PI*b)':imag=0:win_size=1024:overlap=0.5,"
        "alimiter=level=0:limit=0.9"
    ),
    VoiceEffect.ECHO: "aecho=0.8:0.8:250|500:0.5|0.25",
}


def create_processed_media(
    source_key: UUID,
    effect: VoiceEffect,
    *,
    uploader_id: UUID,
    max_duration_seconds: int = MAX_DURATION_SECONDS,
) -> Media:
    """Stores a copy of a voice note with `effect`. Call it outside a transaction, because it is slow."""
    with create_staging_directory() as directory:
        output_path = directory / "processed.wav"
        run_ffmpeg(
            get_media_directory(source_key) / CONTENT_FILE_NAME,
            *("-af", FILTERS[effect]),
            *("-t", str(max_duration_seconds)),
            output_path,
        )
        with output_path.open("rb") as file:
            return create_media(file, kind=MediaKind.VOICE, uploader_id=uploader_id)
