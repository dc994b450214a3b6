"""Builds the app for every production process, from environment variables."""

from flask import Flask
from pydantic import ValidationError

from linnet.app import create_app
from linnet.calls.coturn_gateway import CoturnGateway, CoturnSettings
from linnet.config import Settings
from linnet.gateways import Gateways
from linnet.sms.kannel_gateway import KannelSettings, KannelSmsGateway


def create_production_app() -> Flask:
    try:
        settings = Settings()
        gateways = Gateways(
            sms=KannelSmsGateway(KannelSettings()),
            relay=CoturnGateway(CoturnSettings()),
        )
    except ValidationError as error:
        raise SystemExit(_format_settings_error(error)) from None
    return create_app(settings, gateways)


def _format_settings_error(error: ValidationError) -> str:
    descriptions = [
        f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
        for detail in error.errors()
    ]
    return f"Invalid environment variables. {'; '.join(descriptions)}"
