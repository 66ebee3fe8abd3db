"""The scheduled jobs of sales days. A repeated run changes nothing."""

from datetime import date

from sqlalchemy import and_, select
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_day_end, get_local_date
from shelfway.memberships.models import Membership, MembershipStatus, Role
from shelfway.retailers.models import CompanyRetailer
from shelfway.sales_routes.models import RouteStop, SalesRoute
from shelfway.visits.events import publish_visit_event
from shelfway.visits.models import PlannedStop, Visit, Workday


def auto_close_visits_and_workdays(session: Session) -> None:
    """Close each visit and workday that is still open at the end of its company's day."""
    now = get_current_time()
    for model, end_column in ((Visit, Visit.check_out_at), (Workday, Workday.ended_at)):
        statement = select(model, Company.time_zone).join(Company).where(end_column.is_(None))
        for record, time_zone in session.execute(statement).all():
            day_end = get_day_end(record.work_date, time_zone)
            if day_end <= now:
                setattr(record, end_column.key, day_end)
                publish_visit_event(session, record)


def record_planned_stops(session: Session) -> None:
    """Make today's planned stops equal to today's routes, in each company's time zone."""
    now = get_current_time()
    for company in session.scalars(select(Company)).all():
        record_company_stops(session, company, get_local_date(now, company.time_zone))


def record_company_stops(session: Session, company: Company, today: date) -> None:
    stops = session.execute(
        select(SalesRoute.weekdays, SalesRoute.sales_user_id, RouteStop.retailer_id)
        .join(RouteStop)
        .join(CompanyRetailer, CompanyRetailer.retailer_id == RouteStop.retailer_id)
        .join(
            Membership,
            and_(Membership.user_id == SalesRoute.sales_user_id, Membership.org_id == company.id),
        )
        .where(
            SalesRoute.company_id == company.id,
            CompanyRetailer.company_id == company.id,
            CompanyRetailer.active,
            Membership.role == Role.SALES,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    planned_keys = {
        (stop.sales_user_id, stop.retailer_id)
        for stop in stops
        if today.isoweekday() in stop.weekdays
    }
    plan = {"company_id": company.id, "work_date": today}
    stored_stops = {
        (stop.sales_user_id, stop.retailer_id): stop
        for stop in session.scalars(select(PlannedStop).filter_by(**plan))
    }
    for key in stored_stops.keys() - planned_keys:
        session.delete(stored_stops[key])
    session.add_all(
        PlannedStop(**plan, sales_user_id=sales_user_id, retailer_id=retailer_id)
        for sales_user_id, retailer_id in planned_keys - stored_stops.keys()
    )
