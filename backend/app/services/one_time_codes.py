"""The emailed codes of invitations and password resets."""

import hmac
import secrets
from datetime import timedelta

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError
from app.services.context import ServerContext
from app.services.rate_limits import RateLimit

CODE_LENGTH = 8
CODE_ATTEMPT_LIMIT = RateLimit("code", max_attempts=5, window=timedelta(minutes=15))


def generate_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)


def hash_code(context: ServerContext, code: str) -> str:
    """Use a keyed hash, because all 8-digit codes can be tried against a plain one."""
    key = context.settings.jwt_secret.get_secret_value().encode()
    return hmac.new(key, f"one-time-code:{code}".encode(), "sha256").hexdigest()


def build_wrong_code_error() -> InvalidFieldsError:
    return InvalidFieldsError(
        "code: is wrong, used or expired for this email", fields={"code": FieldErrorCode.WRONG_CODE}
    )
