"""Certificate chains with the shape of the App Store's."""

from base64 import b64encode
from datetime import timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from goodstead.clock import get_current_time


def serialize_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


class Signer:
    """A key and its certificate, which is self-signed unless `issuer` is given."""

    def __init__(self, name, issuer=None, *, is_ca=True, oid=None, lifetime=timedelta(days=3650)):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name.from_rfc4514_string(f"CN={name}")
        self.issuer = issuer
        valid_from = get_current_time() - timedelta(days=365)
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name((issuer or self).name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(valid_from)
            .not_valid_after(valid_from + lifetime)
            .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        )
        if oid:
            extension = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
            builder = builder.add_extension(extension, critical=False)
        self.certificate = builder.sign((issuer or self).key, hashes.SHA256())

    def encode_chain(self):
        encoded = b64encode(self.certificate.public_bytes(Encoding.DER)).decode()
        return [encoded, *(self.issuer.encode_chain() if self.issuer else [])]

    def sign_payload(self, payload, chain=None):
        payload = {"signedDate": convert_to_milliseconds(get_current_time()), **payload}
        headers = {"x5c": chain or self.encode_chain()}
        return jwt.encode(payload, jwt.Key.load(self.key, "ES256"), headers=headers)


def create_intermediate(root, **options):
    return Signer("Intermediate", root, **{"oid": "1.2.840.113635.100.6.2.1", **options})


def create_leaf(intermediate, **options):
    return Signer(
        "Leaf", intermediate, is_ca=False, **{"oid": "1.2.840.113635.100.6.11.1", **options}
    )
