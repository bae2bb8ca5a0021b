"""Limits that span domains. The tests of each domain cover its own."""

import json

import pytest

from tests.robustness.examples import list_variants
from tests.robustness.operations import OPERATIONS, get_status
from tests.support.files import upload_file
from tests.support.staff_import import build_csv

JSON_HEADERS = {"Content-Type": "application/json"}
BOUNDED_FORMATS = {"uuid", "date", "date-time", "time", "binary"}


def list_field_schemas(schema, path):
    if alternatives := schema.get("anyOf", schema.get("oneOf")):
        for alternative in alternatives:
            yield from list_field_schemas(alternative, path)
        return
    yield path, schema
    if "items" in schema:
        yield from list_field_schemas(schema["items"], f"{path}[]")
    if isinstance(schema.get("additionalProperties"), dict):
        yield from list_field_schemas(schema["additionalProperties"], f"{path}.*")
    for name, field_schema in schema.get("properties", {}).items():
        yield from list_field_schemas(field_schema, f"{path}.{name}")


def is_bounded(schema):
    match schema:
        case {"const": _} | {"enum": _} | {"maxLength": _} | {"maxItems": _} | {"maxProperties": _}:
            return True
        case {"type": "string", "pattern": pattern}:
            return not any(quantifier in pattern for quantifier in ("*", "+", ",}"))
        case {"type": "string"}:
            return schema.get("format") in BOUNDED_FORMATS
        case {"type": "integer" | "number"}:
            return "minimum" in schema and ("maximum" in schema or "exclusiveMaximum" in schema)
        case {"type": "object"}:
            return not schema.get("additionalProperties")
    return schema.get("type") in ("boolean", "null")


def test_every_string_number_and_list_is_bounded():
    unbounded_fields = [
        path
        for name, operation in OPERATIONS.items()
        for path, schema in list_field_schemas(operation.schema, name)
        if not is_bounded(schema)
    ]

    assert unbounded_fields == []


async def test_every_date_is_bounded(dataset, send_request):
    """JSON Schema cannot state the bounds of a date, so this sends dates beyond them."""
    distant_dates = {
        "date": ["0001-01-01", "9999-12-27"],
        "date-time": ["0001-01-02T00:00:00Z", "9999-12-27T00:00:00Z"],
    }

    statuses = {
        get_status(await send_request(operation, dataset.users["admin"], request))
        for operation in OPERATIONS.values()
        for request in list_variants(
            operation.schema,
            dataset.get_values(operation),
            lambda schema, _name: distant_dates.get(schema.get("format"), []),
        )
    }

    assert statuses == {422}


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({}, 5), ({"Content-Length": str(100 * 2**18)}, 0)]
)
async def test_oversized_json_is_not_read_to_its_end(nurse, headers, expected_chunk_count):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 100:
            chunk_count += 1
            yield b" " * 2**18

    await nurse.post("/sync/outbox", content=generate_chunks(), headers=JSON_HEADERS | headers)

    assert chunk_count == expected_chunk_count


async def test_json_limit_is_named_before_sign_in(anonymous_client):
    response = await anonymous_client.post("/auth/request-code", json={"email": "x" * 2**20})

    assert (response.status_code, response.json()["params"]) == (413, {"maxBytes": 1_048_576})


@pytest.mark.parametrize(
    ("path", "body", "expected_limit"),
    [
        ("/sync/outbox", {"items": [0] * 300_000}, 100),
        ("/conversations/sync", {"cursors": [{}] * 200_000}, 10),
    ],
)
async def test_list_limit_is_named_before_invalid_items(nurse, path, body, expected_limit):
    response = await nurse.post(path, json=body)

    assert f"at most {expected_limit} items" in response.json()["message"]


async def test_staff_import_names_its_row_limit(admin):
    file_id = await upload_file(admin, build_csv([["Name", "Email"], *[["Deniz"]] * 10_001]))

    response = await admin.post(
        "/staff-import/preview", json={"fileId": file_id, "createDepartments": False}
    )

    assert (response.status_code, response.json()["params"]) == (413, {"maxRows": 10_000})


@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"\xff\xfe\x00",
        b"[" * 500_000,
        b'{"items":' + b"9" * 500_000 + b"}",
        json.dumps({"items": [{"id": "\ud800"}]}),
    ],
    ids=["empty", "truncated", "binary", "deep nesting", "long number", "surrogate"],
)
async def test_unparsable_json_is_invalid_input(nurse, content):
    response = await nurse.post("/sync/outbox", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
