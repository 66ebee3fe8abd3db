"""The demo's organizations, users and catalogs. The logins match dev/test-logins.js."""

import random
from dataclasses import dataclass, field
from itertools import product
from uuid import UUID

from sqlalchemy.orm import Session

from dev.demo.catalog_data import BRIGHTLINE_PRODUCTS, SUNFIELD_PRODUCTS
from shelfway.areas.schemas import AreaCreate
from shelfway.areas.service import create_area
from shelfway.auth.passwords import hash_password
from shelfway.auth.service import get_or_create_user
from shelfway.catalog.models import Product
from shelfway.catalog.products import create_product
from shelfway.catalog.schemas import ProductCreate
from shelfway.companies.schemas import CompanyCreate
from shelfway.companies.service import create_company
from shelfway.distributors.link_codes import issue_link_code, redeem_link_code
from shelfway.distributors.schemas import DistributorCreate
from shelfway.distributors.service import create_distributor
from shelfway.memberships.invites import create_invite
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.memberships.service import accept_invite
from shelfway.retailers.models import Retailer
from shelfway.retailers.schemas import RetailerCreate
from shelfway.retailers.service import create_retailer

DEMO_PASSWORD = "shelfway-demo"
TIME_ZONE = "Asia/Kolkata"
SHARED_DISTRIBUTOR_NAME = "Metro Traders"
DISTRIBUTOR_LOGINS = {
    SHARED_DISTRIBUTOR_NAME: "distributor",
    "Eastern Agencies": "eastern",
    "Kaveri Distributors": "kaveri",
}
# Area name: (latitude, longitude, distributor).
AREAS = {
    "Market Road": (12.9716, 77.5946, SHARED_DISTRIBUTOR_NAME),
    "Lake View": (12.9830, 77.6190, SHARED_DISTRIBUTOR_NAME),
    "Station Quarter": (12.9780, 77.5700, SHARED_DISTRIBUTOR_NAME),
    "East Market": (12.9700, 77.6450, "Eastern Agencies"),
    "Mill Town": (12.9980, 77.6600, "Eastern Agencies"),
    "South End": (12.9300, 77.5830, "Kaveri Distributors"),
}
SHOP_PREFIXES = [
    *("Lakshmi", "New Bharat", "City", "Corner", "Green Basket", "Sunrise", "Ganesh", "Royal"),
    *("Annapurna", "Balaji", "Daily Needs", "Family", "Janata", "Kaveri", "Lotus", "Mayur"),
    *("National", "Om Sai", "Pragati", "Rainbow", "Sagar", "Tulsi", "Udaya", "Vijaya"),
]
SHOP_CATEGORIES = {
    "Stores": "grocery",
    "Mart": "grocery",
    "Supermarket": "supermarket",
    "Provisions": "grocery",
    "Bakery": "bakery",
}


@dataclass
class DemoShop:
    retailer: Retailer
    area_name: str
    owner: ActiveMembership

    @property
    def distributor_name(self) -> str:
        return AREAS[self.area_name][2]


@dataclass
class DemoNetwork:
    """Creates the demo records through the services, and keeps them for the later steps."""

    session: Session
    generator: random.Random
    password_hash: str = field(default_factory=lambda: hash_password(DEMO_PASSWORD))
    area_ids: dict[str, UUID] = field(default_factory=dict)
    distributors: dict[str, ActiveMembership] = field(default_factory=dict)
    shops: list[DemoShop] = field(default_factory=list)

    def __post_init__(self) -> None:
        self.admin = self.add_company("Sunfield Foods", "admin")
        self.second_admin = self.add_company("Brightline Home Care", "brightline")
        self.products = self.add_products(self.admin, "SF", SUNFIELD_PRODUCTS)
        self.second_products = self.add_products(self.second_admin, "BL", BRIGHTLINE_PRODUCTS)
        for name in AREAS:
            self.area_ids[name] = create_area(self.session, self.admin, AreaCreate(name=name)).id
        self.add_distributors()
        self.add_shops()

        shared = self.distributors[SHARED_DISTRIBUTOR_NAME]
        self.sales = self.add_member(self.admin, Role.SALES, "sales", "Sunfield Sales 1")
        self.scout = self.add_member(self.admin, Role.SCOUT, "scout", "Sunfield Scout")
        self.delivery = self.add_member(shared, Role.DELIVERY, "delivery", "Metro Van 1")
        self.add_member(shared, Role.DISTRIBUTOR, "multi", "Group Manager")
        self.add_member(self.distributors["Eastern Agencies"], Role.DISTRIBUTOR, "multi")
        code = issue_link_code(self.session, shared).code
        redeem_link_code(self.session, self.second_admin, code)

    def add_user(self, login: str, name: str | None) -> UUID:
        user = get_or_create_user(self.session, f"{login}@example.com")
        user.name = name or user.name
        user.password_hash = self.password_hash
        return user.id

    def add_company(self, name: str, login: str) -> ActiveMembership:
        user_id = self.add_user(login, f"{name.split()[0]} Head Office")
        body = CompanyCreate(name=name, currency="INR", time_zone=TIME_ZONE)
        company = create_company(self.session, user_id, body)
        return ActiveMembership(company.membership_id, user_id, company.id, Role.ADMIN)

    def add_member(
        self,
        inviter: ActiveMembership,
        role: Role,
        login: str,
        name: str | None = None,
        org_id: UUID | None = None,
    ) -> ActiveMembership:
        org_id = org_id or inviter.org_id
        invite = create_invite(
            self.session, inviter, identifier=f"{login}@example.com", role=role, org_id=org_id
        )
        user_id = self.add_user(login, name)
        membership = accept_invite(self.session, user_id, invite.id)
        return ActiveMembership(membership.id, user_id, org_id, role)

    def add_products(
        self,
        admin: ActiveMembership,
        sku_prefix: str,
        rows_by_brand: dict[str, list[tuple[str, str, int, str]]],
    ) -> dict[str, Product]:
        products: dict[str, Product] = {}
        for brand, rows in rows_by_brand.items():
            for name, unit, pack_size, price in rows:
                body = ProductCreate(
                    sku=f"{sku_prefix}{101 + len(products)}",
                    name=name,
                    brand=brand,
                    unit=unit,
                    pack_size=pack_size,
                    base_price=price,
                )
                products[name] = create_product(self.session, admin, body)
        return products

    def add_distributors(self) -> None:
        for index, (name, login) in enumerate(DISTRIBUTOR_LOGINS.items()):
            area_ids = [self.area_ids[area] for area, values in AREAS.items() if values[2] == name]
            body = DistributorCreate(name=name, phone=f"080555501{index:02d}", area_ids=area_ids)
            distributor = create_distributor(self.session, self.admin, body)
            self.distributors[name] = self.add_member(
                self.admin, Role.DISTRIBUTOR, login, f"{name} Office", distributor.id
            )

    def add_shops(self) -> None:
        first_name, *other_names = product(SHOP_PREFIXES, SHOP_CATEGORIES)
        self.generator.shuffle(other_names)
        for index, (prefix, suffix) in enumerate([first_name, *other_names]):
            area_name = list(AREAS)[index % len(AREAS)]
            lat, lng, distributor_name = AREAS[area_name]
            distributor_ids = [self.distributors[distributor_name].org_id]
            if index == 0:
                distributor_ids.append(self.distributors["Eastern Agencies"].org_id)
            else:
                lat += self.generator.uniform(-0.007, 0.007)
                lng += self.generator.uniform(-0.009, 0.009)
            body = RetailerCreate(
                name=f"{prefix} {suffix}",
                owner_name=f"{prefix} Proprietor",
                phone=f"0805550{index:04d}",
                category=SHOP_CATEGORIES[suffix],
                lat=round(lat, 6),
                lng=round(lng, 6),
                area_id=self.area_ids[area_name],
                distributor_ids=distributor_ids,
            )
            retailer = create_retailer(self.session, self.admin, body)
            login = f"shop{index}" if index else "retailer"
            owner = self.add_member(self.admin, Role.RETAILER, login, body.owner_name, retailer.id)
            self.shops.append(DemoShop(retailer, area_name, owner))
