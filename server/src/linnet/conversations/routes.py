from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.conversations import member_settings, queries, service, summaries
from linnet.conversations.schemas import (
    ClearHistoryQuery,
    ConversationListQuery,
    ConversationResponse,
    CreateConversationRequest,
    MemberResponse,
    UpdateSettingsRequest,
)
from linnet.conversations.summaries import read_conversation_snapshot
from linnet.groups.service import create_group
from linnet.http import validate_route
from linnet.pagination import split_page
from linnet.schemas import Page
from linnet.transactions import begin_snapshot

CONVERSATION_PAGE_SIZE = 250

blueprint = Blueprint("conversations", __name__)


@blueprint.post("/conversations")
@validate_route
def create_conversation(json: CreateConversationRequest) -> ConversationResponse:
    """Creates a group, or opens the one private conversation of two users."""
    user_id = get_current_user_id()
    if json.title is None:
        conversation_id = service.open_private_conversation(
            user_id=user_id, peer_id=json.member_ids[0]
        )
    else:
        conversation_id = create_group(
            creator_id=user_id, title=json.title, member_ids=json.member_ids
        )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=user_id)


@blueprint.get("/conversations")
@validate_route
def list_conversations(query: ConversationListQuery) -> Page[ConversationResponse]:
    begin_snapshot()
    conversations = summaries.list_conversations(
        user_id=get_current_user_id(),
        conversation_ids=query.conversation_ids,
        after_id=query.cursor,
        limit=CONVERSATION_PAGE_SIZE + 1,
    )
    items, next_cursor = split_page(
        conversations, CONVERSATION_PAGE_SIZE, lambda conversation: conversation.id
    )
    return Page[ConversationResponse](items=items, next_cursor=next_cursor)


@blueprint.get("/conversations/<uuid:conversation_id>")
@validate_route
def get_conversation(conversation_id: UUID) -> ConversationResponse:
    return read_conversation_snapshot(
        conversation_id=conversation_id, user_id=get_current_user_id()
    )


@blueprint.get("/conversations/<uuid:conversation_id>/members")
@validate_route
def list_members(conversation_id: UUID) -> Page[MemberResponse]:
    members = queries.list_members(
        conversation_id=conversation_id, user_id=get_current_user_id()
    )
    return Page[MemberResponse](items=members)


@blueprint.patch("/conversations/<uuid:conversation_id>/settings")
@validate_route
def update_settings(
    conversation_id: UUID, json: UpdateSettingsRequest
) -> ConversationResponse:
    user_id = get_current_user_id()
    member_settings.update_settings(
        conversation_id=conversation_id, user_id=user_id, request=json
    )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=user_id)


@blueprint.delete("/conversations/<uuid:conversation_id>")
@validate_route
def clear_history(
    conversation_id: UUID, query: ClearHistoryQuery
) -> ConversationResponse:
    """Deletes the history for the caller, who remains a member."""
    user_id = get_current_user_id()
    member_settings.clear_history(
        conversation_id=conversation_id,
        user_id=user_id,
        through_sequence=query.through_sequence,
    )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=user_id)
