"""The public pages' texts, in the language that the visitor's browser prefers."""

import json
from datetime import datetime
from pathlib import Path
from typing import Any

from babel import Locale
from babel.dates import format_date
from babel.numbers import format_decimal
from flask import request

DEFAULT_LANGUAGE = "en"
MAX_PREFERRED_LANGUAGE_COUNT = 20
TEXTS_BY_LANGUAGE: dict[str, dict[str, Any]] = json.loads(
    Path(__file__).with_name("texts.json").read_bytes()
)


class PageLocale:
    def __init__(self, language: str) -> None:
        self._locale = Locale.parse(language, sep="-")
        self.language = language
        self.direction = self._locale.text_direction
        self.texts = TEXTS_BY_LANGUAGE[language]

    def format_count(self, key: str, count: int) -> str:
        forms: dict[str, str] = self.texts[key]
        form = forms.get(self._locale.plural_form(count), forms["other"])
        return form.format(count=format_decimal(count, locale=self._locale))

    def format_date(self, timestamp: datetime) -> str:
        return format_date(timestamp, format="long", locale=self._locale)


def select_page_locale() -> PageLocale:
    for language_tag, _ in request.accept_languages[:MAX_PREFERRED_LANGUAGE_COUNT]:
        language = _parse_language(language_tag)
        if language in TEXTS_BY_LANGUAGE:
            return PageLocale(language)
    return PageLocale(DEFAULT_LANGUAGE)


def _parse_language(language_tag: str) -> str:
    """Chinese keeps its script, which a region can imply."""
    language, *subtags = language_tag.lower().split("-")
    if language != "zh":
        return language
    is_traditional = bool(subtags) and subtags[0] in {"hant", "hk", "mo", "tw"}
    return "zh-Hant" if is_traditional else "zh-Hans"
