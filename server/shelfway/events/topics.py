"""A topic names an audience. An event reaches each socket that holds one of its topics."""

from uuid import UUID

from shelfway.memberships.models import Role


def get_user_topic(user_id: UUID) -> str:
    """Address a user, whichever workspace is open."""
    return f"user:{user_id}"


def get_membership_topic(membership_id: UUID) -> str:
    return f"membership:{membership_id}"


def get_role_topic(org_id: UUID, role: Role, user_id: UUID | None = None) -> str:
    """Address the holders of `role` in an organization, or only `user_id` among them."""
    return f"{role}:{org_id}:{user_id or '*'}"


def get_catalog_topic(company_id: UUID, distributor_id: UUID | None = None) -> str:
    """Address everyone who sees a company's products, or one distributor's prices for them."""
    return f"catalog:{company_id}:{distributor_id or '*'}"
