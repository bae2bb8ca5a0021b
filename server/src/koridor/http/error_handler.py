"""Gives every failure the body `{code, message, params}`."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from koridor.core.errors import AppError, CoreErrorCode, ErrorBody, InvalidInputError
from koridor.core.logs import current_request_id
from koridor.core.validation import convert_validation_errors
from koridor.http.request_log import ERROR_CODE_SCOPE_KEY, REQUEST_ID_HEADER


def describe_exception(error: BaseException) -> tuple[int, ErrorBody]:
    if isinstance(error, RequestValidationError):
        error = convert_validation_errors(error.errors())
    # FastAPI wraps an error raised while it reads the body, such as the size limit.
    if isinstance(error, HTTPException) and isinstance(error.__cause__, AppError):
        error = error.__cause__
    # FastAPI answers a body that it cannot decode with 400, a status that the app would retry.
    if isinstance(error, HTTPException) and error.status_code == 400:
        error = InvalidInputError(CoreErrorCode.INVALID_INPUT, error.detail)
    if isinstance(error, AppError):
        return error.status_code, error.body
    if isinstance(error, HTTPException):
        code = CoreErrorCode.NOT_FOUND if error.status_code == 404 else CoreErrorCode.INVALID_INPUT
        return error.status_code, ErrorBody(code=code, message=error.detail, params={})
    return 500, ErrorBody(code=CoreErrorCode.INTERNAL_ERROR, message="unhandled error", params={})


async def handle_exception(request: Request, error: Exception) -> JSONResponse:
    status_code, body = describe_exception(error)
    request.scope[ERROR_CODE_SCOPE_KEY] = body.code
    headers = dict(getattr(error, "headers", None) or {})
    if "retryAfterSeconds" in body.params:
        headers["Retry-After"] = str(body.params["retryAfterSeconds"])
    # Starlette sends the response to an unhandled error from outside every middleware.
    headers[REQUEST_ID_HEADER] = current_request_id.get() or ""
    return JSONResponse(body.model_dump(mode="json"), status_code, headers)


def register_error_handler(app: FastAPI) -> None:
    for error_class in (AppError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(error_class, handle_exception)
