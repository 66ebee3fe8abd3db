"""Thirty days of surveys of shops that the company does not supply yet."""

from datetime import datetime, timedelta
from itertools import product
from uuid import uuid4

from dev.demo.network import AREAS, DemoNetwork
from dev.demo.orders import move_into_business_hours
from shelfway.surveys.schemas import ConversionCreate, SurveyCreate
from shelfway.surveys.service import convert_survey, create_survey

SHOP_PREFIXES = [
    *("Amrit", "Blue Hill", "Central", "Deepam", "Evergreen", "Fresh Day"),
    *("Golden", "Heritage", "Indus", "Jyothi", "Kamal", "Lucky"),
]
SHOP_CATEGORIES = {"Bazaar": "grocery", "Medicals": "pharmacy", "Tea Stall": "kiosk"}
COMPETITOR_PROBABILITIES = {"Goldrop": 0.7, "Snacko": 0.5, "Hill Brew": 0.35, "Farm Pride": 0.2}
CONVERSION_INTERVAL = 9


def seed_surveys(network: DemoNetwork, now: datetime) -> None:
    generator = network.generator
    own_brands = dict.fromkeys(item.brand for item in network.products.values())
    probabilities = {
        brand: max(0.2, 0.8 - 0.12 * index) for index, brand in enumerate(own_brands)
    } | COMPETITOR_PROBABILITIES
    names = list(product(SHOP_PREFIXES, SHOP_CATEGORIES))
    generator.shuffle(names)
    for index, (prefix, suffix) in enumerate(names):
        area_name = generator.choice(list(AREAS))
        lat, lng, distributor_name = AREAS[area_name]
        brands = [brand for brand, share in probabilities.items() if generator.random() < share]
        body = SurveyCreate(
            client_id=uuid4(),
            shop_name=f"{prefix} {suffix}",
            lat=round(lat + generator.uniform(-0.007, 0.007), 6),
            lng=round(lng + generator.uniform(-0.009, 0.009), 6),
            category=SHOP_CATEGORIES[suffix],
            brands_present=brands,
            top_brand=generator.choice(brands) if brands else None,
            notes="Asks for smaller packs and weekly delivery" if index % 4 == 0 else None,
            surveyed_at=move_into_business_hours(now - timedelta(hours=24 + index * 18)),
        )
        create_survey(network.session, network.scout, body)
        if index % CONVERSION_INTERVAL == 1:
            conversion = ConversionCreate(
                client_id=uuid4(),
                survey_client_id=body.client_id,
                owner_name=f"{prefix} Proprietor",
                phone=f"0805551{index:04d}",
                area_id=network.area_ids[area_name],
                distributor_ids=[network.distributors[distributor_name].org_id],
            )
            convert_survey(network.session, network.scout, conversion)
