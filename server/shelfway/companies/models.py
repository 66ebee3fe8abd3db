from sqlalchemy.orm import Mapped, mapped_column

from shelfway.core.models import NamedRecord


class Company(NamedRecord):
    __tablename__ = "companies"

    currency: Mapped[str]
    time_zone: Mapped[str]
    last_order_number: Mapped[int] = mapped_column(default=0)
