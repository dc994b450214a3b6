"""Removes private values that libraries put into exception messages."""

import re

from structlog.typing import EventDict

PRIVATE_VALUE_PATTERN = re.compile(
    r"""
    # PostgreSQL's error details quote the values of the row or the statement.
    ^(?:DETAIL|CONTEXT|LINE\ \d+):.*?(?=^\[SQL:\ |^The\ above\ exception|\Z)
    # A phone number, plain or URL-encoded.
    | (?:\+|%2B)\d{7,15}
    # A JSON Web Token.
    | eyJ[\w-]+\.[\w-]+\.[\w-]+
    """,
    re.VERBOSE | re.MULTILINE | re.DOTALL,
)


def redact_entry(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    return {
        key: PRIVATE_VALUE_PATTERN.sub("[redacted]", value)
        if isinstance(value, str)
        else value
        for key, value in entry.items()
    }
