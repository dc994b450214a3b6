import math
from array import array
from collections.abc import Sequence
from pathlib import Path

from linnet.errors import ApiError, ErrorCode
from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.programs import run_ffmpeg

MAX_DURATION_SECONDS = 15 * 60
# A recorder that stops at the limit overshoots it, and an echo adds a tail.
MAX_ACCEPTED_DURATION_SECONDS = MAX_DURATION_SECONDS + 3

# The limit is checked on the samples, because a header may omit or understate it.
STREAM_OPTIONS = ("-map", "0:a:0", "-t", str(MAX_ACCEPTED_DURATION_SECONDS + 1))
M4A_OUTPUT_OPTIONS = (
    *("-map_metadata", "-1", "-ac", "1", "-ar", "48000"),
    *("-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k"),
    *("-movflags", "+faststart", "-f", "ipod"),
)
ANALYSIS_SAMPLE_RATE = 8000
ANALYSIS_OUTPUT_OPTIONS = ("-ac", "1", "-ar", str(ANALYSIS_SAMPLE_RATE), "-f", "s8")
WAVEFORM_LEVEL_COUNT = 48
MAX_LEVEL = 100
MAX_SAMPLE_COUNT_PER_LEVEL = 2000


def convert_voice_note(source_path: Path, output_directory: Path) -> MediaProperties:
    """One FFmpeg run writes the content, and prints the samples to analyze."""
    output = run_ffmpeg(
        source_path,
        *(*STREAM_OPTIONS, *M4A_OUTPUT_OPTIONS, output_directory / CONTENT_FILE_NAME),
        *(*STREAM_OPTIONS, *ANALYSIS_OUTPUT_OPTIONS, "-"),
    )
    samples = array("b", output)
    _require_allowed_duration(len(samples))
    return MediaProperties(
        "audio/mp4",
        duration_ms=len(samples) * 1000 // ANALYSIS_SAMPLE_RATE,
        waveform=_compute_waveform(samples),
    )


def _require_allowed_duration(sample_count: int) -> None:
    if sample_count == 0:
        raise ApiError(ErrorCode.INVALID_MEDIA, "file has no audio samples")
    if sample_count > MAX_ACCEPTED_DURATION_SECONDS * ANALYSIS_SAMPLE_RATE:
        raise ApiError(
            ErrorCode.VOICE_NOTE_TOO_LONG,
            f"file exceeds MAX_DURATION_SECONDS={MAX_DURATION_SECONDS}",
        )


def _compute_waveform(samples: Sequence[int]) -> list[int]:
    """Returns the RMS levels of equal intervals, scaled so that the loudest is MAX_LEVEL."""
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
