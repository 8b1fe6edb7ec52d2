from typing import Annotated

import typer

from app.commands.runtime import parse_name, print_table, run_in_transaction
from app.core.clock import read_system_clock
from app.repositories.delivery_companies import read_companies
from app.services.delivery_companies import register_company, replace_company_key, set_suspension

CompanyArgument = Annotated[str, typer.Argument(callback=parse_name, help="Its name or id.")]

commands = typer.Typer()


@commands.command()
def create_delivery_company(
    name: Annotated[str, typer.Argument(callback=parse_name, help="Shown to merchants.")],
) -> None:
    """Register a vetted delivery company and print its key, which is shown only once."""
    company, key = run_in_transaction(
        lambda session: register_company(session, name, read_system_clock())
    )
    typer.echo(f"Created {company.name} with id {company.id}. Its key:\n{key}")


@commands.command()
def list_delivery_companies() -> None:
    """List the delivery companies."""
    print_table(["id", "name", "is_suspended"], run_in_transaction(read_companies))


@commands.command()
def suspend_delivery_company(company: CompanyArgument) -> None:
    """Refuse a company's key from now on. End its unfinished orders with cancel-order."""
    run_in_transaction(lambda session: set_suspension(session, company, is_suspended=True))
    typer.echo(f"Suspended {company}. To see its unfinished orders: list-stale-orders --minutes 0")


@commands.command()
def reinstate_delivery_company(company: CompanyArgument) -> None:
    """Accept a suspended company's key again."""
    run_in_transaction(lambda session: set_suspension(session, company, is_suspended=False))
    typer.echo(f"Reinstated {company}.")


@commands.command()
def rotate_delivery_company_key(company: CompanyArgument) -> None:
    """Replace a company's key and print the new one. The old key stops working at once."""
    key = run_in_transaction(lambda session: replace_company_key(session, company))
    typer.echo(f"The new key of {company}:\n{key}")
