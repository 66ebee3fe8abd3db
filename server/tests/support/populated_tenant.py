"""A tenant in which every list, and every list inside a record, has at least `size` items."""

from datetime import timedelta
from uuid import uuid4

from shelfway.core.clock import get_current_time
from shelfway.insights.aggregation import MIN_ORDER_COUNT
from tests.support.actors import expect_json, generate_email
from tests.support.bodies import build_retailer
from tests.support.clock import advance_time
from tests.support.deliveries import add_executive, build_delivery, post_assignment
from tests.support.field import build_survey
from tests.support.network import create_network
from tests.support.route_table.tenants import create_tenant

# Four orders on consecutive days make a shop overdue three days later.
PAST_ORDER_AGES_IN_DAYS = (10, 9, 8, 7)


class PopulatedTenant:
    def __init__(self, api, size):
        self.size = size
        self.tenant = tenant = create_tenant(create_network(api))
        self.area_ids = self._create_ids(self._add_subarea)
        self.product_ids = self._create_ids(self._add_product)
        self.distributor_ids = [tenant.distributor.org_id, *self._create_ids(self._add_distributor)]
        self.retailer_ids = self._create_ids(self._add_retailer)
        self.company_ids = [self._add_competitor() for _ in range(size)]
        for retailer_id in self.retailer_ids:
            self._add_staff()
            for sales in (tenant.sales, api.add_member(tenant.admin, "sales")):
                self._add_sales_day(sales, retailer_id)
            self._add_orders(retailer_id)
        for distributor_id in self.distributor_ids[1:]:
            retailer_id = self._add_retailer("Recent")["id"]
            self.place_order(distributorId=distributor_id, retailerId=retailer_id)
        self._add_insights()
        assigned_order = self.create_assigned_order()
        # The values of the route table's placeholders, for the routes that read one record.
        self.detail_ids = {
            "assigned_order_id": assigned_order["id"],
            "scheme_id": tenant.admin.list_items("/schemes")[0]["id"],
            "survey_id": tenant.scout.list_items("/surveys")[0]["id"],
            "route_id": tenant.add_route(tenant.sales, retailerIds=self.retailer_ids)["id"],
        }

    def build_lines(self, qty):
        return [{"productId": product_id, "qty": qty} for product_id in self.product_ids]

    def build_pings(self):
        now = get_current_time()
        position = {"lat": 13, "lng": 77, "accuracyM": 10, "activity": "travel"}
        return [
            {"at": (now - timedelta(milliseconds=index)).isoformat(), **position}
            for index in range(self.size)
        ]

    def build_survey(self):
        return build_survey(brandsPresent=[f"Brand {index}" for index in range(self.size)])

    def place_order(self, *actions, **overrides):
        body = self.tenant.build_order(lines=self.build_lines(qty=5), **overrides)
        return self.tenant.advance_order(self.tenant.sales.create("/orders", body), *actions)

    def create_assigned_order(self, **overrides):
        order = self.place_order("accept", "dispatch", **overrides)
        return expect_json(post_assignment(self.tenant, order, self.tenant.delivery))

    def _create_ids(self, create_record):
        return [create_record(f"Record {index}")["id"] for index in range(self.size)]

    def _add_subarea(self, name):
        parent = self.tenant.admin.create("/areas", {"name": f"Parent of {name}"})
        return self.tenant.admin.create("/areas", {"name": name, "parentId": parent["id"]})

    def _add_product(self, name):
        return self.tenant.add_product(name=name, brand=name)

    def _add_distributor(self, name):
        return self.tenant.admin.create("/distributors", {"name": name, "areaIds": self.area_ids})

    def _add_retailer(self, name):
        area_id = self.tenant.admin.create("/areas", {"name": f"Area of {name}"})["id"]
        body = build_retailer(
            name=name, category=name, areaId=area_id, distributorIds=self.distributor_ids
        )
        return self.tenant.admin.create("/retailers", body)

    def _add_competitor(self):
        competitor = self.tenant.add_competitor()
        competitor.add_scheme()
        competitor.place_order()
        self.tenant.api.add_member(competitor.admin, "scout", user=self.tenant.admin)
        return competitor.admin.org_id

    def _add_staff(self):
        tenant = self.tenant
        for executive in (tenant.delivery, add_executive(tenant)):
            executive.create("/pings", {"pings": self.build_pings()})
        for scout in (tenant.scout, tenant.api.add_member(tenant.admin, "scout")):
            scout.create("/surveys", self.build_survey())
        tenant.api.add_member(tenant.retailer, "retailer")
        tenant.admin.create_invite("scout", identifier=generate_email())

    def _add_sales_day(self, sales, retailer_id):
        self.tenant.add_route(sales, retailerIds=self.retailer_ids)
        stop, now = {"retailerId": retailer_id}, get_current_time().isoformat()
        for path, body in (
            ("/workdays", {"startedAt": now}),
            ("/visits", stop | {"checkInAt": now, "checkInLat": 13, "checkInLng": 77}),
            ("/visits/skips", stop | {"skippedAt": now, "reason": "Shop closed"}),
            ("/orders", self.tenant.build_order()),
            ("/pings", {"pings": self.build_pings()}),
        ):
            sales.create(path, {"clientId": str(uuid4()), **body})

    def _add_orders(self, retailer_id):
        self.tenant.add_scheme(productIds=self.product_ids)
        self.tenant.add_scheme(productIds=self.product_ids, areaIds=self.area_ids)
        for age_in_days in PAST_ORDER_AGES_IN_DAYS:
            with advance_time(days=-age_in_days):
                self.place_order("accept", retailerId=retailer_id)
        with advance_time(days=-PAST_ORDER_AGES_IN_DAYS[-1]):
            orders = [self.create_assigned_order(retailerId=retailer_id) for _ in range(2)]
        self.tenant.delivery.create("/deliveries", build_delivery(orders[0]))

    def _add_insights(self):
        for _ in range(MIN_ORDER_COUNT):
            self.tenant.place_order()
        today = get_current_time().date()
        period = {
            "periodFrom": str(today - timedelta(days=28)),
            "periodTo": str(today + timedelta(days=1)),
        }
        for _ in range(self.size):
            self.tenant.admin.create("/insights", period)
