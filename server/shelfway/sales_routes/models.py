from uuid import UUID

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from shelfway.core.models import Base, NamedRecord


class RouteStop(Base):
    __tablename__ = "route_stops"

    route_id: Mapped[UUID] = mapped_column(ForeignKey("sales_routes.id"), primary_key=True)
    retailer_id: Mapped[UUID] = mapped_column(ForeignKey("retailers.id"), primary_key=True)
    position: Mapped[int]


class SalesRoute(NamedRecord):
    __tablename__ = "sales_routes"

    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"), index=True)
    area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    sales_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    # ISO weekdays: Monday is 1.
    weekdays: Mapped[list[int]] = mapped_column(JSON)

    stops: Mapped[list[RouteStop]] = relationship(
        cascade="all, delete-orphan", lazy="selectin", order_by=RouteStop.position
    )

    @property
    def retailer_ids(self) -> list[UUID]:
        return [stop.retailer_id for stop in self.stops]
