from flask import Blueprint

from linnet.auth.authentication import get_current_user_id
from linnet.http import validate_route
from linnet.moderation import service
from linnet.moderation.schemas import CreateReportRequest, ReportResponse
from linnet.rate_limits import REPORTS_PER_USER, enforce_rate_limit

blueprint = Blueprint("moderation", __name__)


@blueprint.post("/reports")
@validate_route
def create_report(json: CreateReportRequest) -> ReportResponse:
    """Returns the caller's open report of the target, if there already is one."""
    enforce_rate_limit(REPORTS_PER_USER, get_current_user_id())
    report = service.create_report(reporter_id=get_current_user_id(), request=json)
    return ReportResponse.model_validate(report)
