import pytest

from tests.factories.channels import create_channel, create_post
from tests.factories.media import create_media
from tests.factories.moderation import (
    create_message_report,
    create_report,
    resolve_report,
)
from tests.factories.users import connect_socket, create_client, create_user


def test_action_resolves_every_open_report_of_the_target_and_no_other():
    channel = create_channel()
    reports = [
        create_report(create_user(), "channel", target.id)
        for target in (channel, channel, create_channel())
    ]

    resolve_report(reports[0], "dismiss")

    assert [(report.status, len(report.actions)) for report in reports] == [
        ("resolved", 1),
        ("resolved", 1),
        ("open", 0),
    ]
    assert (
        create_client(create_user()).get(f"/channels/{channel.id}").status_code == 200
    )


def test_removed_message_is_deleted_for_its_readers():
    report = create_message_report()
    socket = connect_socket(report.reporter)

    resolve_report(report, "remove_content")

    [message] = socket.list_events("message:updated")
    assert (message["deletedForAll"], message["body"]) == (True, None)


@pytest.mark.parametrize("target_type", ["post", "channel"])
def test_removed_post_or_channel_is_not_found(target_type):
    channel = create_channel()
    target_id = {"channel": channel.id, "post": create_post(channel).id}[target_type]
    report = create_report(create_user(), target_type, target_id)

    resolve_report(report, "remove_content")

    assert (
        create_client(report.reporter).get(f"/{target_type}s/{target_id}").status_code
        == 404
    )


def test_removed_profile_loses_its_name_handle_and_photo():
    user = create_user(display_name="offensive", handle="offensive")
    create_client(user).patch("/me", json={"avatarKey": create_media(user).key})

    resolve_report(create_report(create_user(), "user", user.id), "remove_content")

    profile = create_client(user).get("/me")
    assert "offensive" not in profile.text
    assert profile.json["avatarUrl"] is None


def test_removal_resolves_a_report_whose_target_is_deleted():
    owner = create_user()
    report = create_report(create_user(), "channel", create_channel(owner).id)
    create_client(owner).delete("/me")

    resolve_report(report, "remove_content")

    assert report.status == "resolved"
