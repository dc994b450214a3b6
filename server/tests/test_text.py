from typing import Annotated

import pytest
from pydantic import TypeAdapter, ValidationError

from linnet.text import VisibleText, normalize_code

TEXT = TypeAdapter(Annotated[str, VisibleText(max_length=8)])
SINGLE_LINE_TEXT = TypeAdapter(
    Annotated[str, VisibleText(max_length=8, is_single_line=True)]
)


@pytest.mark.parametrize(
    "text", ["٠٤٥٦١٢", "۰۴۵۶۱۲", "๐๔๕๖๑๒", "０４５６１２", "\u200e045-612\n", "045 612"]
)
def test_code_is_normalized_to_ascii_digits(text):
    assert normalize_code(text) == "045612"


def test_length_is_counted_after_trimming_and_nfc_normalization():
    assert TEXT.validate_python(" " + "e\u0301" * 8 + "\n") == "\u00e9" * 8


@pytest.mark.parametrize(
    "text", ["😀" * 8, "👩\u200d💻", "می\u200cروم", "a\n\nb", "<b>&</b>"]
)
def test_valid_text_is_unchanged(text):
    assert TEXT.validate_python(text) == text


@pytest.mark.parametrize(
    "text",
    [
        "",
        " \n",
        "\u200b\u200f",
        "\u3164",
        "\u0301",
        "a\0",
        "a\ud800",
        "a" * 9,
        "a" * 99,
    ],
)
def test_invalid_text_is_rejected(text):
    with pytest.raises(ValidationError):
        TEXT.validate_python(text)


def test_non_string_is_rejected():
    with pytest.raises(ValidationError):
        TEXT.validate_python(12)


def test_single_line_text_collapses_whitespace():
    assert SINGLE_LINE_TEXT.validate_python("Ana \n\t Li") == "Ana Li"


def test_json_schema_states_the_limit():
    assert TEXT.json_schema() == {"type": "string", "minLength": 1, "maxLength": 8}
