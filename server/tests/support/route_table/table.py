"""At least one example of every route. The isolation test and the route benchmark run them."""

from collections import defaultdict

from tests.support.route_table.accounts import ACCOUNT_EXAMPLES
from tests.support.route_table.field_work import FIELD_WORK_EXAMPLES
from tests.support.route_table.orders import ORDER_EXAMPLES, REPORT_EXAMPLES
from tests.support.route_table.setup import CATALOG_EXAMPLES, NETWORK_EXAMPLES

UUID_PATTERN = r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}"

EXAMPLES = [
    *ACCOUNT_EXAMPLES,
    *NETWORK_EXAMPLES,
    *CATALOG_EXAMPLES,
    *ORDER_EXAMPLES,
    *FIELD_WORK_EXAMPLES,
    *REPORT_EXAMPLES,
]

EXAMPLES_BY_ROUTE = defaultdict(list)
for entry in EXAMPLES:
    EXAMPLES_BY_ROUTE[entry.route].append(entry)
FIRST_EXAMPLES = [examples[0] for examples in EXAMPLES_BY_ROUTE.values()]
