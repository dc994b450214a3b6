from tests.factories.users import create_client, create_user
from tests.voice_notes.audio import upload_tone


def test_waveform_follows_the_loudness():
    waveform = upload_tone(create_client(create_user()), silence_seconds=1).json[
        "waveform"
    ]

    assert min(waveform[1:22]) > 90
    assert waveform[26:] == [0] * 22


def test_silence_has_a_flat_waveform():
    response = upload_tone(
        create_client(create_user()), tone_seconds=0, silence_seconds=1
    )

    assert response.json["waveform"] == [0] * 48


def test_voice_note_over_15_minutes_is_refused():
    response = upload_tone(create_client(create_user()), silence_seconds=910)

    assert response.json["error"]["code"] == "voice_note_too_long"


def test_voice_note_without_samples_is_refused():
    response = upload_tone(create_client(create_user()), tone_seconds=0)

    assert response.json["error"]["code"] == "invalid_media"
