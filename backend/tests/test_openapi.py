"""Checks the API against its OpenAPI document, with requests that Schemathesis generates."""

import asyncio

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from jsonschema_rs import validator_for
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from app.factory import build_api
from tests.loopback import serve_on_loopback

DOCUMENT = build_api().openapi()
OPERATIONS = [
    result.ok() for result in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()
]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SHORT_SEEDED_RUN = settings(
    max_examples=12,
    derandomize=True,
    database=None,
    deadline=None,
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)

each_operation = pytest.mark.parametrize(
    "operation", OPERATIONS, ids=lambda operation: operation.label
)


@each_operation
def test_examples_match_their_schemas(operation):
    definition = DOCUMENT["paths"][operation.path][operation.method]
    bodies = [definition.get("requestBody", {}), *definition["responses"].values()]
    contents = [
        body["content"]["application/json"]
        for body in bodies
        if "application/json" in body.get("content", {})
    ]

    errors = [
        error.message
        for content in contents
        for error in validator_for(
            content["schema"] | {"components": DOCUMENT["components"]}
        ).iter_errors(content["example"])
    ]

    assert errors == []


@each_operation
async def test_generated_requests_get_documented_responses(
    operation, api, owner_client, company_client, path_parameters
):
    client = company_client if "/delivery-company/" in operation.path else owner_client
    headers = {"Authorization": client.headers["Authorization"]}
    existing_ids = {
        name: value for name, value in path_parameters.items() if f"{{{name}}}" in operation.path
    }

    @SHORT_SEEDED_RUN
    @given(
        case=operation.as_strategy()
        | operation.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    )
    def check_cases(base_url, case):
        case.path_parameters = existing_ids
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    async with serve_on_loopback(api, lifespan="off") as address:
        await asyncio.to_thread(check_cases, f"http://{address}")
