from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.support.servers import connect_actor, count_status_codes, create_server

CLIENT_COUNT = 256


def test_256_simultaneous_clients_all_succeed(app, network, tmp_path):
    barrier = Barrier(CLIENT_COUNT)

    def run_client(_index):
        barrier.wait()
        placement = retailer.post("/orders", network.build_order())
        listing = retailer.get("/orders", params={"limit": 5})
        return [placement, listing, retailer.post(f"/orders/{placement.json()['id']}/cancel")]

    with (
        create_server(app, tmp_path) as server,
        connect_actor(network.retailer, server) as retailer,
        ThreadPoolExecutor(CLIENT_COUNT) as executor,
    ):
        responses = [
            item for items in executor.map(run_client, range(CLIENT_COUNT)) for item in items
        ]

    assert count_status_codes(responses) == {201: 256, 200: 512}
