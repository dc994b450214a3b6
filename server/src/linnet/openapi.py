"""Prints the OpenAPI document: `python -m linnet.openapi > openapi.json`."""

import json
from typing import Any

from flask import Flask
from pydantic import create_model
from pydantic.json_schema import JsonSchemaMode

from linnet import health
from linnet.features import register_features
from linnet.http import api_spec
from linnet.realtime.handlers import acknowledgement_schemas, client_event_schemas
from linnet.realtime.publishing import server_event_schemas
from linnet.schemas import Schema


def build_openapi_document() -> dict[str, Any]:
    app = Flask("linnet", static_folder=None)
    app.register_blueprint(health.blueprint)
    register_features(app)
    api_spec.register(app)
    with app.app_context():
        document: dict[str, Any] = api_spec.spec
    document["components"]["schemas"] |= {
        **_describe_events("ClientEvents", client_event_schemas, "validation"),
        **_describe_events("ClientAcks", acknowledgement_schemas, "serialization"),
        **_describe_events("ServerEvents", server_event_schemas, "serialization"),
    }
    return document


def _describe_events(
    component_name: str, schemas_by_event: dict[str, type[Schema]], mode: JsonSchemaMode
) -> dict[str, Any]:
    """Returns a component with one property per event, and the components it uses."""
    fields: dict[str, Any] = dict(sorted(schemas_by_event.items()))
    model = create_model(component_name, **fields)
    component = model.model_json_schema(
        ref_template="#/components/schemas/{model}", mode=mode
    )
    return {**component.pop("$defs", {}), component_name: component}


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2, sort_keys=True))
