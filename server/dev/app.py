"""Builds the app for every dev process: fake gateways, /dev routes and CORS."""

import pkgutil
from importlib import import_module

from flask import Flask
from flask_cors import CORS

from dev import routes
from dev.config import DevSettings
from dev.gateways import create_fake_gateways
from linnet.app import create_app


def create_dev_app() -> Flask:
    app = create_app(DevSettings(), create_fake_gateways())
    for module in pkgutil.iter_modules(routes.__path__, prefix="dev.routes."):
        app.register_blueprint(import_module(module.name).blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    return app
