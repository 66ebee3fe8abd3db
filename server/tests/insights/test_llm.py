import json

import pytest

from tests.support.actors import expect_json
from tests.support.reports import place_orders, post_insight


def build_reply(detail="20 orders from 2026-12-06 came to ₹12,000.", item_count=3):
    # The root area is A1 and the product is P2.
    item = {
        "title": "P2 leads in A1",
        "detail": detail,
        "metric": "100%",
        "report": "sales-by-area",
    }
    return json.dumps({"items": [item] * item_count})


def build_completion(content):
    return {"choices": [{"message": {"content": content}}]}


@pytest.fixture(autouse=True)
def orders(network):
    return place_orders(network, 20)


def generate_insight(network):
    return expect_json(post_insight(network), 201)


def test_model_writes_the_findings_and_names_replace_its_labels(network, chat_server):
    chat_server.response_body = build_completion(build_reply())

    insight = generate_insight(network)

    assert (insight["engine"], insight["items"][0]["title"]) == (
        "llm",
        "Sunflower Oil 1 L leads in All areas",
    )


def test_request_names_the_model_and_the_language_of_the_user(network, chat_server):
    network.admin.patch("/me", {"locale": "hi"})

    generate_insight(network)

    body = json.loads(chat_server.request_bodies[0])
    assert (body["model"], json.loads(body["messages"][1]["content"])["language"]) == (
        "local-model",
        "hi",
    )


def test_reader_of_another_language_gets_the_built_in_findings(network, chat_server):
    chat_server.response_body = build_completion(build_reply())
    generate_insight(network)

    assert network.admin.list_items("/insights", locale="hi")[0]["engine"] == "built_in"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Here are your findings", id="not JSON"),
        pytest.param(build_reply(item_count=2), id="too few items"),
        pytest.param(build_reply(item_count=7), id="too many items"),
        pytest.param(build_reply("Sales came to ₹12,500."), id="unknown amount"),
        pytest.param(build_reply("Sales rose by ३७%."), id="unknown number in Devanagari digits"),
        pytest.param(build_reply("D9 is late."), id="unknown label"),
        pytest.param(build_reply("Sales peaked on 2026-12-20."), id="unknown date"),
    ],
)
def test_unusable_reply_falls_back_to_the_built_in_engine(network, chat_server, content):
    chat_server.response_body = build_completion(content)

    assert generate_insight(network)["engine"] == "built_in"


def test_server_error_falls_back_to_the_built_in_engine(network, chat_server):
    chat_server.response_body = build_completion(build_reply())
    chat_server.status_code = 500

    assert generate_insight(network)["engine"] == "built_in"


def test_late_reply_falls_back_to_the_built_in_engine(network, chat_server, override_settings):
    chat_server.response_body = build_completion(build_reply())
    chat_server.may_reply.clear()
    override_settings(insights_llm_timeout_seconds=0.2)

    assert generate_insight(network)["engine"] == "built_in"
