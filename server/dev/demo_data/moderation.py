from datetime import timedelta
from uuid import UUID

from dev.demo_data.conversations import create_private_conversation
from dev.demo_data.transcripts import Transcript
from linnet.console.operators import set_password
from linnet.extensions import db
from linnet.messages.queries import list_history
from linnet.moderation.models import Operator, ReportReason, ReportTargetType
from linnet.moderation.schemas import CreateReportRequest
from linnet.moderation.service import create_report
from linnet.users.models import Language, User
from linnet.users.service import create_user

OPERATOR_EMAIL = "operator@example.com"
OPERATOR_PASSWORD = "linnet-operator"
SPAM_TEXT = (
    "You have won a new phone! Pay the $2 delivery fee at https://example.com/prize"
)


def create_demo_moderation(users: dict[str, User]) -> None:
    operator = Operator(email=OPERATOR_EMAIL)
    set_password(operator, OPERATOR_PASSWORD)
    db.session.add(operator)

    spammer = create_user(phone="+12025550198", language=Language.ENGLISH)
    spammer.display_name, spammer.handle = "Prize Desk", "prize_desk"
    message_id = _send_spam(spammer, users["priya"])
    _send_spam(spammer, users["linh"])
    for handle, target_type, target_id, reason in [
        ("priya", ReportTargetType.MESSAGE, message_id, ReportReason.SPAM),
        ("linh", ReportTargetType.USER, spammer.id, ReportReason.ABUSE),
    ]:
        request = CreateReportRequest(
            target_type=target_type, target_id=target_id, reason=reason
        )
        create_report(reporter_id=users[handle].id, request=request)


def _send_spam(spammer: User, recipient: User) -> UUID:
    """Returns the id of the first message."""
    transcript = Transcript(
        timedelta(hours=2),
        [
            ("spammer", SPAM_TEXT),
            ("recipient", "Who is this?"),
            ("spammer", "Last chance. Pay today or you will regret it"),
        ],
    )
    conversation_id = create_private_conversation(
        {"spammer": spammer, "recipient": recipient}, transcript
    )
    [message] = list_history(
        conversation_id=conversation_id,
        user_id=recipient.id,
        before_sequence=2,
        limit=1,
    )
    return message.id
