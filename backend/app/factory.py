"""Builds the ASGI application from its dependencies."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from app.api import health, payments
from app.api.error_responses import describe_errors, register_error_handlers
from app.api.v1.router import router as v1_router
from app.core.errors import InvalidFieldsError
from app.services.context import ServerContext
from app.workers.scheduler import create_scheduler


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: ServerContext = app.state.context
    scheduler = create_scheduler(context)
    async with asyncio.TaskGroup() as tasks:
        listener_task = tasks.create_task(context.change_listener.listen_for_changes())
        scheduler.start()
        yield
        scheduler.shutdown()
        listener_task.cancel()
    await context.close_connections()


def build_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI file."""
    app = FastAPI(
        title="Tarish API",
        version="1",
        lifespan=lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses=describe_errors(InvalidFieldsError),
        # Both pages load their scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
    )
    register_error_handlers(app)
    app.include_router(v1_router)
    app.include_router(health.router)
    app.include_router(payments.router)
    app.mount("/static", StaticFiles(packages=[("app", "static")]))
    app.mount("/fonts", StaticFiles(packages=[("fontpkg_ibm_plex_sans_arabic", "files")]))
    return app


def create_app(context: ServerContext) -> FastAPI:
    app = build_api()
    app.state.context = context
    return app
