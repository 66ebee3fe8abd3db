from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from shelfway.memberships.models import Role


class OrderStatus(StrEnum):
    SUBMITTED = "submitted"
    ACCEPTED = "accepted"
    REJECTED = "rejected"
    DISPATCHED = "dispatched"
    DELIVERED = "delivered"
    PARTIALLY_DELIVERED = "partially_delivered"
    CANCELLED = "cancelled"


class OrderAction(StrEnum):
    ACCEPT = "accept"
    REJECT = "reject"
    CANCEL = "cancel"
    EDIT = "edit"
    DISPATCH = "dispatch"
    ASSIGN = "assign"
    DELIVER = "deliver"


@dataclass(frozen=True)
class ActionRule:
    roles: set[Role]
    from_statuses: set[OrderStatus]


ACTION_RULES = {
    OrderAction.ACCEPT: ActionRule({Role.DISTRIBUTOR}, {OrderStatus.SUBMITTED}),
    OrderAction.REJECT: ActionRule({Role.DISTRIBUTOR}, {OrderStatus.SUBMITTED}),
    OrderAction.CANCEL: ActionRule({Role.RETAILER, Role.SALES}, {OrderStatus.SUBMITTED}),
    OrderAction.EDIT: ActionRule({Role.DISTRIBUTOR}, {OrderStatus.SUBMITTED, OrderStatus.ACCEPTED}),
    OrderAction.DISPATCH: ActionRule({Role.DISTRIBUTOR}, {OrderStatus.ACCEPTED}),
    OrderAction.ASSIGN: ActionRule(
        {Role.DISTRIBUTOR}, {OrderStatus.ACCEPTED, OrderStatus.DISPATCHED}
    ),
    OrderAction.DELIVER: ActionRule({Role.DELIVERY}, {OrderStatus.DISPATCHED}),
}


def is_action_permitted(action: OrderAction, role: Role, *, is_placer: bool) -> bool:
    return role in ACTION_RULES[action].roles and (is_placer or action is not OrderAction.CANCEL)


@cache
def list_allowed_actions(
    status: OrderStatus, role: Role, *, is_placer: bool
) -> tuple[OrderAction, ...]:
    return tuple(
        action
        for action, rule in ACTION_RULES.items()
        if status in rule.from_statuses and is_action_permitted(action, role, is_placer=is_placer)
    )
