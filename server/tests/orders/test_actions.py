from tests.support.actors import expect_json


def reduce_quantity(network, order, qty):
    body = {"lines": [{"productId": network.product_id, "qty": qty}]}
    return network.distributor.patch(f"/orders/{order['id']}/lines", body)


def test_reject_without_reason_returns_422(network):
    order = network.place_order()

    response = network.distributor.post(f"/orders/{order['id']}/reject", {"reason": " "})

    assert expect_json(response, 422)["fields"] == {"reason": "This field is required"}


def test_retailer_sees_the_rejection_reason(network):
    order = network.place_order()
    network.distributor.post(f"/orders/{order['id']}/reject", {"reason": "Unpaid bill"})

    order = expect_json(network.retailer.get(f"/orders/{order['id']}"))

    assert (order["status"], order["rejectReason"]) == ("rejected", "Unpaid bill")


def test_cancel_after_acceptance_returns_409(network):
    order = network.advance_order(network.place_order(), "accept")

    error = expect_json(network.retailer.post(f"/orders/{order['id']}/cancel"), 409)

    assert error["message"] == "Order status changed; refresh"


def test_only_the_placer_can_cancel(api, network):
    colleague = api.add_member(network.retailer, "retailer")

    assert colleague.post(f"/orders/{network.place_order()['id']}/cancel").status_code == 403


def test_history_lists_each_status_in_order(network):
    order = network.advance_order(network.place_order(), "accept", "dispatch")

    assert [item["status"] for item in order["history"]] == ["submitted", "accepted", "dispatched"]


def test_allowed_actions_depend_on_the_caller(network):
    order = network.place_order()

    [inbox_order] = network.distributor.list_items("/orders")

    assert order["allowedActions"] == ["cancel"]
    assert inbox_order["allowedActions"] == ["accept", "reject", "edit"]


def test_reduction_below_the_threshold_removes_free_units(network):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)

    [line] = expect_json(reduce_quantity(network, network.place_order(qty=25), 9))["lines"]

    assert (line["freeQty"], line["schemeId"], line["net"]) == (0, None, "1080.00")
    assert line["orderedQty"] == 25


def test_reduction_never_raises_the_net(network):
    network.add_scheme(value="20", minQty=10)

    assert expect_json(reduce_quantity(network, network.place_order(qty=10), 9))["net"] == "960.00"


def test_quantity_increase_is_refused(network):
    response = reduce_quantity(network, network.place_order(qty=5), 6)

    assert expect_json(response, 422)["code"] == "quantity_increase"


def test_removing_the_last_line_is_refused(network):
    response = reduce_quantity(network, network.place_order(), 0)

    assert expect_json(response, 422)["code"] == "empty_order"


def preview_reduction(network, order, qty):
    body = {"lines": [{"productId": network.product_id, "qty": qty}]}
    return expect_json(network.distributor.post(f"/orders/{order['id']}/lines/preview", body))


def test_preview_prices_a_reduction(network):
    network.add_scheme(type="bxgy", minQty=10, freeQty=1)

    preview = preview_reduction(network, network.place_order(qty=25), 19)

    assert (preview["net"], preview["lines"][0]["freeQty"]) == ("2280.00", 1)


def test_preview_leaves_the_order_unchanged(network):
    order = network.place_order(qty=25)

    preview_reduction(network, order, 9)

    assert expect_json(network.retailer.get(f"/orders/{order['id']}")) == order
