from datetime import timedelta
from subprocess import SubprocessError
from unittest.mock import patch

import pytest
import time_machine

from linnet.clock import get_current_time
from linnet.media.tasks import delete_unreferenced_media
from linnet.voice_notes.tasks import apply_voice_effect, retry_voice_effects
from tests.factories.conversations import create_private_conversation
from tests.factories.media import create_media
from tests.factories.messages import (
    create_message,
    fetch_changed_messages,
    fetch_history,
)
from tests.factories.users import create_client, create_user
from tests.task_queue import discard_tasks
from tests.voice_notes.audio import download_samples, measure_amplitude, store_tone


class VoiceConversation:
    def __init__(self):
        self.sender, self.recipient = create_user(), create_user()
        self.sender_client = create_client(self.sender)
        self.recipient_client = create_client(self.recipient)
        self.conversation = create_private_conversation(self.sender, self.recipient)

    def send_tone(self, effect, **durations):
        self.source_key = str(store_tone(self.sender, **durations).key)
        return self.send_media(self.source_key, effect)

    def send_tone_without_task(self, effect):
        with discard_tasks():
            return self.send_tone(effect)

    def send_media(self, media_key, effect):
        return create_message(
            self.conversation,
            self.sender,
            kind="voice",
            body=None,
            mediaKey=media_key,
            effect=effect,
        )

    def fetch_received_message(self):
        return fetch_history(self.conversation, self.recipient)[0]

    def download_received_samples(self):
        return download_samples(
            self.recipient_client, self.fetch_received_message()["mediaKey"]
        )


@pytest.fixture
def context():
    return VoiceConversation()


@pytest.mark.parametrize(
    ("effect", "expected_frequency_hz"),
    [("chipmunk", 660), ("deep", 330)],
)
def test_effect_shifts_pitch_and_keeps_duration(context, effect, expected_frequency_hz):
    context.send_tone(effect)

    samples = context.download_received_samples()
    peak_frequency_hz = max(
        range(300, 700, 10),
        key=lambda frequency_hz: measure_amplitude(samples, frequency_hz, 0.4, 0.5),
    )
    assert peak_frequency_hz == expected_frequency_hz
    assert context.fetch_received_message()["media"]["durationMs"] == pytest.approx(
        1000, abs=80
    )


def test_robot_moves_the_tone_to_fixed_harmonics(context):
    context.send_tone("robot")

    samples = context.download_received_samples()
    original_amplitude = measure_amplitude(samples, 440)
    assert measure_amplitude(samples, 375) > 3 * original_amplitude
    assert measure_amplitude(samples, 468.75) > 10 * original_amplitude


def test_echo_repeats_a_burst_after_250_and_500_ms(context):
    context.send_tone("echo", tone_seconds=0.1, silence_seconds=0.9)

    samples = context.download_received_samples()
    amplitudes = [
        measure_amplitude(samples, 440, start + 0.025, start + 0.075)
        for start in (0, 0.125, 0.25, 0.375, 0.5)
    ]
    assert [amplitude / amplitudes[0] for amplitude in amplitudes] == pytest.approx(
        [1, 0, 0.625, 0, 0.31], abs=0.06
    )


@pytest.fixture
def fake_processing(context, monkeypatch):
    """Replaces FFmpeg in tests that do not measure audio."""
    monkeypatch.setattr(
        "linnet.voice_notes.tasks.create_processed_media",
        lambda *_args, **_kwargs: store_tone(context.sender, tone_seconds=0),
    )


@pytest.mark.usefixtures("fake_processing")
def test_recipient_never_gets_the_original_recording(context):
    acknowledgement = context.send_tone("deep")

    assert acknowledgement.media_key is None
    assert context.source_key not in str(context.fetch_received_message())
    assert (
        context.recipient_client.get(f"/media/{context.source_key}").status_code == 404
    )


@pytest.mark.usefixtures("fake_processing")
def test_original_recording_is_unreadable_while_the_effect_is_pending(context):
    context.send_tone_without_task("deep")

    assert (
        context.recipient_client.get(f"/media/{context.source_key}").status_code == 404
    )


@pytest.mark.usefixtures("fake_processing")
def test_processed_media_reaches_devices_as_a_new_revision(context):
    acknowledgement = context.send_tone("deep")

    [message] = fetch_changed_messages(
        context.conversation, context.recipient, acknowledgement.revision
    )

    assert message["mediaKey"] is not None


@pytest.mark.usefixtures("fake_processing")
def test_lost_task_is_retried_even_after_media_cleanup(context):
    context.send_tone_without_task("deep")
    delete_unreferenced_media.delay()

    with time_machine.travel(get_current_time() + timedelta(minutes=6)):
        retry_voice_effects.delay()

    assert context.fetch_received_message()["mediaKey"] is not None


@pytest.mark.usefixtures("fake_processing")
def test_repeated_task_changes_nothing(context):
    message_id = context.send_tone("deep").id
    expected = context.fetch_received_message()

    apply_voice_effect.delay(message_id)

    assert context.fetch_received_message() == expected


@pytest.mark.usefixtures("fake_processing")
def test_message_deleted_before_processing_stays_empty(context):
    message_id = context.send_tone_without_task("deep").id
    context.sender_client.delete(f"/messages/{message_id}?scope=all")

    apply_voice_effect.delay(message_id)

    assert context.fetch_received_message()["mediaKey"] is None


@pytest.mark.parametrize(("age_hours", "is_deleted"), [(23, False), (25, True)])
def test_failing_effect_deletes_its_message_after_24_hours(
    context, age_hours, is_deleted
):
    context.send_tone_without_task("deep")

    with (
        patch("linnet.voice_notes.effects.run_ffmpeg", side_effect=SubprocessError),
        time_machine.travel(get_current_time() + timedelta(hours=age_hours)),
    ):
        retry_voice_effects.delay()

    assert context.fetch_received_message()["deletedForAll"] == is_deleted


def request_preview(client, media_key):
    return client.post(
        "/voice-previews", json={"mediaKey": str(media_key), "effect": "chipmunk"}
    )


def test_preview_is_the_first_30_seconds_with_the_effect(context):
    source = store_tone(context.sender, silence_seconds=32)

    preview = request_preview(context.sender_client, source.key).json

    samples = download_samples(context.sender_client, preview["mediaKey"])
    assert preview["durationMs"] == pytest.approx(30_000, abs=80)
    assert measure_amplitude(samples, 660, 0.4, 0.5) > 0.2


def test_preview_of_another_users_recording_is_not_found(context):
    source = store_tone(context.sender)

    assert request_preview(context.recipient_client, source.key).status_code == 404


def test_preview_of_a_photo_is_refused(context):
    response = request_preview(context.sender_client, create_media(context.sender).key)

    assert response.json["error"]["code"] == "invalid_media"
