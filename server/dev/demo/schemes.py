from datetime import date, timedelta

from dev.demo.network import DemoNetwork
from shelfway.schemes.schemas import SchemeCreate
from shelfway.schemes.service import create_scheme

# (name, product names, terms, first day, last day), with days counted from today.
SCHEMES = [
    ("Oil festival", ["Sunflower Oil 1 L"], {"type": "percent", "value": "10"}, -14, 20),
    (
        "Chips 10 + 1",
        ["Masala Chips 50 g", "Salted Chips 50 g", "Aloo Bhujia 200 g"],
        {"type": "bxgy", "min_qty": 10, "free_qty": 1},
        -40,
        45,
    ),
    (
        "Breakfast offer",
        ["Mixed Fruit Jam 500 g", "Assam Tea 1 kg"],
        {"type": "flat", "value": "30", "min_qty": 6},
        -7,
        30,
    ),
    ("Tea week", ["Masala Chai 250 g"], {"type": "percent", "value": "7.5"}, -60, -45),
    ("Summer drinks", ["Mango Drink 600 ml"], {"type": "percent", "value": "12"}, 10, 40),
]


def seed_schemes(network: DemoNetwork, today: date) -> None:
    for name, product_names, terms, first_day, last_day in SCHEMES:
        body = SchemeCreate(
            **{"min_qty": 1, **terms},
            name=name,
            product_ids=[network.products[product_name].id for product_name in product_names],
            start_date=today + timedelta(days=first_day),
            end_date=today + timedelta(days=last_day),
        )
        create_scheme(network.session, network.admin, body)
