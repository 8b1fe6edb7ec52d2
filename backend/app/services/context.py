"""The dependencies that routes, jobs and services share within one process."""

from dataclasses import dataclass
from functools import cached_property

from sqlalchemy.ext.asyncio import AsyncEngine

from app.core.clock import Clock, read_system_clock
from app.core.credentials import SessionTokenCodec
from app.core.passwords import PasswordHasher
from app.core.settings import ServerSettings
from app.database.engine import SessionFactory, create_database_engine, create_session_factory
from app.services.change_listener import ChangeListener
from app.services.mailer import SmtpMailer
from app.services.payment_gateway import PaymentGatewayClient
from app.services.webhook_sender import WebhookSender


@dataclass(frozen=True)
class ServerContext:
    """A service takes this, not a session, when slow work must run between its transactions."""

    settings: ServerSettings
    clock: Clock
    engine: AsyncEngine
    password_hasher: PasswordHasher
    token_codec: SessionTokenCodec
    change_listener: ChangeListener
    payment_gateway: PaymentGatewayClient
    mailer: SmtpMailer
    webhook_sender: WebhookSender

    @cached_property
    def session_factory(self) -> SessionFactory:
        return create_session_factory(self.engine)

    @cached_property
    def autocommit_session_factory(self) -> SessionFactory:
        """Sessions on the same pool that send no BEGIN and COMMIT, which saves two round trips.

        Reads return the same rows as in a transaction, because under READ COMMITTED each
        statement takes its own snapshot either way.
        """
        return create_session_factory(self.engine, isolation_level="AUTOCOMMIT")

    async def close_connections(self) -> None:
        await self.payment_gateway.close_connections()
        await self.webhook_sender.close_connections()
        await self.engine.dispose()


def create_server_context(settings: ServerSettings) -> ServerContext:
    """Build the production dependencies. Development and tests replace some of the fields."""
    return ServerContext(
        settings=settings,
        clock=read_system_clock,
        engine=create_database_engine(settings),
        password_hasher=PasswordHasher(),
        token_codec=SessionTokenCodec(settings.jwt_secret.get_secret_value()),
        change_listener=ChangeListener(settings.database_url),
        payment_gateway=PaymentGatewayClient(settings),
        mailer=SmtpMailer(settings),
        webhook_sender=WebhookSender(),
    )
