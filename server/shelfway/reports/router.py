from typing import Annotated

from fastapi import APIRouter, Query, Response

from shelfway.core.csv_export import CSV_RESPONSES
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships.dependencies import AdminMembership, ManagerMembership
from shelfway.reports import dashboard, export, schemas, service
from shelfway.reports.periods import PeriodPreset
from shelfway.reports.schemas import ScopeQuery
from shelfway.reports.scope import resolve_scope

router = APIRouter(tags=["reports"])


@router.get("/dashboard")
def get_dashboard(
    membership: AdminMembership,
    database: DatabaseDependency,
    period: PeriodPreset = PeriodPreset.MONTH,
) -> schemas.DashboardRead:
    with database.begin_read() as session:
        scope = resolve_scope(session, membership, ScopeQuery(period=period))
        return dashboard.read_dashboard(session, scope)


@router.get("/dashboard/attention")
def get_attention(
    membership: AdminMembership, database: DatabaseDependency
) -> schemas.AttentionRead:
    with database.begin_read() as session:
        return dashboard.read_attention(session, resolve_scope(session, membership, ScopeQuery()))


@router.get("/dashboard/overdue-retailers")
def list_overdue_retailers(
    query: PageQueryDependency, membership: AdminMembership, database: DatabaseDependency
) -> Page[schemas.OverdueRetailer]:
    with database.begin_read() as session:
        scope = resolve_scope(session, membership, ScopeQuery())
        return service.list_overdue_retailers(session, scope, query)


@router.get("/reports/{name}", response_model=schemas.AnyReport, responses=CSV_RESPONSES)
def get_report(
    name: schemas.ReportName,
    query: Annotated[schemas.ReportQuery, Query()],
    membership: ManagerMembership,
    database: DatabaseDependency,
) -> Response:
    with database.begin_read() as session:
        scope = resolve_scope(session, membership, query)
        report = service.read_report(session, scope, name)
        if query.format == "csv":
            return export.export_rows(name, scope, report.rows, query.locale)
        # Serialized here, so that the rows are not validated against each member of the union.
        return Response(report.model_dump_json(by_alias=True), media_type="application/json")


@router.get(
    "/reports/coverage/uncovered-retailers",
    response_model=Page[schemas.UncoveredRetailer],
    responses=CSV_RESPONSES,
)
def list_uncovered_retailers(
    query: Annotated[schemas.UncoveredRetailerQuery, Query()],
    membership: ManagerMembership,
    database: DatabaseDependency,
) -> Page[schemas.UncoveredRetailer] | Response:
    with database.begin_read() as session:
        scope = resolve_scope(session, membership, query)
        page = service.list_uncovered_retailers(session, scope, query)
        if query.format == "csv":
            return export.export_rows(export.UNCOVERED_RETAILERS, scope, page.items, query.locale)
        return page
