from typing import Annotated

from fastapi import APIRouter, Query

from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.pagination import Page
from shelfway.insights import service
from shelfway.insights.schemas import InsightCreate, InsightQuery, InsightRead, Language
from shelfway.memberships.dependencies import AdminMembership

router = APIRouter(prefix="/insights", tags=["insights"])


@router.get("")
def list_insights(
    query: Annotated[InsightQuery, Query()],
    membership: AdminMembership,
    database: DatabaseDependency,
) -> Page[InsightRead]:
    with database.begin_read() as session:
        return service.list_insights(session, membership, query)


@router.post("", status_code=201)
def create_insight(
    body: InsightCreate,
    membership: AdminMembership,
    database: DatabaseDependency,
    settings: SettingsDependency,
    locale: Language | None = None,
) -> InsightRead:
    return service.create_insight(database, settings, membership, body, locale)
