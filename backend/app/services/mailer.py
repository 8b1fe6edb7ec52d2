"""Sends the two emails of the product over SMTP. Each carries a code, in both languages."""

from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Literal

import aiosmtplib

from app.core.errors import EmailUnavailableError
from app.core.settings import ServerSettings
from app.core.templates import TEMPLATES

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 10


def compose_code_email(
    template_name: Literal["invite", "password_reset"], recipient: str, **values: str
) -> EmailMessage:
    """The named template sets the wording, and the two layouts arrange it."""
    wording = TEMPLATES.get_template(f"emails/{template_name}.txt").make_module(values)
    message = EmailMessage()
    message["To"] = recipient
    message["Subject"] = vars(wording)["subject"]
    message.set_content(TEMPLATES.get_template("emails/layout.txt").render(values, wording=wording))
    html = TEMPLATES.get_template("emails/layout.html").render(values, wording=wording)
    message.add_alternative(html, subtype="html")
    return message


class SmtpMailer:
    def __init__(self, settings: ServerSettings, *, is_tls_required: bool = True) -> None:
        self._settings = settings
        self._is_tls_required = is_tls_required

    def require_host(self) -> str:
        if self._settings.smtp_host is None:
            raise EmailUnavailableError("SMTP_HOST is not set")
        return self._settings.smtp_host

    async def send_message(self, message: EmailMessage) -> None:
        host = self.require_host()
        password = self._settings.smtp_password
        is_implicit_tls = self._settings.smtp_port == IMPLICIT_TLS_PORT
        message["From"] = self._settings.smtp_sender
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=host)
        try:
            await aiosmtplib.send(
                message,
                hostname=host,
                port=self._settings.smtp_port,
                username=self._settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=is_implicit_tls,
                # By default aiosmtplib continues in plain text if STARTTLS is not offered.
                start_tls=self._is_tls_required and not is_implicit_tls,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise EmailUnavailableError(f"SMTP send failed: {type(error).__name__}") from error
