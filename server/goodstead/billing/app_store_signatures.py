"""Verification of the JWS objects that the App Store signs."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat

from goodstead.billing.verifier import InvalidReceiptError

RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
# What PyJWT and cryptography raise for a malformed or forged token.
DECODING_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def parse_timestamp(milliseconds: int) -> datetime:
    return datetime.fromtimestamp(milliseconds / 1000, UTC)


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> None:
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("intermediate certificate is not a certificate authority")
    # Apple's root also issues developers' certificates; only these two may sign receipts.
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)


def decode_signed_data(token: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the payload of `token` if it chains to `root`. The token's own root is ignored."""
    try:
        leaf, intermediate, _token_root = (
            x509.load_der_x509_certificate(b64decode(certificate))
            for certificate in jwt.get_unverified_header(token)["x5c"]
        )
        verify_chain(leaf, intermediate, root)
        public_key = leaf.public_key().public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo)
        payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"))
        signed_at = parse_timestamp(payload["signedDate"])
    except DECODING_ERRORS as error:
        raise InvalidReceiptError(f"JWS verification failed with {type(error).__name__}") from error
    # A phone keeps a transaction for longer than the certificate that signed it lasts.
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidReceiptError(f"a certificate was not valid at signedDate {signed_at}")
    return payload
