"""Builds the ASGI application from its dependencies."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from app.api import health, payments, tracking_page
from app.api.documentation import webhook_payloads
from app.api.documentation.openapi_document import DocumentedApi
from app.api.error_responses import describe_errors, register_error_handlers
from app.api.v1.router import router as v1_router
from app.core.errors import InvalidFieldsError
from app.middlewares.body_limit import BodyLimitMiddleware
from app.middlewares.request_log import RequestLogMiddleware
from app.middlewares.response_headers import ResponseHeadersMiddleware
from app.services.context import ServerContext
from app.workers.scheduler import run_scheduler


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    async with run_scheduler(context), asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(context.change_listener.listen_for_changes())
        yield
        listener_task.cancel()
    await context.close_connections()


def build_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI file."""
    app = DocumentedApi(
        title="Tarish API",
        version="1",
        description="Money is a string of Kuwaiti dinars with 3 decimals. Times are in UTC.",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(InvalidFieldsError),
        webhooks=webhook_payloads.router,
        # Both pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    # The middleware added last runs first.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(ResponseHeadersMiddleware)
    app.add_middleware(RequestLogMiddleware)

    app.include_router(v1_router)
    app.include_router(health.router)
    app.include_router(payments.router)
    app.include_router(tracking_page.router)
    app.mount("/static", StaticFiles(packages=[("app", "static")]))
    app.mount("/fonts", StaticFiles(packages=[("fontpkg_ibm_plex_sans_arabic", "files")]))
    return app


def create_app(context: ServerContext) -> FastAPI:
    app = build_api()
    app.state.context = context
    return app
