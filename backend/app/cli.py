"""The operator's `tarish` command."""

import typer

from app.commands import companies, orders, wallets

cli = typer.Typer(
    help="Operate the Tarish marketplace. Reads DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
cli.add_typer(companies.commands)
cli.add_typer(orders.commands)
cli.add_typer(wallets.commands)
