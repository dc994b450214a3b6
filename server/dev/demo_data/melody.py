import math
import wave
from array import array
from io import BytesIO

SAMPLE_RATE = 8000
# The opening of "Happy Birthday", as (frequency in Hz, duration in seconds).
MELODY = [
    *((392, 0.3), (392, 0.2), (440, 0.5), (392, 0.5), (523, 0.5), (494, 1.0)),
    *((392, 0.3), (392, 0.2), (440, 0.5), (392, 0.5), (587, 0.5), (523, 1.2)),
]


def encode_melody() -> BytesIO:
    samples = array("h")
    for frequency_hz, duration_seconds in MELODY:
        sample_count = round(duration_seconds * SAMPLE_RATE)
        for index in range(sample_count):
            amplitude = 12000 * (1 - index / sample_count)
            samples.append(
                round(
                    amplitude * math.sin(math.tau * frequency_hz * index / SAMPLE_RATE)
                )
            )
    output = BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setparams((1, 2, SAMPLE_RATE, 0, "NONE", ""))
        writer.writeframes(samples)
    output.seek(0)
    return output
