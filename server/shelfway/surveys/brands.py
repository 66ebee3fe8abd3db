from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.catalog.models import Product
from shelfway.surveys.models import Survey, SurveyBrand

MAX_COMPETITOR_COUNT = 200


def index_by_key(names: list[str]) -> dict[str, str]:
    """Map each case-folded name to its first spelling, in the order of `names`."""
    names_by_key: dict[str, str] = {}
    for name in names:
        names_by_key.setdefault(name.casefold(), name)
    return names_by_key


def get_own_brands(session: Session, company_id: UUID) -> dict[str, str]:
    statement = select(Product.brand).filter_by(company_id=company_id, active=True).distinct()
    return index_by_key(sorted(session.scalars(statement)))


def list_competitor_brands(session: Session, company_id: UUID, own_keys: list[str]) -> list[str]:
    statement = (
        select(func.min(SurveyBrand.name))
        .join(Survey)
        .where(Survey.company_id == company_id, SurveyBrand.name_key.not_in(own_keys))
        .group_by(SurveyBrand.name_key)
        .order_by(func.count().desc(), SurveyBrand.name_key)
        .limit(MAX_COMPETITOR_COUNT)
    )
    return list(session.scalars(statement))
