from functools import partial
from unittest.mock import DEFAULT, patch

import pytest

from linnet.profile_erasure import service
from linnet.profile_erasure.tasks import retry_erasure_jobs, run_erasure_jobs
from tests.concurrency import run_concurrently
from tests.factories.conversations import create_private_conversation
from tests.factories.groups import create_group, list_event_types
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_changed_messages,
)
from tests.factories.moderation import create_report, resolve_report
from tests.factories.users import connect_socket, create_client, create_user
from tests.task_queue import discard_tasks

DEPARTURE_EVENT_TYPES = ["group_created", "member_left", "admin_succeeded"]


@pytest.fixture
def user():
    return create_user(display_name="Zora Quill", handle="zora_quill")


@pytest.fixture
def member():
    return create_user()


def delete_account_without_task(user):
    with discard_tasks():
        assert create_client(user).delete("/me").status_code == 204


def test_server_has_no_profile_or_membership_before_the_task_runs(user, member):
    group = create_group(user, [member])
    create_message(group, member, replyTo=create_message(group, user).id)

    delete_account_without_task(user)

    response = create_client(member).get(f"/conversations/{group.id}/messages")
    assert "zora" not in response.text.lower()
    assert len(response.json["items"]) == 3
    assert response.json["conversation"]["memberCount"] == 1


def test_private_message_is_refused_before_the_task_runs(user, member):
    payload = build_message_payload(create_private_conversation(user, member))
    delete_account_without_task(user)

    acknowledgement = connect_socket(member).emit("message:send", payload)

    assert acknowledgement["error"]["code"] == "recipient_unavailable"


def test_lost_task_is_retried(user, member):
    group = create_group(user, [member])
    delete_account_without_task(user)

    retry_erasure_jobs()

    assert list_event_types(group, member) == DEPARTURE_EVENT_TYPES


def test_private_conversation_without_messages_gets_a_new_revision(user, member):
    conversation = create_private_conversation(user, member)

    create_client(user).delete("/me")

    assert conversation.revision == 1


def test_retry_continues_after_the_last_committed_job(user, member):
    groups = [create_group(user, [member]) for _ in range(3)]
    delete_account_without_task(user)
    with (
        patch.object(
            service,
            "complete_departure",
            wraps=service.complete_departure,
            side_effect=[DEFAULT, SystemExit],
        ),
        pytest.raises(SystemExit),
    ):
        run_erasure_jobs(user.id)

    retry_erasure_jobs()

    event_types = [list_event_types(group, member) for group in groups]
    assert event_types == [DEPARTURE_EVENT_TYPES] * 3


def test_concurrent_tasks_run_each_job_once(user, member):
    groups = [create_group(user, [member]) for _ in range(3)]
    delete_account_without_task(user)

    run_concurrently([partial(run_erasure_jobs, user.id)] * 4)

    event_types = [list_event_types(group, member) for group in groups]
    assert event_types == [DEPARTURE_EVENT_TYPES] * 3


def test_job_of_a_deleted_group_does_not_stop_the_others(user, member):
    deleted_group, group = (create_group(user, [member]) for _ in range(2))
    delete_account_without_task(user)
    create_client(member).delete(
        f"/conversations/{deleted_group.id}/members/{member.id}"
    )

    run_erasure_jobs(user.id)

    assert list_event_types(group, member) == DEPARTURE_EVENT_TYPES


def test_reaction_in_a_former_group_is_withdrawn_without_a_departure(user, member):
    group = create_group(member, [user])
    message = create_message(group, member)
    client = create_client(user)
    client.put(f"/messages/{message.id}/reaction", json={"emoji": "👍"})
    client.delete(f"/conversations/{group.id}/members/{user.id}")
    cursor = group.revision

    client.delete("/me")

    changes = fetch_changed_messages(group, member, cursor)
    reactions = {change["id"]: change["reactions"] for change in changes}
    assert reactions[str(message.id)] == []
    assert group.last_sequence == 3


def test_devices_refetch_the_messages_of_a_profile_that_an_operator_reset(user, member):
    group = create_group(member, [user])
    message = create_message(group, user)

    resolve_report(create_report(member, "user", user.id), "remove_content")

    [change] = fetch_changed_messages(group, member, message.revision)
    assert change["id"] == str(message.id)
    assert "zora" not in str(change).lower()
