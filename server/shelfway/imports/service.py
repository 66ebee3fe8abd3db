from sqlalchemy import func, select
from sqlalchemy.orm import Session

from shelfway.catalog.events import publish_catalog_event
from shelfway.core.database import Database
from shelfway.imports.batches import prepare_batches
from shelfway.imports.errors import MissingColumnsError
from shelfway.imports.parsing import ParsedFile, RefusedRow
from shelfway.imports.plans import ImportPlan
from shelfway.imports.prices import PricePlanner
from shelfway.imports.products import ProductPlanner
from shelfway.imports.retailers import RetailerPlanner
from shelfway.imports.schemas import DefaultUse, FileLayout, ImportResult, RowAction, RowError
from shelfway.memberships.models import ActiveMembership

MAX_ERROR_COUNT = 1000

PlannerClass = type[ProductPlanner | RetailerPlanner | PricePlanner]


def run_import(
    database: Database,
    membership: ActiveMembership,
    planner_class: PlannerClass,
    file: ParsedFile,
    *,
    is_dry_run: bool,
) -> ImportResult:
    """Plan from a snapshot, so that the write transaction lasts only as long as its statements."""
    if file.layout.missing_fields and not is_dry_run:
        raise MissingColumnsError(names=", ".join(file.layout.missing_fields))
    count_records = select(func.count()).select_from(
        planner_class.select_records(membership).subquery()
    )

    def build_plan(session: Session) -> ImportPlan:
        planner = planner_class(session, membership, file.rows)
        planner.plan.add_rows(file.rows, planner.add_row)
        return planner.plan

    with database.begin_read() as session:
        record_count = session.scalar(count_records)
        plan = build_plan(session)
    if is_dry_run or not plan.action_counts:
        return build_result(file, plan)
    dialect = database.write_engine.dialect
    batches = prepare_batches(plan, dialect)
    with database.begin_write(partition_id=membership.org_id) as session:
        # A record created since the snapshot can be one that the plan inserts.
        if session.scalar(count_records) != record_count:
            plan = build_plan(session)
            batches = prepare_batches(plan, dialect)
        for execute_batch in batches:
            execute_batch(session)
        for company_id, distributor_id in plan.changed_catalogs:
            publish_catalog_event(session, company_id, distributor_id)
    return build_result(file, plan)


def build_result(file: ParsedFile, plan: ImportPlan) -> ImportResult:
    layout = file.layout
    refused_rows = sorted(file.refused_rows + plan.refused_rows, key=lambda row: row.number)
    if layout.missing_fields:
        error = MissingColumnsError(names=", ".join(layout.missing_fields))
        refused_rows = [RefusedRow(layout.header_row, error)]
    return ImportResult(
        **dict(layout),
        created_count=plan.action_counts[RowAction.CREATE],
        updated_count=plan.action_counts[RowAction.UPDATE],
        unchanged_count=len(file.rows) - len(plan.refused_rows) - plan.action_counts.total(),
        error_count=len(refused_rows),
        errors=[build_row_error(row, layout) for row in refused_rows[:MAX_ERROR_COUNT]],
        rows=plan.previews,
        defaults=[
            DefaultUse(field=name, value=value, row_count=row_count)
            for (name, value), row_count in plan.default_counts.items()
        ],
    )


def build_row_error(row: RefusedRow, layout: FileLayout) -> RowError:
    column = layout.column_mapping.get(row.error.field or "")
    location = f"Row {row.number}"
    if column:
        location += f', {column} "{row.value}"' if row.value else f", {column}"
    return RowError(
        row=row.number,
        message=f"{location}: {row.error}",
        code=row.error.code,
        params=row.error.params,
        column=column,
        value=row.value or None,
    )
