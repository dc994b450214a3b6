"""Builds certificate chains and signed data in the App Store's format."""

import base64
from datetime import timedelta
from typing import NamedTuple

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from linnet.clock import get_current_time

BUNDLE_ID = "com.example.linnet"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
LEAF_OID = "1.2.840.113635.100.6.11.1"
UNRELATED_OID = "1.2.3.4"


class Signer(NamedTuple):
    private_key: ec.EllipticCurvePrivateKey
    # From the signer's own certificate to the root.
    chain: list[x509.Certificate]


def create_signer(issuer=None, extension_oid=UNRELATED_OID):
    private_key = ec.generate_private_key(ec.SECP256R1())
    issuer_key, issuer_chain = issuer or (private_key, [])
    name = x509.Name.from_rfc4514_string(f"CN=Level {len(issuer_chain)}")
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(issuer_chain[0].subject if issuer_chain else name)
        .public_key(private_key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_current_time() - timedelta(days=1))
        .not_valid_after(get_current_time() + timedelta(days=1))
        .add_extension(
            x509.UnrecognizedExtension(
                x509.ObjectIdentifier(extension_oid), b"\x05\x00"
            ),
            critical=False,
        )
        .sign(issuer_key, hashes.SHA256())
    )
    return Signer(private_key, [certificate, *issuer_chain])


def create_leaf_signer(root, intermediate_oid=INTERMEDIATE_OID, leaf_oid=LEAF_OID):
    return create_signer(create_signer(root, intermediate_oid), leaf_oid)


def sign_payload(signer, payload, offset=timedelta()):
    signed_date = int((get_current_time() + offset).timestamp() * 1000)
    x5c = [
        base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
        for certificate in signer.chain
    ]
    return jwt.encode(
        {"signedDate": signed_date} | payload, signer.private_key, "ES256", {"x5c": x5c}
    )


def create_receipt(signer, user, **fields):
    payload = {
        "transactionId": "2000000123456789",
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": "credit_999",
        "quantity": 1,
        "appAccountToken": str(user.id),
    }
    return sign_payload(signer, payload | fields)
