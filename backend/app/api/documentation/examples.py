"""Builds a body's example from its schema, so that examples cannot fall behind the schemas."""

from typing import Any

from app.api.documentation.example_values import FIELD_EXAMPLES, FORMAT_EXAMPLES

# A part of the OpenAPI document, which FastAPI gives as untyped JSON.
JsonObject = dict[str, Any]


def build_example(schema: JsonObject, schemas_by_name: JsonObject) -> object:
    if "$ref" in schema:
        return build_example(schemas_by_name[schema["$ref"].split("/")[-1]], schemas_by_name)
    if "anyOf" in schema:
        return build_example(schema["anyOf"][0], schemas_by_name)
    if "items" in schema:
        return [build_example(schema["items"], schemas_by_name)]
    if "properties" in schema:
        return {
            name: build_field_example(schema, name, schemas_by_name)
            for name in schema["properties"]
        }
    if "enum" in schema:
        return schema["enum"][0]
    if "const" in schema:
        return schema["const"]
    return FORMAT_EXAMPLES[schema.get("format") or schema["type"]]


def build_field_example(schema: JsonObject, name: str, schemas_by_name: JsonObject) -> object:
    for key in (f"{schema['title']}.{name}", name):
        if key in FIELD_EXAMPLES:
            return FIELD_EXAMPLES[key]
    try:
        return build_example(schema["properties"][name], schemas_by_name)
    except KeyError as error:
        raise LookupError(f"FIELD_EXAMPLES has no value for {schema['title']}.{name}") from error
