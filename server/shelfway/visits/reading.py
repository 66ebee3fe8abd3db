from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import QueryableAttribute, Session

from shelfway.core.pagination import Page, fetch_page
from shelfway.memberships.models import ActiveMembership
from shelfway.retailers.search import RetailerNameSearch
from shelfway.visits.models import StopSkip, Visit, Workday
from shelfway.visits.schemas import DayRecords, VisitQuery, VisitRead
from shelfway.visits.scope import (
    SalesRecordType,
    select_visible_sales_records,
    select_visible_visits,
)


def list_visits(
    session: Session, membership: ActiveMembership, query: VisitQuery
) -> Page[VisitRead]:
    filters = query.model_dump(include={"retailer_id", "sales_user_id"}, exclude_none=True)
    statement = select_visible_visits(membership).filter_by(**filters)
    if query.search:
        search = RetailerNameSearch(session, query.search)
        statement = statement.where(search.build_filter(Visit.retailer_id))
    rows, next_cursor = fetch_page(session, statement, query, [Visit.id], descending=True)
    return Page(items=[VisitRead.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


def read_day_records(
    session: Session, membership: ActiveMembership, sales_membership_id: UUID, work_date: date
) -> DayRecords:
    def list_records(
        model: type[SalesRecordType], time_column: QueryableAttribute[datetime]
    ) -> Sequence[SalesRecordType]:
        statement = select_visible_sales_records(membership, model).filter_by(
            membership_id=sales_membership_id, work_date=work_date
        )
        return session.scalars(statement.order_by(time_column, model.id)).all()

    return DayRecords.model_validate(
        {
            "workdays": list_records(Workday, Workday.started_at),
            "visits": list_records(Visit, Visit.check_in_at),
            "skips": list_records(StopSkip, StopSkip.skipped_at),
        }
    )
