"""Parses the development server's arguments, prepares its database, and runs it."""

import argparse
import asyncio
import signal
import sys
from contextlib import ExitStack, suppress

import psycopg
import structlog

from dev.database import get_dev_database_url, open_scratch_database, prepare_database
from dev.server import serve_with_stand_ins
from dev.settings import LOOPBACK_ADDRESS, build_dev_settings, load_secrets


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument(
        "--public-host", default=LOOPBACK_ADDRESS, help="this machine's address as phones see it"
    )
    parser.add_argument(
        "--scratch", action="store_true", help="use a new database, and drop it on exit"
    )
    parser.add_argument(
        "--company-key", help="act as the delivery company with this key, without the simulator"
    )
    parser.add_argument("--preview-directory", help="also serve this exported browser preview")
    return parser.parse_args()


def run_command() -> None:
    arguments = parse_arguments()
    # A line per request would scroll Expo's QR code out of the terminal.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    # SIGTERM then raises KeyboardInterrupt as SIGINT does, so a scratch database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack, suppress(KeyboardInterrupt):
        try:
            if arguments.scratch:
                database_url = stack.enter_context(open_scratch_database("dev"))
            else:
                database_url = get_dev_database_url()
                prepare_database(database_url)
        except (psycopg.OperationalError, psycopg.errors.InsufficientPrivilege) as error:
            cause = str(error).splitlines()[0]
            sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL: {cause}")

        settings = build_dev_settings(
            database_url, arguments.public_host, arguments.port, load_secrets()
        )
        asyncio.run(
            serve_with_stand_ins(settings, arguments.company_key, arguments.preview_directory)
        )
