"""A device that applies unreliable events and then the changes equals a full fetch."""

from random import Random

import pytest

from tests.factories.groups import create_group
from tests.factories.messages import (
    build_message_payload,
    create_message,
    fetch_history,
)
from tests.factories.users import connect_socket, create_client

OPERATION_COUNT = 40


class Device:
    def __init__(self, user, group):
        self.client = create_client(user)
        self.socket = connect_socket(user)
        self.path = f"/conversations/{group.id}"
        self.cursor = 0
        self.messages_by_id = {}

    def apply_messages(self, messages):
        for message in messages:
            stored = self.messages_by_id.setdefault(message["id"], message)
            if message["revision"] > stored["revision"]:
                self.messages_by_id[message["id"]] = message

    def apply_random_events(self, random):
        """Drops, repeats and reorders the events received so far."""
        events = self.socket.list_events("message:new") + self.socket.list_events(
            "message:updated"
        )
        self.apply_messages(random.choices(events, k=3))

    def fetch_changes_page(self):
        page = self.client.get(
            f"{self.path}/changes?limit=2&afterRevision={self.cursor}"
        ).json
        self.apply_messages(page["items"])
        self.cursor = page["revision"]
        return page["nextCursor"]

    def synchronize_messages(self):
        while self.fetch_changes_page():
            pass
        messages = [
            message
            for message in self.messages_by_id.values()
            if not message["deletedForMe"]
        ]
        return sorted(messages, key=lambda message: message["sequence"], reverse=True)


def run_random_operation(random, device, group, message_ids):
    """Some operations are refused, such as an edit of another member's message."""
    message_id = random.choice(message_ids)
    path = f"/messages/{message_id}"
    match random.choice(["send", "send", "edit", "react", "me", "all", "fetch"]):
        case "send":
            payload = build_message_payload(
                group, replyTo=random.choice([None, message_id])
            )
            message_ids.append(device.socket.emit("message:send", payload)["id"])
        case "edit":
            device.client.patch(path, json={"body": str(random.random())})
        case "react":
            device.client.put(f"{path}/reaction", json={"emoji": random.choice("👍😮")})
        case "fetch":
            device.fetch_changes_page()
        case scope:
            device.client.delete(f"{path}?scope={scope}")
    device.apply_random_events(random)


@pytest.mark.parametrize("seed", range(4))
def test_synchronized_device_equals_a_full_fetch(user, peer, seed):
    random = Random(seed)
    group = create_group(user, [peer])
    devices = [Device(user, group), Device(peer, group)]
    message_ids = [str(create_message(group, user).id)]

    for _ in range(OPERATION_COUNT):
        run_random_operation(random, random.choice(devices), group, message_ids)

    assert [device.synchronize_messages() for device in devices] == [
        fetch_history(group, user),
        fetch_history(group, peer),
    ]
