from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.conversations.queries import require_member
from linnet.http import validate_route
from linnet.messages import queries, service
from linnet.messages.models import MessageKind
from linnet.messages.schemas import (
    DeleteMessageQuery,
    EditMessageRequest,
    MessageResponse,
    ReactionRequest,
    SharedMediaQuery,
)
from linnet.pagination import split_page
from linnet.schemas import Page

SHARED_MEDIA_PAGE_SIZE = 60
KINDS_BY_CATEGORY = {
    "visual": [MessageKind.IMAGE, MessageKind.VIDEO],
    "files": [MessageKind.FILE],
}

blueprint = Blueprint("messages", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/media")
@validate_route
def list_shared_media(
    conversation_id: UUID, query: SharedMediaQuery
) -> Page[MessageResponse]:
    """Lists messages, newest first. `nextCursor` is the next `beforeSequence`."""
    require_member(conversation_id=conversation_id, user_id=get_current_user_id())
    messages = queries.list_shared_media(
        conversation_id=conversation_id,
        user_id=get_current_user_id(),
        kinds=KINDS_BY_CATEGORY[query.category],
        before_sequence=query.before_sequence,
        limit=SHARED_MEDIA_PAGE_SIZE + 1,
    )
    items, next_cursor = split_page(
        messages, SHARED_MEDIA_PAGE_SIZE, lambda message: message.sequence
    )
    return Page[MessageResponse](items=items, next_cursor=next_cursor)


@blueprint.patch("/messages/<uuid:message_id>")
@validate_route
def edit_message(message_id: UUID, json: EditMessageRequest) -> MessageResponse:
    return service.edit_message(
        message_id=message_id, user_id=get_current_user_id(), body=json.body
    )


@blueprint.delete("/messages/<uuid:message_id>")
@validate_route
def delete_message(message_id: UUID, query: DeleteMessageQuery) -> MessageResponse:
    """Returns the tombstone."""
    delete = service.delete_for_me if query.scope == "me" else service.delete_for_all
    return delete(message_id=message_id, user_id=get_current_user_id())


@blueprint.put("/messages/<uuid:message_id>/reaction")
@validate_route
def set_reaction(message_id: UUID, json: ReactionRequest) -> MessageResponse:
    return service.set_reaction(
        message_id=message_id, user_id=get_current_user_id(), emoji=json.emoji
    )


@blueprint.delete("/messages/<uuid:message_id>/reaction")
@validate_route
def remove_reaction(message_id: UUID) -> MessageResponse:
    return service.set_reaction(
        message_id=message_id, user_id=get_current_user_id(), emoji=None
    )
