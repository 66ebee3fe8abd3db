"""The optional engine: an operator's own OpenAI-compatible chat endpoint writes the findings."""

import asyncio
import json
import re
from collections.abc import Collection, Iterator
from typing import Annotated, Any

import httpx
import structlog
from pydantic import BaseModel, Field

from shelfway.core.schemas import constrain_text
from shelfway.core.settings import Settings
from shelfway.insights.aggregates import Aggregates, Performance, SalesSegment
from shelfway.insights.engine import MAX_FINDING_COUNT, MIN_FINDING_COUNT
from shelfway.insights.findings import Finding, FindingTone
from shelfway.insights.significance import calculate_change
from shelfway.insights.subjects import LABEL_PREFIXES
from shelfway.reports.schemas import ReportName

logger = structlog.get_logger()

LABEL_PATTERN = re.compile(rf"\b[{''.join(LABEL_PREFIXES.values())}][0-9]+\b")
DATE_PATTERN = re.compile(r"\d{4}-\d{2}-\d{2}")
NUMBER_PATTERN = re.compile(r"\d+(?:,\d+)*(?:\.(\d+))?")
MAX_LISTED_COUNT = 10
INSTRUCTIONS = f"""\
You are a sales analyst for a company that sells through distributors to shops.
From the JSON aggregates, write {MIN_FINDING_COUNT} to {MAX_FINDING_COUNT} short findings, \
the most valuable first, in the language whose code is `language`.
`signals` lists what statistical tests found; treat other differences as normal variation.
Refer to a record only by its label. The first letter gives its type: {LABEL_PREFIXES}.
Use only numbers from the aggregates, in digits. Do not compute or abbreviate them.
Write dates as they are given. Reply with JSON only:
{{"items": [{{"title": "...", "detail": "...", "metric": "the key figure", \
"tone": one of {[*map(str, FindingTone)]}, "report": one of {[*map(str, ReportName)]}}}]}}"""


class WrittenFinding(BaseModel):
    title: Annotated[str, constrain_text(max_length=120)]
    detail: Annotated[str, constrain_text(max_length=500)]
    metric: Annotated[str, constrain_text(max_length=60)]
    tone: FindingTone = FindingTone.NEUTRAL
    report: ReportName = ReportName.SALES_BY_PRODUCT

    @property
    def text(self) -> str:
        return f"{self.title}\n{self.detail}\n{self.metric}"


class WrittenFindings(BaseModel):
    items: list[WrittenFinding] = Field(min_length=MIN_FINDING_COUNT, max_length=MAX_FINDING_COUNT)


class ChatMessage(BaseModel):
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


def convert_to_percent(rate: float) -> float:
    return round(100 * rate, 1)


def describe_segments(segments: list[SalesSegment]) -> list[dict[str, Any]]:
    return [
        {
            "label": segment.label,
            "value": segment.value / 100,
            "previous_value": segment.previous_value / 100,
            "change_percent": convert_to_percent(
                calculate_change(segment.previous_value, segment.value)
            ),
        }
        for segment in sorted(segments, key=lambda segment: -segment.value)[:MAX_LISTED_COUNT]
    ]


def describe_performances(members: list[Performance]) -> dict[str, float]:
    lowest = sorted(members, key=lambda member: member.figure.rate)[:MAX_LISTED_COUNT]
    return {member.label: convert_to_percent(member.figure.rate) for member in lowest}


def describe_finding(finding: Finding) -> dict[str, Any]:
    return {
        "kind": finding.kind,
        "tone": finding.tone,
        **finding.labels,
        **finding.counts,
        **{name: amount / 100 for name, amount in finding.amounts.items()},
        **{f"{name}_percent": convert_to_percent(rate) for name, rate in finding.rates.items()},
        **({"date": str(finding.day)} if finding.day else {}),
    }


def build_prompt(
    aggregates: Aggregates, findings: list[Finding], *, currency: str, language: str
) -> dict[str, Any]:
    """Return the aggregates in the units that a reader sees: major units and percentages."""
    period = aggregates.period
    return {
        "language": language,
        "currency": currency,
        "period": {"from": str(period.start), "to": str(period.end), "day_count": period.day_count},
        "order_count": aggregates.order_count,
        "sales": describe_segments([aggregates.company])[0],
        "sales_by_area": describe_segments(aggregates.areas),
        "sales_by_product": describe_segments(aggregates.products),
        "fill_rate_percent": describe_performances(aggregates.fill_rates),
        "coverage_percent": describe_performances(aggregates.area_coverage),
        "visit_compliance_percent": describe_performances(aggregates.visit_compliance),
        "signals": list(map(describe_finding, findings)),
    }


def list_numbers(value: object) -> Iterator[float]:
    if isinstance(value, dict | list):
        for item in value.values() if isinstance(value, dict) else value:
            yield from list_numbers(item)
    elif isinstance(value, int | float):
        yield abs(value)


def is_known_number(match: re.Match[str], numbers: Collection[float]) -> bool:
    """Accept a number that is one of `numbers`, rounded to the decimals that it shows."""
    written = float(match[0].replace(",", ""))
    tolerance = 0.5 / 10 ** len(match[1] or "")
    return any(abs(written - number) <= tolerance for number in numbers)


def check_figures(text: str, prompt: dict[str, Any]) -> None:
    """Raise ValueError if `text` holds a label, a date or a number that `prompt` does not."""
    prompt_text = json.dumps(prompt)
    for pattern in (LABEL_PATTERN, DATE_PATTERN):
        if unknown := set(pattern.findall(text)) - set(pattern.findall(prompt_text)):
            raise ValueError(f"reply holds {sorted(unknown)}, which the aggregates do not")
        text = pattern.sub(" ", text)
    numbers = list(list_numbers(prompt))
    for match in NUMBER_PATTERN.finditer(text):
        if not is_known_number(match, numbers):
            raise ValueError(f"reply holds {match[0]}, which the aggregates do not")


async def request_findings(settings: Settings, prompt: dict[str, Any]) -> list[WrittenFinding]:
    body = {
        "model": settings.insights_llm_model,
        "temperature": 0,
        "response_format": {"type": "json_object"},
        "messages": [
            {"role": "system", "content": INSTRUCTIONS},
            {"role": "user", "content": json.dumps(prompt)},
        ],
    }
    # One deadline for the whole exchange: httpx's own timeout restarts with every chunk.
    async with (
        asyncio.timeout(settings.insights_llm_timeout_seconds),
        httpx.AsyncClient(timeout=None) as client,
    ):
        response = await client.post(str(settings.insights_llm_url), json=body)
    completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
    return WrittenFindings.model_validate_json(completion.choices[0].message.content).items


def write_findings(settings: Settings, prompt: dict[str, Any]) -> list[WrittenFinding]:
    """Return the model's findings, or none if its reply is malformed, late or unfounded."""
    try:
        findings = asyncio.run(request_findings(settings, prompt))
        for finding in findings:
            check_figures(finding.text, prompt)
    except (httpx.HTTPError, TimeoutError, ValueError) as error:
        logger.warning("insights_llm_reply_refused", error_type=type(error).__name__)
        return []
    return findings
