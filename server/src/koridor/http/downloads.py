"""Routes that answer with a file."""

from typing import Any

from fastapi import Response

XLSX_MIME_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


def describe_download(mime_type: str) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route whose body is a file of `mime_type`."""
    return {200: {"content": {mime_type: {"schema": {"type": "string", "format": "binary"}}}}}


def create_download_response(content: bytes, *, mime_type: str, file_name: str) -> Response:
    """`file_name` is not escaped, so it must not hold user input."""
    headers = {"Content-Disposition": f"attachment; filename={file_name}"}
    return Response(content, media_type=mime_type, headers=headers)
