from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from linnet.clock import get_current_time
from linnet.extensions import Base
from linnet.media.models import Media
from linnet.users.models import User


class ReportTargetType(StrEnum):
    USER = auto()
    MESSAGE = auto()
    POST = auto()
    CHANNEL = auto()


class ReportReason(StrEnum):
    SPAM = auto()
    ABUSE = auto()
    OTHER = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class ActionType(StrEnum):
    DISMISS = auto()
    REMOVE_CONTENT = auto()
    SUSPEND_USER = auto()


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # None for a disabled operator, whose row remains for the record of their actions.
    password_hash: Mapped[str | None]
    # Stored in the session cookie. Replacing it ends every session of the operator.
    session_key: Mapped[UUID] = mapped_column(default=uuid4, unique=True)


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "status", "created_at"),
        Index(None, "target_id", "target_type"),
        Index(
            None,
            "reporter_id",
            "target_type",
            "target_id",
            unique=True,
            postgresql_where=text("status = 'open'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    target_type: Mapped[ReportTargetType]
    # Not a foreign key, because the report outlives its target.
    target_id: Mapped[UUID]
    reason: Mapped[ReportReason]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    is_notified: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The snapshot of the target. The reference keeps its media from being deleted.
    author_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    title: Mapped[str]
    body: Mapped[str]
    media_key: Mapped[UUID | None] = mapped_column(ForeignKey(Media.key), index=True)

    reporter: Mapped[User] = relationship(foreign_keys=reporter_id)
    author: Mapped[User] = relationship(foreign_keys=author_id)
    media: Mapped[Media | None] = relationship()
    actions: Mapped[list["ReportAction"]] = relationship(
        order_by="ReportAction.created_at", viewonly=True
    )


class ReportAction(Base):
    __tablename__ = "report_actions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    report_id: Mapped[UUID] = mapped_column(ForeignKey(Report.id), index=True)
    operator_id: Mapped[UUID] = mapped_column(ForeignKey(Operator.id))
    type: Mapped[ActionType]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    operator: Mapped[Operator] = relationship(lazy="joined")
