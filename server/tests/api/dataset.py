"""An account with `row_count` rows of every kind that a route reads."""

from types import SimpleNamespace
from unittest.mock import patch
from uuid import UUID, uuid4

from dev.fake_app_store_gateway import create_fake_receipt
from linnet.calls.pstn.bridge_reconciler import BridgeReconciler
from linnet.channels.tasks import refresh_trending
from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.sms.report_tokens import create_report_token
from linnet.stickers.models import Sticker, StickerPack
from tests.factories import channels
from tests.factories.auth import request_code
from tests.factories.blocks import create_block
from tests.factories.calls import CallClient, create_active_call
from tests.factories.conversations import create_private_conversation
from tests.factories.credit import add_credit, create_funded_user
from tests.factories.friends import create_friend_request, create_friendship
from tests.factories.groups import create_friends, create_group
from tests.factories.media import create_media, encode_image, upload_file
from tests.factories.messages import create_message
from tests.factories.moderation import (
    create_console_client,
    create_operator,
    create_report,
    fetch_csrf_token,
)
from tests.factories.rates import create_rate
from tests.factories.sms import send_sms
from tests.factories.users import create_client, create_user
from tests.voice_notes.audio import upload_tone

GEOHASH = "gcpuv"


def create_dataset(row_count):
    """Returns plain values only, so that using them runs no query."""
    user, *friends = [
        create_user(
            nearby_visible=True, last_location=GEOHASH, location_at=get_current_time()
        )
        for _ in range(1 + row_count)
    ]
    device = CallClient(user)
    values = {"device": device, "phone": user.phone, "code": request_code(user.phone)}
    for create_rows in (
        _create_users,
        _create_media,
        _create_chats,
        _create_channels,
        _create_sms,
        _create_calls,
        _create_reports,
    ):
        values |= create_rows(device, friends)
    sessions = device.http.get("/auth/sessions").json["items"]
    values["device_session_id"] = next(
        session["id"] for session in sessions if not session["isCurrent"]
    )
    return SimpleNamespace(
        **{
            name: str(value) if isinstance(value, UUID) else value
            for name, value in values.items()
        }
    )


def _create_users(device, friends):
    for friend in friends:
        sender, recipient, blocked, stranger = (create_user() for _ in range(4))
        create_friend_request(sender, device.user)
        create_friend_request(device.user, recipient)
        create_block(device.user, blocked)
        create_friendship(friend, stranger)
    return {
        "friend_id": friends[0].id,
        "friend_ids": [str(friend.id) for friend in friends],
        "friend_phones": [friend.phone for friend in friends],
        "request_sender_id": sender.id,
        "blocked_id": blocked.id,
        "stranger_id": stranger.id,
        "pin": stranger.pin,
        "handle": stranger.handle,
    }


def _create_media(device, friends):
    for _ in friends:
        pack = StickerPack(id=uuid4(), name=uuid4().hex)
        db.session.add(pack)
        db.session.add(
            Sticker(pack_id=pack.id, id="wave", media_key=create_media(device.user).key)
        )
    db.session.commit()
    return {
        "image_key": upload_file(device.http, encode_image(), "image").json["mediaKey"],
        "voice_key": upload_tone(device.http).json["mediaKey"],
    }


def _create_chats(device, friends):
    group = create_group(device.user, friends)
    message = create_message(group, device.user)
    for friend in friends:
        create_group(friend, [device.user])
        create_message(create_private_conversation(device.user, friend), friend)
        create_message(
            group,
            friend,
            kind="image",
            mediaKey=create_media(friend).key,
            replyTo=message.id,
        )
        create_client(friend).put(
            f"/messages/{message.id}/reaction", json={"emoji": "👍"}
        )
    [nonmember] = create_friends(device.user, 1)
    return {
        "group_id": group.id,
        "message_id": message.id,
        "last_sequence": group.last_sequence,
        "nonmember_id": nonmember.id,
    }


def _create_channels(device, friends):
    channel = channels.create_channel(device.user)
    image_key = upload_file(device.http, encode_image(), "image").json["mediaKey"]
    post = channels.create_post(channel, media_key=image_key)
    for friend in friends:
        channels.create_follow(friend, channel)
        channels.create_like(friend, post)
        channels.create_post(channel, media_key=create_media(device.user).key)
        followed_channel = channels.create_channel(friend)
        liked_post = channels.create_post(followed_channel)
        channels.create_follow(device.user, followed_channel)
        channels.create_like(device.user, liked_post)
    refresh_trending.delay()
    return {
        "channel_id": channel.id,
        "slug": channel.slug,
        "post_id": post.id,
        "post_image_key": image_key,
        "followed_channel_id": followed_channel.id,
        "liked_post_id": liked_post.id,
        "unfollowed_channel_id": channels.create_channel().id,
    }


def _create_sms(device, friends):
    create_rate(sms_cents=1)
    add_credit(device.user, 1000)
    for index in range(len(friends)):
        sms = send_sms(device.user, to=f"+61491570{index:03}")
    return {
        "sms_id": sms["id"],
        "report_token": create_report_token(sms["id"], 0),
        "receipt": create_fake_receipt(user_id=device.user.id, pack_id="credit_499"),
    }


def _create_calls(device, friends):
    peer = CallClient(friends[0])
    for _ in friends:
        peer.end(peer.invite(device)["id"])
    call_id = create_active_call(device, peer)
    payer = CallClient(create_funded_user(100))
    return {
        "call_id": call_id,
        "participant_id": device.get_call(call_id)["peers"][0]["id"],
        "ringing_call_id": CallClient().invite(device)["id"],
        "payer": payer,
        "phone_call_id": _create_answered_phone_call(payer),
    }


def _create_answered_phone_call(payer):
    call = payer.dial()
    with patch("dev.fake_carrier_gateway.RING_SECONDS", 0):
        # The first pass dials, and the second reads the answer.
        for _ in range(2):
            BridgeReconciler(
                UUID(call["bridgeId"]), on_change=lambda: None
            ).reconcile_bridge()
    db.session.commit()
    return call["id"]


def _create_reports(device, friends):
    for friend in friends:
        conversation = create_private_conversation(device.user, friend)
        message = create_message(
            conversation, friend, kind="image", mediaKey=create_media(friend).key
        )
        report = create_report(device.user, "message", message.id)
    operator = create_operator()
    client = create_console_client(operator)
    return {
        "report_id": report.id,
        "operator_email": operator.email,
        "csrf_token": fetch_csrf_token(client, "/console"),
        "console_cookie": f"session={client.get_cookie('session', path='/console').value}",
    }
