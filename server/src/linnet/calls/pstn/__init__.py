"""Calls to phone numbers: the carrier gateway, its reconciliation, and metering."""
