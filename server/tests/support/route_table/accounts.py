from functools import partial

from tests.support.actors import COMPANY
from tests.support.route_table.example import ALL_ROLES, Access, Example

MANAGERS = "admin distributor retailer"
OWN_INVITE = {"membership_id": "{invite_id}"}

PublicExample = partial(Example, access=Access.PUBLIC)
UserExample = partial(Example, access=Access.USER)

ACCOUNT_EXAMPLES = [
    PublicExample("GET /health", "admin"),
    PublicExample("POST /auth/otp", "admin", {"identifier": "{new_email}"}),
    PublicExample("POST /auth/login", "admin", {"identifier": "{new_email}", "code": "{code}"}),
    UserExample("POST /auth/logout", "new_user"),
    UserExample("GET /me", "admin"),
    UserExample("PATCH /me", "admin", {"name": "Head Office"}),
    UserExample(
        "POST /me/contacts", "new_user", {"identifier": "{new_phone}", "code": "{phone_code}"}
    ),
    UserExample("POST /me/deletion", "new_user", {}),
    UserExample("POST /companies", "new_user", COMPANY),
    UserExample("GET /memberships", "admin"),
    UserExample("POST /memberships/{membership_id}/accept", "new_user", path=OWN_INVITE),
    UserExample("POST /memberships/{membership_id}/decline", "new_user", path=OWN_INVITE),
    UserExample("GET /notifications", "distributor"),
    UserExample("GET /notifications/unread-count", "distributor"),
    UserExample("POST /notifications/read", "distributor", {"throughId": "{notification_id}"}),
    UserExample("POST /notifications/{notification_id}/read", "distributor"),
    Example("GET /companies", ALL_ROLES),
    Example("GET /companies/setup-progress", "admin"),
    Example(
        "POST /invites",
        MANAGERS,
        {"identifier": "{new_email}", "role": "{staff_role}", "orgId": "{org_id}"},
    ),
    Example("POST /invites/{invite_id}/resend", MANAGERS),
    Example("DELETE /invites/{invite_id}", MANAGERS),
    Example("GET /members", MANAGERS, params={"orgId": "{org_id}"}),
    Example("POST /members/{member_id}/disable", MANAGERS),
    Example(
        "POST /members/{member_id}/enable", MANAGERS, path={"member_id": "{disabled_member_id}"}
    ),
]
