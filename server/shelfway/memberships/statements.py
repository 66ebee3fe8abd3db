"""Scoped statements for hot paths, where building a statement costs more than running it."""

from collections.abc import Callable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from shelfway.core.queries import AnyResult, AnySelect, execute_core
from shelfway.memberships.models import ActiveMembership, Role


class ScopedStatement:
    """Decorates a statement builder so that it runs once per role.

    The builder receives a membership whose ids are bind parameters, so it may branch on the role
    but use the ids only inside SQL expressions. It selects columns, not ORM entities.
    """

    def __init__(self, build_statement: Callable[[ActiveMembership], AnySelect]) -> None:
        self.get_statement = cache(lambda role: build_statement(create_placeholder(role)))

    def execute(
        self, session: Session, membership: ActiveMembership, **parameters: object
    ) -> AnyResult:
        statement = self.get_statement(membership.role)
        return execute_core(session, statement, get_id_parameters(membership) | parameters)

    def bind(self, membership: ActiveMembership, **parameters: object) -> AnySelect:
        """Return the statement with its parameters set, for the caller to extend."""
        statement = self.get_statement(membership.role)
        return statement.params(get_id_parameters(membership) | parameters)


def create_placeholder(role: Role) -> ActiveMembership:
    ids: dict[str, Any] = {
        name: bindparam(f"caller_{name}") for name in ("id", "user_id", "org_id")
    }
    return ActiveMembership(role=role, **ids)


def get_id_parameters(membership: ActiveMembership) -> dict[str, UUID]:
    return {
        "caller_id": membership.id,
        "caller_user_id": membership.user_id,
        "caller_org_id": membership.org_id,
    }
