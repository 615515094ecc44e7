"""Schemathesis sends valid and invalid requests to every operation of openapi.json.

SCHEMATHESIS_EXAMPLES and SCHEMATHESIS_SEED select a longer or a different run.
"""

import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.config import SERVER_DIRECTORY
from goodstead.extensions import limiter
from tests.resilience.routes import ROLES_BY_ROUTE, create_headers

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "3"))
SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))


@pytest.fixture
def schema(app, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    schema.app = app
    return schema


def check_operation(app, operation, headers, stored_ids):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategies.one_of(*map(operation.as_strategy, GenerationMode)))
    def check_case(case):
        # Generated ids would all end in a 404, before most of the route's code.
        for name in stored_ids.keys() & (case.path_parameters or {}).keys():
            case.path_parameters[name] = stored_ids[name]
        with app.app_context():
            # The WSGI transport does not decompress.
            response = case.call(headers={**headers, "Accept-Encoding": "identity"})
        case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])

    check_case()


@pytest.mark.parametrize("role", [None, "member", "coach", "editor"])
def test_responses_are_below_500_and_match_the_schema(app, schema, member_ids, role, request):
    user = request.getfixturevalue(role) if role else None

    for route, roles in ROLES_BY_ROUTE.items():
        method, path = route.split()
        is_public = None in roles
        if path not in schema.raw_schema["paths"] or role not in roles or (user and is_public):
            continue
        check_operation(app, schema[path][method], create_headers(user, route), member_ids)
