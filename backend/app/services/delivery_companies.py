"""The operator's management of delivery companies."""

from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256, generate_secret_key
from app.core.errors import InvalidFieldsError
from app.models.delivery_companies import DeliveryCompany
from app.repositories.delivery_companies import insert_company, read_company

COMPANY_KEY_PREFIX = "tarish_dc_"


async def register_company(
    session: AsyncSession, name: str, now: datetime
) -> tuple[DeliveryCompany, str]:
    """Return the new company and its key. Only the key's hash is stored."""
    key = generate_secret_key(COMPANY_KEY_PREFIX)
    company = await insert_company(session, name, compute_sha256(key), now)
    if company is None:
        raise InvalidFieldsError(f"a delivery company with name={name} already exists")
    return company, key


async def set_suspension(session: AsyncSession, id_or_name: str, *, is_suspended: bool) -> None:
    company = await read_company(session, id_or_name)
    company.is_suspended = is_suspended


async def replace_company_key(session: AsyncSession, id_or_name: str) -> str:
    company = await read_company(session, id_or_name)
    key = generate_secret_key(COMPANY_KEY_PREFIX)
    company.key_hash = compute_sha256(key)
    return key
