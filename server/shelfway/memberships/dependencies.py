"""Route parameters that admit only the listed roles."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends

from shelfway.auth.dependencies import CallerDependency
from shelfway.core.errors import ForbiddenError
from shelfway.memberships.errors import InactiveMembershipError
from shelfway.memberships.models import ActiveMembership, Role


def require_roles(*roles: Role) -> Callable[..., Awaitable[ActiveMembership]]:
    async def get_membership(caller: CallerDependency) -> ActiveMembership:
        if caller.membership is None:
            raise InactiveMembershipError()
        if caller.membership.role not in roles:
            raise ForbiddenError()
        return caller.membership

    return get_membership


AnyMembership = Annotated[ActiveMembership, Depends(require_roles(*Role))]
AdminMembership = Annotated[ActiveMembership, Depends(require_roles(Role.ADMIN))]
DistributorMembership = Annotated[ActiveMembership, Depends(require_roles(Role.DISTRIBUTOR))]
ManagerMembership = Annotated[
    ActiveMembership, Depends(require_roles(Role.ADMIN, Role.DISTRIBUTOR))
]
BuyerMembership = Annotated[ActiveMembership, Depends(require_roles(Role.RETAILER, Role.SALES))]
TradingMembership = Annotated[
    ActiveMembership,
    Depends(require_roles(Role.ADMIN, Role.DISTRIBUTOR, Role.RETAILER, Role.SALES)),
]
CompanyMembership = Annotated[
    ActiveMembership, Depends(require_roles(Role.ADMIN, Role.SALES, Role.SCOUT))
]
