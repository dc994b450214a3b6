"""Dev entry of the web process and of the `flask` commands."""

from dev.app import create_dev_app

app = create_dev_app()
