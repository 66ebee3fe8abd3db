from fastapi import APIRouter

from shelfway.auth.dependencies import CallerDependency
from shelfway.auth.request_limits import limit_requests
from shelfway.companies import service
from shelfway.companies.errors import CompanySignupDisabledError
from shelfway.companies.schemas import CompanyCreate, CompanyCreated, CompanyRead, SetupProgress
from shelfway.companies.setup_progress import read_setup_progress
from shelfway.core.dependencies import DatabaseDependency, SettingsDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships.dependencies import AdminMembership, AnyMembership

router = APIRouter(prefix="/companies", tags=["companies"])


@router.get("")
def list_companies(
    query: PageQueryDependency, membership: AnyMembership, database: DatabaseDependency
) -> Page[CompanyRead]:
    with database.begin_read() as session:
        return service.list_companies(session, membership, query)


@router.get("/setup-progress")
def get_setup_progress(membership: AdminMembership, database: DatabaseDependency) -> SetupProgress:
    with database.begin_read() as session:
        return read_setup_progress(session, membership)


@router.post("", status_code=201, dependencies=[limit_requests("companies", 30)])
def create_company(
    body: CompanyCreate,
    caller: CallerDependency,
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> CompanyCreated:
    if not settings.allow_company_signup:
        raise CompanySignupDisabledError()
    with database.begin_write() as session:
        return service.create_company(session, caller.user_id, body)
