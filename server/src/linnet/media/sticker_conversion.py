from contextlib import suppress
from pathlib import Path
from shutil import copyfile

from PIL import Image

from linnet.media.conversion_output import CONTENT_FILE_NAME, MediaProperties
from linnet.media.programs import run_image_converter


def convert_sticker(source_path: Path, output_directory: Path) -> MediaProperties:
    """Keeps a WebP file as it is, without loss. Only the operator can add stickers."""
    with suppress(OSError), Image.open(source_path, formats=["WEBP"]) as image:
        image.load()
        copyfile(source_path, output_directory / CONTENT_FILE_NAME)
        return MediaProperties("image/webp", image.width, image.height)
    return run_image_converter("animation", source_path, output_directory)
