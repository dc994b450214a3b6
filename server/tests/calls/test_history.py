from tests.factories.calls import CallClient, create_active_call
from tests.query_counts import count_queries


def create_missed_call(callee):
    caller = CallClient()
    return caller.end(caller.invite(callee)["id"])["id"]


def test_history_pages_from_newest_to_oldest(callee, monkeypatch):
    monkeypatch.setattr("linnet.calls.routes.HISTORY_PAGE_SIZE", 2)
    call_ids = [create_missed_call(callee) for _ in range(3)]

    first_page = callee.http.get("/calls").json
    last_page = callee.http.get(f"/calls?cursor={first_page['nextCursor']}").json

    calls = first_page["items"] + last_page["items"]
    assert [call["id"] for call in calls] == call_ids[::-1]
    assert last_page["nextCursor"] is None


def test_history_query_count_is_independent_of_the_row_count(callee):
    create_missed_call(callee)
    expected = count_queries(callee.list_history)

    create_missed_call(callee)
    create_missed_call(callee)

    assert count_queries(callee.list_history) == expected


def test_duration_runs_from_answer_to_end(caller, callee, time_machine):
    time_machine.move_to(caller.user.created_at, tick=False)
    call_id = caller.invite(callee)["id"]
    time_machine.shift(5)
    callee.answer(call_id)
    time_machine.shift(20)

    assert caller.end(call_id)["durationSeconds"] == 20


def test_current_calls_include_a_call_that_started_before_connecting(caller, callee):
    call_id = caller.invite(callee)["id"]

    calls = CallClient(callee.user).http.get("/calls/current").json["items"]

    assert [call["id"] for call in calls] == [call_id]


def test_current_calls_omit_a_call_on_another_device(caller, callee):
    create_active_call(caller, callee)

    assert CallClient(callee.user).http.get("/calls/current").json["items"] == []


def test_non_participant_cannot_read_a_call(caller, callee, third_party):
    call_id = create_active_call(caller, callee)

    assert third_party.http.get(f"/calls/{call_id}").status_code == 404


def test_only_missed_calls_are_unseen(caller, callee):
    caller.end(caller.invite(callee)["id"])
    callee.end(caller.invite(callee)["id"])

    assert callee.http.get("/calls/unseen").json == {"count": 1}
    assert caller.http.get("/calls/unseen").json == {"count": 0}


def test_unseen_count_can_be_cleared(callee):
    create_missed_call(callee)

    callee.http.delete("/calls/unseen")

    assert callee.http.get("/calls/unseen").json == {"count": 0}


def list_call_entries(client, peer):
    request = {"type": "private", "memberIds": [peer.user_id]}
    conversation_id = client.http.post("/conversations", json=request).json["id"]
    messages = client.http.get(f"/conversations/{conversation_id}/messages").json[
        "items"
    ]
    return [message["call"]["outcome"] for message in messages]


def test_missed_call_appears_in_the_conversation(caller, callee):
    caller.end(caller.invite(callee)["id"])

    assert list_call_entries(callee, caller) == ["missed"]


def test_conference_appears_once_between_its_first_two_users(
    caller, callee, third_party
):
    call_id = create_active_call(caller, callee, third_party)

    caller.end(call_id)
    callee.end(call_id)

    assert list_call_entries(callee, caller) == ["answered"]
