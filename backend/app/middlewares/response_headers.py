"""Adds the security headers to every response."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send

CACHEABLE_PATHS = ("/static/", "/fonts/")
NO_STORE_HEADER = (b"cache-control", b"no-store")
SECURITY_HEADERS = [
    (b"content-security-policy", b"default-src 'self'; base-uri 'none'; frame-ancestors 'none'"),
    (b"referrer-policy", b"no-referrer"),
    (b"strict-transport-security", b"max-age=31536000"),
    (b"x-content-type-options", b"nosniff"),
    (b"x-frame-options", b"DENY"),
    (b"x-robots-tag", b"noindex"),
]


class ResponseHeadersMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                message["headers"] = [*message["headers"], *SECURITY_HEADERS]
                if not scope["path"].startswith(CACHEABLE_PATHS):
                    message["headers"].append(NO_STORE_HEADER)
            await send(message)

        await self._app(scope, receive, send_with_headers)
