from uuid import UUID

from sqlalchemy import Select, Text, exists, select, type_coerce
from sqlalchemy.orm import Session

from shelfway.areas.service import resolve_area_ids
from shelfway.catalog.events import publish_catalog_event
from shelfway.catalog.models import Product
from shelfway.catalog.products import select_visible_products
from shelfway.companies.models import Company
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import InvalidQuantityError, RecordInUseError
from shelfway.core.pagination import Page, fetch_page
from shelfway.core.queries import (
    assign_attributes,
    check_ids_visible,
    check_unreferenced,
    delete_unused_record,
    get_one,
)
from shelfway.memberships.models import ActiveMembership
from shelfway.orders.models import Order, OrderLine
from shelfway.orders.pricing import FULL_PERCENT
from shelfway.orders.states import ACTION_RULES, OrderAction
from shelfway.schemes import errors
from shelfway.schemes.models import Scheme, SchemeArea, SchemeProduct, SchemeType
from shelfway.schemes.reading import read_schemes
from shelfway.schemes.schemas import SchemeCreate, SchemeQuery, SchemeRead, SchemeUpdate


def select_visible_schemes(membership: ActiveMembership) -> Select[Scheme]:
    return select(Scheme).where(Scheme.company_id == membership.org_id)


def get_scheme(session: Session, membership: ActiveMembership, scheme_id: UUID) -> Scheme:
    return get_one(session, select_visible_schemes(membership).filter_by(id=scheme_id))


def list_schemes(
    session: Session, membership: ActiveMembership, query: SchemeQuery
) -> Page[SchemeRead]:
    statement = select_visible_schemes(membership)
    if query.search:
        search_key = query.search.casefold()
        has_matching_product = Scheme.id.in_(
            select(SchemeProduct.scheme_id)
            .join(Product)
            .where(Product.name_key.contains(search_key, autoescape=True))
        )
        statement = statement.where(
            Scheme.name_key.contains(search_key, autoescape=True) | has_matching_product
        )
    if query.status is not None:
        time_zone = session.get_one(Company, membership.org_id).time_zone
        today = get_local_date(get_current_time(), time_zone)
        status_filters = {
            "active": (Scheme.start_date <= today) & (Scheme.end_date >= today),
            "upcoming": Scheme.start_date > today,
            "ended": Scheme.end_date < today,
        }
        statement = statement.where(status_filters[query.status])
    rows, next_cursor = fetch_page(session, statement, query, [Scheme.id], descending=True)
    return Page(items=read_schemes(session, [row[0] for row in rows]), next_cursor=next_cursor)


def create_scheme(session: Session, membership: ActiveMembership, body: SchemeCreate) -> Scheme:
    area_ids = resolve_area_ids(session, membership, body.area_ids or [])
    scheme = Scheme(
        **body.model_dump(exclude={"name", "product_ids", "area_ids"}),
        company_id=membership.org_id,
        name=body.name or "",
        products=build_product_links(session, membership, body.product_ids),
        areas=[SchemeArea(area_id=area_id) for area_id in area_ids],
    )
    normalize_terms(scheme)
    session.add(scheme)
    session.flush()
    publish_catalog_event(session, membership.org_id)
    return scheme


def update_scheme(
    session: Session, membership: ActiveMembership, scheme_id: UUID, body: SchemeUpdate
) -> Scheme:
    scheme = get_scheme(session, membership, scheme_id)
    if body.product_ids is not None:
        scheme.products = build_product_links(session, membership, body.product_ids)
    if body.area_ids is not None:
        area_ids = resolve_area_ids(session, membership, body.area_ids)
        scheme.areas = [SchemeArea(area_id=area_id) for area_id in area_ids]
    assign_attributes(
        scheme, body.model_dump(exclude_none=True, exclude={"product_ids", "area_ids"})
    )
    normalize_terms(scheme)
    publish_catalog_event(session, membership.org_id)
    return scheme


def check_scheme_has_no_orders(
    session: Session, membership: ActiveMembership, scheme_id: UUID
) -> None:
    scheme = get_scheme(session, membership, scheme_id)
    check_unreferenced(session, scheme, OrderLine.scheme_id, OrderLine.order_id)


def delete_scheme(session: Session, membership: ActiveMembership, scheme_id: UUID) -> None:
    scheme = get_scheme(session, membership, scheme_id)
    if is_eligible_on_editable_order(session, scheme):
        raise RecordInUseError()
    delete_unused_record(session, scheme)
    publish_catalog_event(session, membership.org_id)


def is_eligible_on_editable_order(session: Session, scheme: Scheme) -> bool:
    """Return whether reducing an order line could still apply `scheme` from the line's snapshot."""
    editable_order_ids = select(Order.id).where(
        Order.company_id == scheme.company_id,
        Order.status.in_(ACTION_RULES[OrderAction.EDIT].from_statuses),
    )
    has_eligible_line = exists().where(
        OrderLine.order_id.in_(editable_order_ids),
        type_coerce(OrderLine.eligible_schemes, Text).contains(str(scheme.id)),
    )
    return session.scalars(select(has_eligible_line)).one()


def build_product_links(
    session: Session, membership: ActiveMembership, product_ids: list[UUID]
) -> list[SchemeProduct]:
    if not product_ids:
        raise errors.NoSchemeProductsError()
    products = select_visible_products(membership)
    check_ids_visible(session, products, Product, product_ids, field="productIds")
    return [SchemeProduct(product_id=product_id) for product_id in product_ids]


def normalize_terms(scheme: Scheme) -> None:
    """Check the terms that the scheme's type uses, and clear the others."""
    if scheme.end_date < scheme.start_date:
        raise errors.EndBeforeStartError()
    if scheme.type is SchemeType.BXGY:
        if scheme.free_qty is None:
            raise InvalidQuantityError(field="freeQty")
        scheme.value = None
        return
    if scheme.type is SchemeType.PERCENT and not 0 < (scheme.value or 0) <= FULL_PERCENT:
        raise errors.InvalidPercentError()
    if not scheme.value:
        raise errors.InvalidFlatDiscountError()
    scheme.free_qty = None
