from uuid import UUID

from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.sync import service
from linnet.sync.schemas import (
    ChangesQuery,
    ChangesResponse,
    HistoryQuery,
    HistoryResponse,
    SyncQuery,
    SyncResponse,
)

blueprint = Blueprint("sync", __name__)


@blueprint.get("/sync")
@validate_route
def get_sync_state(query: SyncQuery) -> SyncResponse:
    """Lists the revisions that a device compares with its own."""
    return service.get_sync_state(user_id=get_current_user_id(), after_id=query.cursor)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@validate_route
def get_history(conversation_id: UUID, query: HistoryQuery) -> HistoryResponse:
    return service.get_history(
        conversation_id=conversation_id,
        user_id=get_current_user_id(),
        before_sequence=query.before_sequence,
        limit=query.limit,
    )


@blueprint.get("/conversations/<uuid:conversation_id>/changes")
@validate_route
def get_changes(conversation_id: UUID, query: ChangesQuery) -> ChangesResponse:
    return service.get_changes(
        conversation_id=conversation_id,
        user_id=get_current_user_id(),
        after_revision=query.after_revision,
        limit=query.limit,
    )
