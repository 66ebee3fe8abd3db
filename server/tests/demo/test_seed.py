from sqlalchemy import select

from dev.__main__ import build_settings, create_data_directory
from shelfway.core.database import Database
from shelfway.orders.models import Order
from shelfway.orders.states import OrderStatus


def test_demo_has_an_order_in_every_status(tmp_path):
    create_data_directory(tmp_path / "demo", seed=True)

    database = Database(build_settings(tmp_path / "demo").database_url)
    with database.begin_read() as session:
        statuses = set(session.scalars(select(Order.status)))
    database.close()

    assert statuses == set(OrderStatus)
