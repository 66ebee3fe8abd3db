from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from threading import Barrier

import pytest

from tests.support.servers import count_status_codes, create_http_client, create_server


@pytest.fixture(scope="module")
def client(shared_app, tmp_path_factory):
    with (
        create_server(shared_app, tmp_path_factory.mktemp("server")) as server,
        create_http_client(server) as http_client,
    ):
        yield http_client


def run_simultaneously(client_count, run_client):
    barrier = Barrier(client_count)

    def run_after_barrier(index):
        barrier.wait()
        return run_client(index)

    with ThreadPoolExecutor(client_count) as executor:
        return list(executor.map(run_after_barrier, range(client_count)))


def test_16_simultaneous_sends_of_one_client_id_create_one_order(client, network):
    retailer, body = replace(network.retailer, client=client), network.build_order()

    responses = run_simultaneously(16, lambda _index: retailer.post("/orders", body))

    [order] = retailer.list_items("/orders")
    assert count_status_codes(responses) == {201: 1, 200: 15}
    assert {response.json()["id"] for response in responses} == {order["id"]}


def test_refused_and_replayed_orders_leave_no_gap_in_the_numbers_of_two_companies(client, network):
    networks = [network, network.add_competitor()]
    retailer = replace(network.retailer, client=client)
    bodies = []
    for own_network in networks * 8:
        body = own_network.build_order()
        bodies += [body, own_network.build_order(expectedNet="1.00"), body]

    responses = run_simultaneously(48, lambda index: retailer.post("/orders", bodies[index]))

    assert count_status_codes(responses) == {201: 16, 200: 16, 422: 16}
    for own_network in networks:
        numbers = [order["number"] for order in own_network.admin.list_items("/orders")]
        assert sorted(numbers) == [f"SF-{number:06d}" for number in range(1, 9)]


def test_256_simultaneous_clients_all_succeed(client, network):
    networks = [network.add_retailer() for _ in range(8)]
    distributor = replace(network.distributor, client=client)
    lines = [{"productId": network.add_product()["id"], "qty": 1} for _ in range(3)]

    def run_client(index):
        own_network = networks[index % len(networks)]
        retailer = replace(own_network.retailer, client=client)
        # Opposite line orders would deadlock if the products' rows were locked in that order.
        body = own_network.build_order(lines=lines if index % 2 else lines[::-1])
        placement = retailer.post("/orders", body)
        listing = retailer.get("/orders", params={"limit": 5})
        acceptance = distributor.post(f"/orders/{placement.json()['id']}/accept")
        return placement.status_code, listing.status_code, acceptance.status_code

    assert set(run_simultaneously(256, run_client)) == {(201, 200, 200)}
