import math
from itertools import permutations
from random import Random

import pytest

from shelfway.sales_routes.tour_search import calculate_tour_length, find_short_tour


def build_distances(node_count, seed=1):
    generator = Random(seed)
    points = [(generator.randrange(1000), generator.randrange(1000)) for _ in range(node_count)]
    return [[round(math.dist(start, end)) for end in points] for start in points]


@pytest.mark.parametrize("node_count", range(1, 9))
def test_small_tour_is_as_short_as_the_best_permutation(node_count):
    distances = build_distances(node_count, seed=node_count)
    expected_length = min(
        calculate_tour_length(distances, (0, *rest)) for rest in permutations(range(1, node_count))
    )

    assert calculate_tour_length(distances, find_short_tour(distances)) == expected_length


def test_tour_visits_each_node_once():
    assert sorted(find_short_tour(build_distances(20))) == list(range(20))


def test_equal_distances_give_an_equal_tour():
    assert find_short_tour(build_distances(20)) == find_short_tour(build_distances(20))


def test_order_is_kept_when_no_other_is_shorter():
    assert find_short_tour([[0] * 5] * 5) == [0, 1, 2, 3, 4]
