from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import Base, Record


class User(Record):
    __tablename__ = "users"

    name: Mapped[str] = mapped_column(default="")
    email: Mapped[str | None] = mapped_column(unique=True)
    phone: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    locale: Mapped[str] = mapped_column(default="en")
    biometric_enabled: Mapped[bool] = mapped_column(default=False)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def identifiers(self) -> list[str]:
        return [identifier for identifier in (self.email, self.phone) if identifier]


class AuthSession(Record):
    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
    # Set by a code sign-in: until then, one password change needs no current password.
    password_reset_expires_at: Mapped[datetime | None]


class OneTimeCode(Base):
    __tablename__ = "one_time_codes"

    identifier: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    expires_at: Mapped[datetime]
    failed_attempt_count: Mapped[int]
