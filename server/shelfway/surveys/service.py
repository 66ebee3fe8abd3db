from sqlalchemy import Select, false, or_, select, union_all
from sqlalchemy.orm import Session

from shelfway.companies.models import Company
from shelfway.core.clock import get_local_date, resolve_device_time
from shelfway.core.pagination import Page, PageQuery, fetch_page
from shelfway.core.queries import get_one, narrow_to_candidates
from shelfway.core.search_indexes import SURVEY_BRAND_INDEX, SURVEY_INDEX, can_use_search_index
from shelfway.events import topics
from shelfway.events.publishing import EventType, publish_event
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.retailers.models import Retailer
from shelfway.retailers.schemas import RetailerCreate
from shelfway.retailers.service import create_retailer
from shelfway.surveys.brands import get_own_brands, index_by_key
from shelfway.surveys.errors import SurveyConvertedError
from shelfway.surveys.models import Survey, SurveyBrand
from shelfway.surveys.schemas import ConversionCreate, SurveyCreate, SurveyRead


def select_visible_surveys(membership: ActiveMembership) -> Select[Survey]:
    statement = select(Survey).where(Survey.company_id == membership.org_id)
    match membership.role:
        case Role.ADMIN:
            return statement
        case Role.SCOUT:
            return statement.where(Survey.membership_id == membership.id)
    return statement.where(false())


def list_surveys(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[SurveyRead]:
    statement = select_visible_surveys(membership)
    if query.search:
        statement = filter_by_search(session, statement, query.search.casefold())
    rows, next_cursor = fetch_page(
        session, statement, query, [Survey.surveyed_at, Survey.id], descending=True
    )
    return Page(items=[SurveyRead.model_validate(row[0]) for row in rows], next_cursor=next_cursor)


def filter_by_search(
    session: Session, statement: Select[Survey], search_key: str
) -> Select[Survey]:
    """Keep the surveys whose shop name or one of whose brands contains `search_key`."""
    statement = statement.where(
        or_(
            Survey.shop_name_key.contains(search_key, autoescape=True),
            Survey.brands.any(SurveyBrand.name_key.contains(search_key, autoescape=True)),
        )
    )
    if not can_use_search_index(session, search_key):
        return statement
    survey_ids = union_all(
        SURVEY_INDEX.join_matches(select(Survey.id), "shop_name_key", search_key),
        SURVEY_BRAND_INDEX.join_matches(select(SurveyBrand.survey_id), "name_key", search_key),
    )
    return narrow_to_candidates(session, statement, Survey, survey_ids)


def create_survey(session: Session, membership: ActiveMembership, body: SurveyCreate) -> Survey:
    company = session.get_one(Company, membership.org_id)
    surveyed_at = resolve_device_time(body.surveyed_at)
    own_brands = get_own_brands(session, company.id)
    brand_names = {
        key: own_brands.get(key, name) for key, name in index_by_key(body.brands_present).items()
    }
    survey = Survey(
        **body.model_dump(include={"client_id", "shop_name", "lat", "lng", "category"}),
        company_id=company.id,
        scout_user_id=membership.user_id,
        membership_id=membership.id,
        surveyed_at=surveyed_at,
        survey_date=get_local_date(surveyed_at, company.time_zone),
        shop_name_key=body.shop_name.casefold(),
        top_brand=body.top_brand and brand_names[body.top_brand.casefold()],
        notes=body.notes or None,
        brands=[
            SurveyBrand(name_key=key, name=name, position=position)
            for position, (key, name) in enumerate(brand_names.items())
        ],
    )
    session.add(survey)
    session.flush()
    publish_survey_event(session, survey)
    return survey


def convert_survey(
    session: Session, membership: ActiveMembership, body: ConversionCreate
) -> Retailer:
    statement = select_visible_surveys(membership).filter_by(client_id=body.survey_client_id)
    survey = get_one(session, statement, field="surveyClientId")
    if survey.converted_retailer_id is not None:
        raise SurveyConvertedError()
    retailer_body = RetailerCreate(
        **body.model_dump(exclude={"survey_client_id"}),
        name=survey.shop_name,
        category=survey.category,
        lat=survey.lat,
        lng=survey.lng,
    )
    retailer = create_retailer(session, membership, retailer_body)
    survey.converted_retailer_id = retailer.id
    publish_survey_event(session, survey)
    return retailer


def publish_survey_event(session: Session, survey: Survey) -> None:
    admin_topic = topics.get_role_topic(survey.company_id, Role.ADMIN)
    publish_event(session, EventType.SURVEY, survey.id, [admin_topic])
