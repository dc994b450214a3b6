from pathlib import Path

from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.programs import run_ffmpeg, run_ffprobe

M4A_OUTPUT_OPTIONS = (
    *("-map", "0:a:0", "-map_metadata", "-1"),
    *("-ac", "1", "-ar", "48000"),
    *("-c:a", "aac", "-aac_coder", "fast", "-b:a", "64k"),
    *("-movflags", "+faststart", "-f", "ipod"),
)


def convert_voice_note(source_path: Path, output_directory: Path) -> MediaProperties:
    content_path = output_directory / CONTENT_FILE_NAME
    run_ffmpeg(source_path, *M4A_OUTPUT_OPTIONS, content_path)
    return MediaProperties(
        "audio/mp4", duration_ms=run_ffprobe(content_path).duration_ms
    )
