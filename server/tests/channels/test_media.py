from io import BytesIO
from uuid import uuid4

import pytest

from linnet.media import service as media_service
from linnet.media.models import MediaKind
from tests.factories.channels import create_channel, create_post
from tests.factories.media import create_media, encode_image
from tests.factories.users import create_client, create_user


def request_media_post(owner, media):
    return create_client(owner).post(
        f"/channels/{create_channel(owner).id}/posts",
        json={"id": str(uuid4()), "mediaKey": str(media.key)},
    )


@pytest.mark.parametrize("kind", [MediaKind.IMAGE, MediaKind.VIDEO])
def test_media_of_a_post_is_readable_by_every_user(kind):
    owner = create_user()
    media = create_media(owner, kind=kind)

    response = request_media_post(owner, media)

    assert response.json["media"]["kind"] == kind
    assert create_client(create_user()).get(f"/media/{media.key}").status_code == 200


def test_media_of_a_deleted_post_is_no_longer_readable():
    owner = create_user()
    media = create_media(owner)
    post_id = request_media_post(owner, media).json["id"]

    create_client(owner).delete(f"/posts/{post_id}")

    assert create_client(create_user()).get(f"/media/{media.key}").status_code == 404


def test_private_media_of_another_user_cannot_be_posted():
    response = request_media_post(create_user(), create_media(create_user()))

    assert response.json["error"]["code"] == "not_found"


def test_edit_can_remove_the_media():
    owner = create_user()
    post_id = request_media_post(owner, create_media(owner)).json["id"]

    response = create_client(owner).put(f"/posts/{post_id}", json={"body": "Text"})

    assert (response.json["mediaKey"], response.json["media"]) == (None, None)


def test_channel_photo_is_readable_by_every_user_and_survives_other_edits():
    owner = create_user()
    channel = create_channel(owner, avatar_key=create_media(owner).key)

    response = create_client(owner).patch(
        f"/channels/{channel.id}", json={"name": "New"}
    )

    assert (
        create_client(create_user()).get(response.json["avatarUrl"]).status_code == 200
    )


def test_null_removes_the_channel_photo():
    owner = create_user()
    channel = create_channel(owner, avatar_key=create_media(owner).key)

    response = create_client(owner).patch(
        f"/channels/{channel.id}", json={"avatarKey": None}
    )

    assert response.json["avatarUrl"] is None


def test_public_page_serves_only_thumbnails_of_its_own_channel(anonymous_client):
    owner = create_user()
    media = media_service.create_media(
        BytesIO(encode_image()), kind=MediaKind.IMAGE, uploader_id=owner.id
    )
    create_post(create_channel(owner, slug="news"), media_key=media.key)
    create_channel(owner, slug="other")

    assert f'src="/c/news/media/{media.key}"' in anonymous_client.get("/c/news").text
    assert anonymous_client.get(f"/c/news/media/{media.key}").mimetype == "image/webp"
    assert anonymous_client.get(f"/c/other/media/{media.key}").status_code == 404
