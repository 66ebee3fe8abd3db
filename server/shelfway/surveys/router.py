from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.idempotency import REPLAY_STATUS_CODE, describe_replay, find_replayed_record
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.core.queries import get_one
from shelfway.memberships.dependencies import require_roles
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.retailers.models import Retailer
from shelfway.retailers.reading import read_retailer
from shelfway.retailers.schemas import OptionalPin, RetailerRead
from shelfway.surveys import reference, service
from shelfway.surveys.models import Survey
from shelfway.surveys.schemas import ConversionCreate, SurveyCreate, SurveyRead, SurveyReference

router = APIRouter(prefix="/surveys", tags=["surveys"])

ScoutMembership = Annotated[ActiveMembership, Depends(require_roles(Role.SCOUT))]
ReaderMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SCOUT))]


@router.get("")
def list_surveys(
    query: PageQueryDependency, membership: ReaderMembership, database: DatabaseDependency
) -> Page[SurveyRead]:
    with database.begin_read() as session:
        return service.list_surveys(session, membership, query)


@router.post("", status_code=201, responses=describe_replay(SurveyRead))
def create_survey(
    body: SurveyCreate,
    membership: ScoutMembership,
    database: DatabaseDependency,
    response: Response,
) -> SurveyRead:
    with database.begin_write(partition_id=membership.id) as session:
        survey = find_replayed_record(session, Survey, membership.id, body.client_id)
        if survey is None:
            survey = service.create_survey(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return SurveyRead.model_validate(survey)


@router.post("/conversions", status_code=201, responses=describe_replay(RetailerRead))
def convert_survey(
    body: ConversionCreate,
    membership: ScoutMembership,
    database: DatabaseDependency,
    response: Response,
) -> RetailerRead:
    with database.begin_write() as session:
        retailer = find_replayed_record(session, Retailer, membership.id, body.client_id)
        if retailer is None:
            retailer = service.convert_survey(session, membership, body)
        else:
            response.status_code = REPLAY_STATUS_CODE
        return read_retailer(session, membership, retailer)


@router.get("/reference")
def get_survey_reference(
    position: Annotated[OptionalPin, Query()],
    membership: ScoutMembership,
    database: DatabaseDependency,
) -> SurveyReference:
    with database.begin_read() as session:
        return reference.read_reference(session, membership, position)


@router.get("/{survey_id}")
def get_survey(
    survey_id: UUID, membership: ReaderMembership, database: DatabaseDependency
) -> SurveyRead:
    with database.begin_read() as session:
        statement = service.select_visible_surveys(membership).filter_by(id=survey_id)
        return SurveyRead.model_validate(get_one(session, statement))
