from dataclasses import replace

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from shelfway.auth.models import User
from shelfway.core.database import Database
from shelfway.core.pagination import Page, fetch_page
from shelfway.core.rate_limits import RateLimit
from shelfway.core.settings import Settings
from shelfway.insights import llm
from shelfway.insights.aggregation import load_aggregates
from shelfway.insights.engine import generate_findings
from shelfway.insights.models import Insight
from shelfway.insights.rendering import InsightContent, render_insight
from shelfway.insights.schemas import InsightCreate, InsightQuery, InsightRead
from shelfway.insights.subjects import SubjectRegistry
from shelfway.memberships.models import ActiveMembership
from shelfway.reports.periods import Period
from shelfway.reports.schemas import ScopeQuery
from shelfway.reports.scope import ReportScope, resolve_scope

GENERATION_LIMIT = RateLimit("insights", max_attempt_count=60)


def select_visible_insights(membership: ActiveMembership) -> Select[Insight]:
    return select(Insight).where(Insight.company_id == membership.org_id)


def resolve_language(session: Session, membership: ActiveMembership, locale: str | None) -> str:
    return locale or session.get_one(User, membership.user_id).locale


def resolve_insight_scope(
    session: Session, membership: ActiveMembership, body: InsightCreate
) -> ReportScope:
    """End the period today at the latest, because future dates would read as days without sales."""
    query = ScopeQuery(start=body.period_from, end=body.period_to)
    scope = resolve_scope(session, membership, query, end_field="periodTo")
    return replace(scope, period=Period(scope.period.start, min(scope.period.end, scope.today)))


def create_insight(
    database: Database,
    settings: Settings,
    membership: ActiveMembership,
    body: InsightCreate,
    locale: str | None,
) -> InsightRead:
    """Open its own transactions, so that none is open while the language model is writing."""
    with database.begin_write() as session:
        GENERATION_LIMIT.record_attempt(session, str(membership.org_id))
    registry = SubjectRegistry()
    with database.begin_read() as session:
        language = resolve_language(session, membership, locale)
        scope = resolve_insight_scope(session, membership, body)
        currency = scope.currency
        aggregates = load_aggregates(session, scope, registry)

    findings = generate_findings(aggregates)
    written_findings = []
    if settings.insights_llm_url:
        prompt = llm.build_prompt(aggregates, findings, currency=currency, language=language)
        written_findings = llm.write_findings(settings, prompt)
    labels = [label for finding in findings for label in finding.labels.values()]
    labels += [
        label for finding in written_findings for label in llm.LABEL_PATTERN.findall(finding.text)
    ]
    content = InsightContent(
        currency=currency,
        findings=findings,
        subjects={label: registry.subjects[label] for label in labels},
        written_findings=written_findings,
        written_language=language,
    )

    with database.begin_write() as session:
        insight = Insight(
            company_id=membership.org_id,
            period_from=body.period_from,
            period_to=scope.period.end,
            order_count=aggregates.order_count,
            content=content.model_dump(mode="json"),
        )
        session.add(insight)
        session.flush()
        return render_insight(insight, language)


def list_insights(
    session: Session, membership: ActiveMembership, query: InsightQuery
) -> Page[InsightRead]:
    language = resolve_language(session, membership, query.locale)
    rows, next_cursor = fetch_page(
        session, select_visible_insights(membership), query, [Insight.id], descending=True
    )
    return Page(items=[render_insight(row[0], language) for row in rows], next_cursor=next_cursor)
