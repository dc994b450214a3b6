"""Synthesizes and measures audio."""

import cmath
import math
import subprocess
import wave
from array import array
from io import BytesIO

from linnet.media.models import MediaKind
from tests.factories.media import create_media, upload_file

STORED_SAMPLE_RATE = 48000
SAMPLE_RATE = 8000
TONE_FREQUENCY_HZ = 440


def encode_tone(tone_seconds=1.0, silence_seconds=0.0, sample_rate=SAMPLE_RATE):
    samples = array(
        "h",
        (
            round(16000 * math.sin(math.tau * TONE_FREQUENCY_HZ * index / sample_rate))
            for index in range(round(tone_seconds * sample_rate))
        ),
    )
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, sample_rate, 0, "NONE", ""))
        writer.writeframes(
            samples.tobytes() + bytes(2 * round(silence_seconds * sample_rate))
        )
    return output.getvalue()


def upload_tone(client, **durations):
    return upload_file(client, encode_tone(**durations), "voice")


def store_tone(uploader, **durations):
    """Skips the conversion of an upload, which runs FFmpeg."""
    content = encode_tone(sample_rate=STORED_SAMPLE_RATE, **durations)
    return create_media(uploader, content, kind=MediaKind.VOICE)


def download_samples(client, media_key):
    content = client.get(f"/media/{media_key}", buffered=True).data
    command = ["ffmpeg", "-i", "-", "-ar", str(SAMPLE_RATE), "-f", "f32le", "-"]
    return array(
        "f",
        subprocess.run(command, input=content, capture_output=True, check=True).stdout,
    )


def measure_amplitude(samples, frequency_hz, start_seconds=0.2, end_seconds=0.8):
    """Returns the amplitude of one frequency, where the generated tone has about 0.5."""
    window = samples[
        round(start_seconds * SAMPLE_RATE) : round(end_seconds * SAMPLE_RATE)
    ]
    step = -1j * math.tau * frequency_hz / SAMPLE_RATE
    return (
        2
        * abs(
            sum(sample * cmath.exp(step * index) for index, sample in enumerate(window))
        )
        / len(window)
    )
