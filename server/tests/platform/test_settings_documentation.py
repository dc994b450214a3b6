import pytest

import linnet.production  # noqa: F401  # Defines every settings class.
from dev.config import REPOSITORY_DIRECTORY
from linnet.config import EnvironmentSettings


@pytest.mark.parametrize("settings_class", EnvironmentSettings.__subclasses__())
def test_every_setting_is_documented(settings_class):
    manual = (REPOSITORY_DIRECTORY / "docs/deployment.md").read_text()

    undocumented_names = [
        name
        for name in settings_class.model_fields
        if f"`{name.upper()}`" not in manual
    ]

    assert undocumented_names == []
