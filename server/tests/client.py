"""A test client that isolates each request and checks each response against the OpenAPI spec."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask import current_app, request, request_finished
from flask.testing import FlaskClient
from flask_smorest.spec.plugins import FlaskPlugin
from jsonschema import Draft202012Validator

from goodstead.accounts.tokens import register_device
from goodstead.extensions import db


class IsolatedClient(FlaskClient):
    def open(self, *args, **kwargs):
        # A new application context gives the request its own db.session and `g`.
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        if current_app:
            db.session.expire_all()
        return response


def create_client(user):
    """Return a client that is signed in as `user`."""
    tokens = register_device(user)
    db.session.commit()
    client = current_app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {tokens.access_token}"
    return client


def run_concurrently(*functions):
    """Start `functions` at the same time, each in its own thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        results = list(executor.map(run_function, functions))
    db.session.expire_all()
    return results


def enable_response_validation(app):
    """Fail a request whose JSON response does not match its OpenAPI schema."""
    spec = app.extensions["flask-smorest"]["apis"][""]["ext_obj"].spec.to_dict()

    def validate_response(_sender, response):
        if response.status_code >= 300 or not response.is_json or response.content_encoding:
            return
        path = FlaskPlugin.flaskpath2openapi(request.url_rule.rule)
        responses = spec["paths"][path][request.method.lower()]["responses"]
        content = responses[str(response.status_code)].get("content")
        if content:
            schema = {**content["application/json"]["schema"], "components": spec["components"]}
            Draft202012Validator(schema).validate(response.json)

    request_finished.connect(validate_response, app, weak=False)


def list_values(client, path, key, **query):
    """Return `key` of every item, following the cursor through pages of one item."""
    page = client.get(path, query_string={"limit": 1, **query}).json
    values = [item[key] for item in page["items"]]
    if page["nextCursor"]:
        values += list_values(client, path, key, **{**query, "cursor": page["nextCursor"]})
    return values
