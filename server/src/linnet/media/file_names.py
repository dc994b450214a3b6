import re
import unicodedata
from pathlib import PurePosixPath

DEFAULT_FILE_NAME = "file"
# File systems allow 255 bytes.
MAX_STEM_SIZE_BYTES = 200
MAX_EXTENSION_SIZE_BYTES = 32
MAX_INPUT_LENGTH = 1000
# Control characters, and the bidi controls that can disguise an extension.
UNSAFE_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")
EXTENSION_BY_MIME_TYPE = {
    "audio/mp4": ".m4a",
    "image/jpeg": ".jpg",
    "image/png": ".png",
    "image/webp": ".webp",
    "video/mp4": ".mp4",
    "video/webm": ".webm",
}


def sanitize_file_name(text: str) -> str:
    """Returns a name that a client can write to disk. Letters of every script are kept."""
    base_name = re.split(r"[/\\]", text[-MAX_INPUT_LENGTH:])[-1]
    safe_name = UNSAFE_CHARACTER_PATTERN.sub("", base_name).strip().rstrip(". ")
    path = PurePosixPath(unicodedata.normalize("NFC", safe_name) or DEFAULT_FILE_NAME)
    stem = _truncate_text(path.stem, MAX_STEM_SIZE_BYTES)
    return stem + _truncate_text(path.suffix, MAX_EXTENSION_SIZE_BYTES)


def _truncate_text(text: str, max_size_bytes: int) -> str:
    return text.encode()[:max_size_bytes].decode(errors="ignore")
