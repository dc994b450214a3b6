"""`python -m linnet.media.image_converter OPERATION SOURCE_PATH OUTPUT_DIRECTORY`

Prints MediaProperties as JSON. It runs as a child process, so that decoding an upload
cannot block, bloat or crash a web process, and imports little so that it starts quickly.
"""

import json
import sys
from pathlib import Path

import blurhash
from PIL import Image, ImageOps, ImageSequence

from linnet.media.conversion_output import (
    CONTENT_FILE_NAME,
    THUMBNAIL_FILE_NAME,
    MediaProperties,
)

INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 200_000_000
TOO_MANY_PIXELS_EXIT_CODE = 3
MAX_CONTENT_SIZE = (4096, 4096)
MAX_THUMBNAIL_SIZE = (512, 512)
BLURHASH_SAMPLE_SIDE = 16
JPEG_QUALITY = 88


def convert_photo(image: Image.Image, output_directory: Path) -> MediaProperties:
    # Before the pixels are loaded, this lets the JPEG decoder skip most of them.
    image.thumbnail(MAX_CONTENT_SIZE)
    ImageOps.exif_transpose(image, in_place=True)
    photo = _normalize_image(image)
    is_lossless = image.format == "PNG" or photo.has_transparency_data
    output_format = "PNG" if is_lossless else "JPEG"
    photo.save(
        output_directory / CONTENT_FILE_NAME,
        output_format,
        quality=JPEG_QUALITY,
        icc_profile=photo.info.get("icc_profile"),
    )
    return _create_previews(photo, Image.MIME[output_format], output_directory)


def convert_animation(image: Image.Image, output_directory: Path) -> MediaProperties:
    first_frame = _normalize_image(image)
    durations_ms = []
    for frame in ImageSequence.Iterator(image):
        frame.load()
        durations_ms.append(frame.info.get("duration", 0))
        _require_pixel_count(image.width * image.height * len(durations_ms))
    # The WebP encoder writes only the metadata that is passed to it.
    image.save(
        output_directory / CONTENT_FILE_NAME,
        "WEBP",
        save_all=True,
        duration=durations_ms,
        background=(0, 0, 0, 0),
    )
    return _create_previews(first_frame, "image/webp", output_directory)


def convert_poster(image: Image.Image, output_directory: Path) -> MediaProperties:
    """Writes only the thumbnail, for a frame of a video."""
    return _create_previews(_normalize_image(image), "image/webp", output_directory)


OPERATIONS = {
    "photo": convert_photo,
    "animation": convert_animation,
    "poster": convert_poster,
}


def _require_pixel_count(pixel_count: int) -> None:
    if pixel_count > MAX_PIXEL_COUNT:
        sys.exit(TOO_MANY_PIXELS_EXIT_CODE)


def _normalize_image(image: Image.Image) -> Image.Image:
    """Returns an RGB or RGBA copy whose only metadata is the color profile."""
    mode = "RGBA" if image.has_transparency_data else "RGB"
    result = image.convert(mode)
    # A profile describes the color space of the original mode.
    result.info = (
        {"icc_profile": image.info.get("icc_profile")} if image.mode == mode else {}
    )
    return result


def _create_previews(
    image: Image.Image, mime_type: str, output_directory: Path
) -> MediaProperties:
    """Reduces `image` to the thumbnail, in place."""
    width, height = image.size
    image.thumbnail(MAX_THUMBNAIL_SIZE)
    image.save(
        output_directory / THUMBNAIL_FILE_NAME,
        icc_profile=image.info.get("icc_profile"),
    )
    return MediaProperties(mime_type, width, height, blurhash=_compute_blurhash(image))


def _compute_blurhash(image: Image.Image) -> str:
    sample = image.convert("RGB").resize((BLURHASH_SAMPLE_SIDE, BLURHASH_SAMPLE_SIDE))
    indexes = range(BLURHASH_SAMPLE_SIDE)
    return str(
        blurhash.encode([[sample.getpixel((x, y)) for x in indexes] for y in indexes])
    )


def run_operation(operation: str, source_path: str, output_directory: str) -> None:
    # MAX_PIXEL_COUNT replaces Pillow's own, lower limit.
    Image.MAX_IMAGE_PIXELS = None
    with Image.open(source_path, formats=INPUT_FORMATS) as image:
        _require_pixel_count(image.width * image.height)
        properties = OPERATIONS[operation](image, Path(output_directory))
    json.dump(properties._asdict(), sys.stdout)


if __name__ == "__main__":
    run_operation(*sys.argv[1:])
