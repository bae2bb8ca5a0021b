"""Every route and outbox item kind of the OpenAPI document, each with one schema of its input."""

import json
from dataclasses import dataclass
from urllib.parse import quote, urlencode

from pydantic.alias_generators import to_camel

from koridor.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
SCHEMAS = DOCUMENT["components"]["schemas"]
OUTBOX_PATH = "/sync/outbox"


@dataclass(frozen=True)
class Operation:
    """A request is a value of `schema`: a dict with the keys path, query, and json or form."""

    name: str
    tag: str
    method: str
    path: str
    schema: dict

    async def send_request(self, user, request):
        # Text with an unpaired surrogate is sent as invalid UTF-8 in a URL or a form.
        segments = {
            name: quote(str(value), safe="", errors="surrogatepass")
            for name, value in request["path"].items()
        }
        parameters = {name: value for name, value in request["query"].items() if value is not None}
        query = urlencode(parameters, doseq=True, errors="surrogatepass")
        url = f"{self.path.format_map(segments)}?{query}"
        return await user.request(self.method, url, **encode_body(request))


def encode_body(request):
    if "json" in request:
        headers = {"Content-Type": "application/json"}
        return {"content": json.dumps(request["json"]), "headers": headers}
    parts = {
        name: ("upload" if name == "file" else None, str(value).encode(errors="surrogatepass"))
        for name, value in request.get("form", {}).items()
    }
    return {"files": parts}


def get_status(response):
    """Return the HTTP status, or the highest status of an outbox batch's items."""
    if response.is_success and response.url.path == OUTBOX_PATH:
        return max((result["status"] for result in response.json()["results"]), default=200)
    return response.status_code


def resolve_references(node):
    if isinstance(node, list):
        return [resolve_references(value) for value in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return resolve_references(SCHEMAS[node["$ref"].rpartition("/")[2]])
    return {key: resolve_references(node[key]) for key in node if key != "discriminator"}


def build_object_schema(properties, required_names=None):
    required_names = list(properties) if required_names is None else required_names
    return {
        "type": "object",
        "properties": properties,
        "required": required_names,
        "additionalProperties": False,
    }


def build_request_schema(parameters, body_schemas):
    parts = {}
    for location in ("path", "query"):
        located = {
            to_camel(entry["name"]): entry for entry in parameters if entry["in"] == location
        }
        parts[location] = build_object_schema(
            {name: entry["schema"] for name, entry in located.items()},
            [name for name, entry in located.items() if entry["required"]],
        )
    return resolve_references(build_object_schema(parts | body_schemas))


def list_route_operations():
    for path, definitions in DOCUMENT["paths"].items():
        for method, definition in definitions.items():
            parameters = definition.get("parameters", [])
            contents = definition.get("requestBody", {}).get("content", {})
            body_schemas = {
                "json" if media_type == "application/json" else "form": content["schema"]
                for media_type, content in contents.items()
            }
            placeholders = {entry["name"]: f"{{{to_camel(entry['name'])}}}" for entry in parameters}
            yield Operation(
                name=definition["operationId"],
                tag=definition["tags"][0],
                method=method.upper(),
                path=path.format_map(placeholders),
                schema=build_request_schema(parameters, body_schemas),
            )


def list_outbox_operations():
    for kind, reference in SCHEMAS["OutboxItem"]["discriminator"]["mapping"].items():
        items = {"type": "array", "items": {"$ref": reference}, "minItems": 1, "maxItems": 1}
        schema = build_request_schema([], {"json": build_object_schema({"items": items})})
        yield Operation(kind, kind.partition(".")[0], "POST", OUTBOX_PATH, schema)


OPERATIONS = {
    operation.name: operation for operation in (*list_route_operations(), *list_outbox_operations())
}
