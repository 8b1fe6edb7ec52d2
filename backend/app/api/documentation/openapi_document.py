"""Completes FastAPI's OpenAPI document with what follows from each route's caller and schemas."""

from fastapi import FastAPI

from app.api.documentation.examples import JsonObject, build_example
from app.api.security_schemes import CALLER_GROUPS, PUBLIC_GROUP
from app.core.errors import (
    DatabaseUnavailableError,
    MalformedRequestError,
    RequestTooLargeError,
)
from app.schemas.base import ErrorResponse

JSON_MEDIA_TYPE = "application/json"
ERROR_SCHEMA = {"$ref": f"#/components/schemas/{ErrorResponse.__name__}"}
GROUPS_BY_SCHEME = {group.scheme.scheme_name: group for group in CALLER_GROUPS}


class DocumentedApi(FastAPI):
    def openapi(self) -> JsonObject:
        if self.openapi_schema is None:
            complete_document(super().openapi())
        return super().openapi()


def complete_document(document: JsonObject) -> None:
    document["tags"] = [
        {"name": name} for name in [*(group.tag for group in CALLER_GROUPS), PUBLIC_GROUP]
    ]
    for path_item in document["paths"].values():
        for operation in path_item.values():
            add_caller_details(operation)
    for path_item in [*document["paths"].values(), *document["webhooks"].values()]:
        for operation in path_item.values():
            operation["summary"] = operation["summary"].capitalize().replace(" api ", " API ")
            add_examples(operation, document["components"]["schemas"])


def add_caller_details(operation: JsonObject) -> None:
    """Tag the operation with its caller, and add the errors that the route does not list itself."""
    groups = [GROUPS_BY_SCHEME[name] for item in operation.get("security", []) for name in item]
    operation["tags"] = [group.tag for group in groups] or [PUBLIC_GROUP]

    error_types = [error for group in groups for error in group.errors]
    error_types.append(DatabaseUnavailableError)
    if "requestBody" in operation:
        error_types += [MalformedRequestError, RequestTooLargeError]
    responses = operation["responses"]
    for error_type in error_types:
        response = responses.setdefault(str(error_type.status_code), {})
        response["x-codes"] = [*response.get("x-codes", []), error_type.code.value]

    operation["responses"] = {
        status: describe_error_codes(response["x-codes"]) if "x-codes" in response else response
        for status, response in sorted(responses.items())
    }


def describe_error_codes(codes: list[str]) -> JsonObject:
    example = ErrorResponse(code=codes[0], message="<the cause, with its values>").model_dump()
    return {
        "description": ", ".join(f"`{code}`" for code in codes),
        "content": {JSON_MEDIA_TYPE: {"schema": ERROR_SCHEMA, "example": example}},
    }


def add_examples(operation: JsonObject, schemas_by_name: JsonObject) -> None:
    for body in [operation.get("requestBody", {}), *operation["responses"].values()]:
        content = body.get("content", {}).get(JSON_MEDIA_TYPE)
        if content and "example" not in content:
            content["example"] = build_example(content["schema"], schemas_by_name)
