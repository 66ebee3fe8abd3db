from itertools import chain
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from shelfway.catalog.models import Product
from shelfway.catalog.price_lists import select_products_on_sale
from shelfway.catalog.products import build_search_filter
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.errors import InvalidValueError
from shelfway.core.pagination import Page
from shelfway.core.queries import AnySelect, check_ids_visible, group_rows
from shelfway.distributors.service import get_distributor
from shelfway.memberships.models import ActiveMembership
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import select_visible_retailers
from shelfway.suggestions import baskets
from shelfway.suggestions.baskets import Popularity
from shelfway.suggestions.history import (
    count_orders_by_area,
    load_histories,
    load_popularity_scores,
)
from shelfway.suggestions.schemas import SuggestedOrder, Suggestion, SuggestionQuery


def list_suggestions(
    session: Session, membership: ActiveMembership, retailer_id: UUID, query: SuggestionQuery
) -> Page[Suggestion]:
    """Return one page of a shop's suggested order. A cursor is the page's first product id."""
    [order] = suggest_orders(session, membership, query.distributor_id, [retailer_id])
    items = filter_by_search(session, order.items, query.search) if query.search else order.items
    cursors = [str(item.product_id) for item in items]
    if query.cursor and query.cursor not in cursors:
        raise InvalidValueError(field="cursor")
    start = cursors.index(query.cursor) if query.cursor else 0
    end = start + query.limit
    return Page(items=items[start:end], next_cursor=cursors[end] if end < len(items) else None)


def filter_by_search(session: Session, items: list[Suggestion], search: str) -> list[Suggestion]:
    statement = select(Product.id).where(
        Product.id.in_([item.product_id for item in items]), build_search_filter(search)
    )
    matching_ids = set(session.scalars(statement))
    return [item for item in items if item.product_id in matching_ids]


def suggest_orders(
    session: Session, membership: ActiveMembership, distributor_id: UUID, retailer_ids: list[UUID]
) -> list[SuggestedOrder]:
    """Suggest an order for each shop. One that the distributor does not supply gets no items."""
    get_distributor(session, membership, distributor_id, field="distributorId")
    retailers = select_visible_retailers(membership)
    check_ids_visible(session, retailers, Retailer, retailer_ids, field="retailerIds")

    histories = load_histories(session, membership, distributor_id, retailer_ids)
    supplied_ids = find_supplied_ids(session, distributor_id, retailer_ids)
    company_links = group_rows(
        session,
        select(CompanyRetailer.retailer_id, CompanyRetailer).where(
            CompanyRetailer.retailer_id.in_(retailer_ids)
        ),
    )
    scores = load_popularity_scores(session, distributor_id)
    products = select_products_on_sale(membership, distributor_id)
    items: dict[UUID, list[Suggestion]] = {retailer_id: [] for retailer_id in retailer_ids}

    past_orders = chain.from_iterable(histories.values())
    bought_ids = {product_id for order in past_orders for product_id in order.quantities}
    pack_sizes_by_company = load_pack_sizes(session, products.where(Product.id.in_(bought_ids)))
    for retailer_id in supplied_ids & histories.keys():
        history = histories[retailer_id]
        pack_sizes = merge_pack_sizes(pack_sizes_by_company, company_links[retailer_id])
        today = get_local_date(get_current_time(), history[0].time_zone)
        items[retailer_id] = baskets.build_usual_basket(history, pack_sizes, scores, today)

    # Only a shop without a usual basket needs the whole catalog, for its best sellers.
    if remaining_ids := [retailer_id for retailer_id in supplied_ids if not items[retailer_id]]:
        pack_sizes_by_company = load_pack_sizes(session, products)
        area_ids = {link.area_id for links in company_links.values() for link in links}
        popularity = Popularity(count_orders_by_area(session, distributor_id, area_ids), scores)
        for retailer_id in remaining_ids:
            links = company_links[retailer_id]
            items[retailer_id] = baskets.build_best_seller_basket(
                popularity,
                [link.area_id for link in links],
                merge_pack_sizes(pack_sizes_by_company, links),
            )

    return [
        SuggestedOrder(
            retailer_id=retailer_id,
            distributor_id=distributor_id,
            items=items[retailer_id],
            habits=baskets.describe_habits(histories[retailer_id]),
        )
        for retailer_id in retailer_ids
    ]


def merge_pack_sizes(
    pack_sizes_by_company: dict[UUID, dict[UUID, int]], links: list[CompanyRetailer]
) -> dict[UUID, int]:
    """Merge the companies, except those that have deactivated the shop of `links`."""
    inactive_company_ids = {link.company_id for link in links if not link.active}
    pack_sizes: dict[UUID, int] = {}
    for company_id in pack_sizes_by_company.keys() - inactive_company_ids:
        pack_sizes |= pack_sizes_by_company[company_id]
    return pack_sizes


def load_pack_sizes(session: Session, priced_products: AnySelect) -> dict[UUID, dict[UUID, int]]:
    """Map each company to the pack size of each of its `priced_products` that is in stock."""
    products = priced_products.subquery()
    rows = session.execute(
        select(products.c.company_id, products.c.id, products.c.pack_size).where(
            products.c.in_stock
        )
    )
    pack_sizes_by_company: dict[UUID, dict[UUID, int]] = {}
    for company_id, product_id, pack_size in rows:
        pack_sizes_by_company.setdefault(company_id, {})[product_id] = pack_size
    return pack_sizes_by_company


def find_supplied_ids(
    session: Session, distributor_id: UUID, retailer_ids: list[UUID]
) -> set[UUID]:
    statement = select(DistributorRetailer.retailer_id).where(
        DistributorRetailer.distributor_id == distributor_id,
        DistributorRetailer.retailer_id.in_(retailer_ids),
        DistributorRetailer.active,
    )
    return set(session.scalars(statement))
