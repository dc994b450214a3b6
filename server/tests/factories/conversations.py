from linnet.conversations.models import Conversation
from linnet.conversations.service import get_or_create_private_conversation
from linnet.extensions import db


def create_private_conversation(user, peer):
    conversation_id = get_or_create_private_conversation(
        user_id=user.id, peer_id=peer.id
    )
    db.session.commit()
    return db.session.get(Conversation, conversation_id)
