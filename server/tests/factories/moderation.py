import re
from uuid import uuid4

from flask import current_app
from werkzeug.security import generate_password_hash

from linnet.extensions import db
from linnet.moderation.models import ActionType, Operator, Report
from linnet.moderation.service import apply_action
from linnet.transactions import commit_transaction
from tests.factories.conversations import create_private_conversation
from tests.factories.messages import create_message
from tests.factories.users import create_client, create_user

OPERATOR_PASSWORD = "correct horse battery"
# One iteration keeps sign-in fast in tests.
OPERATOR_PASSWORD_HASH = generate_password_hash(OPERATOR_PASSWORD, "pbkdf2:sha256:1")


def create_operator():
    operator = Operator(
        email=f"{uuid4().hex}@example.com", password_hash=OPERATOR_PASSWORD_HASH
    )
    db.session.add(operator)
    db.session.commit()
    return operator


def post_report(reporter, target_type, target_id):
    body = {"targetType": target_type, "targetId": target_id, "reason": "spam"}
    return create_client(reporter).post("/reports", json=body)


def create_report(reporter, target_type, target_id):
    return db.session.get(
        Report, post_report(reporter, target_type, target_id).json["id"]
    )


def create_message_report(sender=None, **message_fields):
    sender, reporter = sender or create_user(), create_user()
    message = create_message(
        create_private_conversation(sender, reporter), sender, **message_fields
    )
    return create_report(reporter, "message", message.id)


def resolve_report(report, action_type):
    apply_action(
        report_id=report.id,
        operator_id=create_operator().id,
        action_type=ActionType(action_type),
    )
    commit_transaction()


def fetch_csrf_token(client, page_path):
    html = client.get(page_path).text
    return re.search(r'name="csrf_token"[^>]*value="([^"]+)"', html)[1]


def submit_form(client, page_path, action_path, **fields):
    """Posts `fields` with the CSRF token of the page at `page_path`."""
    csrf_token = fetch_csrf_token(client, page_path)
    return client.post(action_path, data={"csrf_token": csrf_token, **fields})


def submit_sign_in(client, email, password=OPERATOR_PASSWORD):
    path = "/console/sign-in"
    return submit_form(client, path, path, email=email, password=password)


def create_console_client(operator=None):
    client = current_app.test_client()
    submit_sign_in(client, (operator or create_operator()).email)
    return client
