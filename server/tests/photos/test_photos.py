from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from shelfway.photos.files import MAX_PHOTO_BYTES
from tests.support.actors import expect_json
from tests.support.photos import build_image, upload_photo


@pytest.fixture(autouse=True)
def upload_directory(override_settings, tmp_path):
    override_settings(upload_directory=tmp_path)
    return tmp_path


def upload_product_photo(network, content=None, *, actor=None, **fields):
    subject = {"subjectType": "product", "subjectId": network.product_id}
    return upload_photo(actor or network.admin, content, **subject | fields)


def create_product_photo(network, content=None, **fields):
    return expect_json(upload_product_photo(network, content, **fields), 201)


def get_product_photo_url(network):
    return expect_json(network.admin.get(f"/products/{network.product_id}"))["photoUrl"]


def list_file_names(directory):
    return [path.name for path in directory.iterdir()]


def test_upload_sets_the_photo_url(network):
    photo = create_product_photo(network)

    assert get_product_photo_url(network) == f"/photos/{photo['id']}"


def test_retailer_receives_the_uploaded_bytes(network):
    photo = create_product_photo(network, build_image())

    assert network.retailer.get(photo["url"]).content == build_image()


def test_media_type_comes_from_the_content(network):
    photo = create_product_photo(network, build_image("PNG"))

    assert network.admin.get(photo["url"]).headers["Content-Type"] == "image/png"


def test_photo_may_be_cached_privately(network):
    response = network.admin.get(create_product_photo(network)["url"])

    assert response.headers["Cache-Control"] == "private, max-age=31536000, immutable"


def test_photo_of_another_company_returns_404(network):
    photo = create_product_photo(network)

    assert network.add_competitor().admin.get(photo["url"]).status_code == 404


def test_photo_without_a_token_returns_401(api, network):
    assert api.client.get(create_product_photo(network)["url"]).status_code == 401


def test_upload_for_a_product_of_another_company_returns_404(network):
    response = upload_product_photo(network, actor=network.add_competitor().admin)

    assert expect_json(response, 404)["fields"] == {"subjectId": "This record was not found"}


def test_distributor_cannot_upload_a_product_photo(network):
    assert upload_product_photo(network, actor=network.distributor).status_code == 403


def test_upload_without_a_subject_returns_422(network):
    response = upload_photo(network.admin, subjectType="product")

    assert expect_json(response, 422)["fields"] == {"subjectId": "This value is not valid"}


def test_product_named_by_client_id_returns_404(network):
    response = upload_photo(network.admin, subjectType="product", subjectClientId=str(uuid4()))

    assert response.status_code == 404


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", build_image("GIF"), build_image(size=(400, 400))[:-500]],
    ids=["empty", "svg", "gif", "truncated"],
)
def test_content_that_is_not_a_supported_image_is_refused(network, content):
    assert expect_json(upload_product_photo(network, content), 422)["code"] == "invalid_image"


def test_file_over_the_size_limit_returns_413(network):
    content = build_image().ljust(MAX_PHOTO_BYTES + 1, b"\0")

    assert expect_json(upload_product_photo(network, content), 413)["code"] == "photo_too_large"


def test_image_over_the_pixel_limit_returns_413(network):
    content = build_image("PNG", size=(4001, 4000), mode="1")

    assert expect_json(upload_product_photo(network, content), 413)["code"] == "photo_too_large"


def test_replay_returns_the_original_photo_without_validation(network):
    client_id = str(uuid4())
    photo = create_product_photo(network, clientId=client_id)

    assert expect_json(upload_product_photo(network, b"", clientId=client_id)) == photo


def test_concurrent_replays_store_one_file(network, upload_directory):
    client_id = str(uuid4())

    with ThreadPoolExecutor(4) as executor:
        uploads = executor.map(
            lambda _: upload_product_photo(network, clientId=client_id), range(4)
        )

    assert sorted(response.status_code for response in uploads) == [200, 200, 200, 201]
    assert len(list_file_names(upload_directory)) == 1


def test_replacement_deletes_the_previous_file(network, upload_directory):
    create_product_photo(network)

    photo = create_product_photo(network)

    assert list_file_names(upload_directory) == [photo["id"]]


def test_late_replay_does_not_restore_a_replaced_photo(network):
    client_id = str(uuid4())
    create_product_photo(network, clientId=client_id)
    photo = create_product_photo(network)

    upload_product_photo(network, clientId=client_id)

    assert get_product_photo_url(network) == photo["url"]


def test_removal_clears_the_url_and_deletes_the_file(network, upload_directory):
    network.admin.delete(create_product_photo(network)["url"])

    assert (get_product_photo_url(network), list_file_names(upload_directory)) == (None, [])


def test_retailer_cannot_remove_a_product_photo(network):
    assert network.retailer.delete(create_product_photo(network)["url"]).status_code == 403
