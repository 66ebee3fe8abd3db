from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import Session

from shelfway.areas.models import ROOT_AREA_NAME
from shelfway.areas.service import select_visible_areas
from shelfway.areas.tree import map_root_area_ids
from shelfway.core.clock import get_current_time
from shelfway.core.models import generate_id
from shelfway.distributors.service import select_visible_distributors
from shelfway.imports.parsing import ParsedRow
from shelfway.imports.plans import (
    ImportPlan,
    RecordRow,
    build_update,
    find_changes,
    get_single_match,
    index_by_text,
)
from shelfway.imports.schemas import RowAction
from shelfway.imports.values import build_match_key
from shelfway.memberships.models import ActiveMembership, OrgType
from shelfway.retailers.errors import IncompletePinError
from shelfway.retailers.models import CompanyRetailer, DistributorRetailer, Retailer
from shelfway.retailers.scope import select_shared_retailer_ids, select_visible_retailers
from shelfway.retailers.service import check_can_edit_details, resolve_company_ids

DEFAULT_CATEGORY = "other"
PHONE_KEY_LENGTH = 10
# Few enough digits that all distinct suffixes fit in one statement's parameters.
PHONE_SUFFIX_LENGTH = 4
DETAIL_COLUMNS = {"name": "name", "ownerName": "owner_name", "lat": "lat", "lng": "lng"}
COMPANY_LINK_COLUMNS = {"category": "category", "area": "area_id"}


def build_phone_key(phone: str) -> str:
    """Drop the plus sign, leading zeros and country code, which spreadsheets often lose."""
    return phone.lstrip("+0")[-PHONE_KEY_LENGTH:]


def build_phone_suffix_filter(rows: Sequence[ParsedRow]) -> ColumnElement[bool]:
    """Match at least the shops that have the phone key of one of `rows`."""
    start = func.length(Retailer.phone) - PHONE_SUFFIX_LENGTH + 1
    suffixes = {row.values["phone"][-PHONE_SUFFIX_LENGTH:] for row in rows}
    return func.substr(Retailer.phone, start).in_(suffixes)


class RetailerPlanner:
    """Matches rows to shops by phone. It adds links to distributors and removes none."""

    @staticmethod
    def select_records(membership: ActiveMembership) -> Select[Retailer]:
        return select_visible_retailers(membership)

    def __init__(
        self, session: Session, membership: ActiveMembership, rows: Sequence[ParsedRow]
    ) -> None:
        self.plan = ImportPlan()
        self.membership = membership
        self.is_company = membership.org_type is OrgType.COMPANY
        self.now = get_current_time()
        # A company keeps its own category and area on its link to the shop.
        self.columns = DETAIL_COLUMNS | ({} if self.is_company else {"category": "category"})
        self.link_columns = COMPANY_LINK_COLUMNS if self.is_company else {}

        candidates = self.select_records(membership).where(build_phone_suffix_filter(rows))
        statement = candidates.with_only_columns(
            Retailer.id,
            Retailer.phone,
            Retailer.created_by_org_id,
            *(getattr(Retailer, column) for column in self.columns.values()),
            *(getattr(CompanyRetailer, column) for column in self.link_columns.values()),
        )
        self.retailers_by_phone = index_by_text(
            session.execute(statement), lambda retailer: build_phone_key(retailer.phone)
        )
        areas = session.scalars(select_visible_areas(membership))
        self.areas_by_name = index_by_text(areas, lambda area: area.name)
        company_ids = resolve_company_ids(session, membership, None)
        self.root_area_ids = map_root_area_ids(session, company_ids)
        self.shared_ids = set(session.scalars(select_shared_retailer_ids(membership.org_id)))
        self.distributors = session.scalars(select_visible_distributors(membership)).all()
        self.distributors_by_name = index_by_text(self.distributors, lambda record: record.name)
        links = select(DistributorRetailer.distributor_id, DistributorRetailer.retailer_id).where(
            DistributorRetailer.distributor_id.in_([record.id for record in self.distributors]),
            DistributorRetailer.retailer_id.in_(
                candidates.with_only_columns(Retailer.id).correlate(None)
            ),
        )
        self.distributor_links = {tuple(link) for link in session.execute(links)}
        self.plan.inserts[Retailer] = []

    def add_row(self, row: ParsedRow) -> None:
        if ("lat" in row.values) != ("lng" in row.values):
            raise IncompletePinError()
        row = self.resolve_references(row)
        phone_key = build_phone_key(row.values["phone"])
        self.plan.check_not_repeated(row, phone_key, field="phone")
        matches = self.retailers_by_phone.get(phone_key)
        if not matches:
            self.add_insert(row)
            return
        name_key = build_match_key(row.values["name"])
        named_matches = [match for match in matches if build_match_key(match.name) == name_key]
        self.add_update(row, get_single_match(named_matches or matches, field="phone"))

    def resolve_references(self, row: ParsedRow) -> ParsedRow:
        """Replace the names of the area and the distributor with ids, and lower the category."""
        values = dict(row.values)
        if "area" in values:
            areas = self.areas_by_name.get(build_match_key(values["area"]), [])
            values["area"] = get_single_match(areas, field="area").id
        if "distributor" in values:
            matches = self.distributors_by_name.get(build_match_key(values["distributor"]), [])
            values["distributor"] = get_single_match(matches, field="distributor").id
        if "category" in values:
            values["category"] = values["category"].lower()
        return ParsedRow(row.number, values)

    def add_insert(self, row: ParsedRow) -> None:
        plan, values, retailer_id = self.plan, row.values, generate_id()
        category = plan.resolve_value(row, "category", DEFAULT_CATEGORY)
        if "ownerName" not in values:
            plan.default_counts["ownerName", None] += 1
        plan.inserts[Retailer].append(
            {
                "id": retailer_id,
                "created_at": self.now,
                "name": values["name"],
                "name_key": values["name"].casefold(),
                "owner_name": values.get("ownerName", values["name"]),
                "phone": values["phone"],
                "category": category,
                "lat": values.get("lat"),
                "lng": values.get("lng"),
                "created_by": self.membership.user_id,
                "created_by_org_id": self.membership.org_id,
                "membership_id": self.membership.id,
            }
        )
        if self.is_company and "area" not in values:
            plan.default_counts["area", ROOT_AREA_NAME] += 1
        plan.inserts[CompanyRetailer] += (
            {
                "company_id": company_id,
                "retailer_id": retailer_id,
                "area_id": values.get("area", root_area_id),
                "category": category,
                "active": True,
            }
            for company_id, root_area_id in self.root_area_ids.items()
        )
        self.add_distributor_link(self.resolve_distributor_id(row), retailer_id)
        plan.record_action(row, RowAction.CREATE, name=values["name"], key=values["phone"])

    def resolve_distributor_id(self, row: ParsedRow) -> UUID | None:
        """Return the row's distributor, or else the only one that the caller sees."""
        distributor_id: UUID | None = row.values.get("distributor")
        if distributor_id:
            return distributor_id
        default = self.distributors[0] if len(self.distributors) == 1 else None
        if self.is_company:
            self.plan.default_counts["distributor", default.name if default else None] += 1
        return default.id if default else None

    def add_update(self, row: ParsedRow, retailer: RecordRow) -> None:
        plan = self.plan
        changes = find_changes(retailer, row, self.columns)
        link_changes = find_changes(retailer, row, self.link_columns)
        if changes:
            is_shared = retailer.id in self.shared_ids
            check_can_edit_details(self.membership, retailer, changes, is_shared=is_shared)
            plan.updates[Retailer].append(build_update(retailer, changes))
        if link_changes:
            link = {"company_id": self.membership.org_id, "retailer_id": retailer.id}
            plan.updates[CompanyRetailer].append(link | link_changes)
        changed_fields = [
            name
            for name, column in (self.columns | self.link_columns).items()
            if column in changes or column in link_changes
        ]
        if self.add_distributor_link(row.values.get("distributor"), retailer.id):
            changed_fields.append("distributor")
        if changed_fields:
            plan.record_action(
                row,
                RowAction.UPDATE,
                name=row.values["name"],
                key=retailer.phone,
                changed_fields=changed_fields,
            )

    def add_distributor_link(self, distributor_id: UUID | None, retailer_id: UUID) -> bool:
        """Plan the link unless it exists, and return whether it was planned."""
        if distributor_id is None or (distributor_id, retailer_id) in self.distributor_links:
            return False
        link = {"distributor_id": distributor_id, "retailer_id": retailer_id, "active": True}
        self.plan.inserts[DistributorRetailer].append(link)
        return True
