from dataclasses import replace

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import update

from shelfway.catalog.models import Product
from shelfway.main import create_app
from shelfway.migrations.runner import migrate_database
from tests.support.actors import Api, expect_json
from tests.support.network import create_network
from tests.support.photos import build_image, upload_photo


@pytest.fixture
def open_installation(app, sender):
    """Return a function that serves the SQLite database and the photos in a directory."""
    apps = []

    def create_client(directory):
        database_url = f"sqlite:///{directory / 'shelfway.db'}"
        values = {"database_url": database_url, "upload_directory": directory / "uploads"}
        migrate_database(database_url)
        apps.append(create_app(app.state.settings.model_copy(update=values), sender, sender))
        return TestClient(apps[-1])

    yield create_client
    for opened_app in apps:
        opened_app.state.database.close()


def test_restored_backup_serves_the_orders_and_photos(
    run_command, open_installation, sender, tmp_path
):
    network = create_network(Api(open_installation(tmp_path), sender))
    order = network.place_order()
    image = build_image()
    subject = {"subjectType": "product", "subjectId": network.product_id}
    photo = expect_json(upload_photo(network.admin, image, **subject), 201)

    run_command("backup", tmp_path / "backup")
    network.place_order()

    admin = replace(network.admin, client=open_installation(tmp_path / "backup"))
    assert [item["id"] for item in admin.list_items("/orders")] == [order["id"]]
    assert admin.get(photo["url"]).content == image


def test_backup_during_a_write_holds_only_committed_rows(
    run_command, open_installation, sender, tmp_path
):
    client = open_installation(tmp_path)
    network = create_network(Api(client, sender))

    with client.app.state.database.begin_write() as session:
        session.execute(update(Product).values(base_price=1))
        run_command("backup", tmp_path / "backup")

    admin = replace(network.admin, client=open_installation(tmp_path / "backup"))
    assert [product["basePrice"] for product in admin.list_items("/products")] == ["120.00"]


def test_backup_that_would_omit_the_photos_is_refused(
    run_command, open_installation, sender, tmp_path
):
    network = create_network(Api(open_installation(tmp_path), sender))
    upload_photo(network.admin, subjectType="product", subjectId=network.product_id)

    with pytest.raises(SystemExit, match=r"UPLOAD_DIRECTORY .* does not exist: missing"):
        run_command("backup", "backup", UPLOAD_DIRECTORY="missing")


def test_backup_does_not_overwrite_a_directory(run_command, tmp_path):
    run_command("migrate")

    with pytest.raises(SystemExit, match="output directory already exists"):
        run_command("backup", tmp_path)


def test_backup_of_a_missing_database_is_refused(run_command):
    with pytest.raises(SystemExit, match=r"does not exist: shelfway\.db"):
        run_command("backup", "backup")


def test_backup_of_postgresql_points_to_pg_dump(run_command):
    with pytest.raises(SystemExit, match="use pg_dump"):
        run_command("backup", "backup", DATABASE_URL="postgresql+psycopg:///unused")
