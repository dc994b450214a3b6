from datetime import timedelta
from uuid import UUID, uuid4

import time_machine

from dev.demo_data.transcripts import PRIVATE_TRANSCRIPTS, Transcript
from linnet.clock import get_current_time
from linnet.conversations.service import get_or_create_private_conversation
from linnet.messages.models import MessageKind
from linnet.messages.receipts import record_receipt
from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.users.models import User

MESSAGE_INTERVAL = timedelta(minutes=2)


def create_demo_conversations(users: dict[str, User]) -> None:
    for transcript in PRIVATE_TRANSCRIPTS:
        _create_private_conversation(users, transcript)


def _create_private_conversation(
    users: dict[str, User], transcript: Transcript
) -> None:
    user_id, peer_id = dict.fromkeys(
        users[handle].id for handle, _ in transcript.messages
    )
    duration = MESSAGE_INTERVAL * len(transcript.messages)
    start_time = get_current_time() - transcript.last_message_age - duration
    with time_machine.travel(start_time, tick=False) as clock:
        conversation_id = get_or_create_private_conversation(
            user_id=user_id, peer_id=peer_id
        )
        for handle, body in transcript.messages:
            clock.shift(MESSAGE_INTERVAL)
            _send_text(conversation_id, users[handle].id, body)

    for member_id in (user_id, peer_id):
        record_receipt(
            conversation_id=conversation_id,
            user_id=member_id,
            sequence=len(transcript.messages) - transcript.unread_count,
            is_read=True,
        )


def _send_text(conversation_id: UUID, sender_id: UUID, body: str) -> None:
    request = SendMessageRequest(
        id=uuid4(), conversation_id=conversation_id, kind=MessageKind.TEXT, body=body
    )
    send_message(sender_id=sender_id, request=request)
