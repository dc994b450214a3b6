import pytest

from linnet.config import get_settings
from tests.factories.channels import create_channel, create_follower, create_post
from tests.factories.users import create_client, create_user

MARKUP = '"></title><script>alert(1)</script>'


def test_page_shows_the_channel_with_preview_metadata(anonymous_client):
    channel = create_channel(name="Trail Notes", slug="trail_notes")
    create_follower(channel)
    create_post(channel, "The ridge path is open.")

    html = anonymous_client.get("/c/Trail_Notes").text

    assert '<meta property="og:title" content="Trail Notes" />' in html
    assert 'href="linnet://c/trail_notes"' in html
    assert ">1 follower<" in html
    assert "The ridge path is open." in html


def test_channel_without_a_photo_shows_the_default_avatar(anonymous_client):
    create_channel(slug="news")

    html = anonymous_client.get("/c/news").text

    assert 'src="/static/planet.svg"' in html
    assert anonymous_client.get("/static/planet.svg").mimetype == "image/svg+xml"


def test_markup_is_shown_as_text(anonymous_client):
    create_post(create_channel(name=MARKUP, description=MARKUP, slug="news"), MARKUP)

    response = anonymous_client.get("/c/news")

    assert "<script>" not in response.text
    assert "&#34;&gt;&lt;/title&gt;&lt;script&gt;" in response.text
    assert "default-src 'none'" in response.headers["Content-Security-Policy"]


def test_old_slug_names_the_current_link_as_canonical(anonymous_client):
    owner = create_user()
    channel = create_channel(owner, slug="old_name")
    create_client(owner).patch(f"/channels/{channel.id}", json={"slug": "new_name"})

    html = anonymous_client.get("/c/old_name").text

    assert '<link rel="canonical" href="http://localhost/c/new_name" />' in html


@pytest.mark.parametrize("slug", ["unknown", "a%00b"])
def test_unknown_slug_gets_a_readable_page(anonymous_client, slug):
    response = anonymous_client.get(f"/c/{slug}")

    assert (response.status_code, response.mimetype) == (404, "text/html")


@pytest.mark.parametrize("slug", ["news", "unknown"])
def test_page_links_to_the_configured_store(anonymous_client, monkeypatch, slug):
    create_channel(slug="news")
    monkeypatch.setattr(get_settings(), "app_store_url", "https://example.com/app")

    assert 'href="https://example.com/app"' in anonymous_client.get(f"/c/{slug}").text


def test_stylesheet_needs_no_token(anonymous_client):
    assert anonymous_client.get("/static/base.css").mimetype == "text/css"


@pytest.mark.parametrize(
    ("file_name", "setting_name"),
    [
        ("apple-app-site-association", "apple_team_id"),
        ("assetlinks.json", "android_certificate_fingerprint"),
    ],
)
def test_association_file_names_the_configured_app(
    anonymous_client, monkeypatch, file_name, setting_name
):
    monkeypatch.setattr(get_settings(), setting_name, "CONFIGURED")

    assert "CONFIGURED" in anonymous_client.get(f"/.well-known/{file_name}").text
