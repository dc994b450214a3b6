from uuid import UUID

from linnet.schemas import Schema


class StickerResponse(Schema):
    id: str
    media_key: UUID


class StickerPackResponse(Schema):
    id: UUID
    name: str
    items: list[StickerResponse]
