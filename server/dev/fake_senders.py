from dataclasses import dataclass, field

from shelfway.messaging.errors import MessageNotSentError


@dataclass(frozen=True)
class SentMessage:
    to: str
    subject: str
    text: str


@dataclass
class FakeSender:
    """A mail and SMS sender that keeps its messages in memory."""

    messages: list[SentMessage] = field(default_factory=list)
    is_available: bool = True

    async def send_mail(self, *, to: str, subject: str, text: str) -> None:
        if not self.is_available:
            raise MessageNotSentError()
        self.messages.append(SentMessage(to, subject, text))

    async def send_sms(self, *, to: str, text: str) -> None:
        await self.send_mail(to=to, subject="", text=text)
