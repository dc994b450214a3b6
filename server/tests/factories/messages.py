from uuid import uuid4

from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.transactions import commit_transaction


def build_message_payload(conversation, **fields):
    """Returns a `message:send` payload. `fields` use their wire names."""
    return {
        "id": str(uuid4()),
        "conversationId": str(conversation.id),
        "kind": "text",
        "body": "hi",
        **fields,
    }


def build_receipt_payload(conversation, sequence):
    return {"conversationId": str(conversation.id), "sequence": sequence}


def create_message(conversation, sender, **fields):
    request = SendMessageRequest(**build_message_payload(conversation, **fields))
    message = send_message(sender_id=sender.id, request=request)
    commit_transaction()
    return message


def create_messages(conversation, sender, message_count):
    return [create_message(conversation, sender) for _ in range(message_count)]
