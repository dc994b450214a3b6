"""Reads and writes the operator's rate table."""

import csv
import io
import re
from collections.abc import Iterable, Iterator

from charset_normalizer import from_bytes
from pydantic import ValidationError

from linnet.rates.models import LineType, Rate
from linnet.rates.rate_input import RateInput, describe_validation_error

DELIMITERS = ",;\t|"
FIELD_NAMES = list(RateInput.model_fields)
REQUIRED_FIELD_NAMES = [
    name for name, field in RateInput.model_fields.items() if field.is_required()
]
# Headings are compared in lower case and without separators.
FIELD_NAMES_BY_HEADING = {name.replace("_", ""): name for name in FIELD_NAMES} | {
    "prefix": "country_prefix"
}


class RateFileError(Exception):
    """The message has one line for each error in the file."""


def format_rates(rates: Iterable[Rate]) -> str:
    output = io.StringIO()
    writer = csv.writer(output, lineterminator="\n")
    writer.writerow(FIELD_NAMES)
    writer.writerows([getattr(rate, name) for name in FIELD_NAMES] for rate in rates)
    return output.getvalue()


def parse_rates(content: bytes) -> list[RateInput]:
    """Returns every rate of a CSV file, or raises RateFileError if any is invalid."""
    rates: list[RateInput] = []
    errors: list[str] = []
    line_numbers_by_key: dict[tuple[str, LineType, str], int] = {}
    field_names, rows = _find_table(str(from_bytes(content).best() or ""))
    for line_number, cells in rows:
        try:
            rate = _parse_row(field_names, cells)
        except ValueError as error:
            errors.append(f"line {line_number}: {error}")
            continue
        key = (rate.region, rate.line_type, rate.country_prefix)
        first_line_number = line_numbers_by_key.setdefault(key, line_number)
        if first_line_number != line_number:
            errors.append(f"line {line_number}: duplicate of line {first_line_number}")
        rates.append(rate)
    if errors or not rates:
        raise RateFileError(
            "\n".join(errors) or "The file has no rows below its header"
        )
    return rates


def _find_table(text: str) -> tuple[list[str | None], Iterator[tuple[int, list[str]]]]:
    """Returns the field of each column of the header row, and the rows below it."""
    for delimiter in DELIMITERS:
        rows = _read_rows(text, delimiter)
        for line_number, cells in rows:
            field_names = [
                FIELD_NAMES_BY_HEADING.get(re.sub("[^a-z]", "", cell.lower()))
                for cell in cells
            ]
            if not set(REQUIRED_FIELD_NAMES) <= set(field_names):
                continue
            if any(field_names.count(name) > 1 for name in FIELD_NAMES):
                raise RateFileError(f"line {line_number}: a column appears twice")
            return field_names, rows
    raise RateFileError(
        f"No header row has the columns {', '.join(REQUIRED_FIELD_NAMES)}"
    )


def _read_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yields the line number and trimmed cells of each row that is not empty."""
    reader = csv.reader(
        io.StringIO(text, newline=None), delimiter=delimiter, skipinitialspace=True
    )
    try:
        for row in reader:
            cells = [cell.strip() for cell in row]
            if any(cells):
                yield reader.line_num, cells
    except csv.Error as error:
        raise RateFileError(f"line {reader.line_num}: {error}") from None


def _parse_row(field_names: list[str | None], cells: list[str]) -> RateInput:
    # An unquoted decimal comma would otherwise shift prices into other columns.
    if any(cells[len(field_names) :]):
        raise ValueError(f"the row has more than {len(field_names)} columns")
    values = dict.fromkeys(REQUIRED_FIELD_NAMES, "") | {
        name: cell
        for name, cell in zip(field_names, cells, strict=False)
        if name and cell
    }
    try:
        return RateInput.model_validate(values)
    except ValidationError as error:
        raise ValueError(describe_validation_error(error)) from None
