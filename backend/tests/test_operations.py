"""Health, headers, limits and logs."""

import json
import subprocess
import sys
from dataclasses import replace

import httpx
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from app.core.settings import DatabaseSettings
from app.database.engine import create_database_engine
from tests.helpers import get_error

LOG_EXCEPTION_SCRIPT = """
import logging
from app.core.log_setup import configure_logging
configure_logging()
logging.getLogger("uvicorn.error").error("failed", exc_info=ValueError("phone=55550142"))
"""


async def test_health_passes_with_the_database(anonymous_client, settings):
    assert (await anonymous_client.get(f"{settings.public_base_url}/health")).status_code == 200


async def test_health_fails_without_the_database(
    api, context, anonymous_client, settings, tmp_path
):
    missing_database = DatabaseSettings(database_url=f"postgresql:///tarish?host={tmp_path}")
    api.state.context = replace(context, engine=create_database_engine(missing_database))

    response = await anonymous_client.get(f"{settings.public_base_url}/health")

    assert get_error(response) == (503, "database_unavailable")


async def test_responses_are_neither_cached_nor_sniffed(owner_client):
    headers = (await owner_client.get("/wallet")).headers

    assert (headers["Cache-Control"], headers["X-Content-Type-Options"]) == ("no-store", "nosniff")


async def test_body_over_1_mb_is_refused(anonymous_client):
    response = await anonymous_client.post("/auth/sign-in", json={"email": "x" * 1_000_000})

    assert get_error(response) == (413, "request_too_large")


async def test_chunked_body_over_1_mb_is_refused(anonymous_client):
    async def generate_chunks():
        for _ in range(2):
            yield bytes(600_000)

    response = await anonymous_client.post("/auth/sign-in", content=generate_chunks())

    assert get_error(response) == (413, "request_too_large")


async def test_request_log_has_the_request_id_and_no_search_term(owner_client):
    with capture_logs([merge_contextvars]) as entries:
        response = await owner_client.get("/customers", params={"search": "Noura"})

    [entry] = entries
    assert (entry["route"], entry["request_id"]) == (
        "list_customers",
        response.headers["X-Request-Id"],
    )
    assert "Noura" not in str(entry)


async def test_unexpected_error_is_a_500_with_the_logged_request_id(api, context, settings):
    api.state.context = None
    transport = httpx.ASGITransport(api, raise_app_exceptions=False)
    client = httpx.AsyncClient(transport=transport, base_url=settings.public_base_url)

    with capture_logs([merge_contextvars]) as entries:
        response = await client.get("/health")

    assert get_error(response) == (500, "internal_error")
    assert response.headers["X-Request-Id"] == entries[0]["request_id"]


def test_logged_exception_is_json_without_its_message():
    output = subprocess.check_output([sys.executable, "-c", LOG_EXCEPTION_SCRIPT], text=True)

    assert json.loads(output)["exception"] == "ValueError"
    assert "55550142" not in output
