import re

from flask import current_app

from tests.factories import PASSWORD

NEW_PASSWORD = "a different password"


def post_anonymously(path, body):
    return current_app.test_client().post(path, json=body)


def sign_in(email, password=PASSWORD, **fields):
    return post_anonymously("/auth/login", {"email": email, "password": password, **fields})


def post_with_token(path, token):
    return current_app.test_client().post(path, headers={"Authorization": f"Bearer {token}"})


def request_reset_code(email):
    return post_anonymously("/auth/reset-code", {"email": email})


def receive_reset_code(email, mailer):
    request_reset_code(email)
    return re.search(r"\d{6}", mailer.emails[-1].body)[0]


def reset_password(email, code, **fields):
    body = {"email": email, "code": code, "password": NEW_PASSWORD, **fields}
    return post_anonymously("/auth/reset-password", body)


def get_error(response):
    return response.status_code, response.json["code"]


def is_signed_in(client):
    """Use a route that every role may call; its empty body is refused after authentication."""
    return client.patch("/account", json={}).status_code != 401
