import pytest

from dev.seed import seed_database


async def test_database_with_real_accounts_is_not_seeded(context, create_account):
    await create_account("merchant@example.com")

    with pytest.raises(RuntimeError, match="has accounts but no test data"):
        await seed_database(context, "tarish_dc_test")
