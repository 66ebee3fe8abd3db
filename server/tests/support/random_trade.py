"""Random orders and actions through the API, for two companies that share their shops."""

import random
from dataclasses import replace
from datetime import UTC, datetime, timedelta

from tests.support.actors import expect_json
from tests.support.deliveries import add_executive, build_delivery, post_assignment

OPEN_STATUSES = {"submitted", "accepted", "dispatched"}


class RandomTrade:
    def __init__(self, network, clock, seed):
        self.network, self.clock, self.generator = network, clock, random.Random(seed)
        admin, api = network.admin, network.api
        second_id = admin.create("/distributors", {"name": "Eastern Agencies"})["id"]
        distributors = [network.distributor, api.add_member(admin, "distributor", second_id)]
        self.distributors = {actor.org_id: actor for actor in distributors}
        self.executives = {
            actor.org_id: add_executive(replace(network, distributor=actor))
            for actor in distributors
        }
        area_ids = [admin.create("/areas", {"name": name})["id"] for name in ("North", "South")]
        self.shops = [
            network.add_retailer(
                areaId=area_ids[index % 2], distributorIds=list(self.distributors)
            ).retailer
            for index in range(6)
        ]
        self.sales = api.add_member(admin, "sales")
        network.add_route(self.sales, retailerIds=[shop.org_id for shop in self.shops])
        self.product_ids = [
            network.product_id,
            *(network.add_product(basePrice=price)["id"] for price in ("33.33", "7.05")),
        ]
        network.add_scheme(value="12.5", minQty=4)
        network.add_scheme(type="bxgy", minQty=5, freeQty=1, productIds=self.product_ids[1:2])
        self.competitor = network.add_competitor()
        self.placers = {}
        self.open_orders = []

    def run_steps(self, step_count):
        generator = self.generator
        for _ in range(step_count):
            self.clock.shift(timedelta(minutes=generator.uniform(0, 180)))
            if self.open_orders and generator.random() < 0.72:
                order = self.change_order(
                    self.open_orders.pop(generator.randrange(len(self.open_orders)))
                )
            else:
                order = self.place_order()
            if order["status"] in OPEN_STATUSES:
                self.open_orders.append(order)
        self.network.admin.patch(
            f"/retailers/{generator.choice(self.shops).org_id}", {"active": False}
        )

    def choose_booking_time(self):
        """Return now, or an instant within minutes of a recent midnight in Asia/Kolkata."""
        now = datetime.now(UTC)
        midnight = now.replace(hour=18, minute=30, second=0) - timedelta(
            days=self.generator.randint(1, 2)
        )
        return self.generator.choice(
            [now, midnight + timedelta(seconds=self.generator.uniform(-120, 120))]
        )

    def place_order(self):
        generator = self.generator
        shop = generator.choice(self.shops)
        if generator.random() < 0.15:
            placer, distributor_id = shop, self.network.distributor.org_id
            product_ids = [self.competitor.product_id]
        else:
            placer, distributor_id = (
                generator.choice([shop, self.sales]),
                generator.choice(list(self.distributors)),
            )
            product_ids = generator.sample(self.product_ids, generator.randint(1, 3))
        body = self.network.build_order(
            distributorId=distributor_id,
            retailerId=shop.org_id,
            bookedAt=self.choose_booking_time().isoformat(),
            lines=[{"productId": key, "qty": generator.randint(1, 12)} for key in product_ids],
        )
        order = placer.create("/orders", body)
        self.placers[order["id"]] = placer
        return order

    def change_order(self, order):
        path, distributor = f"/orders/{order['id']}", self.distributors[order["distributorId"]]
        actions = {
            "submitted": ["accept"] * 6 + ["edit", "edit", "reject", "cancel"],
            "accepted": ["dispatch"] * 3 + ["edit"],
            "dispatched": ["deliver"],
        }
        match action := self.generator.choice(actions[order["status"]]):
            case "edit":
                lines = [
                    {
                        "productId": line["productId"],
                        "qty": self.generator.randint(int(index == 0), line["qty"]),
                    }
                    for index, line in enumerate(order["lines"])
                ]
                return expect_json(distributor.patch(f"{path}/lines", {"lines": lines}))
            case "cancel":
                return expect_json(self.placers[order["id"]].post(f"{path}/cancel"))
            case "deliver":
                self.deliver_order(order, distributor)
                return expect_json(distributor.get(path))
        return expect_json(distributor.post(f"{path}/{action}", {"reason": "Unpaid bill"}))

    def deliver_order(self, order, distributor):
        executive = self.executives[distributor.org_id]
        expect_json(
            post_assignment(replace(self.network, distributor=distributor), order, executive)
        )
        outcome = self.generator.choice(["full", "short", "short", "refused"])
        body = build_delivery(order, 0 if outcome == "refused" else None, shortReason="Damaged")
        if outcome == "short":
            for line in body["lines"]:
                line["deliveredQty"] = self.generator.randint(0, line["deliveredQty"])
        executive.create("/deliveries", body)
