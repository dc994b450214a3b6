from uuid import UUID

from linnet.messages.models import VoiceEffect
from linnet.schemas import Schema


class CreateVoicePreviewRequest(Schema):
    media_key: UUID
    effect: VoiceEffect
