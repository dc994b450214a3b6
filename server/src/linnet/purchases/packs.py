from linnet.errors import ApiError, ErrorCode
from linnet.purchases.schemas import CreditPack

# Each id is also the product id in both stores.
CREDIT_PACKS = [
    CreditPack(id=f"credit_{cents}", price_cents=cents, credit_cents=cents)
    for cents in (499, 999, 1999)
]


def get_credit_pack(pack_id: str) -> CreditPack:
    for pack in CREDIT_PACKS:
        if pack.id == pack_id:
            return pack
    raise ApiError(ErrorCode.INVALID_RECEIPT, f"pack_id={pack_id!a} is unknown")
