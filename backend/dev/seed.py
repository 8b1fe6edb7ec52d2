"""Seeds the test business, its logins and the simulator's delivery company."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.credentials import compute_sha256
from app.core.enums import MemberRole, MemberStatus
from app.models.accounts import Account
from app.models.businesses import Member
from app.models.delivery_companies import DeliveryCompany
from app.repositories.accounts import find_account_by_email
from app.services.businesses import set_up_business
from app.services.callers import BusinessActor, CompanyActor, authenticate_member
from app.services.context import ServerContext
from app.services.pickup_locations import add_pickup_location
from app.services.sign_in import start_sign_in
from dev import sample_data
from dev.seed_orders import HISTORY_DAY_COUNT, OrderHistorySeeder


async def seed_database(context: ServerContext, company_key: str) -> None:
    """Seed an empty database in one transaction, and give the company `company_key`."""
    password_hash = await context.password_hasher.hash_password(sample_data.TEST_PASSWORD)
    opened_at = context.clock() - timedelta(days=HISTORY_DAY_COUNT + 1)
    async with context.session_factory.begin() as session:
        await check_is_dev_database(session)
        company = await upsert_company(session, company_key, opened_at)
        if await find_account_by_email(session, sample_data.OWNER_EMAIL):
            return
        actors = await seed_business(context, session, password_hash, opened_at)
        company_actor = CompanyActor(company.id, company.name)
        await OrderHistorySeeder(context, session, company_actor, actors).seed_history()


async def check_is_dev_database(session: AsyncSession) -> None:
    """Keep the test logins and the courier simulator away from a database with real merchants."""
    is_seeded = exists().where(DeliveryCompany.name == sample_data.COMPANY_NAME)
    if await session.scalar(select(select(Account).exists() & ~is_seeded)):
        raise RuntimeError("DATABASE_URL has accounts but no test data; use an empty database")


async def upsert_company(session: AsyncSession, key: str, now: datetime) -> DeliveryCompany:
    key_hash = compute_sha256(key)
    statement = (
        insert(DeliveryCompany)
        .values(name=sample_data.COMPANY_NAME, key_hash=key_hash, created_at=now)
        .on_conflict_do_update(index_elements=["name"], set_={"key_hash": key_hash})
        .returning(DeliveryCompany)
    )
    return (await session.scalars(statement)).one()


async def seed_business(
    context: ServerContext, session: AsyncSession, password_hash: str, opened_at: datetime
) -> list[BusinessActor]:
    """Return the owner and the staff member of the new business."""
    owner, staff = (
        Account(email=email, password_hash=password_hash, created_at=opened_at)
        for email in (sample_data.OWNER_EMAIL, sample_data.STAFF_EMAIL)
    )
    session.add_all([owner, staff])
    await session.flush()

    business = await set_up_business(session, owner.id, sample_data.BUSINESS, opened_at)
    session.add(
        Member(
            business_id=business.id,
            account_id=staff.id,
            email=staff.email,
            role=MemberRole.STAFF,
            status=MemberStatus.ACTIVE,
            created_at=opened_at,
        )
    )
    for location in sample_data.PICKUP_LOCATIONS:
        await add_pickup_location(session, business.id, location, opened_at)

    sign_ins = [await start_sign_in(context, session, account) for account in (owner, staff)]
    return [await authenticate_member(context, session, item.access_token) for item in sign_ins]
