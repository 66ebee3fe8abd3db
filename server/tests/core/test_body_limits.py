from dataclasses import replace

from tests.support.actors import expect_json
from tests.support.photos import upload_photo

MIB = 1024 * 1024


def post_login_bytes(api, content):
    headers = {"Content-Type": "application/json"}
    return api.client.post("/auth/login", content=content, headers=headers)


def test_body_of_one_mib_is_parsed(api):
    response = post_login_bytes(api, b"{}".ljust(MIB))

    assert expect_json(response, 422)["code"] == "required"


def test_body_above_one_mib_returns_413(api):
    response = post_login_bytes(api, b"{}".ljust(MIB + 1))

    assert expect_json(response, 413)["code"] == "body_too_large"


def test_body_without_a_declared_length_is_limited(api):
    assert post_login_bytes(api, iter([b" " * MIB, b"{}"])).status_code == 413


def test_upload_above_its_own_limit_returns_413(api):
    response = upload_photo(api.create_admin(), bytes(7 * MIB))

    assert expect_json(response, 413)["code"] == "body_too_large"


def test_large_upload_with_an_invalid_token_is_refused_before_parsing(api):
    caller = replace(api.sign_in(), token="invalid")
    headers = {"Content-Type": "multipart/form-data; boundary=absent"}

    assert caller.post("/photos", content=bytes(2 * MIB), headers=headers).status_code == 401
