from decimal import Decimal

import pytest
from structlog.testing import capture_logs

from app.core.errors import RecordNotFoundError
from app.repositories import personal_data
from app.services.top_ups import credit_bank_transfer
from app.workers.erase_closed_businesses import erase_closed_businesses
from dev.fake_gateway import DECLINING_CARD, SUCCEEDING_CARD
from tests.helpers import (
    PASSWORD,
    advance_order,
    create_order,
    dump_tables,
    get_error,
    get_json,
    post_json,
)


async def delete_account(client, **fields):
    return await client.post("/account/deletion", json={"current_password": PASSWORD} | fields)


async def test_deletion_needs_the_password(new_owner_client):
    response = await delete_account(new_owner_client, current_password="incorrect")

    assert response.json()["fields"] == {"current_password": "wrong_password"}


async def test_account_without_a_business_can_be_deleted(create_account, engine):
    await delete_account(await create_account("new@example.com"))

    assert "new@example.com" not in await dump_tables(engine)


async def test_owner_with_an_active_order_is_refused(owner_client, order):
    assert get_error(await delete_account(owner_client)) == (409, "active_orders")


async def test_owner_with_a_pending_top_up_is_refused(new_owner_client):
    await post_json(new_owner_client, "/wallet/top-ups", {"amount_kwd": "5"})

    assert get_error(await delete_account(new_owner_client)) == (409, "top_up_pending")


async def test_owner_must_confirm_the_exact_balance(owner_client):
    response = await delete_account(owner_client, forfeited_balance_kwd="9.000")

    assert get_error(response) == (409, "balance_unconfirmed")
    assert response.json()["details"] == {"balance_kwd": "10.000"}


async def test_owner_deletion_erases_personal_data_and_keeps_the_ledger(
    engine, owner_client, staff_client, company_client, webhook
):
    order = await create_order(staff_client, street="Amman", notes="Red door", save_customer=True)
    await advance_order(company_client, order, "delivered")

    await delete_account(owner_client, forfeited_balance_kwd="8.250")

    stored_text = await dump_tables(engine)
    personal_values = [
        "example.com",
        "+965",
        "Noura",
        "noura",
        "Amman",
        "Red door",
        "Saffron",
        "kitchen",
    ]
    assert [value for value in personal_values if value in stored_text] == []
    assert "-1.750" in stored_text


async def test_job_erases_the_orders_beyond_the_first_batch(
    context, engine, monkeypatch, owner_client
):
    monkeypatch.setattr(personal_data, "ERASURE_BATCH_SIZE", 2)
    for _ in range(5):
        order = await create_order(owner_client, save_customer=True)
        await post_json(owner_client, f"/orders/{order['id']}/cancel")
    await delete_account(owner_client, forfeited_balance_kwd="10.000")

    await erase_closed_businesses(context)

    assert "Noura" not in await dump_tables(engine)


async def test_closed_business_refuses_writes(context, owner_client, business_id):
    await delete_account(owner_client, forfeited_balance_kwd="10.000")

    with pytest.raises(RecordNotFoundError, match="is closed"):
        async with context.session_factory.begin() as session:
            await credit_bank_transfer(session, business_id, Decimal(5), "TR-1", context.clock())


async def test_payment_after_deletion_is_logged_for_a_refund(new_owner_client, gateway):
    top_up = await post_json(new_owner_client, "/wallet/top-ups", {"amount_kwd": "5"})
    await gateway.charge_card(top_up["id"], DECLINING_CARD)
    await delete_account(new_owner_client)

    with capture_logs() as entries:
        await gateway.charge_card(top_up["id"], SUCCEEDING_CARD)

    assert [entry for entry in entries if entry["log_level"] == "error"] == [
        {"event": "closed_business_paid", "log_level": "error", "top_up_id": top_up["id"]}
    ]


async def test_staff_deletion_keeps_their_orders_without_their_name(owner_client, staff_client):
    order = await create_order(staff_client)

    await delete_account(staff_client)

    assert await get_json(owner_client, f"/orders/{order['id']}") == order | {
        "created_by_name": None
    }
