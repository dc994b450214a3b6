from functools import partial

import pytest

from linnet.account_deletion.service import delete_account
from tests.concurrency import commit_while_blocked, run_concurrently
from tests.factories.friends import create_friendship
from tests.factories.groups import create_group
from tests.factories.messages import fetch_conversation
from tests.factories.sms import build_sms_request
from tests.factories.users import create_client, create_user


def send_during_deletion(user, send_request):
    """The request passes its token check before the deletion commits."""
    delete_account(user.id)
    return commit_while_blocked(send_request)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/me", {"displayName": "Zora"}),
        ("POST", "/channels", {"name": "News", "slug": "news"}),
        ("POST", "/sms", build_sms_request()),
        ("PUT", "/friends/{}", None),
    ],
)
def test_request_of_another_device_is_refused(method, path, body):
    user = create_user()
    request = partial(
        create_client(user).open,
        path.format(create_user().id),
        method=method,
        json=body,
    )

    assert send_during_deletion(user, request).status_code == 401


def test_private_conversation_with_the_user_is_refused():
    user = create_user()
    body = {"type": "private", "memberIds": [user.id]}
    request = partial(create_client(create_user()).post, "/conversations", json=body)

    response = send_during_deletion(user, request)

    assert response.json["error"]["code"] == "recipient_unavailable"


def test_additions_leave_the_user_in_no_group():
    user, admin = create_user(), create_user()
    groups = [create_group(admin, [create_user()]) for _ in range(6)]
    create_friendship(admin, user)
    additions = [
        partial(
            create_client(admin).post,
            f"/conversations/{group.id}/members",
            json={"userIds": [str(user.id)]},
        )
        for group in groups
    ]

    run_concurrently([partial(create_client(user).delete, "/me"), *additions])

    assert {fetch_conversation(group, admin)["memberCount"] for group in groups} == {2}
