"""Runs the API and its stand-ins in one process."""

import asyncio
from dataclasses import replace

import httpx
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.responses import JSONResponse
from starlette.routing import BaseRoute, Mount, Route, Router
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from app.core.credentials import generate_secret_key
from app.core.settings import ServerSettings
from app.factory import create_app, lifespan
from app.services.context import ServerContext, create_server_context
from app.services.delivery_companies import COMPANY_KEY_PREFIX
from app.services.mailer import SmtpMailer
from app.services.webhook_sender import WebhookSender
from dev.courier_simulator import CourierSimulator
from dev.fake_gateway import FakeGateway
from dev.sample_data import OWNER_EMAIL, STAFF_EMAIL, TEST_PASSWORD
from dev.seed import seed_database
from dev.settings import LOOPBACK_ADDRESS, TEST_GATEWAY_PATH, is_public_or_loopback
from dev.smtp_sink import SmtpSink, point_settings_at_sink, print_email

PREVIEW_PATHS = ["/", "/_expo/{path:path}", "/assets/{path:path}"]


def create_dev_app(
    context: ServerContext, gateway: FakeGateway, sink: SmtpSink, preview_directory: str | None
) -> ASGIApp:
    """Serve the stand-ins beside the production app, outside its middleware."""
    app = create_app(context)
    routes: list[BaseRoute] = [
        Mount(TEST_GATEWAY_PATH, gateway.app),
        Route(
            "/test-mailbox", lambda _: JSONResponse([email.model_dump() for email in sink.emails])
        ),
    ]
    if preview_directory:
        preview = StaticFiles(directory=preview_directory, html=True)
        routes += [Route(path, preview) for path in PREVIEW_PATHS]
    router = Router(routes, default=app, lifespan=lambda _: lifespan(app))
    # Expo serves the live browser preview from another port.
    return CORSMiddleware(router, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])


async def serve_with_stand_ins(
    settings: ServerSettings, manual_company_key: str | None, preview_directory: str | None
) -> None:
    public_url = httpx.URL(settings.public_base_url)
    loopback_url = public_url.copy_with(host=LOOPBACK_ADDRESS)
    company_key = manual_company_key or generate_secret_key(COMPANY_KEY_PREFIX)
    sink = SmtpSink(print_email)

    async with (
        await sink.start_server() as smtp_server,
        httpx.AsyncClient(base_url=loopback_url, trust_env=False) as callback_client,
        httpx.AsyncClient(
            base_url=loopback_url.join("/api/v1/delivery-company"),
            headers={"Authorization": f"Bearer {company_key}"},
            trust_env=False,
        ) as company_client,
    ):
        context = replace(
            create_server_context(settings),
            mailer=SmtpMailer(point_settings_at_sink(settings, smtp_server), is_tls_required=False),
            webhook_sender=WebhookSender(is_public_or_loopback),
        )
        await seed_database(context, company_key)
        print(f"API:         {public_url}")
        print(f"Test logins: {OWNER_EMAIL} and {STAFF_EMAIL}, password {TEST_PASSWORD}", flush=True)

        gateway_url = settings.public_base_url + TEST_GATEWAY_PATH
        gateway = FakeGateway(
            context.payment_gateway.require_secret(), gateway_url, callback_client
        )
        config = uvicorn.Config(
            create_dev_app(context, gateway, sink, preview_directory),
            host=LOOPBACK_ADDRESS if public_url == loopback_url else "0.0.0.0",
            port=public_url.port or 80,
            log_level="warning",
        )
        tasks = [asyncio.create_task(uvicorn.Server(config).serve())]
        if manual_company_key is None:
            tasks.append(asyncio.create_task(CourierSimulator(company_client).poll_offers()))
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
