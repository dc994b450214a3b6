import pytest
from werkzeug.http import parse_options_header

from linnet.media.models import MediaKind
from tests.factories.media import create_media, encode_image, upload_file
from tests.factories.users import create_client, create_user


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_another_user_cannot_read_an_upload(client, suffix):
    media = upload_file(client, encode_image(), "image").json

    response = create_client(create_user()).get(f"/media/{media['mediaKey']}{suffix}")

    assert response.json["error"]["code"] == "not_found"


def test_every_user_can_read_public_media(client):
    media = create_media(create_user(), is_public=True)

    assert client.get(f"/media/{media.key}").status_code == 200


def test_range_request_returns_part_of_the_content(client, user):
    media = create_media(user, b"0123456789")

    response = client.get(f"/media/{media.key}", headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.data) == (206, b"234")


def test_range_past_the_end_is_not_satisfiable(client, user):
    media = create_media(user, b"0123456789")

    response = client.get(f"/media/{media.key}", headers={"Range": "bytes=10-"})

    assert (response.status_code, response.headers["Content-Range"]) == (
        416,
        "bytes */10",
    )


@pytest.mark.parametrize("file_name", ["page.html", "drawing.svg", "تقرير ٢٠٢٧.pdf"])
def test_file_is_only_a_download_with_its_own_name(client, file_name):
    media = upload_file(client, b"<script></script>", "file", fileName=file_name).json

    response = client.get(f"/media/{media['mediaKey']}")

    disposition = parse_options_header(response.headers["Content-Disposition"])
    assert disposition == ("attachment", {"filename": file_name})
    assert response.mimetype == "application/octet-stream"
    assert response.headers["X-Content-Type-Options"] == "nosniff"


def test_profile_photo_is_readable_by_other_users(client, user):
    changes = {"avatarKey": create_media(user).key}

    avatar_url = client.patch("/me", json=changes).json["avatarUrl"]

    assert create_client(create_user()).get(avatar_url).status_code == 200


def test_profile_photo_survives_other_changes(client, user):
    media = create_media(user)
    client.patch("/me", json={"avatarKey": media.key})

    response = client.patch("/me", json={"displayName": "Ana"})

    assert response.json["avatarUrl"] == f"/media/{media.key}"


def test_removed_profile_photo_is_no_longer_readable(client, user):
    media = create_media(user)
    client.patch("/me", json={"avatarKey": media.key})

    response = client.patch("/me", json={"avatarKey": None})

    assert response.json["avatarUrl"] is None
    assert create_client(create_user()).get(f"/media/{media.key}").status_code == 404


def test_another_users_upload_cannot_be_a_profile_photo(client):
    response = client.patch("/me", json={"avatarKey": create_media(create_user()).key})

    assert response.json["error"]["code"] == "not_found"


def test_file_cannot_be_a_profile_photo(client, user):
    media = create_media(user, kind=MediaKind.FILE)

    response = client.patch("/me", json={"avatarKey": media.key})

    assert response.json["error"]["code"] == "invalid_media"
