from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.orm import Session

from shelfway.catalog.errors import SkuExistsError
from shelfway.catalog.events import publish_catalog_event
from shelfway.catalog.models import Product
from shelfway.catalog.schemas import ProductCreate, ProductRead, ProductUpdate
from shelfway.companies.models import Company
from shelfway.companies.service import select_visible_companies
from shelfway.core.pagination import Page, PageQuery, fetch_dict_page
from shelfway.core.queries import AnySelect, assign_attributes, get_one, list_schema_columns
from shelfway.memberships.models import ActiveMembership, OrgType
from shelfway.memberships.statements import ScopedStatement, get_id_parameters

PRODUCT_SORT_COLUMNS = (Product.name_key, Product.id)


def select_visible_products(membership: ActiveMembership) -> Select[Product]:
    if membership.org_type is OrgType.COMPANY:
        return select(Product).where(Product.company_id == membership.org_id)
    company_ids = select_visible_companies(membership).with_only_columns(Company.id)
    return select(Product).where(Product.company_id.in_(company_ids.correlate(None)))


def build_search_filter(search: str) -> ColumnElement[bool]:
    return or_(
        Product.name_key.contains(search.casefold(), autoescape=True),
        Product.sku_key.contains(search.casefold(), autoescape=True),
        Product.brand.icontains(search, autoescape=True),
    )


def get_product(session: Session, membership: ActiveMembership, product_id: UUID) -> Product:
    return get_one(session, select_visible_products(membership).where(Product.id == product_id))


@ScopedStatement
def select_product_columns(membership: ActiveMembership) -> AnySelect:
    columns = list_schema_columns(Product, ProductRead)
    return select_visible_products(membership).with_only_columns(*columns, Product.name_key)


def fetch_product_page(
    session: Session, statement: AnySelect, parameters: dict[str, Any], query: PageQuery
) -> tuple[list[dict[str, Any]], str | None]:
    if query.search:
        statement = statement.where(build_search_filter(query.search))
    return fetch_dict_page(session, statement, parameters, query, PRODUCT_SORT_COLUMNS)


def list_products(
    session: Session, membership: ActiveMembership, query: PageQuery
) -> Page[ProductRead]:
    statement = select_product_columns.get_statement(membership.role)
    items, next_cursor = fetch_product_page(
        session, statement, get_id_parameters(membership), query
    )
    return Page[ProductRead](items=items, next_cursor=next_cursor)


def create_product(session: Session, membership: ActiveMembership, body: ProductCreate) -> Product:
    check_sku_available(session, membership.org_id, body.sku)
    product = Product(company_id=membership.org_id, **body.model_dump())
    session.add(product)
    session.flush()
    publish_catalog_event(session, membership.org_id)
    return product


def update_product(
    session: Session, membership: ActiveMembership, product_id: UUID, body: ProductUpdate
) -> Product:
    product = get_product(session, membership, product_id)
    if body.sku is not None and body.sku.casefold() != product.sku_key:
        check_sku_available(session, membership.org_id, body.sku)
    assign_attributes(product, body.model_dump(exclude_none=True))
    publish_catalog_event(session, membership.org_id)
    return product


def check_sku_available(session: Session, company_id: UUID, sku: str) -> None:
    if session.scalar(select(Product.id).filter_by(company_id=company_id, sku_key=sku.casefold())):
        raise SkuExistsError()
