"""Pages for visitors without the app, and the files that let links open the app."""

from http import HTTPStatus
from pathlib import Path
from uuid import UUID

from flask import (
    Blueprint,
    Response,
    abort,
    jsonify,
    render_template,
    send_from_directory,
)
from flask.typing import ResponseReturnValue

from linnet.channels.post_queries import is_channel_media, list_channel_posts
from linnet.channels.queries import find_channel_by_slug
from linnet.config import get_settings
from linnet.http import allow_anonymous, get_client_address
from linnet.media import downloads
from linnet.rate_limits import PUBLIC_PAGES_PER_ADDRESS, enforce_rate_limit
from linnet.website.localization import select_page_locale
from linnet.website.security_headers import add_security_headers

APPLICATION_ID = "app.linnet.messenger"
STATIC_DIRECTORY = Path(__file__).parent / "static"
CACHE_MAX_AGE_SECONDS = 3600

blueprint = Blueprint("website", __name__, template_folder="templates")
blueprint.after_request(add_security_headers)


@blueprint.get("/c/<slug>")
@allow_anonymous
def show_channel(slug: str) -> ResponseReturnValue:
    enforce_rate_limit(PUBLIC_PAGES_PER_ADDRESS, get_client_address())
    channel = find_channel_by_slug(slug)
    settings = get_settings()
    context = {
        "locale": select_page_locale(),
        "app_store_url": settings.app_store_url,
        "play_store_url": settings.play_store_url,
    }
    headers = {"Vary": "Accept-Language"}
    if channel is None:
        html = render_template("channel_not_found.html", **context)
        return html, HTTPStatus.NOT_FOUND, headers
    posts = list_channel_posts(viewer_id=None, channel_id=channel.id).items
    html = render_template("channel.html", channel=channel, posts=posts, **context)
    return html, headers


@blueprint.get("/c/<slug>/media/<uuid:media_key>")
@allow_anonymous
def send_thumbnail(slug: str, media_key: UUID) -> Response:
    enforce_rate_limit(PUBLIC_PAGES_PER_ADDRESS, get_client_address())
    channel = find_channel_by_slug(slug)
    if channel is None or not is_channel_media(channel, media_key):
        abort(HTTPStatus.NOT_FOUND)
    return downloads.send_thumbnail(media_key)


@blueprint.get("/static/<path:filename>")
@allow_anonymous
def send_asset(filename: str) -> Response:
    return send_from_directory(
        STATIC_DIRECTORY, filename, max_age=CACHE_MAX_AGE_SECONDS
    )


@blueprint.get("/.well-known/apple-app-site-association")
@allow_anonymous
def get_apple_association() -> Response:
    team_id = get_settings().apple_team_id
    if team_id is None:
        abort(HTTPStatus.NOT_FOUND)
    detail = {"appIDs": [f"{team_id}.{APPLICATION_ID}"], "components": [{"/": "/c/*"}]}
    return jsonify({"applinks": {"details": [detail]}})


@blueprint.get("/.well-known/assetlinks.json")
@allow_anonymous
def get_android_association() -> Response:
    fingerprint = get_settings().android_certificate_fingerprint
    if fingerprint is None:
        abort(HTTPStatus.NOT_FOUND)
    target = {
        "namespace": "android_app",
        "package_name": APPLICATION_ID,
        "sha256_cert_fingerprints": [fingerprint],
    }
    return jsonify(
        [{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}]
    )
