from fastapi import APIRouter
from sqlalchemy import select

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: str


@router.get("/health")
def check_health(database: DatabaseDependency) -> HealthRead:
    with database.begin_read() as session:
        session.execute(select(1))
    return HealthRead(status="ok")
