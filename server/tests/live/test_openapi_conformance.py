"""Schemathesis over openapi.json: no generated request gets a 5xx or an undeclared response."""

import json
import os

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from app.cli import OPENAPI_PATH
from harness.access_table import get_permitted_token
from harness.route_examples import EXAMPLES
from harness.site_driver import build_auth_headers

EXAMPLES_PER_ROUTE = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_path(OPENAPI_PATH)


def merge_valid_values(data, generated, valid):
    """Take every id and some other values from `valid`, so that a request gets past the lookups."""
    if isinstance(generated, list) and isinstance(valid, list) and valid:
        return [merge_valid_values(data, item, valid[0]) for item in generated]
    if not (isinstance(generated, dict) and isinstance(valid, dict)):
        return generated
    merged = dict(generated)
    for name, value in valid.items():
        if name.endswith("Id") or data.draw(strategies.booleans()):
            merged[name] = value
        elif name in generated:
            merged[name] = merge_valid_values(data, generated[name], value)
    return merged


def test_committed_document_matches_the_routes(http_api):
    assert json.loads(OPENAPI_PATH.read_text()) == http_api.openapi()


@pytest.mark.parametrize("route", EXAMPLES)
def test_responses_conform_to_the_document(route, schema, site_driver, api_process):
    method, path = route.split()
    operation = schema[path][method]
    example = EXAMPLES[route](site_driver)
    headers = build_auth_headers(get_permitted_token(site_driver, route))
    cases = operation.as_strategy(headers=headers)
    if example.query or example.body:
        cases |= operation.as_strategy(GenerationMode.NEGATIVE, headers=headers)

    @hypothesis.seed(1)
    @hypothesis.settings(
        max_examples=EXAMPLES_PER_ROUTE,
        database=None,
        deadline=None,
        # Requests change the database, so a failure cannot be shrunk reliably.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(case=cases, data=strategies.data())
    def check_response(case, data):
        case.path_parameters = dict.fromkeys(case.path_parameters, example.path_id)
        case.query = merge_valid_values(data, case.query, example.query)
        case.body = merge_valid_values(data, case.body, example.body)
        case.call_and_validate(api_process.url, headers=headers, checks=CHECKS)

    check_response()
