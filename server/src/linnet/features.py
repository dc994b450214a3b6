"""Finds the entry modules of every feature package, so that none is listed by hand."""

import pkgutil
from importlib import import_module
from importlib.util import find_spec
from types import ModuleType

from flask import Flask

import linnet


def register_features(app: Flask) -> None:
    # These modules register tables, events and tasks when they are imported.
    for module_name in ("models", "socket_handlers", "tasks"):
        _import_feature_modules(module_name)
    for module_name in ("routes", "commands"):
        for module in _import_feature_modules(module_name):
            app.register_blueprint(module.blueprint)


def _import_feature_modules(module_name: str) -> list[ModuleType]:
    module_paths = [
        f"linnet.{package.name}.{module_name}"
        for package in pkgutil.iter_modules(linnet.__path__)
        if package.ispkg
    ]
    return [import_module(path) for path in module_paths if find_spec(path)]
