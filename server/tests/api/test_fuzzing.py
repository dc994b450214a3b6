"""Changes the inputs of every example. FUZZ_EXAMPLE_COUNT lengthens the random run."""

import logging
import os
from dataclasses import replace
from functools import cache

import pytest
from hypothesis import given, settings, strategies
from hypothesis_jsonschema import from_schema

from tests.api.dataset import create_dataset
from tests.api.examples import build_examples
from tests.api.operations import get_input_schemas
from tests.api.runner import open_runner

SERVER_FAULTS = {"internal_error", "server_busy", "no_acknowledgement", 500, 503}
LONE_SURROGATE = "a\ud800"
EDGE_VALUES = [
    None,
    -1,
    2**31,
    2**64,
    float("inf"),
    "",
    "a\0b",
    LONE_SURROGATE,
    "²",
    "%_\\'",
    "".join(map(chr, range(0x4E00, 0x4E00 + 2000))),
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
    ["a\0b"],
    {"type": "offer", "sdp": "a\0b"},
]


@pytest.fixture
def data():
    return create_dataset(row_count=1)


@pytest.fixture
def causes_fault(data, caplog):
    """A failed task or after-commit callback is a fault too, and only logs an error."""
    with open_runner(data) as runner:

        def causes_fault(name, example):
            caplog.clear()
            error = runner.run_example(name, example)
            return error in SERVER_FAULTS or any(
                record.levelno >= logging.ERROR for record in caplog.records
            )

        yield causes_fault


def replace_input(example, location, field_name, value):
    return replace(
        example, **{location: getattr(example, location) | {field_name: value}}
    )


def can_encode(name, location, value):
    """The test clients cannot put a lone surrogate into a form or an event."""
    return value != LONE_SURROGATE or (" " in name and location != "form")


def test_unhandled_exception_counts_as_a_fault(data, causes_fault, monkeypatch):
    monkeypatch.delattr("linnet.discovery.socket_handlers.update_location")
    monkeypatch.delattr("linnet.rates.routes.quote_number")
    examples = build_examples(data)

    assert causes_fault("presence:location", examples["presence:location"])
    assert causes_fault("GET /rates/quote", examples["GET /rates/quote"])


def test_no_edge_value_in_any_field_causes_a_server_fault(data, causes_fault):
    faults = [
        f"{name} {field_name}={value!a:.40}"
        for name, example in build_examples(data).items()
        for location, field_name in get_input_schemas(name, example)
        for value in EDGE_VALUES
        if can_encode(name, location, value)
        and causes_fault(name, replace_input(example, location, field_name, value))
    ]

    assert not faults, "\n".join(faults)


def test_no_generated_input_with_real_ids_causes_a_server_fault(data, causes_fault):
    examples = build_examples(data)
    real_ids = [
        value for name, value in vars(data).items() if name.endswith(("_id", "_key"))
    ]
    formats = {"uuid": strategies.sampled_from([data.device.user_id, *real_ids])}

    @cache
    def build_changes_strategy(name):
        schemas = get_input_schemas(name, examples[name])
        optional = {
            key: from_schema(schema, custom_formats=formats)
            for key, schema in schemas.items()
        }
        return strategies.fixed_dictionaries({}, optional=optional).filter(bool)

    names = [name for name in examples if get_input_schemas(name, examples[name])]

    @settings(max_examples=int(os.environ.get("FUZZ_EXAMPLE_COUNT", 300)))
    @given(name=strategies.sampled_from(names), source=strategies.data())
    def check_example(name, source):
        example = examples[name]
        for (location, field_name), value in source.draw(
            build_changes_strategy(name)
        ).items():
            example = replace_input(example, location, field_name, value)
        assert not causes_fault(name, example)

    check_example()
