"""Refuses an oversized request before its body is read."""

from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from app.api.error_responses import build_coded_response
from app.api.uploads import MAX_UPLOAD_BYTES
from app.core.errors import RequestTooLargeError

MAX_BODY_BYTES = 1_000_000


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        headers = Headers(scope=scope)
        is_upload = headers.get("content-type", "").startswith("multipart/")
        max_bytes = MAX_BODY_BYTES + MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        # Starlette's middleware counts a chunked body, but answers this case in plain text.
        if int(headers.get("content-length", 0)) > max_bytes:
            error = RequestTooLargeError(f"Content-Length exceeds {max_bytes} bytes")
            return await build_coded_response(error)(scope, receive, send)
        return await RequestBodyLimitMiddleware(self._app, max_bytes)(scope, receive, send)
