from datetime import timedelta

import pytest
import time_machine

from linnet.clock import get_current_time
from linnet.config import get_settings
from linnet.media.tasks import delete_unreferenced_media
from tests.commands import run_command
from tests.factories.conversations import create_private_conversation
from tests.factories.media import encode_image
from tests.factories.messages import create_message
from tests.factories.users import create_client, create_user

IMAGE = encode_image(image_format="WEBP")


def create_directory(path, contents_by_name):
    path.mkdir()
    for name, content in contents_by_name.items():
        (path / name).write_bytes(content)
    return path


def fetch_packs():
    return create_client(create_user()).get("/sticker-packs").json["items"]


def list_sticker_ids():
    return {
        pack["name"]: [item["id"] for item in pack["items"]] for pack in fetch_packs()
    }


def test_import_adds_the_images_of_a_directory_in_name_order(tmp_path):
    directory = create_directory(
        tmp_path / "Birds",
        {"b.webp": IMAGE, "a.PNG": encode_image(image_format="PNG"), "LICENSE": b"MIT"},
    )

    run_command("stickers", "import", directory)

    assert list_sticker_ids() == {"Birds": ["a", "b"]}


def test_import_with_an_existing_name_replaces_the_pack(tmp_path):
    run_command(
        "stickers",
        "import",
        create_directory(tmp_path / "Birds", {"a.webp": IMAGE, "b.webp": IMAGE}),
    )

    run_command(
        "stickers",
        "import",
        create_directory(tmp_path / "new", {"b.webp": IMAGE, "c.webp": IMAGE}),
        "--name",
        "Birds",
    )

    assert list_sticker_ids() == {"Birds": ["b", "c"]}


@pytest.mark.parametrize(
    ("contents_by_name", "expected_error"),
    [
        ({}, "sticker_count=0"),
        ({"a.webp": IMAGE, "b.webp": b"corrupt"}, "b.webp"),
        ({"a.webp": IMAGE, "a.gif": IMAGE}, "differ only in extension"),
        ({"a.webp": bytes(2_000_000)}, "MAX_STICKER_SIZE_BYTES"),
    ],
)
def test_invalid_directory_imports_nothing(tmp_path, contents_by_name, expected_error):
    expected_files = set(get_settings().media_directory.rglob("content"))

    result = run_command(
        "stickers", "import", create_directory(tmp_path / "Birds", contents_by_name)
    )

    assert expected_error in result.output
    assert fetch_packs() == []
    assert set(get_settings().media_directory.rglob("content")) == expected_files


def test_any_user_sends_a_sticker_long_after_its_import(tmp_path):
    run_command(
        "stickers", "import", create_directory(tmp_path / "Birds", {"a.webp": IMAGE})
    )
    media_key = fetch_packs()[0]["items"][0]["mediaKey"]
    with time_machine.travel(get_current_time() + timedelta(days=30)):
        delete_unreferenced_media.delay()
    sender = create_user()
    conversation = create_private_conversation(sender, create_user())

    message = create_message(
        conversation, sender, kind="sticker", body=None, mediaKey=media_key
    )

    assert message.media.mime_type == "image/webp"


def test_delete_removes_the_pack(tmp_path):
    run_command(
        "stickers", "import", create_directory(tmp_path / "Birds", {"a.webp": IMAGE})
    )

    run_command("stickers", "delete", "Birds")

    assert fetch_packs() == []
