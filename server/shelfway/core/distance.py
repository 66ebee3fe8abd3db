from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_M = 6_371_000

# Latitude and longitude in degrees.
Coordinates = tuple[float, float]


def calculate_distance_m(start: Coordinates, end: Coordinates) -> float:
    """Return the haversine distance. test/vectors/distance.json holds the app to these values."""
    start_lat, start_lng = map(radians, start)
    end_lat, end_lng = map(radians, end)
    haversine = (
        sin((end_lat - start_lat) / 2) ** 2
        + cos(start_lat) * cos(end_lat) * sin((end_lng - start_lng) / 2) ** 2
    )
    # Rounding can take the haversine of antipodal points above 1.
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(haversine, 1)))
