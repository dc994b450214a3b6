import struct

import pytest

from tests.factories.media import encode_with_ffmpeg, upload_file

LOCATION = "+38.7223-009.1393/"
VIDEO_INPUT = ("-f", "lavfi", "-i", "testsrc=size=64x48:duration=1:rate=5")
AUDIO_INPUT = ("-f", "lavfi", "-i", "sine=duration=1")
IDENTITY_MATRIX = struct.pack(">5i", 0x10000, 0, 0, 0, 0x10000)
QUARTER_TURN_MATRIX = struct.pack(">5i", 0, 0x10000, 0, -0x10000, 0)


@pytest.mark.parametrize(
    ("file_name", "options", "expected_mime_type"),
    [
        ("video.mp4", (), "video/mp4"),
        ("video.mov", (*AUDIO_INPUT, "-c:a", "pcm_s16le"), "video/mp4"),
        ("video.webm", AUDIO_INPUT, "video/webm"),
    ],
)
def test_video_has_dimensions_duration_and_a_thumbnail(
    client, tmp_path, file_name, options, expected_mime_type
):
    content = encode_with_ffmpeg(tmp_path / file_name, *VIDEO_INPUT, *options)

    media = upload_file(client, content, "video").json

    assert (media["mimeType"], media["width"], media["height"]) == (
        expected_mime_type,
        64,
        48,
    )
    assert media["durationMs"] == pytest.approx(1000, abs=100)
    assert client.get(f"/media/{media['mediaKey']}/thumbnail").mimetype == "image/webp"


def test_video_loses_its_location(client, tmp_path):
    content = encode_with_ffmpeg(
        tmp_path / "video.mov", *VIDEO_INPUT, "-metadata", f"location={LOCATION}"
    )

    media = upload_file(client, content, "video").json

    assert LOCATION.encode() in content
    assert LOCATION.encode() not in client.get(f"/media/{media['mediaKey']}").data
    assert b"loci" not in client.get(f"/media/{media['mediaKey']}").data


def test_portrait_video_reports_its_displayed_size(client, tmp_path):
    content = encode_with_ffmpeg(tmp_path / "video.mp4", *VIDEO_INPUT)
    # The last matrix is the video track's.
    rotated_content = QUARTER_TURN_MATRIX.join(content.rsplit(IDENTITY_MATRIX, 1))

    media = upload_file(client, rotated_content, "video").json

    assert (media["width"], media["height"]) == (48, 64)


def test_audio_labeled_as_video_is_refused(client, tmp_path):
    content = encode_with_ffmpeg(tmp_path / "audio.m4a", *AUDIO_INPUT)

    response = upload_file(client, content, "video")

    assert response.json["error"]["code"] == "invalid_media"


def test_playlist_cannot_read_another_file(client, tmp_path):
    segment_path = tmp_path / "segment.ts"
    encode_with_ffmpeg(segment_path, *VIDEO_INPUT, "-c:v", "libx264")
    playlist = f"#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n{segment_path}\n#EXT-X-ENDLIST\n"

    response = upload_file(client, playlist.encode(), "video")

    assert response.json["error"]["code"] == "invalid_media"
