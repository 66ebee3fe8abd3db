from math import cos, radians

from sqlalchemy.orm import Session

from shelfway.areas.models import Area
from shelfway.areas.schemas import AreaRead
from shelfway.areas.service import select_visible_areas
from shelfway.core.distance import Coordinates
from shelfway.distributors.models import CompanyDistributor, Distributor
from shelfway.distributors.service import read_distributors, select_visible_distributors
from shelfway.memberships.models import ActiveMembership
from shelfway.retailers.models import Retailer
from shelfway.retailers.schemas import OptionalPin
from shelfway.retailers.scope import select_company_retailers
from shelfway.surveys.brands import get_own_brands, list_competitor_brands
from shelfway.surveys.models import Survey
from shelfway.surveys.schemas import NearbyShop, SurveyReference
from shelfway.surveys.service import select_visible_surveys

MAX_NEARBY_SHOP_COUNT = 2000
MAX_PHONE_COUNT = 100_000
PHONE_CHECKSUM_MODULUS = 9_999_991


def read_reference(
    session: Session, membership: ActiveMembership, position: OptionalPin
) -> SurveyReference:
    own_brands = get_own_brands(session, membership.org_id)
    areas = session.scalars(select_visible_areas(membership).order_by(Area.name_key))
    distributors = session.scalars(
        select_visible_distributors(membership)
        .where(CompanyDistributor.active)
        .order_by(Distributor.name_key)
    ).all()
    phones = session.scalars(
        select_company_retailers(membership.org_id)
        .with_only_columns(Retailer.phone)
        .limit(MAX_PHONE_COUNT)
    )
    return SurveyReference(
        own_brands=list(own_brands.values()),
        competitor_brands=list_competitor_brands(session, membership.org_id, list(own_brands)),
        areas=list(map(AreaRead.model_validate, areas)),
        distributors=read_distributors(session, membership, distributors),
        nearby_shops=list_nearby_shops(
            session, membership, resolve_center(session, membership, position)
        ),
        phone_checksums=sorted(set(map(calculate_phone_checksum, phones))),
    )


def calculate_phone_checksum(phone: str) -> int:
    """Reduce the last 10 digits to a value that about 1,000 numbers share.

    A scout may not read the shops' phones, but can compare a typed one with these values.
    test/vectors/phone-checksum.json holds the app to the same results.
    """
    return int(phone.removeprefix("+")[-10:]) % PHONE_CHECKSUM_MODULUS


def resolve_center(
    session: Session, membership: ActiveMembership, position: OptionalPin
) -> Coordinates | None:
    """Return `position`, or else the location of the scout's last survey."""
    if position.lat is not None and position.lng is not None:
        return position.lat, position.lng
    surveys = select_visible_surveys(membership).order_by(Survey.surveyed_at.desc())
    last_survey = session.scalar(surveys.limit(1))
    return (last_survey.lat, last_survey.lng) if last_survey else None


def list_nearby_shops(
    session: Session, membership: ActiveMembership, center: Coordinates | None
) -> list[NearbyShop]:
    statement = (
        select_company_retailers(membership.org_id)
        .with_only_columns(Retailer.name, Retailer.lat, Retailer.lng)
        .where(Retailer.lat.is_not(None))
    )
    if center is not None:
        lat, lng = center
        # A planar approximation is enough to rank by distance, and needs no SQL trigonometry.
        north, east = Retailer.lat - lat, (Retailer.lng - lng) * cos(radians(lat))
        statement = statement.order_by(north * north + east * east)
    rows = session.execute(statement.limit(MAX_NEARBY_SHOP_COUNT))
    return [NearbyShop.model_validate(row._asdict()) for row in rows]
