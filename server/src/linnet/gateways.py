"""Clients of external systems. Each entry point passes its own to create_app."""

from dataclasses import dataclass

from flask import current_app


@dataclass(frozen=True)
class Gateways:
    pass


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
