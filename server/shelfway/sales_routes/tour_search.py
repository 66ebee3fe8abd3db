"""Iterated local search for a short closed tour: 2-opt and or-opt moves, double-bridge restarts.

The random seed and the iteration count are fixed, so equal distances give an equal tour.
"""

from collections import deque
from collections.abc import Iterable, Sequence
from random import Random

RANDOM_SEED = 0
NEIGHBOR_COUNT = 8
MAX_SEGMENT_LENGTH = 3
ITERATIONS_PER_NODE = 40
MAX_ITERATION_COUNT = 1500
# Every order of fewer nodes has the same length.
MIN_NODE_COUNT = 4

# Symmetric. Integers keep each gain exact, so the search cannot cycle on rounding errors.
DistanceMatrix = Sequence[Sequence[int]]


def calculate_tour_length(distances: DistanceMatrix, tour: Sequence[int]) -> int:
    return sum(distances[tour[index - 1]][node] for index, node in enumerate(tour))


def find_short_tour(distances: DistanceMatrix) -> list[int]:
    """Return the nodes, starting at 0. They keep their order unless another one is shorter."""
    best_tour = list(range(len(distances)))
    if len(best_tour) < MIN_NODE_COUNT:
        return best_tour
    best_length = calculate_tour_length(distances, best_tour)
    generator = Random(RANDOM_SEED)
    search = LocalSearch(distances)
    changed_nodes: Iterable[int] = best_tour
    search.set_tour(best_tour)
    for _ in range(min(ITERATIONS_PER_NODE * len(best_tour), MAX_ITERATION_COUNT)):
        search.improve_tour(changed_nodes)
        length = calculate_tour_length(distances, search.tour)
        if length < best_length:
            best_tour, best_length = search.tour, length
        perturbed_tour, changed_nodes = apply_double_bridge(best_tour, generator)
        search.set_tour(perturbed_tour)
    return rotate_tour(best_tour, best_tour.index(0))


def rotate_tour(tour: list[int], start_index: int) -> list[int]:
    return tour[start_index:] + tour[:start_index]


def apply_double_bridge(tour: list[int], generator: Random) -> tuple[list[int], list[int]]:
    """Cut the tour into A B C D. Return A D C B, and the nodes at the cuts."""
    tour = rotate_tour(tour, generator.randrange(len(tour)))
    b, c, d = sorted(generator.sample(range(1, len(tour)), 3))
    cut_nodes = [tour[index + offset] for index in (0, b, c, d) for offset in (-1, 0)]
    return tour[:b] + tour[d:] + tour[c:d] + tour[b:c], cut_nodes


def list_nearest_nodes(distances: DistanceMatrix, node: int) -> list[int]:
    other_nodes = (other for other in range(len(distances)) if other != node)
    return sorted(other_nodes, key=distances[node].__getitem__)[:NEIGHBOR_COUNT]


class LocalSearch:
    """Shortens `tour` by moves that join a node to one of its nearest neighbors.

    A `direction` is 1 along the tour and -1 against it. Each move replaces the `tour` list.
    """

    def __init__(self, distances: DistanceMatrix) -> None:
        self.distances = distances
        self.neighbors = [list_nearest_nodes(distances, node) for node in range(len(distances))]

    def set_tour(self, tour: list[int]) -> None:
        self.tour = tour
        self.indexes = dict(zip(tour, range(len(tour)), strict=True))

    def get_next_node(self, node: int, direction: int) -> int:
        return self.tour[(self.indexes[node] + direction) % len(self.tour)]

    def list_nodes_from(self, node: int, direction: int) -> list[int]:
        tour = self.tour[::direction]
        return rotate_tour(tour, tour.index(node))

    def improve_tour(self, changed_nodes: Iterable[int]) -> None:
        """Apply moves until none helps, examining only nodes whose edges have changed."""
        queue = deque(changed_nodes)
        while queue:
            node = queue.popleft()
            moved_nodes = (
                self.apply_two_opt(node, 1)
                or self.apply_two_opt(node, -1)
                or self.apply_or_opt(node, 1)
                or self.apply_or_opt(node, -1)
            )
            queue.extend(moved for moved in moved_nodes if moved not in queue)

    def apply_two_opt(self, node: int, direction: int) -> list[int]:
        """Reverse the path after `node` if that is shorter. Return the nodes with new edges."""
        distances = self.distances
        next_node = self.get_next_node(node, direction)
        for neighbor in self.neighbors[node]:
            gain = distances[node][next_node] - distances[node][neighbor]
            if gain <= 0:
                break
            after = self.get_next_node(neighbor, direction)
            if gain + distances[neighbor][after] - distances[next_node][after] > 0:
                tour = self.list_nodes_from(next_node, direction)
                end_index = tour.index(neighbor) + 1
                self.set_tour(tour[:end_index][::-1] + tour[end_index:])
                return [node, next_node, neighbor, after]
        return []

    def apply_or_opt(self, first: int, direction: int) -> list[int]:
        """Move a segment that starts at `first` if that is shorter. Return as `apply_two_opt`."""
        distances = self.distances
        before = self.get_next_node(first, -direction)
        segment: list[int] = []
        after = first
        for _ in range(min(MAX_SEGMENT_LENGTH, len(self.tour) - 3)):
            last, after = after, self.get_next_node(after, direction)
            segment.append(last)
            removal_gain = (
                distances[before][first] + distances[last][after] - distances[before][after]
            )
            for neighbor in self.neighbors[first]:
                gain = removal_gain - distances[first][neighbor]
                if gain <= 0:
                    break
                for side in (1, -1):
                    other = self.get_next_node(neighbor, side)
                    is_shorter = gain + distances[neighbor][other] - distances[last][other] > 0
                    if is_shorter and neighbor not in segment and other not in segment:
                        rest = [
                            node
                            for node in self.list_nodes_from(other, side)
                            if node not in segment
                        ]
                        self.set_tour(rest + segment)
                        return [before, after, first, last, neighbor, other]
        return []
