"""Reads the routes and their inputs from an OpenAPI document."""


def list_operations(document):
    return {
        f"{method.upper()} {path}": operation
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


def walk_inputs(document, name, schema):
    """Yield the name and schema of each value in `schema`, at any depth."""
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    yield name, schema
    children = [(name, child) for child in schema.get("anyOf", [])]
    children += [(name, schema["items"])] if "items" in schema else []
    for child_name, child in [*children, *schema.get("properties", {}).items()]:
        yield from walk_inputs(document, child_name, child)


def list_inputs(document):
    """List the route, name and schema of each value in a query or a body."""
    inputs = []
    for route, operation in list_operations(document).items():
        parameters = operation.get("parameters", [])
        bodies = operation.get("requestBody", {}).get("content", {}).values()
        roots = [(item["name"], item["schema"]) for item in parameters if item["in"] == "query"]
        for root in [*roots, *(("body", body["schema"]) for body in bodies)]:
            inputs += [(route, *value) for value in walk_inputs(document, *root)]
    return inputs
