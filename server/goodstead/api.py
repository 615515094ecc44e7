"""flask-smorest, configured for the API's error format and bearer authentication."""

from typing import Any

import flask_smorest
from flask import Request, Response
from marshmallow import Schema
from webargs.flaskparser import FlaskParser
from werkzeug.exceptions import BadRequest, HTTPException

from goodstead.errors import ErrorSchema, render_http_exception

OPENAPI_SETTINGS = {
    "API_TITLE": "Goodstead",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "security": [{"bearer": []}],
        "components": {"securitySchemes": {"bearer": {"type": "http", "scheme": "bearer"}}},
    },
}


class Api(flask_smorest.Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> Response:
        return render_http_exception(error)


class ArgumentsParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        try:
            return super().load_json(req, schema)
        except (RecursionError, ValueError) as error:
            raise BadRequest("JSON body is nested too deeply, or has too long a number") from error


class Blueprint(flask_smorest.Blueprint):  # type: ignore[misc]
    ARGUMENTS_PARSER = ArgumentsParser()

    def arguments(self, schema: Any, **kwargs: Any) -> Any:
        """Parse the request with `schema`, and pass the values as keyword arguments.

        flask-smorest names its 422 response after `http.HTTPStatus`, which differs between Python
        versions. Documenting it as the default error keeps openapi.json the same on all of them.
        """
        kwargs.setdefault("as_kwargs", True)
        parse_arguments = super().arguments(schema, **kwargs)
        document_error = self.doc(responses={422: "DEFAULT_ERROR"})
        return lambda view: document_error(parse_arguments(view))
