"""The writes of a sales executive's day. They can arrive days late, from the phone's queue."""

from datetime import datetime
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.clock import get_local_date, resolve_device_time
from shelfway.core.distance import calculate_distance_m
from shelfway.core.queries import get_one
from shelfway.memberships.models import ActiveMembership
from shelfway.retailers.models import Retailer
from shelfway.retailers.scope import get_retailer
from shelfway.sales_routes.service import get_route
from shelfway.visits.errors import VisitCheckedOutError, WorkdayEndedError
from shelfway.visits.events import publish_visit_event
from shelfway.visits.models import SalesRecord, StopSkip, Visit, Workday
from shelfway.visits.schemas import (
    CheckOutCreate,
    SkipCreate,
    VisitCreate,
    WorkdayCreate,
    WorkdayEndCreate,
)
from shelfway.visits.scope import select_visible_sales_records, select_visible_visits

MAX_COMPLIANT_DISTANCE_M = 200


def check_in(session: Session, membership: ActiveMembership, body: VisitCreate) -> Visit:
    retailer = get_retailer(session, membership, body.retailer_id, field="retailerId")
    if body.route_id is not None:
        get_route(session, membership, body.route_id, field="routeId")
    check_in_at = resolve_device_time(body.check_in_at)
    distance_m = measure_distance_m(retailer, body)
    is_near = distance_m is not None and distance_m <= MAX_COMPLIANT_DISTANCE_M
    visit = Visit(
        **build_record_values(session, membership, body.client_id, check_in_at),
        **body.model_dump(include={"route_id", "check_in_lat", "check_in_lng", "location_mocked"}),
        retailer=retailer,
        check_in_at=check_in_at,
        distance_m=distance_m,
        compliant=is_near and not body.location_mocked,
    )
    store_record(session, visit)

    open_visits = select_visible_visits(membership).filter_by(check_out_at=None)
    for earlier, later in pairwise(session.scalars(open_visits.order_by(Visit.check_in_at))):
        earlier.check_out_at = later.check_in_at
    return visit


def measure_distance_m(retailer: Retailer, body: VisitCreate) -> int | None:
    if retailer.lat is None or retailer.lng is None:
        return None
    position = (body.check_in_lat, body.check_in_lng)
    return round(calculate_distance_m(position, (retailer.lat, retailer.lng)))


def check_out(session: Session, membership: ActiveMembership, body: CheckOutCreate) -> Visit:
    """Close the visit, also after an automatic close. A replay returns it unchanged."""
    visits = select_visible_visits(membership)
    if replayed_visit := session.scalar(visits.filter_by(check_out_client_id=body.client_id)):
        return replayed_visit
    visit = get_one(
        session, visits.filter_by(client_id=body.visit_client_id), field="visitClientId"
    )
    if visit.check_out_client_id is not None:
        raise VisitCheckedOutError()
    visit.check_out_client_id = body.client_id
    visit.check_out_at = max(visit.check_in_at, resolve_device_time(body.check_out_at))
    visit.outcome = body.outcome
    visit.reason = body.reason
    publish_visit_event(session, visit)
    return visit


def skip_stop(session: Session, membership: ActiveMembership, body: SkipCreate) -> StopSkip:
    skipped_at = resolve_device_time(body.skipped_at)
    skip = StopSkip(
        **build_record_values(session, membership, body.client_id, skipped_at),
        retailer=get_retailer(session, membership, body.retailer_id, field="retailerId"),
        skipped_at=skipped_at,
        reason=body.reason,
    )
    store_record(session, skip)
    return skip


def start_workday(session: Session, membership: ActiveMembership, body: WorkdayCreate) -> Workday:
    started_at = resolve_device_time(body.started_at)
    workday = Workday(
        **build_record_values(session, membership, body.client_id, started_at),
        started_at=started_at,
    )
    store_record(session, workday)

    open_workdays = select_visible_sales_records(membership, Workday).filter_by(ended_at=None)
    for earlier, later in pairwise(session.scalars(open_workdays.order_by(Workday.started_at))):
        earlier.ended_at = later.started_at
    return workday


def end_workday(session: Session, membership: ActiveMembership, body: WorkdayEndCreate) -> Workday:
    """End the workday, also after an automatic close. A replay returns it unchanged."""
    workdays = select_visible_sales_records(membership, Workday)
    if replayed_workday := session.scalar(workdays.filter_by(end_client_id=body.client_id)):
        return replayed_workday
    workday = get_one(
        session, workdays.filter_by(client_id=body.workday_client_id), field="workdayClientId"
    )
    if workday.end_client_id is not None:
        raise WorkdayEndedError()
    workday.end_client_id = body.client_id
    workday.ended_at = max(workday.started_at, resolve_device_time(body.ended_at))
    publish_visit_event(session, workday)
    return workday


def build_record_values(
    session: Session, membership: ActiveMembership, client_id: UUID, recorded_at: datetime
) -> dict[str, Any]:
    company = session.get_one(Company, membership.org_id)
    return {
        "company_id": company.id,
        "sales_user_id": membership.user_id,
        "membership_id": membership.id,
        "client_id": client_id,
        "work_date": get_local_date(recorded_at, company.time_zone),
    }


def store_record(session: Session, record: SalesRecord) -> None:
    session.add(record)
    session.flush()
    publish_visit_event(session, record)
