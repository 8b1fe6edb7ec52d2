"""An SMTP server on loopback that delivers nothing and keeps what it receives."""

import asyncio
from collections.abc import Callable
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session
from pydantic import BaseModel

from app.core.settings import ServerSettings
from dev.settings import LOOPBACK_ADDRESS

# Invite this address to see a failed send.
REFUSED_RECIPIENT = "refused@example.com"


class ReceivedEmail(BaseModel):
    recipient: str
    subject: str
    text: str
    html: str


def print_email(email: ReceivedEmail) -> None:
    print(f"\nEmail to {email.recipient}: {email.subject}\n\n{email.text}", flush=True)


class SmtpSink:
    def __init__(self, on_email: Callable[[ReceivedEmail], None] | None = None) -> None:
        self.emails: list[ReceivedEmail] = []
        self._on_email = on_email

    async def start_server(self) -> asyncio.Server:
        return await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), LOOPBACK_ADDRESS, port=0
        )

    # aiosmtpd finds its hooks by name.
    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        if REFUSED_RECIPIENT in envelope.rcpt_tos:
            return "550 No such mailbox"
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = (part.get_content() for part in message.iter_parts())
        email = ReceivedEmail(
            recipient=envelope.rcpt_tos[0], subject=str(message["Subject"]), text=text, html=html
        )
        self.emails.append(email)
        if self._on_email:
            self._on_email(email)
        return "250 OK"


def point_settings_at_sink(settings: ServerSettings, server: asyncio.Server) -> ServerSettings:
    host, port = server.sockets[0].getsockname()
    return settings.model_copy(
        update={
            "smtp_host": host,
            "smtp_port": port,
            "smtp_sender": "Tarish <no-reply@example.com>",
            "smtp_username": None,
            "smtp_password": None,
        }
    )
