from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from linnet.extensions import Base


class ProfileErasureJob(Base):
    """A conversation whose devices have yet to learn of a deleted or reset profile.

    It commits with that change, so that a lost task loses no work.
    """

    __tablename__ = "profile_erasure_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # Not a foreign key: a cascade would lock this row after the conversation's, and
    # deadlock with the task.
    conversation_id: Mapped[UUID]
    # Whether account deletion removed the user's member row.
    has_left: Mapped[bool] = mapped_column(default=False)
    # The messages from which account deletion removed the user's reaction.
    reacted_message_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
