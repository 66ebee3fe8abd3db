import pytest

from tests.support.actors import expect_json


@pytest.mark.parametrize("path", ["/products/not-an-id", "/reports/unknown-report"])
def test_malformed_path_parameter_is_treated_as_missing(api, path):
    response = api.create_admin().get(path)

    assert expect_json(response, 404)["code"] == "not_found"
