"""The operations of openapi.yaml, and the fields that each one accepts."""

from dataclasses import dataclass

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator

DOCUMENT = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    definition: dict

    def __str__(self):
        return self.id

    @property
    def media_type(self):
        return next(iter(self.definition.get("requestBody", {}).get("content", [])), None)

    def list_fields(self):
        """Return (location, schema) pairs. A location is like ("body", "shares", 0, "weight")."""
        fields = [
            ((parameter["in"], parameter["name"]), parameter["schema"])
            for parameter in self.definition.get("parameters", [])
        ]
        if self.media_type:
            schema = self.definition["requestBody"]["content"][self.media_type]["schema"]
            fields += _list_nested_fields(("body",), convert_to_json_schema(schema))
        return fields

    def validate_response(self, response):
        responses = self.definition["responses"]
        status = str(response.status_code) if response.status_code < 400 else "default"
        assert status in responses
        if "content" not in responses[status]:
            assert response.content == b""
            return
        media_type = response["Content-Type"].partition(";")[0]
        schema = convert_to_json_schema(responses[status]["content"][media_type]["schema"])
        body = response.json() if media_type == "application/json" else response.getvalue().decode()
        format_checker = Draft202012Validator.FORMAT_CHECKER
        Draft202012Validator(schema, format_checker=format_checker).validate(body)


def convert_to_json_schema(schema):
    """Inline references, translate `nullable`, and forbid properties that are not documented."""
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        return convert_to_json_schema(DOCUMENT["components"]["schemas"][name])
    converted = dict(schema)
    if "allOf" in schema:
        (referenced_schema,) = converted.pop("allOf")
        converted |= convert_to_json_schema(referenced_schema)
    if "items" in schema:
        converted["items"] = convert_to_json_schema(schema["items"])
    if "properties" in schema:
        converted["additionalProperties"] = False
        converted["properties"] = {
            name: convert_to_json_schema(child) for name, child in schema["properties"].items()
        }
    if schema.get("nullable"):
        converted["type"] = [converted["type"], "null"]
    return converted


def _list_nested_fields(location, schema):
    children = {0: schema["items"]} if "items" in schema else schema.get("properties", {})
    return [
        field
        for key, child in children.items()
        for field in [((*location, key), child), *_list_nested_fields((*location, key), child)]
    ]


OPERATIONS = [
    Operation(definition["operationId"], method, path, definition)
    for path, definitions in DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
OPERATIONS_BY_ID = {operation.id: operation for operation in OPERATIONS}
