import pytest

from tests.helpers import dump_tables


@pytest.fixture(autouse=True)
async def registration(owner_client):
    await owner_client.post("/push-registrations", json={"token": "installation-1"})


async def test_registration_is_stored(engine):
    assert "installation-1" in await dump_tables(engine)


async def test_sign_out_removes_the_registration(engine, owner_client):
    await owner_client.post("/auth/sign-out")

    assert "installation-1" not in await dump_tables(engine)
