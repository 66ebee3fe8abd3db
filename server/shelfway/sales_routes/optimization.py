from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shelfway.core.distance import Coordinates, calculate_distance_m
from shelfway.core.errors import NotFoundError
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders
from shelfway.retailers.models import Retailer
from shelfway.retailers.scope import select_visible_retailers
from shelfway.sales_routes.schemas import OptimizedRoute
from shelfway.sales_routes.tour_search import calculate_tour_length, find_short_tour

CENTIMETERS_PER_METER = 100

# The pin of each stop, in the order of the route.
StopPins = dict[UUID, Coordinates | None]


def select_possible_stops(membership: ActiveMembership) -> Select[Retailer]:
    if membership.role is not Role.DELIVERY:
        return select_visible_retailers(membership)
    retailer_orders = select_visible_orders(membership).where(Order.retailer_id == Retailer.id)
    return select(Retailer).where(retailer_orders.exists())


def get_stop_pins(
    session: Session, membership: ActiveMembership, retailer_ids: list[UUID]
) -> StopPins:
    rows = session.execute(
        select_possible_stops(membership)
        .with_only_columns(Retailer.id, Retailer.lat, Retailer.lng)
        .where(Retailer.id.in_(retailer_ids))
    )
    pins = {row.id: None if row.lat is None else (row.lat, row.lng) for row in rows}
    if len(pins) != len(retailer_ids):
        raise NotFoundError(field="retailerIds")
    return {retailer_id: pins[retailer_id] for retailer_id in retailer_ids}


def optimize_stops(pins: StopPins) -> OptimizedRoute:
    """Order the stops as a closed tour from the first one with a pin; the others go last."""
    pinned_ids = [retailer_id for retailer_id, pin in pins.items() if pin]
    unpinned_ids = [retailer_id for retailer_id, pin in pins.items() if not pin]
    points = [pin for pin in pins.values() if pin]
    distances_cm = [
        [
            round(calculate_distance_m(*sorted([start, end])) * CENTIMETERS_PER_METER)
            for end in points
        ]
        for start in points
    ]
    tour = find_short_tour(distances_cm)
    length_cm = calculate_tour_length(distances_cm, tour)
    original_length_cm = calculate_tour_length(distances_cm, range(len(points)))
    return OptimizedRoute(
        retailer_ids=[pinned_ids[node] for node in tour] + unpinned_ids,
        distance_m=round(length_cm / CENTIMETERS_PER_METER),
        original_distance_m=round(original_length_cm / CENTIMETERS_PER_METER),
        unpinned_count=len(unpinned_ids),
    )
