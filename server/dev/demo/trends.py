"""The changes in demand that the demo's insights find."""

from datetime import timedelta


def calculate_demand_factor(area_name: str, product_name: str, age: timedelta) -> float:
    """One area has declined for a month, and the "Oil festival" scheme lifts its product."""
    area_factor = 0.4 if area_name == "East Market" and age.days < 30 else 1
    scheme_factor = 2.5 if product_name == "Sunflower Oil 1 L" and age.days < 15 else 1
    return area_factor * scheme_factor
