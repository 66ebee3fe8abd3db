"""Single-use codes with which a further company joins a distributor."""

import hashlib
import re
import secrets
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from shelfway.core.clock import get_current_time
from shelfway.distributors.errors import AlreadyLinkedError, InvalidLinkCodeError
from shelfway.distributors.models import CompanyDistributor, Distributor, LinkCode
from shelfway.distributors.schemas import LinkCodeRead
from shelfway.distributors.service import replace_areas
from shelfway.memberships.models import ActiveMembership, Membership, MembershipStatus

# Without the look-alike characters 0, O, 1 and I. Twelve characters give 60 bits.
CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
CODE_LIFETIME = timedelta(days=7)


def issue_link_code(session: Session, membership: ActiveMembership) -> LinkCodeRead:
    """Return a new code, which replaces the distributor's earlier one."""
    code = "-".join("".join(secrets.choice(CODE_ALPHABET) for _ in range(4)) for _ in range(3))
    expires_at = get_current_time() + CODE_LIFETIME
    session.merge(
        LinkCode(
            distributor_id=membership.org_id, code_hash=hash_link_code(code), expires_at=expires_at
        )
    )
    return LinkCodeRead(code=code, expires_at=expires_at)


def redeem_link_code(session: Session, membership: ActiveMembership, code: str) -> Distributor:
    link_code = session.scalar(select(LinkCode).filter_by(code_hash=hash_link_code(code)))
    if link_code is None or link_code.expires_at <= get_current_time():
        raise InvalidLinkCodeError()
    distributor_id = link_code.distributor_id
    if session.get(CompanyDistributor, (membership.org_id, distributor_id)):
        raise AlreadyLinkedError()
    session.delete(link_code)
    session.add(CompanyDistributor(company_id=membership.org_id, distributor_id=distributor_id))
    replace_areas(session, membership, distributor_id, [])
    # An invite from the first company would let its user read the new company's orders.
    session.execute(
        delete(Membership).where(
            Membership.org_id == distributor_id,
            Membership.status == MembershipStatus.INVITED,
            Membership.invited_by_org_id != distributor_id,
        )
    )
    return session.get_one(Distributor, distributor_id)


def hash_link_code(code: str) -> str:
    return hashlib.sha256(re.sub(r"[\s-]", "", code).upper().encode()).hexdigest()
