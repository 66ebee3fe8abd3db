"""The kinds of record that can have a photo. Each model has a `photo_url` column."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import Session

from shelfway.catalog.events import publish_catalog_event
from shelfway.catalog.products import select_visible_products
from shelfway.deliveries.scope import select_visible_deliveries
from shelfway.deliveries.service import publish_delivery_change
from shelfway.memberships.models import ActiveMembership, Role
from shelfway.photos.models import PhotoSubjectType
from shelfway.visits.events import publish_visit_event
from shelfway.visits.scope import select_visible_visits


@dataclass(frozen=True)
class PhotoSubject:
    # A membership that sees the record sees its photo.
    select_visible: Callable[[ActiveMembership], Select[Any]]
    uploader_role: Role
    is_replaceable: bool
    publish_change: Callable[[Session, Any], None]


PHOTO_SUBJECTS = {
    PhotoSubjectType.DELIVERY: PhotoSubject(
        select_visible=select_visible_deliveries,
        uploader_role=Role.DELIVERY,
        is_replaceable=False,
        publish_change=publish_delivery_change,
    ),
    PhotoSubjectType.PRODUCT: PhotoSubject(
        select_visible=select_visible_products,
        uploader_role=Role.ADMIN,
        is_replaceable=True,
        publish_change=lambda session, product: publish_catalog_event(session, product.company_id),
    ),
    PhotoSubjectType.VISIT: PhotoSubject(
        select_visible=select_visible_visits,
        uploader_role=Role.SALES,
        is_replaceable=False,
        publish_change=publish_visit_event,
    ),
}
