from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelfway.auth.models import User
from shelfway.core.models import Base, Record


class SurveyBrand(Base):
    __tablename__ = "survey_brands"

    survey_id: Mapped[UUID] = mapped_column(ForeignKey("surveys.id"), primary_key=True)
    # The case-folded name, by which brands are compared.
    name_key: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    position: Mapped[int]


class Survey(Record):
    __tablename__ = "surveys"
    __table_args__ = (
        UniqueConstraint("membership_id", "client_id"),
        Index(None, "company_id", "survey_date"),
        Index(None, "company_id", "surveyed_at"),
    )

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    scout_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    membership_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id"))
    client_id: Mapped[UUID]
    surveyed_at: Mapped[datetime]
    # The date of `surveyed_at` in the company's time zone.
    survey_date: Mapped[date]
    shop_name: Mapped[str]
    shop_name_key: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    category: Mapped[str]
    top_brand: Mapped[str | None]
    notes: Mapped[str | None]
    converted_retailer_id: Mapped[UUID | None] = mapped_column(ForeignKey("retailers.id"))

    brands: Mapped[list[SurveyBrand]] = relationship(lazy="selectin", order_by=SurveyBrand.position)
    scout: Mapped[User] = relationship(lazy="joined", innerjoin=True)

    @property
    def scout_name(self) -> str:
        return self.scout.name

    @property
    def brands_present(self) -> list[str]:
        return [brand.name for brand in self.brands]
