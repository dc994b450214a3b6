import pytest
from pydantic import TypeAdapter, ValidationError

from linnet.slugs import Slug, transliterate_to_slug

SLUG = TypeAdapter(Slug)


@pytest.mark.parametrize(
    ("text", "expected_slug"),
    [
        ("my_news", "my_news"),
        (" My_News ", "my_news"),
        ("ana٢٤", "ana24"),
        ("a" * 32, "a" * 32),
    ],
)
def test_valid_slug_is_normalized(text, expected_slug):
    assert SLUG.validate_python(text) == expected_slug


@pytest.mark.parametrize(
    "text", ["", "ab", "a" * 33, "_news", "news_", "my-news", "a\nb", "café"]
)
def test_invalid_slug_is_rejected(text):
    with pytest.raises(ValidationError):
        SLUG.validate_python(text)


@pytest.mark.parametrize(
    ("name", "expected_slug"),
    [
        ("Ana Ribeiro", "ana_ribeiro"),
        ("Nguyễn Đức", "nguyen_duc"),
        ("Seán O'Neil!", "sean_oneil"),
        ("王小明", "wangxiaoming"),
        ("さくら", "sakura"),
    ],
)
def test_name_is_transliterated(name, expected_slug):
    assert transliterate_to_slug(name) == expected_slug


def test_truncated_slug_does_not_end_with_an_underscore():
    assert transliterate_to_slug("Ana Ribeiro", max_length=4) == "ana"
