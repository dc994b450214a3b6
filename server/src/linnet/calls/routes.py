from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import (
    get_current_device_session_id,
    get_current_user_id,
)
from linnet.calls import queries, service
from linnet.calls.authorization import get_participant
from linnet.calls.schemas import (
    CallResponse,
    CurrentCallsResponse,
    UnseenCallsResponse,
)
from linnet.calls.serialization import serialize_call
from linnet.http import validate_route
from linnet.pagination import split_page
from linnet.schemas import Page, PageQuery
from linnet.transactions import begin_snapshot

blueprint = Blueprint("calls", __name__)

HISTORY_PAGE_SIZE = 50


@blueprint.get("/calls")
@validate_route
def list_call_history(query: PageQuery) -> Page[CallResponse]:
    """Lists the user's ended calls, newest first."""
    participants = queries.list_ended_participants(
        get_current_user_id(),
        before_participant_id=query.cursor,
        limit=HISTORY_PAGE_SIZE + 1,
    )
    page, next_cursor = split_page(
        participants, HISTORY_PAGE_SIZE, lambda participant: participant.id
    )
    return Page[CallResponse](
        items=[serialize_call(participant) for participant in page],
        next_cursor=next_cursor,
    )


@blueprint.get("/calls/current")
@validate_route
def list_current_calls() -> CurrentCallsResponse:
    """Lists the calls that ring for the user or are bound to this device session."""
    device_session_id = get_current_device_session_id()
    begin_snapshot()
    return CurrentCallsResponse(
        items=[
            serialize_call(participant)
            for participant in queries.list_live_participants(get_current_user_id())
            if participant.device_session_id in (None, device_session_id)
        ],
        device_session_id=device_session_id,
    )


@blueprint.get("/calls/unseen")
@validate_route
def count_unseen_calls() -> UnseenCallsResponse:
    """Counts the missed calls since the user last opened the history."""
    return UnseenCallsResponse(count=queries.count_unseen_calls(get_current_user_id()))


@blueprint.delete("/calls/unseen")
@validate_route
def mark_calls_seen() -> None:
    service.mark_calls_seen(get_current_user_id())


@blueprint.get("/calls/<uuid:call_id>")
@validate_route
def get_call(call_id: UUID) -> CallResponse:
    begin_snapshot()
    call = queries.find_call(call_id)
    return serialize_call(get_participant(call, get_current_user_id()))
