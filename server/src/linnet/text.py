"""Normalization and validation of text that users type."""

import unicodedata
from dataclasses import dataclass
from typing import Annotated

from pydantic import GetCoreSchemaHandler
from pydantic_core import CoreSchema, core_schema

# Control, format, combining and separator characters draw nothing by themselves.
INVISIBLE_CATEGORIES = frozenset({"Cc", "Cf", "Me", "Mn", "Zl", "Zp", "Zs"})
# Hangul fillers and the blank Braille pattern are letters and symbols without a glyph.
BLANK_CHARACTERS = frozenset("\u115f\u1160\u2800\u3164\uffa0")
# Format characters, which include the bidi marks, and dashes.
SEPARATOR_CATEGORIES = frozenset({"Cf", "Pd"})


def convert_digits(text: str) -> str:
    """Replaces the decimal digits of every script with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def normalize_code(text: str) -> str:
    """Converts a typed code to ASCII, and removes spaces, hyphens and bidi marks."""
    return "".join(
        character
        for character in convert_digits(unicodedata.normalize("NFKC", text))
        if not character.isspace()
        and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    )


def _is_visible(character: str) -> bool:
    return (
        unicodedata.category(character) not in INVISIBLE_CATEGORIES
        and character not in BLANK_CHARACTERS
    )


@dataclass(frozen=True)
class VisibleText:
    """Pydantic annotation for free text: `Annotated[str, VisibleText(max_length=80)]`.

    `max_length` counts code points after trimming and NFC normalization.
    `is_single_line` replaces each run of whitespace with one space.
    """

    max_length: int
    is_single_line: bool = False

    def __get_pydantic_core_schema__(
        self, source_type: type[str], handler: GetCoreSchemaHandler
    ) -> CoreSchema:
        # The constrained string schema also rejects lone surrogates.
        string_schema = core_schema.str_schema(min_length=1, max_length=self.max_length)
        return core_schema.no_info_after_validator_function(
            _validate_characters,
            core_schema.no_info_before_validator_function(
                self._normalize_text, string_schema
            ),
        )

    def _normalize_text(self, value: object) -> object:
        if not isinstance(value, str):
            return value
        text = " ".join(value.split()) if self.is_single_line else value.strip()
        # NFC takes quadratic time on combining marks. It composes at most four code
        # points into one, so longer text exceeds max_length in any case.
        if len(text) > 4 * self.max_length:
            return text
        return unicodedata.normalize("NFC", text)


def _validate_characters(text: str) -> str:
    if "\0" in text:
        raise ValueError("text contains a NUL character")
    if not any(_is_visible(character) for character in text):
        raise ValueError("text contains no visible character")
    return text


# The text of a message, post or SMS.
BodyText = Annotated[str, VisibleText(max_length=8000)]
