"""A local stand-in for Google's token endpoint and the Play Developer API."""

import json
from functools import cache

from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import (
    Encoding,
    NoEncryption,
    PrivateFormat,
)
from flask import Flask, abort, request

PACKAGE_NAME = "com.example.linnet"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"


class FakeGooglePlayApi:
    def __init__(self):
        # By product id and purchase token.
        self.purchases = {}
        self.voided_tokens = []
        self.failing_methods = set()
        self.app = Flask(__name__)
        purchase_path = f"{PURCHASES_PATH}/products/<product_id>/tokens/<token>"
        self.app.post("/token")(self.create_access_token)
        self.app.get(purchase_path)(self.get_purchase)
        self.app.post(f"{purchase_path}:consume")(self.consume_purchase)
        self.app.get(f"{PURCHASES_PATH}/voidedpurchases")(self.list_voided_purchases)

    def create_access_token(self):
        return {"access_token": "access-token", "expires_in": 3600}

    def get_purchase(self, product_id, token):
        if request.headers["Authorization"] != "Bearer access-token":
            abort(401)
        if request.method in self.failing_methods:
            abort(503)
        return self.purchases.get((product_id, token)) or abort(400)

    def consume_purchase(self, product_id, token):
        self.get_purchase(product_id, token)["consumptionState"] = 1
        return "", 204

    def list_voided_purchases(self):
        """Returns one purchase on each page, and then an empty page."""
        index = int(request.args.get("token", 0))
        if index == len(self.voided_tokens):
            return {}
        return {
            "voidedPurchases": [
                {
                    "purchaseToken": self.voided_tokens[index],
                    "voidedTimeMillis": "1800000000000",
                }
            ],
            "tokenPagination": {"nextPageToken": str(index + 1)},
        }


def format_service_account(api_url):
    return json.dumps(
        {
            "client_email": "linnet@example.com",
            "token_uri": f"{api_url}/token",
            "private_key": _generate_private_key(),
        }
    )


@cache
def _generate_private_key():
    key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
