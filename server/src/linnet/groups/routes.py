from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.conversations.schemas import ConversationResponse
from linnet.conversations.summaries import read_conversation_snapshot
from linnet.groups import membership, service
from linnet.groups.schemas import (
    AddMembersRequest,
    UpdateGroupRequest,
    UpdateMemberRequest,
)
from linnet.http import validate_route

blueprint = Blueprint("groups", __name__, url_prefix="/conversations")


@blueprint.patch("/<uuid:conversation_id>")
@validate_route
def update_group(
    conversation_id: UUID, json: UpdateGroupRequest
) -> ConversationResponse:
    admin_id = get_current_user_id()
    service.update_group(
        conversation_id=conversation_id, admin_id=admin_id, request=json
    )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=admin_id)


@blueprint.post("/<uuid:conversation_id>/members")
@validate_route
def add_members(conversation_id: UUID, json: AddMembersRequest) -> ConversationResponse:
    admin_id = get_current_user_id()
    membership.add_members(
        conversation_id=conversation_id, admin_id=admin_id, user_ids=json.user_ids
    )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=admin_id)


@blueprint.patch("/<uuid:conversation_id>/members/<uuid:user_id>")
@validate_route
def update_member(
    conversation_id: UUID, user_id: UUID, json: UpdateMemberRequest
) -> ConversationResponse:
    admin_id = get_current_user_id()
    membership.set_member_role(
        conversation_id=conversation_id,
        admin_id=admin_id,
        user_id=user_id,
        role=json.role,
    )
    return read_conversation_snapshot(conversation_id=conversation_id, user_id=admin_id)


@blueprint.delete("/<uuid:conversation_id>/members/<uuid:user_id>")
@validate_route
def remove_member(conversation_id: UUID, user_id: UUID) -> None:
    """Leaves the group if `user_id` is the caller's."""
    caller_id = get_current_user_id()
    if user_id == caller_id:
        membership.leave_group(conversation_id=conversation_id, user_id=user_id)
    else:
        membership.remove_member(
            conversation_id=conversation_id, admin_id=caller_id, user_id=user_id
        )
