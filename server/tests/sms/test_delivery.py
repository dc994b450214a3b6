from dataclasses import replace
from datetime import timedelta
from uuid import UUID

import pytest

from linnet.credit.queries import get_balance_cents
from linnet.sms.delivery import QUEUE_TIMEOUT
from linnet.sms.gateway import SmsGatewayError, SmsOutcomeUnknownError
from linnet.sms.tasks import (
    RETRY_INTERVAL,
    deliver_sms,
    reconcile_queued_sms,
)
from tests.factories.credit import list_entries
from tests.factories.sms import get_sms_status, send_delivery_report, send_sms
from tests.factories.users import connect_socket


@pytest.mark.parametrize(
    ("reports", "expected_status"),
    [
        ([(0, "sent")], "queued"),
        ([(0, "delivered"), (1, "sent")], "sent"),
        ([(0, "delivered"), (0, "sent"), (1, "delivered")], "delivered"),
        ([(0, "delivered"), (1, "delivered"), (1, "failed")], "delivered"),
        ([(0, "delivered"), (1, "failed")], "failed"),
        ([(0, "rejected"), (0, "delivered"), (1, "delivered")], "failed"),
    ],
)
def test_status_follows_the_reports_of_all_segments(
    sender, sms_gateway, reports, expected_status
):
    sms = send_sms(sender, body="x" * 200)

    for segment_index, status in reports:
        send_delivery_report(sms_gateway.segments[segment_index], status)

    assert get_sms_status(sender, sms) == expected_status


def test_failed_sms_is_refunded_once(sender, sms_gateway):
    send_sms(sender, body="x" * 200)

    for segment in sms_gateway.segments * 2:
        send_delivery_report(segment, "failed")

    assert list_entries(sender) == [("purchase", 100), ("sms", -20), ("refund", 20)]


def test_each_status_is_published_once(sender, sms_gateway):
    socket = connect_socket(sender)
    send_sms(sender)

    for status in ("sent", "sent", "delivered"):
        send_delivery_report(sms_gateway.segments[0], status)

    assert [event["status"] for event in socket.list_events("sms:update")] == [
        "queued",
        "sent",
        "delivered",
    ]


def test_report_with_an_invalid_signature_refunds_nothing(sender, sms_gateway):
    send_sms(sender)
    [segment] = sms_gateway.segments
    payload, _, signature = segment.report_token.rpartition(".")

    response = send_delivery_report(
        replace(segment, report_token=f"{payload}.{signature[::-1]}"), "failed"
    )

    assert (response.status_code, get_balance_cents(sender.id)) == (403, 90)


def test_redelivered_task_sends_nothing(sender, sms_gateway):
    sms = send_sms(sender)

    deliver_sms.delay(UUID(sms["id"]))

    assert len(sms_gateway.segments) == 1


@pytest.mark.parametrize(
    ("error", "expected_positions"),
    [(SmsGatewayError(), [1, 1, 2]), (SmsOutcomeUnknownError(), [1, 2])],
)
def test_segment_is_retried_only_if_the_gateway_refused_it(
    sender, sms_gateway, time_machine, error, expected_positions
):
    sms_gateway.errors = [error]
    send_sms(sender, body="x" * 200)
    time_machine.move_to(RETRY_INTERVAL)

    reconcile_queued_sms.delay()

    assert [
        segment.concatenation.position for segment in sms_gateway.segments
    ] == expected_positions


def test_sms_that_stays_queued_fails_and_is_refunded(sender, time_machine):
    sms = send_sms(sender)
    time_machine.move_to(QUEUE_TIMEOUT)

    reconcile_queued_sms.delay()

    assert (get_sms_status(sender, sms), get_balance_cents(sender.id)) == (
        "failed",
        100,
    )


def test_refunded_sms_is_not_sent_later(sender, sms_gateway, time_machine):
    sms_gateway.errors = [SmsGatewayError()]
    sms = send_sms(sender)
    time_machine.move_to(QUEUE_TIMEOUT)
    reconcile_queued_sms.delay()

    deliver_sms.delay(UUID(sms["id"]))

    assert len(sms_gateway.segments) == 1


def test_sent_sms_without_a_final_report_is_not_refunded(
    sender, sms_gateway, time_machine
):
    sms = send_sms(sender)
    send_delivery_report(sms_gateway.segments[0], "sent")
    time_machine.move_to(QUEUE_TIMEOUT)

    reconcile_queued_sms.delay()

    assert (get_sms_status(sender, sms), get_balance_cents(sender.id)) == ("sent", 90)


@pytest.mark.parametrize(("delay_minutes", "expected"), [(10.5, [19]), (29.5, [])])
def test_retried_segment_expires_before_the_refund(
    sender, sms_gateway, time_machine, delay_minutes, expected
):
    sms_gateway.errors = [SmsGatewayError()]
    send_sms(sender)

    time_machine.move_to(timedelta(minutes=delay_minutes))
    reconcile_queued_sms()

    assert [
        segment.validity_minutes for segment in sms_gateway.segments[1:]
    ] == expected
