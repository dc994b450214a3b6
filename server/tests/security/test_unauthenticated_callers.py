"""Generated from the route table, so a new route is covered at once."""

import re
from uuid import uuid4

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/code",
    "POST /auth/verify",
    "GET /c/<slug>",
    "GET /c/<slug>/media/<uuid:media_key>",
    "GET /static/<path:filename>",
    "GET /.well-known/apple-app-site-association",
    "GET /.well-known/assetlinks.json",
    "GET /console/sign-in",
    "POST /console/sign-in",
    # These two verify a signature instead of a token.
    "GET /sms/kannel-reports",
    "POST /purchases/app-store-notifications",
}


def is_refused(client, method, rule):
    response = client.open(re.sub("<[^>]+>", str(uuid4()), rule), method=method)
    if rule.startswith("/console"):
        return response.location == "/console/sign-in"
    return (
        response.status_code == 401
        and response.json["error"]["message"] == "token is missing or invalid"
    )


def test_only_the_listed_routes_accept_an_unauthenticated_caller(app, anonymous_client):
    accepting_routes = {
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if not is_refused(anonymous_client, method, rule.rule)
    }

    assert accepting_routes == PUBLIC_ROUTES
