from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from shelfway.catalog import price_lists, products, snapshot
from shelfway.catalog.schemas import (
    CatalogSnapshot,
    PriceListItemRead,
    PriceListItemUpdate,
    PriceListQuery,
    ProductCreate,
    ProductRead,
    ProductUpdate,
)
from shelfway.core.conditional_responses import (
    NOT_MODIFIED_RESPONSE,
    IfNoneMatch,
    build_conditional_response,
)
from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page, PageQueryDependency
from shelfway.memberships.dependencies import (
    AdminMembership,
    BuyerMembership,
    DistributorMembership,
    TradingMembership,
)
from shelfway.memberships.models import OrgType

router = APIRouter(tags=["catalog"])


@router.get("/products")
async def list_products(
    query: PageQueryDependency, membership: TradingMembership, database: DatabaseDependency
) -> Page[ProductRead]:
    return await database.run_page_read(
        lambda session: products.list_products(session, membership, query),
        may_scan=bool(query.search) or membership.org_type is not OrgType.COMPANY,
    )


@router.post("/products", status_code=201)
def create_product(
    body: ProductCreate, membership: AdminMembership, database: DatabaseDependency
) -> ProductRead:
    with database.begin_write() as session:
        return ProductRead.model_validate(products.create_product(session, membership, body))


@router.get("/products/{product_id}")
def get_product(
    product_id: UUID, membership: TradingMembership, database: DatabaseDependency
) -> ProductRead:
    with database.begin_read() as session:
        return ProductRead.model_validate(products.get_product(session, membership, product_id))


@router.patch("/products/{product_id}")
def update_product(
    product_id: UUID, body: ProductUpdate, membership: AdminMembership, database: DatabaseDependency
) -> ProductRead:
    with database.begin_write() as session:
        product = products.update_product(session, membership, product_id, body)
        return ProductRead.model_validate(product)


@router.get("/price-list")
async def list_prices(
    query: Annotated[PriceListQuery, Query()],
    membership: TradingMembership,
    database: DatabaseDependency,
) -> Page[PriceListItemRead]:
    return await database.run_page_read(
        lambda session: price_lists.list_prices(session, membership, query),
        may_scan=bool(query.search),
    )


@router.put("/price-list/{product_id}")
def update_price(
    product_id: UUID,
    body: PriceListItemUpdate,
    membership: DistributorMembership,
    database: DatabaseDependency,
) -> PriceListItemRead:
    with database.begin_write() as session:
        return price_lists.update_price(session, membership, product_id, body)


@router.get(
    "/distributors/{distributor_id}/catalog",
    response_model=CatalogSnapshot,
    responses=NOT_MODIFIED_RESPONSE,
)
def get_catalog_snapshot(
    distributor_id: UUID,
    membership: BuyerMembership,
    database: DatabaseDependency,
    if_none_match: IfNoneMatch = None,
) -> Response:
    with database.begin_read() as session:
        catalog = snapshot.build_snapshot(session, membership, distributor_id)
    return build_conditional_response(catalog, if_none_match)
