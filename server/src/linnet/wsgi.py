"""Production entry of the web process and of the `flask` commands."""

from linnet.production import create_production_app

app = create_production_app()
