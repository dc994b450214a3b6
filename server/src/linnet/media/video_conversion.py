from pathlib import Path

from linnet.errors import ApiError, ErrorCode
from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.programs import run_ffmpeg, run_ffprobe, run_image_converter

CONTAINER_BY_VIDEO_CODEC = {
    "h264": "mp4",
    "hevc": "mp4",
    "mpeg4": "mp4",
    "av1": "mp4",
    "vp8": "webm",
    "vp9": "webm",
}
AUDIO_CODEC_BY_CONTAINER = {"mp4": "aac", "webm": "opus"}


def convert_video(source_path: Path, output_directory: Path) -> MediaProperties:
    """Copies the picture and sound into a new container, without any metadata or data track."""
    source = run_ffprobe(source_path)
    video_codec = source.get_codec_name("video")
    if video_codec not in CONTAINER_BY_VIDEO_CODEC:
        raise ApiError(
            ErrorCode.INVALID_MEDIA, f"video_codec={video_codec} is not supported"
        )
    container = CONTAINER_BY_VIDEO_CODEC[video_codec]

    options = ["-map", "0:v:0", "-map", "0:a:0?", "-c:v", "copy", "-f", container]
    options += ["-map_metadata", "-1", "-map_chapters", "-1"]
    if source.get_codec_name("audio") == AUDIO_CODEC_BY_CONTAINER[container]:
        options += ["-c:a", "copy"]
    if container == "mp4":
        options += ["-movflags", "+faststart"]
    if video_codec == "hevc":
        # Apple's players refuse HEVC with FFmpeg's default tag.
        options += ["-tag:v", "hvc1"]
    content_path = output_directory / CONTENT_FILE_NAME
    run_ffmpeg(source_path, *options, content_path)

    # FFmpeg rotates the frame that it extracts, so the poster has the displayed size.
    frame_path = source_path.with_suffix(".jpg")
    run_ffmpeg(content_path, "-frames:v", "1", "-q:v", "2", frame_path)
    return run_image_converter("poster", frame_path, output_directory)._replace(
        mime_type=f"video/{container}",
        duration_ms=run_ffprobe(content_path).duration_ms,
    )
