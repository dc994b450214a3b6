"""The operator console. It uses a session cookie, so its views skip the token check."""

from http import HTTPStatus
from uuid import UUID

from flask import (
    Blueprint,
    Response,
    abort,
    flash,
    g,
    redirect,
    render_template,
    request,
    url_for,
)
from flask.typing import ResponseReturnValue
from flask_wtf import FlaskForm

from linnet.console import operators
from linnet.console.forms import ActionForm, SignInForm
from linnet.error_handling import build_error_response
from linnet.http import allow_anonymous, get_client_address
from linnet.media.downloads import send_content
from linnet.moderation import queries
from linnet.moderation.models import ReportStatus
from linnet.moderation.service import apply_action
from linnet.rate_limits import (
    CONSOLE_SIGN_INS_PER_ADDRESS,
    CONSOLE_SIGN_INS_PER_EMAIL,
    enforce_rate_limit,
)
from linnet.transactions import commit_transaction
from linnet.website.security_headers import add_security_headers

blueprint = Blueprint(
    "console", __name__, url_prefix="/console", template_folder="templates"
)


@blueprint.before_request
def require_operator() -> ResponseReturnValue | None:
    g.operator = operators.find_session_operator()
    if g.operator is None and request.endpoint != "console.handle_sign_in":
        return redirect(url_for(".handle_sign_in"))
    return None


@blueprint.after_request
def add_console_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    return add_security_headers(response)


@blueprint.errorhandler(Exception)
def render_error(exception: Exception) -> ResponseReturnValue:
    error = build_error_response(exception).error
    # The page must render without the database, whose transaction may have failed.
    return render_template("console/error.html", error=error), error.code.http_status


@blueprint.route("/sign-in", methods=["GET", "POST"])
@allow_anonymous
def handle_sign_in() -> ResponseReturnValue:
    form = SignInForm()
    if not form.is_submitted():
        return render_template("console/sign_in.html", form=form)

    enforce_rate_limit(CONSOLE_SIGN_INS_PER_ADDRESS, get_client_address())
    if form.validate():
        email = operators.normalize_email(form.data["email"])
        enforce_rate_limit(CONSOLE_SIGN_INS_PER_EMAIL, email)
        if operator := operators.authenticate_operator(email, form.data["password"]):
            operators.start_session(operator)
            return redirect(url_for(".show_reports"), HTTPStatus.SEE_OTHER)
    return render_template("console/sign_in.html", form=form), HTTPStatus.UNAUTHORIZED


@blueprint.post("/sign-out")
@allow_anonymous
def handle_sign_out() -> ResponseReturnValue:
    _require_valid_form(FlaskForm())
    operators.end_sessions(g.operator)
    commit_transaction()
    return redirect(url_for(".handle_sign_in"), HTTPStatus.SEE_OTHER)


@blueprint.get("")
@allow_anonymous
def show_reports() -> str:
    status = request.args.get("status", ReportStatus.OPEN, type=ReportStatus)
    reports = queries.paginate_reports(status, request.args.get("page", 1, type=int))
    return render_template(
        "console/reports.html",
        form=ActionForm(),
        status=status,
        reports=reports,
        open_count=queries.count_reports(ReportStatus.OPEN),
        target_counts=queries.count_reports_of_same_target(reports),
    )


@blueprint.post("/reports/<uuid:report_id>/actions")
@allow_anonymous
def create_action(report_id: UUID) -> ResponseReturnValue:
    form = ActionForm()
    _require_valid_form(form)
    apply_action(
        report_id=report_id, operator_id=g.operator.id, action_type=form.action.data
    )
    commit_transaction()
    flash(form.action.data)
    queue_url = url_for(
        ".show_reports",
        status=request.args.get("status"),
        page=request.args.get("page"),
    )
    return redirect(queue_url, HTTPStatus.SEE_OTHER)


@blueprint.get("/reports/<uuid:report_id>/media")
@allow_anonymous
def download_media(report_id: UUID) -> Response:
    media = queries.get_report(report_id).media
    if media is None:
        abort(HTTPStatus.NOT_FOUND)
    return send_content(media)


def _require_valid_form(form: FlaskForm) -> None:
    if not form.validate():
        abort(
            HTTPStatus.BAD_REQUEST,
            f"Invalid fields: {', '.join(map(str, form.errors))}",
        )
