import io
import json

from openpyxl import Workbook

from tests.support.actors import expect_json


def build_workbook(rows, title="Products"):
    workbook = Workbook()
    workbook.active.title = title
    for row in rows:
        workbook.active.append(row)
    return workbook


def encode_workbook(workbook):
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def post_file(actor, kind, content, column_mapping=None, **form):
    if column_mapping is not None:
        form["columnMapping"] = json.dumps(column_mapping)
    return actor.post(f"/imports/{kind}", files={"file": ("list.csv", content)}, data=form)


def import_lines(actor, kind, *lines, **options):
    return expect_json(post_file(actor, kind, "\n".join(lines).encode(), **options))


def get_counts(result):
    return result["createdCount"], result["updatedCount"], result["unchangedCount"]


def list_messages(result):
    return [error["message"] for error in result["errors"]]
