from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import httpx
import structlog
from pydantic import SecretStr

from shelfway.core.settings import Settings
from shelfway.messaging.errors import MessageNotSentError

# Below the app's 15 s request timeout, so that the user reads the real cause.
SEND_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class MailSender(Protocol):
    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        """Deliver one message, or raise MessageNotSentError."""


class SmsSender(Protocol):
    async def send_sms(self, *, to: str, text: str) -> None:
        """Deliver one message, or raise MessageNotSentError."""


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.mail_from
        message["To"] = to
        message["Subject"] = " ".join(subject.split())
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(text)
        try:
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=unwrap_secret(settings.smtp_password),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                timeout=SEND_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.warning("mail_not_sent", error_type=type(error).__name__)
            raise MessageNotSentError() from error


class HttpGatewaySmsSender:
    def __init__(self, url: str, token: str | None) -> None:
        self._url = url
        self._headers = {"Authorization": f"Bearer {token}"} if token else {}

    async def send_sms(self, *, to: str, text: str) -> None:
        try:
            async with httpx.AsyncClient(timeout=SEND_TIMEOUT_SECONDS) as client:
                response = await client.post(
                    self._url, json={"to": to, "text": text}, headers=self._headers
                )
            response.raise_for_status()
        except httpx.HTTPError as error:
            logger.warning("sms_not_sent", error_type=type(error).__name__)
            raise MessageNotSentError() from error


def create_sms_sender(settings: Settings) -> SmsSender | None:
    if settings.sms_gateway_url is None:
        return None
    return HttpGatewaySmsSender(settings.sms_gateway_url, unwrap_secret(settings.sms_gateway_token))


def unwrap_secret(secret: SecretStr | None) -> str | None:
    return secret.get_secret_value() if secret else None
