from dataclasses import replace

import pytest


@pytest.fixture
def replace_gateways(app, monkeypatch):
    return lambda **gateways: monkeypatch.setitem(
        app.extensions, "gateways", replace(app.extensions["gateways"], **gateways)
    )
