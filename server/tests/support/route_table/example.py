"""A valid request to one route, with placeholders that `Records` fills."""

import re
from dataclasses import dataclass, field
from enum import Enum, auto
from string import Formatter

from tests.support.photos import build_image

ALL_ROLES = "admin sales scout distributor delivery retailer"


class Access(Enum):
    PUBLIC = auto()
    USER = auto()
    MEMBER = auto()


@dataclass(frozen=True)
class Example:
    """A string such as "{order_id}" stands for that attribute of `Records`."""

    route: str
    # The roles that succeed. Without a membership, this names the actor that sends the request.
    roles: str
    json: dict | None = None
    # Roles that may call the route but cannot see the example's record. All others get 403.
    hidden_from: str = ""
    access: Access = Access.MEMBER
    # The path parameters whose placeholder is not their own name.
    path: dict = field(default_factory=dict)
    params: dict = field(default_factory=dict)
    # The fields of a multipart body, and the text of its file; without text, it is an image.
    form: dict | None = None
    file_text: str | None = None
    # The reply is 200 and reports or omits each id that is out of scope.
    reports_each_id: bool = False

    def __str__(self):
        return self.route

    @property
    def path_template(self):
        template = self.route.split()[1]
        return re.sub(r"{(\w+)}", lambda match: self.path.get(match[1], match[0]), template)

    def list_id_placeholders(self):
        text = repr([self.path_template, self.params, self.json, self.form])
        return sorted(set(re.findall(r"{(\w+_id)}", text)) - {"new_id"})

    def build_request(self, records, **replacements):
        """Return the arguments of `Actor.send_request`."""

        def fill_placeholders(value):
            if isinstance(value, dict):
                return {key: fill_placeholders(item) for key, item in value.items()}
            if isinstance(value, list):
                return list(map(fill_placeholders, value))
            if not isinstance(value, str):
                return value
            names = [name for _text, name, *_format in Formatter().parse(value) if name]
            return value.format_map(
                {name: replacements.get(name) or getattr(records, name) for name in names}
            )

        request = {
            "method": self.route.split()[0],
            "path": fill_placeholders(self.path_template),
            "params": fill_placeholders(self.params),
            "json": fill_placeholders(self.json),
        }
        if self.form is not None:
            content = (
                fill_placeholders(self.file_text).encode() if self.file_text else build_image()
            )
            request |= {"data": fill_placeholders(self.form), "files": {"file": ("file", content)}}
        return request
