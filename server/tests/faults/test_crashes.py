import random
import time
from concurrent.futures import ThreadPoolExecutor
from itertools import count

import httpx
from sqlalchemy import func, select

from shelfway.orders.models import Order, OrderLine
from shelfway.reports.models import DailySales
from tests.support.servers import connect_actor, create_server
from tests.support.waiting import wait_until

KILL_COUNT = 20
CLIENT_COUNT = 8
MAX_ORDER_COUNT = 20_000


class OrderSender:
    """Sends orders like the app's queue: one that gets no reply is sent again."""

    def __init__(self, network, retailer):
        self.acknowledged_orders = []
        self._retailer = retailer
        self._bodies = (network.build_order(qty=1 + index % 9) for index in count())
        self._pending_body = next(self._bodies)

    def send_pending_order(self):
        response = self._retailer.post("/orders", self._pending_body)
        assert response.status_code in (200, 201), response.text
        self.acknowledged_orders.append(response.json())
        self._pending_body = next(self._bodies)

    def send_until_disconnect(self):
        try:
            for _ in range(MAX_ORDER_COUNT // CLIENT_COUNT // KILL_COUNT):
                self.send_pending_order()
        except httpx.TransportError:
            return


def kill_under_load(server, senders, delay_seconds):
    def count_orders():
        return sum(len(sender.acknowledged_orders) for sender in senders)

    previous_count = count_orders()
    with ThreadPoolExecutor(CLIENT_COUNT) as executor, server:
        futures = [executor.submit(sender.send_until_disconnect) for sender in senders]
        wait_until(lambda: count_orders() > previous_count)
        time.sleep(delay_seconds)
    for future in futures:
        future.result()


def test_acknowledged_orders_survive_20_kills_once_each(app, database, network, tmp_path):
    generator = random.Random(1)
    server = create_server(app, tmp_path)
    with connect_actor(network.retailer, server) as retailer:
        senders = [OrderSender(network, retailer) for _ in range(CLIENT_COUNT)]
        for _ in range(KILL_COUNT):
            kill_under_load(server, senders, generator.uniform(0, 0.1))
        with server:
            for sender in senders:
                sender.send_pending_order()

    orders = [order for sender in senders for order in sender.acknowledged_orders]
    expected_rows = [
        (order["number"], order["id"], *[order["lines"][0]["qty"] * 120_00] * 2) for order in orders
    ]
    with database.begin_read() as session:
        line_total = select(func.sum(OrderLine.net)).filter_by(order_id=Order.id).scalar_subquery()
        rows = session.execute(select(Order.number, Order.id, Order.net, line_total)).all()
        summary = session.execute(
            select(func.sum(DailySales.order_count), func.sum(DailySales.order_value))
        ).one()

    assert sorted((row[0], str(row[1]), *row[2:]) for row in rows) == sorted(expected_rows)
    assert max(row.number for row in rows) == f"SF-{len(orders):06d}"
    assert summary == (len(orders), sum(row.net for row in rows))
