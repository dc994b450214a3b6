"""Clients of external systems. Each entry point passes its own to create_app."""

from dataclasses import dataclass

from flask import current_app

from linnet.calls.pstn.gateway import CarrierGateway
from linnet.calls.relay_gateway import RelayGateway
from linnet.purchases.gateway import AppStoreGateway, GooglePlayGateway
from linnet.sms.gateway import SmsGateway


@dataclass(frozen=True)
class Gateways:
    sms: SmsGateway
    # None for a store that the operator has not configured.
    app_store: AppStoreGateway | None
    google_play: GooglePlayGateway | None
    relay: RelayGateway
    carrier: CarrierGateway


def get_gateways() -> Gateways:
    gateways: Gateways = current_app.extensions["gateways"]
    return gateways
