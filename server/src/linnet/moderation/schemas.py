from datetime import datetime
from uuid import UUID

from linnet.moderation.models import ReportReason, ReportStatus, ReportTargetType
from linnet.schemas import Schema


class CreateReportRequest(Schema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason


class ReportResponse(CreateReportRequest):
    id: UUID
    reporter_id: UUID
    status: ReportStatus
    created_at: datetime
