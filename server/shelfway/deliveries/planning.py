"""A distributor's orders that wait for delivery, and each executive's load."""

from sqlalchemy import Select, and_, exists, func, or_, select
from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.auth.models import User
from shelfway.companies.models import Company
from shelfway.core.pagination import Page, fetch_page
from shelfway.deliveries.attempts import read_order_deliveries
from shelfway.deliveries.models import Delivery, DeliveryStatus
from shelfway.deliveries.schemas import (
    AssignmentState,
    DeliveryOverview,
    ExecutiveLoad,
    OpenOrderQuery,
    OpenOrderRead,
)
from shelfway.memberships.members import select_visible_members
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus, Role
from shelfway.orders.filters import build_search_filter
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders
from shelfway.orders.states import ACTION_RULES, OrderAction, list_allowed_actions
from shelfway.retailers.models import Retailer
from shelfway.retailers.search import RetailerNameSearch

HAS_FAILED_ATTEMPT = exists().where(
    Delivery.order_id == Order.id, Delivery.status == DeliveryStatus.FAILED
)
STATE_FILTERS = {
    AssignmentState.UNASSIGNED: and_(Order.delivery_user_id.is_(None), ~HAS_FAILED_ATTEMPT),
    AssignmentState.FAILED: and_(Order.delivery_user_id.is_(None), HAS_FAILED_ATTEMPT),
    AssignmentState.ASSIGNED: Order.delivery_user_id.is_not(None),
}


def select_open_orders(membership: ActiveMembership) -> Select[Order]:
    statuses = ACTION_RULES[OrderAction.ASSIGN].from_statuses
    return select_visible_orders(membership).where(Order.status.in_(statuses))


def list_open_orders(
    session: Session, membership: ActiveMembership, query: OpenOrderQuery
) -> Page[OpenOrderRead]:
    """List the accepted and dispatched orders by area name, oldest first in an area."""
    statement = (
        select_open_orders(membership)
        .with_only_columns(
            Order.id,
            Order.number,
            Order.status,
            Order.line_count,
            Order.net,
            Retailer.name.label("retailer_name"),
            Area.name.label("area_name"),
            Company.currency,
        )
        .join(Retailer, Retailer.id == Order.retailer_id)
        .join(Area, Area.id == Order.area_id)
        .join(Company, Company.id == Order.company_id)
        .where(STATE_FILTERS[query.state])
    )
    if query.delivery_user_id:
        statement = statement.where(Order.delivery_user_id == query.delivery_user_id)
    if query.search:
        search = RetailerNameSearch(session, query.search)
        statement = statement.where(build_search_filter(membership, search))
    rows, next_cursor = fetch_page(session, statement, query, [Area.name_key, Order.id])
    deliveries = read_order_deliveries(session, [row.id for row in rows])
    items = [
        OpenOrderRead(
            **row._asdict(),
            allowed_actions=list_allowed_actions(row.status, membership.role, is_placer=False),
            delivery=next(reversed(deliveries[row.id]), None),
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


def read_overview(session: Session, membership: ActiveMembership) -> DeliveryOverview:
    counts = session.execute(
        select_open_orders(membership).with_only_columns(
            *(
                func.count(Order.id).filter(condition).label(f"{state}_count")
                for state, condition in STATE_FILTERS.items()
            )
        )
    ).one()
    return DeliveryOverview(**counts._asdict(), executives=list_loads(session, membership))


def list_loads(session: Session, membership: ActiveMembership) -> list[ExecutiveLoad]:
    is_active = Membership.status == MembershipStatus.ACTIVE
    assigned_count, out_count = (
        select(func.count())
        .where(Delivery.membership_id == Membership.id, Delivery.status == status)
        .scalar_subquery()
        for status in (DeliveryStatus.ASSIGNED, DeliveryStatus.OUT)
    )
    rows = session.execute(
        select_visible_members(membership)
        .with_only_columns(
            Membership.user_id,
            func.coalesce(func.nullif(User.name, ""), User.email, User.phone, "").label("name"),
            is_active.label("active"),
            assigned_count.label("assigned_count"),
            out_count.label("out_count"),
        )
        .join(User, User.id == Membership.user_id)
        .where(Membership.org_id == membership.org_id, Membership.role == Role.DELIVERY)
        .where(or_(is_active, assigned_count + out_count > 0))
        .order_by(func.lower(User.name), User.id)
    )
    return [ExecutiveLoad.model_validate(row) for row in rows]
