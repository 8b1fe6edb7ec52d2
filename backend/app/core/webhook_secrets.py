"""Webhook secrets and signatures, as the Standard Webhooks specification defines them."""

import hmac
import secrets
from base64 import b64decode, b64encode
from datetime import datetime
from uuid import UUID

from cryptography.fernet import Fernet

from app.core.settings import ServerSettings

SECRET_PREFIX = "whsec_"
SECRET_BYTE_COUNT = 24


def generate_webhook_secret() -> str:
    return SECRET_PREFIX + b64encode(secrets.token_bytes(SECRET_BYTE_COUNT)).decode()


def encrypt_secret(settings: ServerSettings, secret: str) -> bytes:
    return Fernet(settings.encryption_key.get_secret_value()).encrypt(secret.encode())


def decrypt_secret(settings: ServerSettings, encrypted_secret: bytes) -> str:
    return Fernet(settings.encryption_key.get_secret_value()).decrypt(encrypted_secret).decode()


def build_signature_headers(
    secret: str, message_id: UUID, payload: str, now: datetime
) -> dict[str, str]:
    timestamp = int(now.timestamp())
    key = b64decode(secret.removeprefix(SECRET_PREFIX))
    digest = hmac.digest(key, f"{message_id}.{timestamp}.{payload}".encode(), "sha256")
    return {
        "webhook-id": str(message_id),
        "webhook-timestamp": str(timestamp),
        "webhook-signature": f"v1,{b64encode(digest).decode()}",
    }
