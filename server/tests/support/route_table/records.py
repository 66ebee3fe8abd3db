from datetime import timedelta
from functools import cached_property
from uuid import uuid4

from shelfway.core.clock import get_current_time
from shelfway.insights.aggregation import MIN_ORDER_COUNT
from tests.support.actors import expect_json, generate_email, sequence
from tests.support.bodies import build_retailer
from tests.support.deliveries import post_assignment
from tests.support.field import build_survey
from tests.support.photos import upload_photo

STAFF_ROLES = {"admin": "scout", "distributor": "delivery", "retailer": "retailer"}


class Records:
    """The values of the placeholders for one caller. A record is created when first needed."""

    def __init__(self, tenant, role):
        self._tenant = tenant
        self._role = role
        self._manager_role = role if role in STAFF_ROLES else "admin"
        self._manager = getattr(tenant, self._manager_role)
        self.company_id = tenant.admin.org_id
        self.distributor_id = tenant.distributor.org_id
        self.retailer_id = tenant.retailer.org_id
        self.product_id = tenant.product_id
        self.route_id = tenant.route_id
        self.sales_user_id = tenant.sales.user_id
        self.delivery_user_id = tenant.delivery.user_id
        self.org_id = self._manager.org_id
        self.staff_role = STAFF_ROLES[self._manager_role]
        self.field_member_id = (
            tenant.delivery if role == "distributor" else tenant.sales
        ).membership_id
        self.new_id = str(uuid4())
        self.new_email = generate_email()
        self.new_phone = f"+9198450{next(sequence) % 100_000:05d}"
        self.now = get_current_time().isoformat()

    @property
    def actor(self):
        return self.new_user if self._role == "new_user" else getattr(self._tenant, self._role)

    @cached_property
    def new_user(self):
        return self._tenant.api.sign_in()

    @cached_property
    def code(self):
        return self._tenant.api.request_code(self.new_email)

    @cached_property
    def phone_code(self):
        return self._tenant.api.request_code(self.new_phone)

    @cached_property
    def link_code(self):
        api = self._tenant.api
        admin = api.create_admin()
        distributor_id = admin.create("/distributors", {"name": "Hill Agencies"})["id"]
        distributor = api.add_member(admin, "distributor", distributor_id)
        return distributor.create("/distributors/link-codes")["code"]

    @cached_property
    def invite_id(self):
        identifier = self.new_user.identifier
        return self._manager.create_invite(self.staff_role, identifier=identifier)["id"]

    @cached_property
    def member_id(self):
        return self._tenant.api.add_member(self._manager, self.staff_role).membership_id

    @cached_property
    def disabled_member_id(self):
        expect_json(self._manager.post(f"/members/{self.member_id}/disable"))
        return self.member_id

    @cached_property
    def notification_id(self):
        self._tenant.place_order()
        return self._tenant.distributor.list_items("/notifications")[0]["id"]

    @cached_property
    def area_id(self):
        return self._tenant.admin.create("/areas", {"name": "Lake View"})["id"]

    @cached_property
    def parent_area_id(self):
        return self._tenant.admin.create("/areas", {"name": "North"})["id"]

    @cached_property
    def unshared_distributor_id(self):
        return self._tenant.admin.create("/distributors", {"name": "Eastern Agencies"})["id"]

    @cached_property
    def unshared_retailer_id(self):
        body = build_retailer(distributorIds=[self.distributor_id])
        return self._tenant.admin.create("/retailers", body)["id"]

    @cached_property
    def unused_route_id(self):
        return self._tenant.add_route(self._tenant.sales, name="Spare")["id"]

    @cached_property
    def scheme_id(self):
        return self._tenant.add_scheme(minQty=1000)["id"]

    @cached_property
    def sku(self):
        return expect_json(self._tenant.admin.get(f"/products/{self.product_id}"))["sku"]

    @cached_property
    def photo_id(self):
        subject = {"subjectType": "product", "subjectId": self.product_id}
        return expect_json(upload_photo(self._tenant.admin, **subject), 201)["id"]

    @cached_property
    def order_id(self):
        return self._place_order()["id"]

    @cached_property
    def accepted_order_id(self):
        return self._tenant.advance_order(self._place_order(), "accept")["id"]

    @cached_property
    def assigned_order_id(self):
        return self._assigned_order["id"]

    @cached_property
    def delivery_id(self):
        return self._assigned_order["deliveries"][0]["id"]

    @cached_property
    def insight_period_start(self):
        """Return the start of a 30-day period, up to tomorrow, that has enough orders."""
        for _ in range(MIN_ORDER_COUNT):
            self._tenant.place_order()
        return str(get_current_time().date() - timedelta(days=28))

    @cached_property
    def tomorrow(self):
        return str(get_current_time().date() + timedelta(days=1))

    @cached_property
    def visit_id(self):
        return self._visit["id"]

    @cached_property
    def visit_client_id(self):
        return self._visit["clientId"]

    @cached_property
    def workday_client_id(self):
        body = {"clientId": str(uuid4()), "startedAt": self.now}
        return self._tenant.sales.create("/workdays", body)["clientId"]

    @cached_property
    def survey_id(self):
        return self._survey["id"]

    @cached_property
    def survey_client_id(self):
        return self._survey["clientId"]

    @cached_property
    def _assigned_order(self):
        tenant = self._tenant
        order = tenant.advance_order(self._place_order(), "accept", "dispatch")
        return expect_json(post_assignment(tenant, order, tenant.delivery))

    @cached_property
    def _visit(self):
        body = {"clientId": str(uuid4()), "retailerId": self.retailer_id, "checkInAt": self.now}
        return self._tenant.sales.create("/visits", body | {"checkInLat": 13, "checkInLng": 77})

    @cached_property
    def _survey(self):
        return self._tenant.scout.create("/surveys", build_survey())

    def _place_order(self):
        placer = self._tenant.retailer if self._role == "retailer" else self._tenant.sales
        return placer.create("/orders", self._tenant.build_order())
