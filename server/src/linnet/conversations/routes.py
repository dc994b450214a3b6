from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.conversations import queries, service, summaries
from linnet.conversations.schemas import (
    ConversationListQuery,
    ConversationResponse,
    CreateConversationRequest,
    MemberResponse,
)
from linnet.http import validate_route
from linnet.pagination import split_page
from linnet.schemas import Page
from linnet.transactions import begin_snapshot

CONVERSATION_PAGE_SIZE = 250

blueprint = Blueprint("conversations", __name__)


@blueprint.post("/conversations")
@validate_route
def create_conversation(json: CreateConversationRequest) -> ConversationResponse:
    """Returns the existing conversation if the two users already have one."""
    conversation_id = service.get_or_create_private_conversation(
        user_id=get_current_user_id(), peer_id=json.member_ids[0]
    )
    return _read_conversation(conversation_id)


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
    return _read_conversation(conversation_id)


@blueprint.get("/conversations/<uuid:conversation_id>/members")
@validate_route
def list_members(conversation_id: UUID) -> Page[MemberResponse]:
    members = queries.list_members(
        conversation_id=conversation_id, user_id=get_current_user_id()
    )
    return Page[MemberResponse](
        items=[MemberResponse.model_validate(member) for member in members]
    )


def _read_conversation(conversation_id: UUID) -> ConversationResponse:
    begin_snapshot()
    return summaries.get_conversation(
        conversation_id=conversation_id, user_id=get_current_user_id()
    )
