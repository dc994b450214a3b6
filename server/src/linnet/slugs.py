"""The format shared by user handles and channel slugs."""

import re
from typing import Annotated

from anyascii import anyascii
from pydantic import AfterValidator, StringConstraints

from linnet.text import convert_digits

MIN_SLUG_LENGTH = 3
MAX_SLUG_LENGTH = 32
SLUG_PATTERN = re.compile(r"[a-z0-9][a-z0-9_]*[a-z0-9]")


def _normalize_slug(text: str) -> str:
    slug = convert_digits(text).lower()
    if not SLUG_PATTERN.fullmatch(slug):
        raise ValueError(f"slug={slug!a} does not match {SLUG_PATTERN.pattern}")
    return slug


def transliterate_to_slug(name: str, max_length: int = MAX_SLUG_LENGTH) -> str:
    """The result has only slug characters, but can be shorter than MIN_SLUG_LENGTH."""
    # anyascii writes glottal stops, such as the Arabic ayin, as quotes inside a word.
    ascii_name = re.sub(r"['`]", "", anyascii(name)).lower()
    return "_".join(re.findall(r"[a-z0-9]+", ascii_name))[:max_length].rstrip("_")


Slug = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=MIN_SLUG_LENGTH, max_length=MAX_SLUG_LENGTH
    ),
    AfterValidator(_normalize_slug),
]
