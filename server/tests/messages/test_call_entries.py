import pytest

from linnet.messages.call_entries import add_call_entry
from linnet.messages.schemas import CallEntry
from linnet.transactions import commit_transaction
from tests.factories.blocks import create_block
from tests.factories.users import create_client


def create_call_entry(caller, callee, outcome):
    call = CallEntry(is_video=False, outcome=outcome, duration_seconds=0)
    add_call_entry(caller_id=caller.id, callee_id=callee.id, call=call)
    commit_transaction()


@pytest.mark.parametrize(
    ("outcome", "expected_count"), [("missed", 1), ("answered", 0), ("declined", 0)]
)
def test_only_a_missed_call_is_unread(sender, recipient, outcome, expected_count):
    create_call_entry(sender, recipient, outcome)

    [conversation] = create_client(recipient).get("/conversations").json["items"]
    assert conversation["lastMessage"]["call"]["outcome"] == outcome
    assert conversation["unreadCount"] == expected_count


def test_call_that_ends_after_a_block_adds_no_entry(sender, recipient):
    create_block(recipient, sender)

    create_call_entry(sender, recipient, "missed")

    assert create_client(recipient).get("/conversations").json["items"] == []
