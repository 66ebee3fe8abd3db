"""The reports on a company's field staff: visit compliance and brand coverage."""

from collections import Counter, defaultdict
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.catalog.models import Product
from shelfway.reports.figures import calculate_percent, count_matches, sum_integers
from shelfway.reports.schemas import BrandRow, BrandTotals, VisitRow, VisitTotals
from shelfway.reports.scope import ReportScope
from shelfway.surveys.models import Survey, SurveyBrand
from shelfway.visits.models import PlannedStop, Visit


def count_visits_by_user(session: Session, scope: ReportScope) -> dict[UUID, Counter[str]]:
    company_id = scope.membership.org_id
    stop_key = (Visit.work_date, Visit.sales_user_id, Visit.retailer_id)
    stops = (
        select(
            *stop_key,
            func.count().label("visit_count"),
            count_matches(Visit.compliant).label("compliant_count"),
        )
        .where(Visit.company_id == company_id, scope.period.build_filter(Visit.work_date))
        .group_by(*stop_key)
        .subquery()
    )
    is_planned = and_(
        PlannedStop.company_id == company_id,
        PlannedStop.work_date == stops.c.work_date,
        PlannedStop.sales_user_id == stops.c.sales_user_id,
        PlannedStop.retailer_id == stops.c.retailer_id,
    )
    visits = (
        select(
            stops.c.sales_user_id,
            sum_integers(stops.c.visit_count).label("visit_count"),
            sum_integers(stops.c.compliant_count).label("compliant_visit_count"),
            func.count(PlannedStop.retailer_id).label("visited_stop_count"),
        )
        .outerjoin_from(stops, PlannedStop, is_planned)
        .group_by(stops.c.sales_user_id)
    )
    planned_stops = (
        select(PlannedStop.sales_user_id, func.count().label("planned_stop_count"))
        .where(
            PlannedStop.company_id == company_id, scope.period.build_filter(PlannedStop.work_date)
        )
        .group_by(PlannedStop.sales_user_id)
    )
    counts_by_user: dict[UUID, Counter[str]] = defaultdict(Counter)
    for statement in (visits, planned_stops):
        for row in session.execute(statement):
            counts = row._asdict()
            counts_by_user[counts.pop("sales_user_id")].update(counts)
    return counts_by_user


def build_visit_totals(counts: Mapping[str, int]) -> VisitTotals:
    return VisitTotals(
        visit_count=counts["visit_count"],
        compliant_visit_count=counts["compliant_visit_count"],
        compliance=calculate_percent(counts["compliant_visit_count"], counts["visit_count"]),
        planned_stop_count=counts["planned_stop_count"],
        visited_stop_count=counts["visited_stop_count"],
        stop_completion=calculate_percent(
            counts["visited_stop_count"], counts["planned_stop_count"]
        ),
    )


def calculate_visit_compliance(
    session: Session, scope: ReportScope
) -> tuple[list[VisitRow], VisitTotals]:
    counts_by_user = count_visits_by_user(session, scope)
    users = session.execute(select(User.id, User.name).where(User.id.in_(counts_by_user)))
    rows = [
        VisitRow(id=user_id, name=name, **dict(build_visit_totals(counts_by_user[user_id])))
        for user_id, name in users
    ]
    rows.sort(key=lambda row: (-row.visit_count, row.name))
    return rows, build_visit_totals(sum(counts_by_user.values(), Counter()))


def build_brand_totals(survey_count: int, present_count: int, top_shelf_count: int) -> BrandTotals:
    return BrandTotals(
        survey_count=survey_count,
        present_count=present_count,
        coverage=calculate_percent(present_count, survey_count),
        top_shelf_count=top_shelf_count,
        top_shelf_share=calculate_percent(top_shelf_count, survey_count),
    )


def calculate_brand_coverage(
    session: Session, scope: ReportScope
) -> tuple[list[BrandRow], BrandTotals]:
    """An own brand that no survey lists has a row too, unless the period has no survey."""
    company_id = scope.membership.org_id
    brands = session.scalars(select(Product.brand).filter_by(company_id=company_id).distinct())
    own_names = {brand.casefold(): brand for brand in brands}
    surveys = select(func.count(Survey.id.distinct())).where(
        Survey.company_id == company_id, scope.period.build_filter(Survey.survey_date)
    )

    survey_count = 0
    top_counts: Counter[str] = Counter()
    for count, top_brand in session.execute(
        surveys.add_columns(Survey.top_brand).group_by(Survey.top_brand)
    ):
        survey_count += count
        top_counts[(top_brand or "").casefold()] += count

    listings = surveys.join_from(Survey, SurveyBrand)
    names = dict(own_names) if survey_count else {}
    present_counts: Counter[str] = Counter()
    for count, key, name in session.execute(
        listings.add_columns(SurveyBrand.name_key, func.min(SurveyBrand.name)).group_by(
            SurveyBrand.name_key
        )
    ):
        present_counts[key] = count
        names.setdefault(key, name)

    rows = [
        BrandRow(
            name=name,
            is_own_brand=key in own_names,
            **dict(build_brand_totals(survey_count, present_counts[key], top_counts[key])),
        )
        for key, name in names.items()
    ]
    rows.sort(key=lambda row: (-row.present_count, row.name))
    own_present_count = session.scalars(listings.where(SurveyBrand.name_key.in_(own_names))).one()
    own_top_count = sum(top_counts[key] for key in own_names)
    return rows, build_brand_totals(survey_count, own_present_count, own_top_count)
