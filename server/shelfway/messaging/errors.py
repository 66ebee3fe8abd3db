from shelfway.core.errors import DomainError


class SmsUnavailableError(DomainError):
    code = "sms_unavailable"
    message = "Text messages are not available here. Use an email address"
    field = "identifier"


class MessageNotSentError(DomainError):
    status_code = 503
    code = "message_not_sent"
    message = "We could not send the message. Try again in a moment"
