"""The settings of a conversation that concern one member and are private to them."""

from uuid import UUID

from sqlalchemy import func, select, update

from linnet.clock import get_current_time
from linnet.conversations.events import publish_conversation_change
from linnet.conversations.models import SETTINGS_REVISIONS, Conversation, Member
from linnet.conversations.queries import ConversationNotFoundError
from linnet.conversations.schemas import UpdateSettingsRequest
from linnet.extensions import db


def update_settings(
    *, conversation_id: UUID, user_id: UUID, request: UpdateSettingsRequest
) -> None:
    columns = request.model_dump(include={"muted", "archived"}, exclude_none=True)
    if request.pinned is not None:
        columns["pinned_at"] = get_current_time() if request.pinned else None
    _update_member(conversation_id, user_id, **columns)


def clear_history(
    *, conversation_id: UUID, user_id: UUID, through_sequence: int | None
) -> None:
    """Hides the messages up to `through_sequence`, by default all, from the member."""
    last_sequence = (
        select(Conversation.last_sequence)
        .where(Conversation.id == conversation_id)
        .scalar_subquery()
    )
    # LEAST ignores a NULL argument.
    cleared_sequence = func.least(through_sequence, last_sequence)
    _update_member(
        conversation_id,
        user_id,
        first_visible_sequence=func.greatest(
            Member.first_visible_sequence, cleared_sequence + 1
        ),
        pinned_at=None,
        archived=False,
    )


def _update_member(conversation_id: UUID, user_id: UUID, **columns: object) -> None:
    updated_id = db.session.scalar(
        update(Member)
        .filter_by(conversation_id=conversation_id, user_id=user_id)
        .values(settings_revision=SETTINGS_REVISIONS.next_value(), **columns)
        .returning(Member.user_id)
    )
    if updated_id is None:
        raise ConversationNotFoundError(conversation_id)
    publish_conversation_change(conversation_id=conversation_id, user_id=user_id)
