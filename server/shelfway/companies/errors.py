from shelfway.core.errors import DomainError


class CompanySignupDisabledError(DomainError):
    status_code = 403
    code = "company_signup_disabled"
    message = "New companies are set up by the operator of this server"


class InvalidTimeZoneError(DomainError):
    code = "invalid_time_zone"
    message = "Choose a time zone from the list"
