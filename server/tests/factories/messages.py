from uuid import uuid4

from linnet.messages.schemas import SendMessageRequest
from linnet.messages.sending import send_message
from linnet.transactions import commit_transaction
from tests.factories.users import create_client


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


def fetch_conversation(conversation, user):
    return create_client(user).get(f"/conversations/{conversation.id}").json


def fetch_history(conversation, user):
    """Returns the newest page of messages, newest first."""
    return (
        create_client(user)
        .get(f"/conversations/{conversation.id}/messages")
        .json["items"]
    )


def fetch_changed_messages(conversation, user, after_revision=0):
    path = f"/conversations/{conversation.id}/changes?afterRevision={after_revision}"
    return create_client(user).get(path).json["items"]
