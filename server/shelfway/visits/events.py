from sqlalchemy.orm import Session

from shelfway.events import topics
from shelfway.events.publishing import EventType, publish_event
from shelfway.memberships.models import Role
from shelfway.visits.models import SalesRecord


def publish_visit_event(session: Session, record: SalesRecord) -> None:
    """Tell the company's admins that a visit, skip or workday changed."""
    admin_topic = topics.get_role_topic(record.company_id, Role.ADMIN)
    publish_event(session, EventType.VISIT, record.id, [admin_topic])
