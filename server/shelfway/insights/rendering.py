"""Turns stored findings into text. Names replace the labels here, after the engines have run."""

import json
from functools import cache
from importlib.resources import files

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal, format_percent
from pydantic import BaseModel

from shelfway.core.money import divide_half_up
from shelfway.insights.findings import Finding
from shelfway.insights.llm import LABEL_PATTERN, WrittenFinding
from shelfway.insights.models import Insight
from shelfway.insights.schemas import Evidence, InsightItem, InsightRead
from shelfway.insights.subjects import Subject


class InsightContent(BaseModel):
    currency: str
    findings: list[Finding]
    subjects: dict[str, Subject]
    # Shown in place of `findings` to a reader of `written_language`.
    written_findings: list[WrittenFinding]
    written_language: str


@cache
def load_texts(language: str) -> dict[str, dict[str, str]]:
    path = files("shelfway.insights") / "texts" / f"{language}.json"
    texts: dict[str, dict[str, str]] = json.loads(path.read_text(encoding="utf-8"))
    return texts


def format_amount(minor_units: int, currency: str, locale: str) -> str:
    """Format an amount in whole units of the currency."""
    pattern = "¤#,##,##0" if currency == "INR" else "¤#,##0"
    return format_currency(
        divide_half_up(minor_units, 100), currency, pattern, locale=locale, currency_digits=False
    )


def format_figures(finding: Finding, content: InsightContent, language: str) -> dict[str, str]:
    values = {name: content.subjects[label].name for name, label in finding.labels.items()}
    for name, amount in finding.amounts.items():
        values[name] = format_amount(amount, content.currency, language)
    for name, count in finding.counts.items():
        values[name] = format_decimal(count, locale=language)
    for name, rate in finding.rates.items():
        values[name] = format_percent(
            rate, "+#,##0%;\N{MINUS SIGN}#,##0%" if name == "change" else "0%", language
        )
    if finding.day:
        values["day"] = format_date(finding.day, "d MMM", language)
        values["weekday"] = format_date(finding.day, "EEEE", language)
    return values


def render_finding(
    finding: Finding, insight: Insight, content: InsightContent, language: str
) -> InsightItem:
    values = format_figures(finding, content, language)
    subject = content.subjects.get(finding.labels.get("subject", ""))
    return InsightItem(
        **{
            part: text.format(**values) for part, text in load_texts(language)[finding.kind].items()
        },
        kind=finding.kind,
        tone=finding.tone,
        evidence=Evidence(
            name=finding.evidence,
            start=finding.day or insight.period_from,
            end=finding.day or insight.period_to,
            area_id=subject.report_area_id if subject else None,
            area_name=subject.report_area_name if subject else None,
        ),
    )


def render_written_finding(
    finding: WrittenFinding, insight: Insight, content: InsightContent
) -> InsightItem:
    def insert_names(text: str) -> str:
        return LABEL_PATTERN.sub(lambda match: content.subjects[match[0]].name, text)

    return InsightItem(
        title=insert_names(finding.title),
        detail=insert_names(finding.detail),
        metric=insert_names(finding.metric),
        kind=None,
        tone=finding.tone,
        evidence=Evidence(name=finding.report, start=insight.period_from, end=insight.period_to),
    )


def render_insight(insight: Insight, language: str) -> InsightRead:
    content = InsightContent.model_validate(insight.content)
    is_written = bool(content.written_findings) and content.written_language == language
    if is_written:
        items = [
            render_written_finding(item, insight, content) for item in content.written_findings
        ]
    else:
        items = [render_finding(item, insight, content, language) for item in content.findings]
    return InsightRead(
        id=insight.id,
        company_id=insight.company_id,
        period_from=insight.period_from,
        period_to=insight.period_to,
        order_count=insight.order_count,
        engine="llm" if is_written else "built_in",
        items=items,
        created_at=insight.created_at,
    )
