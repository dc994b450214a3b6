"""One rate as the operator writes it, in a CSV row or on the command line."""

import re
from typing import Annotated, Self

from pydantic import BaseModel, BeforeValidator, Field, ValidationError, model_validator

from linnet.rates.models import LineType
from linnet.rates.prefixes import infer_region, list_calling_code_regions, parse_prefix

MAX_PRICE_CENTS = 10_000
# Three decimals do not match, because "1.000" can mean one or one thousand.
CENTS_PATTERN = re.compile(r"([0-9]+)(?:[.,]00?)?")


def _parse_cents(value: object) -> int:
    match = CENTS_PATTERN.fullmatch(str(value))
    if match is None:
        raise ValueError("expected whole cents, such as 5 for $0.05")
    return int(match[1])


Cents = Annotated[int, Field(le=MAX_PRICE_CENTS), BeforeValidator(_parse_cents)]


class RateInput(BaseModel):
    country_prefix: Annotated[str, BeforeValidator(parse_prefix)]
    region: str = ""
    line_type: Annotated[LineType, BeforeValidator(str.lower)]
    per_minute_cents: Cents
    sms_cents: Cents
    free: bool = False

    @model_validator(mode="after")
    def resolve_region(self) -> Self:
        self.region = self.region.upper() or infer_region(self.country_prefix)
        if self.region not in list_calling_code_regions(self.country_prefix):
            raise ValueError(
                f"region={self.region!r} does not use country_prefix={self.country_prefix}"
            )
        return self


def describe_validation_error(error: ValidationError) -> str:
    descriptions = []
    for detail in error.errors():
        message = detail["msg"].removeprefix("Value error, ")
        if detail["loc"]:
            message = f"{detail['loc'][0]}={detail['input']!r}: {message}"
        descriptions.append(message)
    return "; ".join(descriptions)
