from decimal import Decimal
from typing import Annotated
from uuid import UUID

import typer

from app.commands.runtime import exit_with_error, parse_name, print_table, run_in_transaction
from app.core.clock import read_system_clock
from app.core.errors import FieldValueError
from app.core.money import parse_kwd
from app.repositories.businesses import search_businesses
from app.repositories.wallet import read_ledger_mismatches
from app.services.top_ups import credit_bank_transfer

commands = typer.Typer()


def parse_positive_kwd(text: str) -> Decimal:
    try:
        amount_kwd = parse_kwd(text)
    except FieldValueError as error:
        raise typer.BadParameter(str(error)) from error
    if not amount_kwd:
        raise typer.BadParameter("expected an amount greater than 0")
    return amount_kwd


@commands.command()
def find_business(
    search: Annotated[
        str, typer.Argument(callback=parse_name, help="A part of its name, or a member's email.")
    ],
) -> None:
    """List the matching businesses with their ids and wallets."""
    businesses = run_in_transaction(lambda session: search_businesses(session, search))
    print_table(["id", "name", "phone", "balance_kwd", "held_kwd"], businesses)


@commands.command()
def credit_wallet(
    business_id: UUID,
    amount_kwd: Annotated[Decimal, typer.Argument(parser=parse_positive_kwd, metavar="AMOUNT_KWD")],
    reference: Annotated[
        str, typer.Option(callback=parse_name, help="The bank's reference. Each is credited once.")
    ],
) -> None:
    """Credit a bank transfer to a business's wallet."""
    business = run_in_transaction(
        lambda session: credit_bank_transfer(
            session, business_id, amount_kwd, reference, read_system_clock()
        )
    )
    typer.echo(f"Credited {amount_kwd} KWD to {business.name}: balance_kwd={business.balance_kwd}")


@commands.command()
def check_ledger() -> None:
    """Compare each wallet's totals with the sums of its transactions. Exits 1 on a difference."""
    mismatches = run_in_transaction(read_ledger_mismatches)
    for business, ledger_balance_kwd, ledger_held_kwd in mismatches:
        typer.echo(
            f"business_id={business.id}"
            f" balance_kwd={business.balance_kwd} (ledger: {ledger_balance_kwd})"
            f" held_kwd={business.held_kwd} (ledger: {ledger_held_kwd})"
        )
    if mismatches:
        exit_with_error(f"wallets that differ from their ledger: {len(mismatches)}")
    typer.echo("Every wallet matches its ledger.")
