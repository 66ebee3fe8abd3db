from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from shelfway.core.dependencies import DatabaseDependency
from shelfway.core.pagination import Page
from shelfway.memberships.dependencies import TradingMembership
from shelfway.suggestions.schemas import (
    SuggestedOrder,
    SuggestedOrderQuery,
    Suggestion,
    SuggestionQuery,
)
from shelfway.suggestions.service import list_suggestions, suggest_orders

router = APIRouter(tags=["suggestions"])


@router.get("/retailers/{retailer_id}/suggested-order")
def get_suggested_order(
    retailer_id: UUID,
    query: Annotated[SuggestionQuery, Query()],
    membership: TradingMembership,
    database: DatabaseDependency,
) -> Page[Suggestion]:
    with database.begin_read() as session:
        return list_suggestions(session, membership, retailer_id, query)


@router.post("/suggested-orders/query")
def list_suggested_orders(
    body: SuggestedOrderQuery, membership: TradingMembership, database: DatabaseDependency
) -> Page[SuggestedOrder]:
    """Read the suggestions and habits of many shops, whose ids would not fit in a URL."""
    with database.begin_read() as session:
        orders = suggest_orders(session, membership, body.distributor_id, body.retailer_ids)
    return Page(items=orders)
