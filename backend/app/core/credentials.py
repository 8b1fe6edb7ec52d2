"""Bearer credentials: signed sign-in tokens, and random keys of which only a hash is stored."""

import hashlib
import secrets
from datetime import datetime
from functools import lru_cache
from uuid import UUID

import jwt

from app.core.errors import UnauthenticatedError

JWT_ALGORITHM = "HS256"
KEY_BYTE_COUNT = 32
TOKEN_CACHE_SIZE = 10_000


class SessionTokenCodec:
    """Converts between a JWT and the id of the sign_in_sessions row that it names."""

    def __init__(self, secret: str) -> None:
        self._key = jwt.Key.load(secret, JWT_ALGORITHM)
        # Only the signature check is cached. Expiry and revocation are read from the row each time.
        self.decode_token = lru_cache(TOKEN_CACHE_SIZE)(self._decode_token)

    def encode_token(self, sign_in_id: UUID, expires_at: datetime) -> str:
        return jwt.encode({"sub": str(sign_in_id), "exp": expires_at}, self._key, JWT_ALGORITHM)

    def _decode_token(self, token: str) -> UUID:
        try:
            # Expiry is checked on the row, against the injected clock.
            claims = jwt.decode(token, self._key, [JWT_ALGORITHM], {"verify_exp": False})
        except jwt.InvalidTokenError as error:
            raise UnauthenticatedError("bearer token is not a valid sign-in token") from error
        return UUID(claims["sub"])


def generate_secret_key(prefix: str) -> str:
    return prefix + secrets.token_urlsafe(KEY_BYTE_COUNT)


def compute_sha256(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()
