from collections.abc import Sequence
from datetime import date, datetime
from itertools import pairwise
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.orm import Session, aliased

from shelfway.auth.models import User
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.clock import get_current_time, get_day_end, get_day_start, get_local_date
from shelfway.core.distance import calculate_distance_m
from shelfway.core.pagination import Page, PageQuery, fetch_page
from shelfway.core.queries import get_one
from shelfway.deliveries.models import Delivery, DeliveryStatus
from shelfway.deliveries.scope import select_visible_deliveries
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus, Role
from shelfway.orders.models import Order
from shelfway.retailers.models import Retailer
from shelfway.tracking.models import LocationPing
from shelfway.tracking.schemas import Ping, TeamDay, TeamDelivery, TeamMemberRead
from shelfway.visits.reading import read_day_records

TRACKED_ROLES = (Role.SALES, Role.DELIVERY)


def select_visible_team(membership: ActiveMembership) -> Select[Membership]:
    return select(Membership).where(
        Membership.org_id == membership.org_id,
        Membership.role.in_(TRACKED_ROLES),
        Membership.user_id.is_not(None),
    )


def list_team(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[TeamMemberRead]:
    any_ping = aliased(LocationPing)
    last_ping_time = (
        select(func.max(any_ping.at)).where(any_ping.membership_id == Membership.id)
    ).scalar_subquery()
    statement = (
        select_visible_team(membership)
        .where(Membership.status == MembershipStatus.ACTIVE)
        .join(User, User.id == Membership.user_id)
        .outerjoin(
            LocationPing,
            and_(LocationPing.membership_id == Membership.id, LocationPing.at == last_ping_time),
        )
        .add_columns(User, LocationPing)
    )
    if query.search:
        statement = statement.where(User.name.icontains(query.search, autoescape=True))
    rows, next_cursor = fetch_page(session, statement, query, [User.name, Membership.id])
    items = [
        TeamMemberRead(
            membership_id=row.Membership.id,
            user_id=row.User.id,
            name=row.User.name or row.User.email or row.User.phone,
            role=row.Membership.role,
            last_ping=row.LocationPing,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


def read_team_day(
    session: Session, membership: ActiveMembership, member_id: UUID, work_date: date | None
) -> TeamDay:
    member = get_one(session, select_visible_team(membership).filter_by(id=member_id))
    time_zone = get_time_zone(session, membership)
    today = get_local_date(get_current_time(), time_zone)
    work_date = work_date or today
    start = get_day_start(work_date, time_zone)
    end = get_day_end(work_date, time_zone)
    pings = session.scalars(
        select(LocationPing)
        .where(LocationPing.membership_id == member.id)
        .where(LocationPing.at >= start, LocationPing.at < end)
        .order_by(LocationPing.at)
    ).all()
    return TeamDay(
        **dict(read_day_records(session, membership, member.id, work_date)),
        work_date=work_date,
        today=today,
        time_zone=time_zone,
        pings=list(map(Ping.model_validate, pings)),
        distance_m=measure_trail_m(pings),
        deliveries=list_attempted_deliveries(session, membership, member.id, start, end),
    )


def list_attempted_deliveries(
    session: Session, membership: ActiveMembership, member_id: UUID, start: datetime, end: datetime
) -> list[TeamDelivery]:
    # The scope's subquery reads the orders table itself.
    order = aliased(Order)
    rows = session.execute(
        select_visible_deliveries(membership)
        .with_only_columns(
            *Delivery.__table__.columns,
            order.number.label("order_number"),
            Retailer.name.label("retailer_name"),
        )
        .join(order, order.id == Delivery.order_id)
        .join(Retailer, Retailer.id == order.retailer_id)
        .where(
            Delivery.membership_id == member_id,
            Delivery.status.in_([DeliveryStatus.DELIVERED, DeliveryStatus.FAILED]),
            Delivery.status_changed_at >= start,
            Delivery.status_changed_at < end,
        )
        .order_by(Delivery.status_changed_at)
    )
    return [TeamDelivery.model_validate(row._asdict()) for row in rows]


def get_time_zone(session: Session, membership: ActiveMembership) -> str:
    """A distributor has no time zone of its own, and uses that of its oldest company."""
    companies = select_visible_companies(membership).order_by(Company.id)
    return session.scalar(companies.with_only_columns(Company.time_zone).limit(1)) or "UTC"


def measure_trail_m(pings: Sequence[LocationPing]) -> int:
    points = [(ping.lat, ping.lng) for ping in pings]
    return round(sum(calculate_distance_m(start, end) for start, end in pairwise(points)))
