"""The routes and events of the app, and the JSON Schema of each of their inputs."""

import json
import re

from flask import current_app

from dev.config import REPOSITORY_DIRECTORY
from linnet.realtime.handlers import client_event_schemas

DOCUMENT = json.loads((REPOSITORY_DIRECTORY / "server/openapi.json").read_bytes())
COMPONENTS = DOCUMENT["components"]["schemas"]


def list_operation_names():
    return set(client_event_schemas) | {
        method + " " + re.sub(r"<(?:\w+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in current_app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


def get_input_schemas(name, example):
    """Returns schemas by location and field. An undocumented field is a string."""
    schemas = {
        (location, field_name): {"type": "string"}
        for location in ("path", "query", "form")
        for field_name in getattr(example, location) or {}
    }
    method, _, path = name.partition(" ")
    operation = DOCUMENT["paths"].get(path, {}).get(method.lower(), {})
    for parameter in operation.get("parameters", []):
        schemas[parameter["in"], parameter["name"]] = _inline_references(
            parameter["schema"]
        )

    contents = operation.get("requestBody", {}).get("content", {}).values()
    body_schemas = (
        [content["schema"] for content in contents]
        if path
        else [COMPONENTS["ClientEvents"]["properties"][name]]
    )
    for body_schema in body_schemas:
        for field_name, schema in _inline_references(body_schema)["properties"].items():
            schemas["form" if example.form else "body", field_name] = schema
    return schemas


def list_unpaged_list_routes():
    """Names the routes that return a list and take no position to continue from."""
    position_names = {"cursor", "beforeSequence", "afterRevision"}
    return {
        f"{method.upper()} {path}"
        for path, operations in DOCUMENT["paths"].items()
        for method, operation in operations.items()
        for content in operation["responses"].get("200", {}).get("content", {}).values()
        if "items" in _inline_references(content["schema"])["properties"]
        and position_names.isdisjoint(
            parameter["name"] for parameter in operation["parameters"]
        )
    }


def _inline_references(node):
    if isinstance(node, list):
        return [_inline_references(item) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return _inline_references(COMPONENTS[node["$ref"].rpartition("/")[2]])
    return {key: _inline_references(value) for key, value in node.items()}
