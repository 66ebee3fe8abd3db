import pytest

from shelfway.core.distance import calculate_distance_m
from tests.support.vectors import load_vectors


@pytest.mark.parametrize("vector", load_vectors("distance"), ids=lambda vector: vector["name"])
def test_distance_matches_shared_vector(vector):
    assert round(calculate_distance_m(vector["start"], vector["end"])) == vector["distanceM"]
