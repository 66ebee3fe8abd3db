import json
from pathlib import Path

import pytest

from shelfway.core.distance import calculate_distance_m

VECTORS = json.loads((Path(__file__).parents[3] / "test/vectors/distance.json").read_text())


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_distance_matches_shared_vector(vector):
    assert round(calculate_distance_m(vector["start"], vector["end"])) == vector["distanceM"]
