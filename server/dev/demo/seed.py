import random
from datetime import timedelta

import time_machine
from sqlalchemy import delete

from dev.demo.delivery_trails import seed_delivery_trails
from dev.demo.network import TIME_ZONE, DemoNetwork
from dev.demo.notifications import mark_old_notifications_read
from dev.demo.orders import HISTORY_DAYS, seed_orders
from dev.demo.routes import seed_routes
from dev.demo.schemes import seed_schemes
from dev.demo.surveys import seed_surveys
from dev.demo.visits import seed_visits
from shelfway.core.clock import get_current_time, get_local_date
from shelfway.core.database import Database
from shelfway.core.settings import StorageSettings
from shelfway.messaging.models import OutboxMessage

RANDOM_SEED = 7


def seed_demo_data(settings: StorageSettings) -> None:
    now = get_current_time()
    database = Database(settings.database_url)
    with database.begin_write() as session:
        with time_machine.travel(now - timedelta(days=HISTORY_DAYS + 1)):
            network = DemoNetwork(session, random.Random(RANDOM_SEED))
            seed_schemes(network, get_local_date(now, TIME_ZONE))
            routes = seed_routes(network)
        seed_orders(network, routes, now)
        seed_visits(network, routes, now)
        seed_delivery_trails(network, now)
        seed_surveys(network, now)
        mark_old_notifications_read(session, now)
        # Every demo invite is already accepted.
        session.execute(delete(OutboxMessage))
    database.close()
