from datetime import date, timedelta
from uuid import UUID

from shelfway.suggestions.baskets import PastOrder, build_usual_basket, describe_habits
from shelfway.suggestions.ranking import rank_products

TODAY = date(2026, 3, 31)
COMPANY_ID, OIL, TEA, SALT = (UUID(int=number) for number in range(4))


def build_order(days_ago, quantities, net=100_00):
    return PastOrder(COMPANY_ID, TODAY - timedelta(days=days_ago), "UTC", net, "INR", quantities)


def build_basket(*history):
    return build_usual_basket(history, {OIL, TEA, SALT}, {}, TODAY)


def test_frequent_product_ranks_above_a_single_recent_purchase():
    assert rank_products([["tea"], ["oil"], ["oil"]], {}) == ["oil", "tea"]


def test_recent_product_ranks_above_an_equally_frequent_older_one():
    assert rank_products([["tea"], ["tea", "oil"], ["oil"]], {}) == ["tea", "oil"]


def test_popularity_orders_products_bought_equally_often():
    assert rank_products([["tea", "oil"]], {"oil": 0.2, "salt": 0.9}) == ["oil", "tea"]


def test_quantity_ignores_one_unusually_large_order():
    basket = build_basket(
        build_order(7, {OIL: 500}), build_order(14, {OIL: 12}), build_order(21, {OIL: 10})
    )

    assert basket[0].qty == 12


def test_basket_is_no_larger_than_the_largest_recent_order():
    basket = build_basket(build_order(7, {OIL: 1, TEA: 1}), build_order(14, {OIL: 1, SALT: 1}))

    assert [item.product_id for item in basket] == [OIL, TEA]


def test_product_past_its_interval_is_due():
    basket = build_basket(
        build_order(7, {OIL: 1}), build_order(14, {OIL: 1, TEA: 1}), build_order(21, {TEA: 1})
    )

    assert [item.reason for item in basket] == [
        "In 2 of the last 3 orders",
        "Due: last bought on 2026-03-17",
    ]


def test_habits_use_the_median_value_and_interval():
    habits = describe_habits(
        [
            build_order(2, {}, net=900_00),
            build_order(9, {}, net=300_00),
            build_order(16, {}, net=320_00),
            build_order(60, {}, net=310_00),
        ]
    )

    assert (habits.usual_net, habits.interval_days) == (310_00, 7)


def test_orders_of_one_day_give_no_interval():
    assert describe_habits([build_order(2, {}), build_order(2, {})]).interval_days is None
