from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from linnet.clock import get_current_time
from linnet.extensions import Base


class VoiceEffectJob(Base):
    """A voice message that has no media until its effect is applied.

    Only this row references the original recording, so no recipient can read it.
    """

    __tablename__ = "voice_effect_jobs"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey("messages.id", ondelete="CASCADE"), primary_key=True
    )
    source_key: Mapped[UUID] = mapped_column(ForeignKey("media.key"), index=True)
    enqueued_at: Mapped[datetime] = mapped_column(default=get_current_time)
