"""Runs the API and its stand-ins in one process."""

import asyncio

import httpx
import uvicorn
from starlette.middleware.cors import CORSMiddleware
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from app.core.credentials import generate_secret_key
from app.core.settings import ServerSettings
from app.factory import create_app
from app.services.context import ServerContext, create_server_context
from app.services.delivery_companies import COMPANY_KEY_PREFIX
from dev.courier_simulator import CourierSimulator
from dev.fake_gateway import FakeGateway
from dev.sample_data import OWNER_EMAIL, STAFF_EMAIL, TEST_PASSWORD
from dev.seed import seed_database
from dev.settings import LOOPBACK_ADDRESS, TEST_GATEWAY_PATH


def create_dev_app(
    context: ServerContext, loopback_client: httpx.AsyncClient, preview_directory: str | None
) -> ASGIApp:
    app = create_app(context)
    gateway_url = context.settings.public_base_url + TEST_GATEWAY_PATH
    gateway = FakeGateway(context.payment_gateway.require_secret(), gateway_url, loopback_client)
    app.mount(TEST_GATEWAY_PATH, gateway.app)
    if preview_directory:
        app.mount("/", StaticFiles(directory=preview_directory, html=True))
    # Expo serves the live browser preview from another port.
    return CORSMiddleware(app, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])


async def serve_with_stand_ins(
    settings: ServerSettings, manual_company_key: str | None, preview_directory: str | None
) -> None:
    context = create_server_context(settings)
    company_key = manual_company_key or generate_secret_key(COMPANY_KEY_PREFIX)
    await seed_database(context, company_key)

    public_url = httpx.URL(settings.public_base_url)
    loopback_url = public_url.copy_with(host=LOOPBACK_ADDRESS)
    print(f"API:         {public_url}")
    print(f"Test logins: {OWNER_EMAIL} and {STAFF_EMAIL}, password {TEST_PASSWORD}", flush=True)

    async with (
        httpx.AsyncClient(base_url=loopback_url, trust_env=False) as loopback_client,
        httpx.AsyncClient(
            base_url=loopback_url.join("/api/v1/delivery-company"),
            headers={"Authorization": f"Bearer {company_key}"},
            trust_env=False,
        ) as company_client,
    ):
        config = uvicorn.Config(
            create_dev_app(context, loopback_client, preview_directory),
            host=LOOPBACK_ADDRESS if public_url == loopback_url else "0.0.0.0",
            port=public_url.port or 80,
            log_level="warning",
        )
        tasks = [asyncio.create_task(uvicorn.Server(config).serve())]
        if manual_company_key is None:
            tasks.append(asyncio.create_task(CourierSimulator(company_client).poll_offers()))
        await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
