"""One successful request for every route and event."""

import re
from dataclasses import dataclass, field
from uuid import uuid4

from tests.api.operations import list_operation_names
from tests.factories.media import encode_image
from tests.factories.moderation import OPERATOR_PASSWORD
from tests.factories.rates import MOBILE_PHONE


@dataclass(frozen=True)
class Example:
    # A JSON body or an event payload.
    body: dict | None = None
    # Overrides the default path parameters.
    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    form: dict | None = None
    # Replaces the dataset's own device.
    device: object = None


ROUTES_WITHOUT_INPUT = {
    "GET": """
        /.well-known/apple-app-site-association /.well-known/assetlinks.json
        /auth/sessions /blocks /c/{slug} /c/{slug}/media/{media_key} /calls
        /calls/current /calls/unseen /calls/{call_id} /channels /channels/by-slug/{slug}
        /channels/trending /channels/{channel_id} /channels/{channel_id}/posts
        /console/reports/{report_id}/media /console/sign-in /conversations
        /conversations/{conversation_id} /conversations/{conversation_id}/changes
        /conversations/{conversation_id}/members
        /conversations/{conversation_id}/messages /credit /credit/entries /credit/packs
        /feed /friend-requests/received /friend-requests/sent /friends /health /me
        /media/{media_key} /media/{media_key}/thumbnail /nearby /posts/trending
        /posts/{post_id} /presence /push-status /rates /sms /sms/threads /sms/{sms_id}
        /static/{filename} /sticker-packs /sync /users/by-handle/{handle}
        /users/by-pin/{pin} /users/{user_id} /users/{user_id}/channels
        /users/{user_id}/mutual-friends
    """,
    "POST": "/me/pin",
    "PUT": "/blocks/{user_id} /posts/{post_id}/like",
    "DELETE": """
        /auth/session /auth/sessions/{device_session_id} /calls/unseen
        /channels/{channel_id} /conversations/{conversation_id}
        /conversations/{conversation_id}/members/{user_id} /friends/{user_id} /me
        /messages/{message_id}/reaction /posts/{post_id} /recommendations/{user_id}
    """,
}


def build_examples(data):
    """Returns the examples by operation name: "METHOD /path", or an event name."""
    routes = {
        f"{method} {path}": Example()
        for method, paths in ROUTES_WITHOUT_INPUT.items()
        for path in paths.split()
    }
    for build_routes in (
        _build_account_routes,
        _build_content_routes,
        _build_credit_routes,
        _build_console_routes,
    ):
        routes |= build_routes(data)
    default_path = vars(data) | {
        "user_id": data.friend_id,
        "conversation_id": data.group_id,
        "media_key": data.post_image_key,
        "filename": "base.css",
    }
    for name, example in routes.items():
        for parameter_name in re.findall(r"{(\w+)}", name):
            example.path.setdefault(parameter_name, default_path[parameter_name])
    examples = dict(sorted(routes.items())) | _build_events(data)
    unmatched_names = list_operation_names() ^ examples.keys()
    assert not unmatched_names, (
        f"Add or remove examples in {__file__}: {unmatched_names}"
    )
    return examples


def _build_account_routes(data):
    return {
        "POST /auth/code": Example({"phone": data.phone}),
        "POST /auth/verify": Example({"phone": data.phone, "code": data.code}),
        "PATCH /me": Example({"displayName": "Sam", "handle": "sam"}),
        "GET /handles/availability": Example(query={"handle": "sam"}),
        "GET /handles/suggestion": Example(query={"displayName": "Sam"}),
        "PUT /friends/{user_id}": Example(path={"user_id": data.request_sender_id}),
        "DELETE /blocks/{user_id}": Example(path={"user_id": data.blocked_id}),
        "POST /contacts/matches": Example({"phones": data.friend_phones}),
        "POST /recommendations": Example({"contactUserIds": data.friend_ids}),
        "POST /reports": Example(
            {"targetType": "user", "targetId": data.stranger_id, "reason": "spam"}
        ),
        "PUT /push-registration": Example(
            {
                "platform": "ios",
                "token": "token",
                "disabledCategories": [],
                "showsPreviews": True,
            }
        ),
    }


def _build_content_routes(data):
    group = "/conversations/{conversation_id}"
    channel = "/channels/{channel_id}"
    return {
        "POST /conversations": Example(
            {"type": "group", "title": "Lunch", "memberIds": data.friend_ids}
        ),
        f"PATCH {group}": Example({"title": "Dinner"}),
        f"GET {group}/media": Example(query={"category": "visual"}),
        f"POST {group}/members": Example({"userIds": [data.nonmember_id]}),
        f"PATCH {group}/members/{{user_id}}": Example({"role": "admin"}),
        f"PATCH {group}/settings": Example({"pinned": True}),
        "PATCH /messages/{message_id}": Example({"body": "Edited"}),
        "DELETE /messages/{message_id}": Example(query={"scope": "all"}),
        "PUT /messages/{message_id}/reaction": Example({"emoji": "👍"}),
        "POST /media": Example(form={"kind": "image", "file": encode_image()}),
        "POST /voice-previews": Example({"mediaKey": data.voice_key, "effect": "deep"}),
        "POST /channels": Example({"name": "News", "slug": "news"}),
        "GET /channels/search": Example(query={"text": "channel"}),
        "GET /channels/slug-availability": Example(query={"slug": "news"}),
        f"PATCH {channel}": Example({"name": "News", "slug": "news"}),
        f"PUT {channel}/follow": Example(
            path={"channel_id": data.unfollowed_channel_id}
        ),
        f"PATCH {channel}/follow": Example(
            {"isMuted": True}, path={"channel_id": data.followed_channel_id}
        ),
        f"DELETE {channel}/follow": Example(
            path={"channel_id": data.followed_channel_id}
        ),
        f"POST {channel}/posts": Example({"id": str(uuid4()), "body": "Hello"}),
        "PUT /posts/{post_id}": Example({"body": "Edited"}),
        "DELETE /posts/{post_id}/like": Example(path={"post_id": data.liked_post_id}),
    }


def _build_credit_routes(data):
    return {
        "POST /purchases": Example({"store": "app_store", "receipt": data.receipt}),
        "POST /purchases/app-store-notifications": Example(
            {"signedPayload": data.receipt}
        ),
        "GET /rates/quote": Example(query={"phone": MOBILE_PHONE}),
        "POST /sms": Example({"id": str(uuid4()), "to": MOBILE_PHONE, "body": "hi"}),
        "GET /sms/kannel-reports": Example(
            query={"token": data.report_token, "type": 1}
        ),
    }


def _build_console_routes(data):
    form = {"csrf_token": data.csrf_token}
    query = {"status": "open", "page": 1}
    return {
        "GET /console": Example(query=query),
        "POST /console/sign-in": Example(
            form=form | {"email": data.operator_email, "password": OPERATOR_PASSWORD}
        ),
        "POST /console/sign-out": Example(form=form),
        "POST /console/reports/{report_id}/actions": Example(
            query=query, form=form | {"action": "dismiss"}
        ),
    }


def _build_events(data):
    call = {"callId": data.call_id}
    group = {"conversationId": data.group_id}
    return {
        "call:answer": Example({"callId": data.ringing_call_id}),
        "call:end": Example(call),
        "call:hold": Example(call | {"isHeld": True}),
        "call:invite": Example(
            call | {"kind": "app_voice", "calleeId": data.nonmember_id}
        ),
        "call:media": Example(call | {"isMuted": True}),
        "call:signal": Example(
            call
            | {"peerId": data.participant_id, "signal": {"type": "offer", "sdp": "v=0"}}
        ),
        "call:tone": Example(
            {"callId": data.phone_call_id, "digit": "1"}, device=data.payer
        ),
        "channel:subscribe": Example({"channelIds": [data.followed_channel_id]}),
        "conversation:typing": Example(group),
        "message:delivered": Example(group | {"sequence": data.last_sequence}),
        "message:read": Example(group | {"sequence": data.last_sequence}),
        "message:send": Example(
            group | {"id": str(uuid4()), "kind": "text", "body": "hi"}
        ),
        "presence:location": Example({"geohash": "gcpuv"}),
    }
