"""The assignments and attempts of orders, as an order's readers see them."""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.deliveries.models import Delivery, DeliveryStatus
from shelfway.orders.schemas import OrderDeliveryRead


def read_order_deliveries(
    session: Session, order_ids: Collection[UUID]
) -> dict[UUID, list[OrderDeliveryRead]]:
    """Return each order's deliveries, oldest first. The caller has scoped `order_ids`."""
    rows = session.execute(
        select(*Delivery.__table__.columns, User.name.label("delivery_user_name"))
        .join(User, User.id == Delivery.delivery_user_id)
        .where(Delivery.order_id.in_(order_ids), Delivery.status != DeliveryStatus.REASSIGNED)
        .order_by(Delivery.id)
    )
    deliveries = defaultdict(list)
    for row in rows:
        deliveries[row.order_id].append(OrderDeliveryRead.model_validate(row))
    return deliveries
