import pytest
from sqlalchemy import text

from shelfway.cli import create_parser
from shelfway.core import queries
from shelfway.retailers import search as retailer_search
from tests.support.bodies import build_retailer
from tests.support.network import create_network


@pytest.fixture(params=[(0, 0), (0, 1000), (1000, 1000)], ids=["scan", "filtered scan", "lookup"])
def each_query_plan(request, monkeypatch):
    max_lookup_count, max_filter_count = request.param
    monkeypatch.setattr(queries, "MAX_LOOKUP_COUNT", max_lookup_count)
    monkeypatch.setattr(retailer_search, "MAX_LOOKUP_COUNT", max_lookup_count)
    monkeypatch.setattr(retailer_search, "MAX_FILTER_COUNT", max_filter_count)


def list_shop_names(actor, **params):
    return [shop["name"] for shop in actor.list_items("/retailers", **params)]


@pytest.mark.usefixtures("each_query_plan")
@pytest.mark.parametrize(
    ("fields", "search"),
    [
        ({"name": "City Mart"}, "TY MA"),
        ({"name": "City Mart"}, "ty"),
        ({"name": "लक्ष्मी किराना भंडार"}, "किराना"),
        ({"name": "लक्ष्मी किराना भंडार"}, "ष्मी कि"),
        ({"name": "लक्ष्मी किराना भंडार"}, "भं"),
        ({"name": "Große Café"}, "GROSSE CAFÉ"),
        ({"name": 'The "100%" (A*B) Shop'}, '"100%" (a*'),
        ({"ownerName": "Meera Nair"}, "RA NAI"),
        ({"ownerName": "मीरा नायर"}, "नायर"),
        ({"phone": "9900112233"}, "001 122"),
        ({"phone": "9900112233", "name": "A 2 Z"}, "a 2"),
    ],
)
def test_search_finds_a_part_of_the_name_owner_or_phone(network, fields, search):
    shop = network.admin.create("/retailers", build_retailer(**fields))

    assert list_shop_names(network.admin, search=search) == [shop["name"]]


@pytest.mark.parametrize("search", ["lak%mi", "lak_hmi", "lakshmi OR mart", 'lak" OR "sto', "lak*"])
def test_search_treats_operators_as_text(network, search):
    assert list_shop_names(network.admin, search=search) == []


def test_search_omits_the_shops_of_another_company(api, network):
    create_network(api)

    assert list_shop_names(network.admin, search="lakshmi") == ["Lakshmi Stores"]


def test_renamed_shop_is_found_by_its_new_name(network):
    network.admin.patch(f"/retailers/{network.retailer.org_id}", {"name": "City Mart"})

    assert list_shop_names(network.admin, search="city") == ["City Mart"]


@pytest.mark.usefixtures("each_query_plan")
def test_filters_are_combined(network):
    area_id = network.admin.create("/areas", {"name": "North"})["id"]
    links = {"areaId": area_id, "distributorIds": [network.distributor.org_id]}
    network.admin.create("/retailers", build_retailer(name="Matching", **links))
    network.admin.create("/retailers", build_retailer(name="No distributor", areaId=area_id))
    inactive_shop = network.admin.create("/retailers", build_retailer(name="Inactive", **links))
    network.admin.patch(f"/retailers/{inactive_shop['id']}", {"active": False})

    names = list_shop_names(
        network.admin, areaId=area_id, distributorId=network.distributor.org_id, active=True
    )

    assert names == ["Matching"]


def test_rebuild_command_restores_the_search_index(app, database, network, monkeypatch):
    if not database.is_sqlite:
        pytest.skip("only SQLite has a search index")
    with database.begin_write() as session:
        session.execute(text("INSERT INTO retailer_search (retailer_search) VALUES ('delete-all')"))
    monkeypatch.setenv("DATABASE_URL", app.state.settings.database_url)

    arguments = create_parser().parse_args(["rebuild-summaries"])
    arguments.run(arguments)

    assert list_shop_names(network.admin, search="lakshmi") == ["Lakshmi Stores"]
