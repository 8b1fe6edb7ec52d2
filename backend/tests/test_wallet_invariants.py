"""Applies random sequences of operations, allowed or not, to the server and to a model."""

import asyncio
from uuid import uuid4

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    initialize,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from app.workers.expire_orders import expire_orders
from dev.fake_gateway import DECLINING_CARD, SUCCEEDING_CARD
from tests.helpers import COURIER_STATUSES, ORDER_BODY, get_error, get_json, post_event, post_json
from tests.properties.wallet_model import (
    FEES_FILS,
    NEXT_STATUSES,
    ModelOrder,
    WalletModel,
    format_fils,
)

# Near the minimum top-up, so that a few orders exhaust the wallet.
TOP_UPS_FILS = st.sampled_from([5000, 5001, 5249, 5250])
VEHICLES_AND_SIZES = st.sampled_from(list(FEES_FILS))


class WalletMachine(RuleBasedStateMachine):
    """Each example uses a new business. The engine fixture checks all their ledgers at the end."""

    orders = Bundle("orders")

    def __init__(self, event_loop, context, gateway, create_owner, company_client, run_command):
        super().__init__()
        self.event_loop = event_loop
        self.context = context
        self.gateway = gateway
        self.company_client = company_client
        self.run_command = run_command
        self.owner_client = self.run_coroutine(create_owner(f"{uuid4()}@example.com", "5.000"))
        self.model = WalletModel(paid_top_ups_fils=[5000])

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    @initialize(target=orders, event_count=st.integers(0, 3))
    def create_delivered_and_active_orders(self, event_count):
        """Without them, short examples rarely reach a refund or a late cancellation."""
        delivered_order = self.create_order(("any", "small"))
        self.advance_order(delivered_order, len(COURIER_STATUSES))
        active_order = self.create_order(("car", "large"))
        self.advance_order(active_order, event_count)
        return multiple(delivered_order, active_order)

    @rule(amount_fils=TOP_UPS_FILS, card=st.sampled_from([SUCCEEDING_CARD, DECLINING_CARD]))
    def top_up_with_repeated_callback(self, amount_fils, card):
        body = {"amount_kwd": format_fils(amount_fils)}
        top_up = self.run_coroutine(post_json(self.owner_client, "/wallet/top-ups", body))

        self.run_coroutine(self.gateway.charge_card(top_up["id"], card))
        self.run_coroutine(self.gateway.send_callback(top_up["id"]))

        if card == SUCCEEDING_CARD:
            self.model.paid_top_ups_fils.append(amount_fils)

    @rule(target=orders, vehicle_and_size=VEHICLES_AND_SIZES)
    def create_order(self, vehicle_and_size):
        vehicle, size = vehicle_and_size
        body = ORDER_BODY | {"vehicle": vehicle, "size": size}

        response = self.run_coroutine(self.owner_client.post("/orders", json=body))

        if self.model.available_fils < FEES_FILS[vehicle, size]:
            assert get_error(response) == (409, "insufficient_balance")
            return multiple()
        assert response.status_code == 201
        order = ModelOrder(response.json()["id"], FEES_FILS[vehicle, size])
        self.model.orders.append(order)
        return order

    @rule(order=orders, event_count=st.integers(1, len(COURIER_STATUSES)))
    def advance_order(self, order, event_count):
        """Starts from `accepted` each time, so it also repeats events that were applied before."""
        for status in COURIER_STATUSES[:event_count]:
            response = self.run_coroutine(post_event(self.company_client, {"id": order.id}, status))

            is_aborted = order.status in ("cancelled", "expired")
            assert response.status_code == (409 if is_aborted else 200)
            if NEXT_STATUSES.get(order.status) == status:
                order.status = status

    @rule(order=orders)
    def cancel_as_merchant(self, order):
        response = self.run_coroutine(self.owner_client.post(f"/orders/{order.id}/cancel"))

        if order.status in ("broadcast", "accepted"):
            order.status = "cancelled"
        assert response.status_code == (200 if order.status == "cancelled" else 409)

    @rule(order=orders)
    def cancel_as_operator(self, order):
        arguments = ["cancel-order", order.id, "--reason", "parcel_refused"]

        result = self.run_coroutine(self.run_command(*arguments))

        assert result.exit_code == (0 if order.is_active else 1)
        if order.is_active:
            order.status = "cancelled"

    @rule(order=orders)
    def refund_order(self, order):
        result = self.run_coroutine(self.run_command("refund-order", order.id))

        assert result.exit_code == (0 if order.is_charged else 1)
        if order.is_charged:
            order.is_refunded = True

    @rule(minutes=st.sampled_from([1, 29, 30]))
    def run_expiry_job(self, minutes):
        self.context.clock.advance_time(minutes=minutes)
        self.model.advance_time(minutes)

        self.run_coroutine(expire_orders(self.context))

    @invariant()
    def check_wallet_matches_model(self):
        assert self.run_coroutine(get_json(self.owner_client, "/wallet")) == {
            "balance_kwd": format_fils(self.model.balance_fils),
            "held_kwd": format_fils(self.model.held_fils),
            "available_kwd": format_fils(self.model.available_fils),
        }


async def test_wallet_matches_model_after_every_operation(
    context, gateway, create_owner, company_client, run_command
):
    event_loop = asyncio.get_running_loop()

    @seed(1)
    def create_machine():
        return WalletMachine(
            event_loop, context, gateway, create_owner, company_client, run_command
        )

    # Hypothesis is synchronous, so it runs in a thread and submits coroutines to this loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        create_machine,
        settings=settings(database=None, deadline=None, max_examples=16, stateful_step_count=12),
    )
