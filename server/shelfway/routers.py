"""Every router of the API. Importing this module also registers every error code."""

from shelfway.areas.router import router as areas_router
from shelfway.auth.router import router as auth_router
from shelfway.catalog.router import router as catalog_router
from shelfway.companies.router import router as companies_router
from shelfway.core.router import router as health_router
from shelfway.deliveries.router import router as deliveries_router
from shelfway.distributors.router import router as distributors_router
from shelfway.events.router import router as events_router
from shelfway.imports.router import router as imports_router
from shelfway.insights.router import router as insights_router
from shelfway.memberships.router import router as memberships_router
from shelfway.notifications.router import router as notifications_router
from shelfway.orders.router import router as orders_router
from shelfway.photos.router import router as photos_router
from shelfway.reports.router import router as reports_router
from shelfway.retailers.router import router as retailers_router
from shelfway.sales_routes.router import router as sales_routes_router
from shelfway.schemes.router import router as schemes_router
from shelfway.suggestions.router import router as suggestions_router
from shelfway.surveys.router import router as surveys_router
from shelfway.tracking.router import router as tracking_router
from shelfway.visits.router import router as visits_router

ROUTERS = [
    # Requests are matched in this order, so the busiest routers come first.
    orders_router,
    catalog_router,
    areas_router,
    auth_router,
    companies_router,
    deliveries_router,
    distributors_router,
    events_router,
    health_router,
    imports_router,
    insights_router,
    memberships_router,
    notifications_router,
    photos_router,
    reports_router,
    retailers_router,
    sales_routes_router,
    schemes_router,
    suggestions_router,
    surveys_router,
    tracking_router,
    visits_router,
]
