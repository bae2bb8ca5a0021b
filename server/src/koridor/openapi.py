"""Completes the OpenAPI document with the error codes and the Socket.IO payloads."""

import json
import sys
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from koridor.app import create_api
from koridor.domains import DOMAINS

REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    client_payloads = [event.payload_type for domain in DOMAINS for event in domain.client_events]
    server_payloads = [payload for domain in DOMAINS for payload in domain.server_event_payloads]
    _, socket_schemas = models_json_schema(
        [
            *((payload, "validation") for payload in client_payloads),
            *((payload, "serialization") for payload in server_payloads),
        ],
        ref_template=REFERENCE_TEMPLATE,
    )
    schemas = socket_schemas["$defs"] | document["components"]["schemas"]
    error_codes = sorted({code for domain in DOMAINS for code in domain.error_codes})
    schemas["ErrorCode"] = {"type": "string", "enum": error_codes}
    schemas["ErrorBody"]["properties"]["code"] = {
        "$ref": REFERENCE_TEMPLATE.format(model="ErrorCode")
    }
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


if __name__ == "__main__":
    output_text = json.dumps(build_openapi_document(), indent=2, ensure_ascii=False)
    Path(sys.argv[1]).write_text(f"{output_text}\n", encoding="utf-8")
