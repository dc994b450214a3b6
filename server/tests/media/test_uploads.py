from threading import Semaphore
from unittest.mock import Mock

import pytest

from linnet.extensions import db
from linnet.media import programs, service, storage
from linnet.media.file_names import sanitize_file_name
from linnet.rate_limits import UPLOADED_MEGABYTES_PER_USER
from tests.factories.media import encode_image, upload_file
from tests.factories.rate_limits import exhaust_rate_limit


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


@pytest.mark.parametrize(
    ("content", "kind"),
    [
        pytest.param(b"", "file", id="empty"),
        pytest.param(encode_image()[:-1000], "image", id="truncated"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", "image", id="svg"),
        pytest.param(b"<html></html>", "animation", id="html"),
        pytest.param(encode_image(), "video", id="photo-as-video"),
        pytest.param(encode_image(), "voice", id="photo-as-voice"),
    ],
)
def test_invalid_content_is_refused_and_leaves_no_file(
    client, media_directory, content, kind
):
    response = upload_file(client, content, kind)

    assert response.json["error"]["code"] == "invalid_media"
    assert list_files(media_directory) == []


@pytest.mark.parametrize("size_bytes", [1001, 100_000])
def test_oversized_file_is_refused_and_leaves_no_file(
    client, media_directory, monkeypatch, size_bytes
):
    monkeypatch.setattr(service, "MAX_FILE_SIZE_BYTES", 1000)

    response = upload_file(client, bytes(size_bytes), "file")

    assert response.json["error"]["code"] == "file_too_large"
    assert list_files(media_directory) == []


def test_file_may_exceed_the_size_limit_of_other_requests(client):
    assert upload_file(client, bytes(2_000_000), "file").json["sizeBytes"] == 2_000_000


@pytest.mark.parametrize("fields", [{"kind": "file"}, {"kind": "file", "file": "text"}])
def test_upload_without_a_file_is_an_invalid_request(client, fields):
    response = client.post("/media", data=fields, content_type="multipart/form-data")

    assert response.json["error"]["code"] == "invalid_request"


def test_user_cannot_upload_a_sticker(client):
    response = upload_file(client, encode_image(), "sticker")

    assert response.json["error"]["code"] == "invalid_request"


@pytest.mark.usefixtures("rate_limits")
def test_upload_volume_is_rate_limited(client, user):
    exhaust_rate_limit(UPLOADED_MEGABYTES_PER_USER, user.id)

    response = upload_file(client, b"text", "file")

    assert response.json["error"]["code"] == "rate_limited"


def test_upload_holds_no_database_connection(client, monkeypatch):
    transaction_states = []
    create_media = service.create_media

    def record_transaction_state(*args, **kwargs):
        transaction_states.append(db.session().in_transaction())
        return create_media(*args, **kwargs)

    monkeypatch.setattr(service, "create_media", record_transaction_state)

    upload_file(client, b"text", "file")

    assert transaction_states == [False]


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("見積書 2027.pdf", "見積書 2027.pdf"),
        ("نامه\u200cها.txt", "نامه\u200cها.txt"),
        ("../../etc/passwd", "passwd"),
        ("C:\\Users\\ana\\cv.doc", "cv.doc"),
        ("photo\u202egpj.exe", "photogpj.exe"),
        ("a\r\n\0b.txt", "ab.txt"),
        ("..", "file"),
        pytest.param("語" * 300 + ".pdf", "語" * 66 + ".pdf", id="long"),
    ],
)
def test_file_name_is_sanitized(text, expected_name):
    assert sanitize_file_name(text) == expected_name


def test_upload_is_refused_while_every_converter_is_busy(
    client, media_directory, monkeypatch
):
    monkeypatch.setattr(programs, "_program_semaphore", Semaphore(0))
    monkeypatch.setattr(programs, "QUEUE_TIMEOUT_SECONDS", 0)

    response = upload_file(client, encode_image(), "image")

    assert response.json["error"]["code"] == "server_busy"
    assert list_files(media_directory) == []


def test_upload_is_flushed_to_disk(client, media_directory, monkeypatch):
    run_process = Mock(wraps=storage.run_process)
    monkeypatch.setattr(storage, "run_process", run_process)

    upload_file(client, b"content", "file")

    [content_path] = list_files(media_directory)
    program, *paths = run_process.call_args.args[0]
    assert program == "sync"
    assert {content_path, content_path.parent} <= set(paths)
