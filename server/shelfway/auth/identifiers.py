import phonenumbers
from email_validator import EmailNotValidError, validate_email

from shelfway.auth.errors import InvalidIdentifierError


def is_email(identifier: str) -> bool:
    return "@" in identifier


def normalize_identifier(identifier: str, default_phone_region: str) -> str:
    """Return a lower-case email address or an E.164 phone number."""
    try:
        if is_email(identifier):
            address = validate_email(
                identifier.strip(), check_deliverability=False, test_environment=True
            )
            return address.normalized.lower()
        number = phonenumbers.parse(identifier, default_phone_region)
    except (EmailNotValidError, phonenumbers.NumberParseException):
        raise InvalidIdentifierError() from None
    possibility = phonenumbers.is_possible_number_with_reason(number)
    if possibility != phonenumbers.ValidationResult.IS_POSSIBLE:
        raise InvalidIdentifierError()
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
