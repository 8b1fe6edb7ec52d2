from datetime import timedelta
from typing import Annotated
from uuid import UUID

import typer

from app.commands.runtime import parse_name, print_table, run_in_transaction
from app.core.clock import read_system_clock
from app.core.enums import CancelReason
from app.repositories.order_lists import read_order_page
from app.repositories.orders import read_stale_orders
from app.schemas.orders import OrderQuery
from app.services.order_cancellation import cancel_order_as_operator
from app.services.refunds import refund_delivery_fee

MINUTES_PER_YEAR = 365 * 24 * 60

commands = typer.Typer()


@commands.command()
def find_order(
    business_id: UUID,
    search: Annotated[
        str, typer.Argument(callback=parse_name, help="An order number, name, phone or reference.")
    ],
) -> None:
    """List a business's 20 newest orders that match a search."""
    query = OrderQuery(search=search)
    page = run_in_transaction(lambda session: read_order_page(session, business_id, query))
    print_table(["id", "number", "status", "customer_name", "fee_kwd"], page.items)


@commands.command()
def list_stale_orders(
    minutes: Annotated[
        int, typer.Option(min=0, max=MINUTES_PER_YEAR, help="Time since the last status change.")
    ] = 120,
) -> None:
    """List the orders that a company accepted and has stopped advancing."""
    changed_before = read_system_clock() - timedelta(minutes=minutes)
    orders = run_in_transaction(lambda session: read_stale_orders(session, changed_before))
    print_table(
        ["id", "business_id", "number", "status", "status_changed_at", "company_name"], orders
    )


@commands.command()
def cancel_order(
    order_id: UUID,
    reason: Annotated[CancelReason, typer.Option(help="The merchant sees it in their language.")],
) -> None:
    """End a delivery that cannot finish. The hold is released, so the merchant pays nothing."""
    order = run_in_transaction(
        lambda session: cancel_order_as_operator(session, order_id, reason, read_system_clock())
    )
    typer.echo(f"Cancelled order #{order.number} and released {order.fee_kwd} KWD.")


@commands.command()
def refund_order(order_id: UUID) -> None:
    """Return a delivered order's fee to the wallet. An order is refunded at most once."""
    order = run_in_transaction(
        lambda session: refund_delivery_fee(session, order_id, read_system_clock())
    )
    typer.echo(f"Refunded {order.fee_kwd} KWD for order #{order.number}.")
