from functools import lru_cache
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, true
from sqlalchemy.orm import Session

from shelfway.catalog.events import publish_catalog_event
from shelfway.catalog.models import PriceListItem, Product
from shelfway.catalog.products import (
    PRODUCT_SORT_COLUMNS,
    fetch_product_page,
    select_visible_products,
)
from shelfway.catalog.schemas import (
    PriceListItemRead,
    PriceListItemUpdate,
    PriceListQuery,
    ProductRead,
)
from shelfway.companies.models import Company
from shelfway.core.errors import NotFoundError, RequiredValueError
from shelfway.core.pagination import Page, narrow_to_partition_pages
from shelfway.core.queries import AnySelect, IdOrParameter, execute_core, list_schema_columns
from shelfway.distributors.models import CompanyDistributor
from shelfway.distributors.service import check_distributor_visible
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.memberships.statements import ScopedStatement, get_id_parameters
from shelfway.retailers.models import CompanyRetailer

SELECT_COMPANY_IDS = select(CompanyDistributor.company_id).filter_by(
    distributor_id=bindparam("distributor_id")
)


def select_priced_products(
    membership: ActiveMembership, distributor_id: IdOrParameter
) -> AnySelect:
    """Select the visible products of the distributor's companies, on sale or not."""
    return (
        select_visible_products(membership)
        .with_only_columns(
            *list_schema_columns(Product, ProductRead),
            Product.name_key,
            func.coalesce(PriceListItem.price, Product.base_price).label("price"),
            func.coalesce(PriceListItem.in_stock, true()).label("in_stock"),
        )
        .join(
            CompanyDistributor,
            (CompanyDistributor.company_id == Product.company_id)
            & (CompanyDistributor.distributor_id == distributor_id),
        )
        .outerjoin(
            PriceListItem,
            (PriceListItem.product_id == Product.id)
            & (PriceListItem.distributor_id == distributor_id),
        )
    )


def select_products_on_sale(
    membership: ActiveMembership, distributor_id: IdOrParameter
) -> AnySelect:
    statement = select_priced_products(membership, distributor_id).where(
        Product.active, CompanyDistributor.active
    )
    if membership.role is not Role.RETAILER:
        return statement
    is_retailer_deactivated = exists().where(
        CompanyRetailer.company_id == Product.company_id,
        CompanyRetailer.retailer_id == membership.org_id,
        ~CompanyRetailer.active,
    )
    return statement.where(~is_retailer_deactivated)


@ScopedStatement
def select_price_list(membership: ActiveMembership) -> AnySelect:
    return (
        select_products_on_sale(membership, bindparam("distributor_id"))
        .join(Company, Company.id == Product.company_id)
        .add_columns(
            Product.id.label("product_id"),
            CompanyDistributor.distributor_id,
            Company.currency,
            PriceListItem.price.is_not(None).label("is_overridden"),
        )
    )


@lru_cache(maxsize=64)
def narrow_to_company_pages(role: Role, company_count: int, *, has_cursor: bool) -> AnySelect:
    return narrow_to_partition_pages(
        select_price_list.get_statement(role),
        (Product.company_id == bindparam(f"company_{index}") for index in range(company_count)),
        PRODUCT_SORT_COLUMNS,
        has_cursor=has_cursor,
        descending=False,
    )


def list_prices(
    session: Session, membership: ActiveMembership, query: PriceListQuery
) -> Page[PriceListItemRead]:
    if query.distributor_id is None and membership.role is not Role.DISTRIBUTOR:
        raise RequiredValueError(field="distributorId")
    distributor_id = query.distributor_id or membership.org_id
    check_distributor_visible(session, membership, distributor_id)
    parameters = get_id_parameters(membership) | {"distributor_id": distributor_id}
    company_ids = execute_core(session, SELECT_COMPANY_IDS, parameters).scalars().all()
    if query.search or not company_ids:
        statement = select_price_list.get_statement(membership.role)
    else:
        statement = narrow_to_company_pages(
            membership.role, len(company_ids), has_cursor=bool(query.cursor)
        )
        parameters |= {f"company_{index}": value for index, value in enumerate(company_ids)}
    items, next_cursor = fetch_product_page(session, statement, parameters, query)
    return Page[PriceListItemRead](items=items, next_cursor=next_cursor)


def update_price(
    session: Session, membership: ActiveMembership, product_id: UUID, body: PriceListItemUpdate
) -> PriceListItemRead:
    statement = select_price_list.bind(membership, distributor_id=membership.org_id)
    statement = statement.where(Product.id == product_id)
    product = session.execute(statement).first()
    if product is None:
        raise NotFoundError()
    item = session.merge(PriceListItem(distributor_id=membership.org_id, product_id=product_id))
    if "price" in body.model_fields_set:
        item.price = body.price
    if body.in_stock is not None:
        item.in_stock = body.in_stock
    session.flush()
    publish_catalog_event(session, product.company_id, membership.org_id)
    return PriceListItemRead.model_validate(session.execute(statement).one()._asdict())
