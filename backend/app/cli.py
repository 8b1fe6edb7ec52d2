"""The operator's `tarish` command."""

import asyncio
from collections.abc import Awaitable, Callable
from decimal import Decimal
from typing import Annotated, NoReturn, TypeVar
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncSession

from app.core.clock import read_system_clock
from app.core.errors import CodedError, FieldValueError
from app.core.money import parse_kwd
from app.core.settings import DatabaseSettings
from app.database.engine import create_database_engine, create_session_factory
from app.repositories.wallet import read_ledger_mismatches
from app.schemas.fields import Name
from app.services.delivery_companies import register_company
from app.services.top_ups import credit_bank_transfer

ResultT = TypeVar("ResultT")

cli = typer.Typer(
    help="Operate the Tarish marketplace. Reads DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_in_transaction(operation: Callable[[AsyncSession], Awaitable[ResultT]]) -> ResultT:
    try:
        engine = create_database_engine(DatabaseSettings())
    except ValidationError:
        exit_with_error("DATABASE_URL must be set to a postgresql:// URL")

    async def run_operation() -> ResultT:
        try:
            async with create_session_factory(engine).begin() as session:
                return await operation(session)
        finally:
            await engine.dispose()

    try:
        return asyncio.run(run_operation())
    except CodedError as error:
        exit_with_error(str(error))
    except OperationalError as error:
        exit_with_error(f"the database at DATABASE_URL is unavailable: {error.orig}")


def parse_name(text: str) -> str:
    try:
        return TypeAdapter(Name).validate_python(text)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"]) from error


def parse_positive_kwd(text: str) -> Decimal:
    try:
        amount_kwd = parse_kwd(text)
    except FieldValueError as error:
        raise typer.BadParameter(str(error)) from error
    if not amount_kwd:
        raise typer.BadParameter("expected an amount greater than 0")
    return amount_kwd


@cli.command()
def create_delivery_company(
    name: Annotated[str, typer.Argument(callback=parse_name, help="Shown to merchants.")],
) -> None:
    """Register a vetted delivery company and print its key, which is shown only once."""
    company, key = run_in_transaction(
        lambda session: register_company(session, name, read_system_clock())
    )
    typer.echo(f"Created {company.name} with id {company.id}. Its key:\n{key}")


@cli.command()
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


@cli.command()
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
