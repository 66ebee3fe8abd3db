from dataclasses import dataclass
from uuid import UUID

# The first letter of a label, by the type of its record.
LABEL_PREFIXES = {
    "area": "A",
    "product": "P",
    "scheme": "K",
    "distributor": "D",
    "salesperson": "S",
    "brand": "B",
}


@dataclass(frozen=True)
class Subject:
    """What a label stands for. It is kept away from the engines."""

    name: str
    # For an area, the area whose report has its row. None is the root.
    report_area_id: UUID | None = None
    report_area_name: str | None = None


class SubjectRegistry:
    def __init__(self) -> None:
        self.subjects: dict[str, Subject] = {}
        self._labels: dict[tuple[str, UUID | str], str] = {}

    def assign_label(self, record_type: str, key: UUID | str, subject: Subject) -> str:
        """Return the record's label, which is the same on every call."""
        label = self._labels.setdefault(
            (record_type, key), f"{LABEL_PREFIXES[record_type]}{len(self._labels) + 1}"
        )
        self.subjects[label] = subject
        return label
