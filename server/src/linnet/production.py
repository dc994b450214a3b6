"""Builds the app for every production process, from environment variables."""

import os

from flask import Flask
from pydantic import ValidationError

from linnet.app import create_app
from linnet.calls.coturn_gateway import CoturnGateway, CoturnSettings
from linnet.calls.pstn.janus_gateway import JanusGateway, JanusSettings
from linnet.config import Settings
from linnet.gateways import Gateways
from linnet.purchases.app_store_gateway import AppStoreSettings, StoreKitGateway
from linnet.purchases.google_play_gateway import (
    AndroidPublisherGateway,
    GooglePlaySettings,
)
from linnet.sms.kannel_gateway import KannelSettings, KannelSmsGateway


def create_production_app() -> Flask:
    try:
        settings = Settings()
        gateways = Gateways(
            sms=KannelSmsGateway(KannelSettings()),
            app_store=_create_app_store_gateway(),
            google_play=_create_google_play_gateway(),
            relay=CoturnGateway(CoturnSettings()),
            carrier=JanusGateway(JanusSettings()),
        )
    except ValidationError as error:
        raise SystemExit(_format_settings_error(error)) from None
    return create_app(settings, gateways)


def _create_app_store_gateway() -> StoreKitGateway | None:
    if not os.environ.get("APP_STORE_BUNDLE_ID"):
        return None
    return StoreKitGateway(AppStoreSettings())


def _create_google_play_gateway() -> AndroidPublisherGateway | None:
    if not os.environ.get("GOOGLE_PLAY_PACKAGE_NAME"):
        return None
    return AndroidPublisherGateway(GooglePlaySettings())


def _format_settings_error(error: ValidationError) -> str:
    descriptions = [
        f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
        for detail in error.errors()
    ]
    return f"Invalid environment variables. {'; '.join(descriptions)}"
