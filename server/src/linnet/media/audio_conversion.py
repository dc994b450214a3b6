import math
from array import array
from pathlib import Path

from linnet.errors import ApiError, ErrorCode
from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.programs import run_ffmpeg, run_ffprobe

MAX_DURATION_SECONDS = 15 * 60
# A recorder that stops at the limit overshoots it, and an echo adds a tail.
DURATION_TOLERANCE_SECONDS = 3
M4A_OUTPUT_OPTIONS = (
    *("-map", "0:a:0", "-map_metadata", "-1"),
    *("-ac", "1", "-ar", "48000"),
    *("-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k"),
    *("-movflags", "+faststart", "-f", "ipod"),
)
WAVEFORM_LEVEL_COUNT = 48
MAX_LEVEL = 100
MAX_SAMPLE_COUNT_PER_LEVEL = 2000


def convert_voice_note(source_path: Path, output_directory: Path) -> MediaProperties:
    _require_allowed_duration(run_ffprobe(source_path).duration_ms)
    content_path = output_directory / CONTENT_FILE_NAME
    # A header may omit or understate the duration, so the output is cut and measured too.
    cutoff_seconds = MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS + 1
    run_ffmpeg(
        source_path, "-t", str(cutoff_seconds), *M4A_OUTPUT_OPTIONS, content_path
    )
    duration_ms = run_ffprobe(content_path).duration_ms
    _require_allowed_duration(duration_ms)
    return MediaProperties(
        "audio/mp4", duration_ms=duration_ms, waveform=_compute_waveform(content_path)
    )


def _require_allowed_duration(duration_ms: int) -> None:
    if duration_ms > (MAX_DURATION_SECONDS + DURATION_TOLERANCE_SECONDS) * 1000:
        raise ApiError(
            ErrorCode.VOICE_NOTE_TOO_LONG,
            f"duration_ms={duration_ms} exceeds MAX_DURATION_SECONDS={MAX_DURATION_SECONDS}",
        )


def _compute_waveform(path: Path) -> list[int]:
    """Returns the RMS levels of equal intervals, scaled so that the loudest is MAX_LEVEL."""
    samples = array("b", run_ffmpeg(path, "-ar", "8000", "-f", "s8", "-"))
    interval_length = max(1, len(samples) // WAVEFORM_LEVEL_COUNT)
    step = math.ceil(interval_length / MAX_SAMPLE_COUNT_PER_LEVEL)
    norms = [
        math.hypot(
            *samples[index * interval_length : (index + 1) * interval_length : step]
        )
        for index in range(WAVEFORM_LEVEL_COUNT)
    ]
    max_norm = max(norms) or 1
    return [round(MAX_LEVEL * norm / max_norm) for norm in norms]
