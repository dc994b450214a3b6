import pytest

from linnet.users.models import Language
from linnet.website.localization import TEXTS_BY_LANGUAGE, PageLocale
from tests.factories.channels import create_channel, create_post


@pytest.mark.parametrize(
    ("accept_language", "expected_attributes"),
    [
        ("de-DE,fr;q=0.8,en;q=0.5", 'lang="fr" dir="ltr"'),
        ("fa-IR", 'lang="fa" dir="rtl"'),
        ("zh-TW", 'lang="zh-Hant" dir="ltr"'),
        ("zh-Hans-HK", 'lang="zh-Hans" dir="ltr"'),
        ("*;q=x,,--", 'lang="en" dir="ltr"'),
    ],
)
def test_page_follows_the_browser_language(
    anonymous_client, accept_language, expected_attributes
):
    create_post(create_channel(slug="news"), "Hello")

    response = anonymous_client.get(
        "/c/news", headers={"Accept-Language": accept_language}
    )

    assert f"<html {expected_attributes}>" in response.text


def test_every_language_has_every_text():
    keys = {language: set(texts) for language, texts in TEXTS_BY_LANGUAGE.items()}

    assert keys == dict.fromkeys(Language, keys["en"])


def test_counts_use_the_plural_form_of_the_language():
    assert PageLocale("ar").format_count("followers", 2) == "متابعان"
