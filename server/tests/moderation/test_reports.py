from uuid import uuid4

import pytest

from linnet.media.cleanup import delete_unreferenced_batch
from tests.factories.blocks import create_block
from tests.factories.channels import create_channel, create_post
from tests.factories.conversations import create_private_conversation
from tests.factories.media import create_media
from tests.factories.messages import create_message, fetch_history
from tests.factories.moderation import create_message_report, create_report, post_report
from tests.factories.users import create_client, create_user


def test_reported_message_stays_visible():
    sender, reporter = create_user(), create_user()
    conversation = create_private_conversation(sender, reporter)

    report = post_report(reporter, "message", create_message(conversation, sender).id)

    assert report.json["status"] == "open"
    assert fetch_history(conversation, reporter)[0]["body"] == "hi"


def test_snapshot_and_its_media_outlive_the_message():
    sender = create_user()
    media_key = create_media(sender).key
    report = create_message_report(
        sender, kind="image", mediaKey=str(media_key), body="evidence"
    )

    create_client(sender).delete(f"/messages/{report.target_id}?scope=all")

    assert delete_unreferenced_batch() == 0
    assert (report.body, report.media_key) == ("evidence", media_key)


def test_user_report_includes_their_five_latest_messages_to_the_reporter():
    user, reporter = create_user(), create_user()
    conversation = create_private_conversation(user, reporter)
    for body in "123456":
        create_message(conversation, user, body=body)
    create_message(conversation, reporter, body="stop")
    create_block(reporter, user)

    assert create_report(reporter, "user", user.id).body.split() == list("23456")


def test_channel_and_post_reports_name_the_owner_as_author():
    channel = create_channel(description="About")

    reports = [
        create_report(create_user(), "channel", channel.id),
        create_report(create_user(), "post", create_post(channel).id),
    ]

    assert [(report.author_id, report.body) for report in reports] == [
        (channel.owner_id, "About"),
        (channel.owner_id, "Hello"),
    ]


def test_repeated_report_returns_the_open_one():
    reporter, user = create_user(), create_user()

    reports = [post_report(reporter, "user", user.id).json for _ in range(2)]

    assert reports[0]["id"] == reports[1]["id"]


def test_message_of_another_conversation_cannot_be_reported():
    sender = create_user()
    message = create_message(create_private_conversation(sender, create_user()), sender)

    assert post_report(create_user(), "message", message.id).status_code == 404


@pytest.mark.parametrize("target_type", ["user", "message", "post", "channel"])
def test_unknown_target_is_not_found(target_type):
    assert post_report(create_user(), target_type, uuid4()).status_code == 404


def test_own_profile_cannot_be_reported():
    user = create_user()

    assert post_report(user, "user", user.id).json["error"]["code"] == "invalid_request"
