from linnet.conversations.schemas import ConversationReference
from linnet.conversations.service import publish_typing
from linnet.rate_limits import TYPING_EVENTS_PER_USER
from linnet.realtime.connections import SocketConnection
from linnet.realtime.handlers import handle_event


@handle_event("conversation:typing", rate_limit=TYPING_EVENTS_PER_USER)
def handle_typing(connection: SocketConnection, payload: ConversationReference) -> None:
    publish_typing(conversation_id=payload.conversation_id, user_id=connection.user_id)
