from collections.abc import Sequence
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.concurrency import run_in_threadpool

from shelfway.auth.request_limits import limit_requests
from shelfway.core.database import Database
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.worker_processes import run_in_worker_process
from shelfway.imports import fields
from shelfway.imports.errors import FileTooLargeError, UnreadableFileError
from shelfway.imports.parsing import ParseOptions, parse_file
from shelfway.imports.prices import PricePlanner
from shelfway.imports.products import ProductPlanner
from shelfway.imports.retailers import RetailerPlanner
from shelfway.imports.schemas import ImportForm, ImportResult
from shelfway.imports.service import PlannerClass, run_import
from shelfway.imports.sheets import MAX_IMPORT_BYTES
from shelfway.memberships.dependencies import (
    AdminMembership,
    DistributorMembership,
    ManagerMembership,
)
from shelfway.memberships.models import ActiveMembership, Role

router = APIRouter(
    prefix="/imports", tags=["imports"], dependencies=[limit_requests("imports", 300)]
)

ImportBody = Annotated[ImportForm, Form(media_type="multipart/form-data")]


@router.post("/products")
async def import_products(
    body: ImportBody, membership: AdminMembership, database: DatabaseDependency
) -> ImportResult:
    return await import_file(database, membership, body, fields.PRODUCT_FIELDS, ProductPlanner)


@router.post("/retailers")
async def import_retailers(
    body: ImportBody, membership: ManagerMembership, database: DatabaseDependency
) -> ImportResult:
    is_admin = membership.role is Role.ADMIN
    import_fields = fields.COMPANY_RETAILER_FIELDS if is_admin else fields.RETAILER_FIELDS
    return await import_file(database, membership, body, import_fields, RetailerPlanner)


@router.post("/prices")
async def import_prices(
    body: ImportBody, membership: DistributorMembership, database: DatabaseDependency
) -> ImportResult:
    return await import_file(database, membership, body, fields.PRICE_FIELDS, PricePlanner)


async def import_file(
    database: Database,
    membership: ActiveMembership,
    body: ImportForm,
    import_fields: Sequence[fields.ImportField],
    planner_class: PlannerClass,
) -> ImportResult:
    content = await body.file.read(MAX_IMPORT_BYTES + 1)
    if len(content) > MAX_IMPORT_BYTES:
        raise FileTooLargeError()
    options = ParseOptions(body.column_mapping or {}, body.sheet_name, body.decimal_separator)
    try:
        file = await run_in_worker_process(parse_file, content, import_fields, options)
    except TimeoutError:
        raise UnreadableFileError() from None
    return await run_in_threadpool(
        run_import, database, membership, planner_class, file, is_dry_run=body.dry_run
    )
