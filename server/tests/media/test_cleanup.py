from datetime import timedelta
from io import BytesIO

import pytest

from linnet.clock import get_current_time
from linnet.extensions import db
from linnet.media import cleanup, service
from linnet.media.models import MediaKind
from linnet.media.storage import create_staging_directory, get_media_directory
from linnet.media.tasks import delete_interrupted_uploads, delete_unreferenced_media
from tests.factories.media import create_media


def test_recent_upload_is_kept_until_it_is_attached(client, user):
    media = create_media(user)

    delete_unreferenced_media()

    assert client.get(f"/media/{media.key}").status_code == 200


def test_old_uploads_are_deleted_in_batches(
    user, media_directory, monkeypatch, time_machine
):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 1)
    create_media(user)
    create_media(user)
    time_machine.move_to(get_current_time() + timedelta(days=8))

    delete_unreferenced_media()

    assert list(media_directory.rglob("content")) == []


def test_referenced_media_is_kept(client, user, time_machine):
    media_key = create_media(user).key
    client.patch("/me", json={"avatarKey": media_key})
    time_machine.move_to(get_current_time() + timedelta(days=8))

    delete_unreferenced_media()

    assert client.get(f"/media/{media_key}").status_code == 200


def test_media_is_deleted_after_its_last_reference(client, user):
    media_key = create_media(user).key
    client.patch("/me", json={"avatarKey": media_key})
    client.patch("/me", json={"avatarKey": None})

    delete_unreferenced_media()

    assert not get_media_directory(media_key).exists()


def test_upload_in_progress_is_kept():
    with create_staging_directory() as directory:
        delete_interrupted_uploads()

        assert directory.exists()


def test_interrupted_upload_is_deleted(time_machine):
    with create_staging_directory() as directory:
        time_machine.move_to(get_current_time() + timedelta(days=1))

        delete_interrupted_uploads()

        assert not directory.exists()


@pytest.mark.parametrize(
    ("method_name", "is_kept"), [("rollback", False), ("commit", True)]
)
def test_files_outlive_a_crash_only_if_their_row_was_committed(
    user, time_machine, method_name, is_kept
):
    media_key = service.create_media(
        BytesIO(b"text"), kind=MediaKind.FILE, uploader_id=user.id
    ).key
    getattr(db.session, method_name)()
    time_machine.move_to(get_current_time() + timedelta(days=1))

    delete_interrupted_uploads()

    assert get_media_directory(media_key).exists() == is_kept
