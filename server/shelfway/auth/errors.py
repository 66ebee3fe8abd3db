from shelfway.core.errors import DomainError


class InvalidIdentifierError(DomainError):
    code = "invalid_identifier"
    message = "Enter a valid email address or phone number"
    field = "identifier"


class WrongCredentialsError(DomainError):
    status_code = 401
    code = "wrong_credentials"
    message = "The email, phone or password is not right"
    field = "password"


class WrongCodeError(DomainError):
    status_code = 401
    code = "wrong_code"
    message = "That code is not right or has expired"
    field = "code"


class WrongCurrentPasswordError(DomainError):
    code = "wrong_current_password"
    message = "Your current password is not right"
    field = "currentPassword"


class InvalidPasswordError(DomainError):
    code = "invalid_password"
    message = "Use 8 to 128 characters"


class WrongContactCodeError(DomainError):
    """Unlike WrongCodeError it is no 401, since the caller's session is still valid."""

    code = "wrong_contact_code"
    message = WrongCodeError.message
    field = "code"


class ContactAlreadySetError(DomainError):
    code = "contact_already_set"
    message = "Your account already has this kind of contact"
    field = "identifier"


class ContactInUseError(DomainError):
    code = "contact_in_use"
    message = "This belongs to another Shelfway account"
    field = "identifier"


class SoleAdminDeletionError(DomainError):
    code = "sole_admin_deletion"
    message = "You are the only admin of {name}. Add another admin first"
