"""The defaults that only development has."""

import json
import secrets

from cryptography.fernet import Fernet

from app.core.settings import BACKEND_DIRECTORY, ServerSettings
from app.services.webhook_destinations import IpAddress, is_public_https

LOOPBACK_ADDRESS = "127.0.0.1"
TEST_GATEWAY_PATH = "/test-gateway"
SECRETS_PATH = BACKEND_DIRECTORY / "dev/.secrets.json"


def is_public_or_loopback(scheme: str, address: IpAddress | None) -> bool:
    """The webhook destination policy that also allows a receiver on this machine."""
    return address is None or address.is_loopback or is_public_https(scheme, address)


def generate_secrets() -> dict[str, str]:
    return {
        "jwt_secret": secrets.token_hex(32),
        "encryption_key": Fernet.generate_key().decode(),
        "payment_gateway_secret": secrets.token_hex(32),
    }


def load_secrets() -> dict[str, str]:
    """Generate the secrets once, so that sign-ins outlive a restart."""
    if not SECRETS_PATH.exists():
        SECRETS_PATH.touch(mode=0o600)
        SECRETS_PATH.write_text(json.dumps(generate_secrets()))
    stored_secrets: dict[str, str] = json.loads(SECRETS_PATH.read_text())
    return stored_secrets


def build_dev_settings(
    database_url: str, public_host: str, port: int, secret_values: dict[str, str]
) -> ServerSettings:
    return ServerSettings(
        database_url=database_url,
        public_base_url=f"http://{public_host}:{port}",
        jwt_secret=secret_values["jwt_secret"],
        encryption_key=secret_values["encryption_key"],
        payment_gateway_url=f"http://{LOOPBACK_ADDRESS}:{port}{TEST_GATEWAY_PATH}",
        payment_gateway_secret=secret_values["payment_gateway_secret"],
    )
