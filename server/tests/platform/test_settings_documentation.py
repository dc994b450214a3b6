import pytest
from pydantic_settings import BaseSettings

import linnet.production  # noqa: F401  # Defines every settings class.
from dev.config import REPOSITORY_DIRECTORY

SETTINGS_CLASSES = [
    settings_class
    for settings_class in BaseSettings.__subclasses__()
    if settings_class.__module__.startswith("linnet.")
]


@pytest.mark.parametrize("settings_class", SETTINGS_CLASSES)
def test_every_setting_is_documented(settings_class):
    manual = (REPOSITORY_DIRECTORY / "docs/deployment.md").read_text()

    undocumented_names = [
        name
        for name in settings_class.model_fields
        if f"`{name.upper()}`" not in manual
    ]

    assert undocumented_names == []
