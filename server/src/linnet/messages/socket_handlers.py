from linnet.messages.receipts import record_receipt
from linnet.messages.schemas import (
    MessageResponse,
    ReceiptRequest,
    ReceiptResponse,
    SendMessageRequest,
)
from linnet.messages.sending import send_message
from linnet.rate_limits import RECEIPTS_PER_USER
from linnet.realtime.connections import SocketConnection
from linnet.realtime.handlers import handle_event


@handle_event("message:send")
def handle_send(
    connection: SocketConnection, payload: SendMessageRequest
) -> MessageResponse:
    return send_message(sender_id=connection.user_id, request=payload)


@handle_event("message:delivered", rate_limit=RECEIPTS_PER_USER)
def handle_delivered(
    connection: SocketConnection, payload: ReceiptRequest
) -> ReceiptResponse:
    return record_receipt(
        conversation_id=payload.conversation_id,
        user_id=connection.user_id,
        sequence=payload.sequence,
        is_read=False,
    )


@handle_event("message:read", rate_limit=RECEIPTS_PER_USER)
def handle_read(
    connection: SocketConnection, payload: ReceiptRequest
) -> ReceiptResponse:
    return record_receipt(
        conversation_id=payload.conversation_id,
        user_id=connection.user_id,
        sequence=payload.sequence,
        is_read=True,
    )
