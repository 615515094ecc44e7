"""Loopback servers that answer as the two stores' documentation describes."""

import uuid
from contextlib import contextmanager
from datetime import timedelta
from threading import Thread

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from flask import Flask, abort, request
from werkzeug.serving import make_server

from goodstead.clock import get_current_time
from tests.billing.certificates import (
    Signer,
    convert_to_milliseconds,
    create_intermediate,
    create_leaf,
)

APPLICATION_ID = "com.goodstead.app"
MONTHLY_PRODUCT_ID = "com.goodstead.app.premium.monthly"
ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"
KEY_ID = "2X9R4HXF34"


def add_days(day_count):
    return get_current_time().replace(microsecond=0) + timedelta(days=day_count)


class StoreServer:
    def __init__(self):
        self.app = Flask(__name__)
        self.app.before_request(self.intercept_request)
        self.request_count = 0
        self.failure_status = None
        self.on_request = lambda: None

    def intercept_request(self):
        self.request_count += 1
        self.on_request()
        return ({}, self.failure_status) if self.failure_status else None

    @contextmanager
    def serve(self):
        server = make_server("127.0.0.1", 0, self.app, threaded=True)
        Thread(target=server.serve_forever, args=[0.01]).start()
        self.url = f"http://127.0.0.1:{server.port}"
        try:
            yield self
        finally:
            server.shutdown()


class AppStoreServer(StoreServer):
    def __init__(self):
        super().__init__()
        self.root = Signer("Root")
        self.leaf = create_leaf(create_intermediate(self.root))
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.subscriptions = {}
        self.app.get("/<environment>/inApps/v1/subscriptions/<transaction_id>")(self.get_statuses)

    def create_transaction(self, user, **fields):
        transaction = {
            "originalTransactionId": str(1000 + len(self.subscriptions)),
            "bundleId": APPLICATION_ID,
            "productId": MONTHLY_PRODUCT_ID,
            "environment": "Production",
            "appAccountToken": str(user.id),
            "expiresDate": convert_to_milliseconds(add_days(30)),
            **fields,
        }
        self.set_status(transaction, 1)
        return transaction

    def set_status(self, transaction, status, **renewal_fields):
        self.subscriptions[transaction["environment"], transaction["originalTransactionId"]] = {
            "originalTransactionId": transaction["originalTransactionId"],
            "status": status,
            "signedTransactionInfo": self.leaf.sign_payload(transaction),
            "signedRenewalInfo": self.leaf.sign_payload({"autoRenewStatus": 1, **renewal_fields}),
        }

    def get_statuses(self, environment, transaction_id):
        key = jwt.Key.load(self.api_key.public_key(), "ES256")
        token = jwt.decode_complete(
            request.authorization.token, key, audience="appstoreconnect-v1", issuer=ISSUER_ID
        )
        if (token["header"]["kid"], token["payload"]["bid"]) != (KEY_ID, APPLICATION_ID):
            abort(401)
        subscription = self.subscriptions.get((environment, transaction_id)) or abort(404)
        return {"data": [{"subscriptionGroupIdentifier": "1", "lastTransactions": [subscription]}]}


class GooglePlayServer(StoreServer):
    ACCESS_TOKEN = "play-access-token"

    def __init__(self):
        super().__init__()
        self.purchases = {}
        self.acknowledged_tokens = []
        self.acknowledgement_status = 204
        prefix = f"/androidpublisher/v3/applications/{APPLICATION_ID}/purchases"
        self.app.post("/token")(self.issue_access_token)
        self.app.get(f"{prefix}/subscriptionsv2/tokens/<token>")(self.get_purchase)
        self.app.post(f"{prefix}/subscriptions/{MONTHLY_PRODUCT_ID}/tokens/<token>:acknowledge")(
            self.acknowledge_purchase
        )

    def create_purchase(self, user, *, state="ACTIVE", day_count=30, **fields):
        """Return the purchase token. A null `user` stands for a purchase outside the app."""
        token = f"{uuid.uuid4().hex}.AO-J1O_x"
        item = {"productId": MONTHLY_PRODUCT_ID, "autoRenewingPlan": {"autoRenewEnabled": True}}
        self.purchases[token] = {"lineItems": [item], **fields}
        if user:
            identifiers = {"obfuscatedExternalAccountId": str(user.id)}
            self.purchases[token]["externalAccountIdentifiers"] = identifiers
        self.set_state(token, state, day_count)
        return token

    def set_state(self, token, state, day_count):
        purchase = self.purchases[token]
        purchase["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"
        if day_count is not None:
            purchase["lineItems"][0]["expiryTime"] = f"{add_days(day_count):%FT%T}.000Z"

    def issue_access_token(self):
        return {"access_token": self.ACCESS_TOKEN, "expires_in": 3600}

    def get_purchase(self, token):
        if request.authorization.token != self.ACCESS_TOKEN:
            abort(401)
        state = "ACKNOWLEDGED" if token in self.acknowledged_tokens else "PENDING"
        purchase = self.purchases.get(token) or abort(400)
        return {**purchase, "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{state}"}

    def acknowledge_purchase(self, token):
        if self.acknowledgement_status == 204:
            self.acknowledged_tokens.append(token)
        return "", self.acknowledgement_status
