from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from shelfway.auth.errors import InvalidPasswordError
from shelfway.core.errors import RequiredValueError
from shelfway.core.schemas import ApiModel, Name, constrain_text, report_errors_as

Identifier = Annotated[str, constrain_text(max_length=254)]
Code = Annotated[str, constrain_text(max_length=20)]
EnteredPassword = Annotated[str, Field(min_length=1, max_length=128)]
NewPassword = Annotated[
    str, Field(min_length=8, max_length=128), report_errors_as(InvalidPasswordError)
]


class CodeRequest(ApiModel):
    identifier: Identifier


class Credentials(ApiModel):
    identifier: Identifier
    password: EnteredPassword | None = None
    code: Code | None = None

    @model_validator(mode="after")
    def check_secret_present(self) -> Self:
        if self.password is None and self.code is None:
            raise RequiredValueError(field="password")
        return self


class UserUpdate(ApiModel):
    name: Name | None = None
    locale: Literal["en", "hi"] | None = None
    biometric_enabled: bool | None = None
    password: NewPassword | None = None
    current_password: EnteredPassword | None = None


class ContactCreate(ApiModel):
    identifier: Identifier
    code: Code


class AccountDeletion(ApiModel):
    current_password: EnteredPassword | None = None


class UserRead(ApiModel):
    id: UUID
    name: str
    email: str | None
    phone: str | None
    locale: str
    biometric_enabled: bool
    has_password: bool


class SessionRead(ApiModel):
    token: str
    user: UserRead
