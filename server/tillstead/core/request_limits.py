"""Refuses oversized and deeply nested bodies before they are parsed or authenticated.

Starlette's own `max_body_size` answers in plain text instead of the API's error shape.
"""

from itertools import accumulate

from starlette.requests import ClientDisconnect, Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tillstead.core.error_handlers import build_error_response
from tillstead.core.errors import AppError, InvalidRequestError

MAX_BODY_BYTES = 2 * 1024 * 1024
# A 5 MB workbook, its multipart framing and the other form fields.
MAX_UPLOAD_BYTES = 6 * 1024 * 1024
UPLOAD_PATH_PREFIX = "/import/"
MAX_JSON_DEPTH = 16

DEPTH_CHANGE_BY_BYTE = {ord("["): 1, ord("{"): 1, ord("]"): -1, ord("}"): -1}
NON_BRACKET_BYTES = bytes(byte for byte in range(256) if byte not in DEPTH_CHANGE_BY_BYTE)


class BodyTooLargeError(AppError):
    status_code = 413

    def __init__(self, max_bytes: int) -> None:
        message = f"the request body exceeds {max_bytes} bytes"
        super().__init__("body_too_large", message, max_bytes=max_bytes)


async def read_limited_body(request: Request) -> bytes:
    path = request.scope["path"].removeprefix(request.scope.get("root_path", ""))
    max_bytes = MAX_UPLOAD_BYTES if path.startswith(UPLOAD_PATH_PREFIX) else MAX_BODY_BYTES
    if int(request.headers.get("content-length", 0)) > max_bytes:
        raise BodyTooLargeError(max_bytes)
    # A chunked body declares no length.
    body = bytearray()
    async for chunk in request.stream():
        body += chunk
        if len(body) > max_bytes:
            raise BodyTooLargeError(max_bytes)
    return bytes(body)


def exceeds_json_depth(body: bytes, max_depth: int) -> bool:
    """Follow the nesting of the brackets outside of strings, and stop once it passes the limit."""
    without_escapes = body.replace(b"\\\\", b"").replace(b'\\"', b"")
    without_strings = b"".join(without_escapes.split(b'"')[::2])
    brackets = without_strings.translate(None, delete=NON_BRACKET_BYTES)
    depths = accumulate(DEPTH_CHANGE_BY_BYTE[byte] for byte in brackets)
    return max_depth + 1 in depths


def require_limited_nesting(request: Request, body: bytes) -> None:
    media_type = request.headers.get("content-type", "").partition(";")[0].lower()
    if "json" in media_type and exceeds_json_depth(body, MAX_JSON_DEPTH):
        message = f"the JSON body is nested deeper than {MAX_JSON_DEPTH} levels"
        raise InvalidRequestError("body_too_deep", message, max_depth=MAX_JSON_DEPTH)


class RequestLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            await self.handle_request(Request(scope, receive), send)
        else:
            await self.app(scope, receive, send)

    async def handle_request(self, request: Request, send: Send) -> None:
        try:
            body = await read_limited_body(request)
            require_limited_nesting(request, body)
        except ClientDisconnect:
            return
        except AppError as error:
            response = build_error_response(
                error.status_code, error.code, error.message, error.details
            )
            await response(request.scope, request.receive, send)
            return
        unread_messages: list[Message] = [{"type": "http.request", "body": body}]

        async def replay_body() -> Message:
            return unread_messages.pop() if unread_messages else await request.receive()

        await self.app(request.scope, replay_body, send)
