"""The last half hour of each delivery executive who is out."""

from datetime import datetime

from sqlalchemy import select

from dev.demo.network import DemoNetwork
from dev.demo.visits import PING_INTERVAL
from shelfway.deliveries.models import Delivery, DeliveryStatus
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order
from shelfway.retailers.models import Retailer
from shelfway.tracking.pings import store_pings
from shelfway.tracking.schemas import Ping

PING_COUNT = 6
STEP_DEGREES = 0.003


def seed_delivery_trails(network: DemoNetwork, now: datetime) -> None:
    rows = network.session.execute(
        select(Delivery, Order.distributor_id, Retailer)
        .join(Order, Order.id == Delivery.order_id)
        .join(Retailer, Retailer.id == Order.retailer_id)
        .where(Delivery.status == DeliveryStatus.OUT)
    )
    destinations = {
        ActiveMembership(
            delivery.membership_id, delivery.delivery_user_id, org_id, Role.DELIVERY
        ): shop
        for delivery, org_id, shop in rows
    }
    for executive, shop in destinations.items():
        pings = [
            Ping(
                at=now - age * PING_INTERVAL,
                lat=shop.lat + network.generator.uniform(0, STEP_DEGREES),
                lng=shop.lng - age * STEP_DEGREES,
                accuracy_m=12,
                activity="delivery",
            )
            for age in range(PING_COUNT)
        ]
        store_pings(network.session, executive, pings)
