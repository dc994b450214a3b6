import json

import pytest
from hypothesis import given, strategies

from dev.config import REPOSITORY_DIRECTORY
from linnet.sms.segmentation import count_units, detect_encoding, split_segments

CASES = json.loads((REPOSITORY_DIRECTORY / "fixtures/sms_segments.json").read_bytes())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_text_is_counted_as_in_the_app(case):
    text = "".join(part * repeat_count for part, repeat_count in case["parts"])

    encoding = detect_encoding(text)

    assert encoding == case["encoding"]
    assert count_units(text, encoding) == case["unitCount"]
    assert len(split_segments(text)) == case["segmentCount"]


@given(strategies.text("x€م🐦", min_size=71, max_size=400))
def test_segments_join_to_the_original_text(text):
    assert "".join(split_segments(text)) == text
