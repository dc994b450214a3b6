"""Verifies data that the App Store signed: an ES256 JWS with an x5c certificate chain."""

import base64
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from linnet.errors import ApiError, ErrorCode

# Apple issues certificates to every developer under the same root. These extensions
# identify the ones that sign receipts.
LEAF_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_EXTENSION_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def verify_apple_jws(token: str, root: x509.Certificate) -> dict[str, object]:
    """Returns the payload of `token` if its certificate chain leads to `root`."""
    try:
        return _decode_payload(token, root)
    except VERIFICATION_ERRORS as error:
        raise ApiError(
            ErrorCode.INVALID_RECEIPT,
            f"JWS verification failed with {type(error).__name__}",
        ) from error


def _decode_payload(token: str, root: x509.Certificate) -> dict[str, object]:
    # The chain's own copy of the root proves nothing, so it is ignored.
    leaf, intermediate, _ = (
        x509.load_der_x509_certificate(base64.b64decode(certificate))
        for certificate in jwt.get_unverified_header(token)["x5c"]
    )
    intermediate.verify_directly_issued_by(root)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_EXTENSION_OID)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(LEAF_EXTENSION_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic curve key")
    payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])

    signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    for certificate in (leaf, intermediate, root):
        if (
            not certificate.not_valid_before_utc
            <= signed_at
            <= certificate.not_valid_after_utc
        ):
            raise ValueError(f"A certificate is not valid at signedDate={signed_at}")
    return payload
