import os
import subprocess
import sys
from uuid import uuid4

import pytest
from sqlalchemy import text

from tests.helpers import get_json


@pytest.fixture
async def corrupted_balance(engine, business_id):
    async with engine.begin() as connection:
        await connection.execute(text("UPDATE businesses SET balance_kwd = 11"))
    yield
    async with engine.begin() as connection:
        await connection.execute(text("UPDATE businesses SET balance_kwd = 10"))


async def test_create_delivery_company_prints_a_working_key_last(run_command, create_client):
    result = await run_command("create-delivery-company", "Falcon Express")

    client = create_client(result.stdout.splitlines()[-1])
    assert (await client.get("/delivery-company/offers")).status_code == 200


async def test_duplicate_company_name_is_refused(run_command, company_client):
    result = await run_command("create-delivery-company", "Falcon Express")

    assert result.stderr == "Error: a delivery company with name=Falcon Express already exists\n"


async def test_credit_wallet_credits_a_reference_once(run_command, owner_client, business_id):
    arguments = ["credit-wallet", business_id, "0.5", "--reference", "NBK-1"]

    results = [await run_command(*arguments) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 1]
    assert (await get_json(owner_client, "/wallet"))["balance_kwd"] == "10.500"


@pytest.mark.parametrize("amount_kwd", ["0", "1,000", "1.0005"])
async def test_credit_wallet_refuses_a_bad_amount(run_command, business_id, amount_kwd):
    result = await run_command("credit-wallet", business_id, amount_kwd, "--reference", "NBK-1")

    assert result.exit_code == 2


async def test_credit_wallet_names_an_unknown_business(run_command):
    business_id = uuid4()

    result = await run_command("credit-wallet", business_id, "5", "--reference", "NBK-1")

    assert result.stderr == f"Error: business_id={business_id} does not exist or is closed\n"


async def test_check_ledger_passes_on_consistent_wallets(run_command, order):
    assert (await run_command("check-ledger")).exit_code == 0


async def test_check_ledger_reports_a_difference(run_command, corrupted_balance):
    result = await run_command("check-ledger")

    assert result.exit_code == 1
    assert "balance_kwd=11.000 (ledger: 10.000)" in result.stdout


async def test_missing_database_names_the_setting(run_command, tmp_path):
    result = await run_command("check-ledger", url=f"postgresql:///tarish?host={tmp_path}")

    assert result.stderr.startswith("Error: the database at DATABASE_URL is unavailable")


def test_command_runs_in_a_process_that_has_not_imported_the_server(database_url):
    command = [sys.executable, "-c", "from app.cli import cli; cli()", "check-ledger"]

    output = subprocess.check_output(command, env=os.environ | {"DATABASE_URL": database_url})

    assert output == b"Every wallet matches its ledger.\n"
