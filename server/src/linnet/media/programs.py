"""Runs the programs that decode uploads."""

import json
import subprocess
import sys
from pathlib import Path
from threading import BoundedSemaphore
from typing import Literal

from pydantic import AliasPath, BaseModel, Field

from linnet.errors import ApiError, ErrorCode
from linnet.media import image_converter
from linnet.media.conversion_output import MediaProperties
from linnet.media.processes import run_process

TIMEOUT_SECONDS = 60
MAX_CONCURRENT_PROGRAM_COUNT = 2
QUEUE_TIMEOUT_SECONDS = 20
# Without the allowlists, an uploaded playlist could make FFmpeg read other files or URLs.
FFMPEG_INPUT_OPTIONS = (
    *("-loglevel", "error"),
    *("-protocol_whitelist", "file"),
    *("-format_whitelist", "mov,matroska,ogg,wav,mp3,aac"),
)

_program_semaphore = BoundedSemaphore(MAX_CONCURRENT_PROGRAM_COUNT)


class Stream(BaseModel):
    codec_type: str | None = None
    codec_name: str | None = None


class ProbeResult(BaseModel):
    streams: list[Stream] = []
    duration_seconds: float = Field(0, validation_alias=AliasPath("format", "duration"))

    @property
    def duration_ms(self) -> int:
        return round(self.duration_seconds * 1000)

    def get_codec_name(self, codec_type: Literal["audio", "video"]) -> str | None:
        streams = (stream for stream in self.streams if stream.codec_type == codec_type)
        return next((stream.codec_name for stream in streams), None)


def run_ffprobe(path: Path) -> ProbeResult:
    output = _run_program(
        "ffprobe",
        *FFMPEG_INPUT_OPTIONS,
        *("-show_entries", "stream=codec_type,codec_name:format=duration"),
        *("-print_format", "json"),
        path,
    )
    return ProbeResult.model_validate_json(output)


def run_ffmpeg(source_path: Path, *output_arguments: str | Path) -> bytes:
    return _run_program(
        "ffmpeg", *FFMPEG_INPUT_OPTIONS, "-i", source_path, *output_arguments
    )


def run_image_converter(
    operation: Literal["photo", "animation", "poster"],
    source_path: Path,
    output_directory: Path,
) -> MediaProperties:
    try:
        output = _run_program(
            *(sys.executable, "-m", image_converter.__name__),
            *(operation, source_path, output_directory),
        )
    except subprocess.CalledProcessError as error:
        if error.returncode == image_converter.TOO_MANY_PIXELS_EXIT_CODE:
            raise ApiError(
                ErrorCode.IMAGE_TOO_LARGE,
                f"file exceeds MAX_PIXEL_COUNT={image_converter.MAX_PIXEL_COUNT}",
            ) from error
        raise
    return MediaProperties(**json.loads(output))


def _run_program(*arguments: str | Path) -> bytes:
    if not _program_semaphore.acquire(timeout=QUEUE_TIMEOUT_SECONDS):
        raise ApiError(
            ErrorCode.SERVER_BUSY,
            f"No converter was free within QUEUE_TIMEOUT_SECONDS={QUEUE_TIMEOUT_SECONDS}",
        )
    try:
        # A low priority leaves the CPU to the web processes.
        return run_process(("nice", *arguments), timeout_seconds=TIMEOUT_SECONDS)
    finally:
        _program_semaphore.release()
