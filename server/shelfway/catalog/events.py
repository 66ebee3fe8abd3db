from uuid import UUID

from sqlalchemy.orm import Session

from shelfway.events.publishing import EventType, publish_event
from shelfway.events.topics import get_catalog_topic


def publish_catalog_event(
    session: Session, company_id: UUID, distributor_id: UUID | None = None
) -> None:
    """Publish a change to a company's products or schemes, or to one distributor's prices."""
    topic = get_catalog_topic(company_id, distributor_id)
    publish_event(session, EventType.CATALOG, company_id, [topic])
