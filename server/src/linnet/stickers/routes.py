from flask import Blueprint

from linnet.http import validate_route
from linnet.schemas import Page
from linnet.stickers import queries
from linnet.stickers.schemas import StickerPackResponse

blueprint = Blueprint("stickers", __name__)


@blueprint.get("/sticker-packs")
@validate_route
def list_sticker_packs() -> Page[StickerPackResponse]:
    """Lists every pack, oldest first. The import limits keep the list to one page."""
    packs = queries.list_packs()
    return Page[StickerPackResponse](
        items=list(map(StickerPackResponse.model_validate, packs))
    )
