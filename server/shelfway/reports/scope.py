from dataclasses import dataclass, replace
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import NotFoundError
from shelfway.core.queries import AnySelect
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.orders.models import Order
from shelfway.orders.scope import select_visible_orders
from shelfway.reports.periods import Period, resolve_period
from shelfway.reports.schemas import ScopeQuery


@dataclass(frozen=True)
class ReportScope:
    """The orders that a figure covers. Its companies share one currency and one time zone."""

    membership: ActiveMembership
    companies: list[Company]
    visible_companies: list[Company]
    today: date
    period: Period
    area_id: UUID | None = None

    @property
    def is_distributor(self) -> bool:
        return self.membership.role is Role.DISTRIBUTOR

    @property
    def company_ids(self) -> list[UUID]:
        return [company.id for company in self.companies]

    @property
    def currency(self) -> str:
        return self.companies[0].currency

    @property
    def previous(self) -> "ReportScope":
        return replace(self, period=self.period.previous)

    def select_orders(self, *columns: ColumnElement[Any] | Any) -> AnySelect:  # noqa: ANN401
        return (
            select_visible_orders(self.membership)
            .with_only_columns(*columns, maintain_column_froms=True)
            .where(
                Order.company_id.in_(self.company_ids), self.period.build_filter(Order.order_date)
            )
        )


def resolve_scope(
    session: Session, membership: ActiveMembership, query: ScopeQuery, *, end_field: str = "to"
) -> ReportScope:
    statement = select_visible_companies(membership).order_by(Company.name_key, Company.id)
    visible_companies = list(session.scalars(statement))
    companies = choose_companies(visible_companies, query.company_id)
    today = get_local_date(get_current_time(), companies[0].time_zone)
    period = resolve_period(query.period, query.start, query.end, today=today, end_field=end_field)
    return ReportScope(membership, companies, visible_companies, today, period, query.area_id)


def can_combine(companies: list[Company]) -> bool:
    return len({(company.currency, company.time_zone) for company in companies}) == 1


def choose_companies(companies: list[Company], company_id: UUID | None) -> list[Company]:
    """Without `company_id`, choose all companies if their figures add up, or else the first."""
    if company_id is not None:
        companies = [company for company in companies if company.id == company_id]
    if not companies:
        raise NotFoundError(field="companyId")
    return companies if can_combine(companies) else companies[:1]
