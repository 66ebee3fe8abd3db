from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from shelfway.auth.identifiers import is_email
from shelfway.messaging.errors import SmsUnavailableError
from shelfway.messaging.senders import MailSender, SmsSender


@dataclass(frozen=True)
class Messenger:
    """Sends a message by mail or SMS, according to the recipient's identifier."""

    mail_sender: MailSender
    sms_sender: SmsSender | None

    def check_reachable(self, recipient: str) -> None:
        if not is_email(recipient) and self.sms_sender is None:
            raise SmsUnavailableError()

    async def send_message(self, *, recipient: str, subject: str, text: str) -> None:
        if is_email(recipient):
            await self.mail_sender.send_mail(to=recipient, subject=subject, text=text)
        elif self.sms_sender is None:
            raise SmsUnavailableError()
        else:
            await self.sms_sender.send_sms(to=recipient, text=text)


async def get_messenger(request: Request) -> Messenger:
    messenger: Messenger = request.app.state.messenger
    return messenger


MessengerDependency = Annotated[Messenger, Depends(get_messenger)]
