from io import BytesIO

import blurhash
import pytest
from PIL import ExifTags, Image

from tests.factories.media import encode_image, upload_file

LOCATION = "Lisbon"


def encode_geotagged_photo(image_format="JPEG"):
    """Returns a 400x300 photo whose left half is red, to be rotated clockwise."""
    image = Image.new("RGB", (400, 300), "blue")
    image.paste("red", (0, 0, 200, 300))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (38.0, 43.0, 0.0),
        ExifTags.GPS.GPSMapDatum: LOCATION,
    }
    return encode_image(
        image, image_format, exif=exif, xmp=LOCATION.encode(), comment=LOCATION
    )


def download_image(client, media):
    return Image.open(BytesIO(client.get(f"/media/{media['mediaKey']}").data))


def test_rotated_photo_is_stored_upright(client):
    media = upload_file(client, encode_geotagged_photo(), "image").json

    image = download_image(client, media)

    assert (media["width"], media["height"]) == image.size == (300, 400)
    assert image.getpixel((290, 10)) == pytest.approx((255, 0, 0), abs=5)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.parametrize("kind", ["image", "animation"])
def test_no_served_copy_has_the_location(client, image_format, kind):
    media = upload_file(client, encode_geotagged_photo(image_format), kind).json

    url = f"/media/{media['mediaKey']}"
    copies = [client.get(url).data, client.get(f"{url}/thumbnail").data]

    assert [dict(Image.open(BytesIO(copy)).getexif()) for copy in copies] == [{}, {}]
    assert LOCATION.encode() not in b"".join(copies)


def test_photo_does_not_keep_its_file_name(client):
    response = upload_file(client, encode_image(), "image", part_file_name="home.png")

    assert (response.json["fileName"], response.json["mimeType"]) == (
        "image.jpg",
        "image/jpeg",
    )


def test_blurhash_has_the_color_of_the_photo(client):
    media = upload_file(client, encode_image(), "image").json

    center_pixel = blurhash.decode(media["blurhash"], 4, 4)[2][2]

    assert center_pixel == pytest.approx([0, 128, 128], abs=10)


def test_transparency_is_kept(client):
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    media = upload_file(client, content, "image").json

    assert download_image(client, media).getpixel((0, 0)) == (0, 0, 0, 0)


def test_large_photo_is_scaled_down(client):
    content = encode_image(Image.new("RGB", (8192, 100)))

    media = upload_file(client, content, "image").json

    assert (media["width"], media["height"]) == (4096, 50)


def test_gif_becomes_an_animation_with_every_frame(client):
    first, *others = [
        Image.new("RGB", (16, 16), color) for color in ("red", "green", "blue")
    ]
    content = encode_image(first, "GIF", append_images=others, duration=100)

    media = upload_file(client, content, "animation").json

    assert download_image(client, media).n_frames == 3


def test_animation_reports_the_size_of_its_content(client):
    media = upload_file(client, encode_geotagged_photo("WEBP"), "animation").json

    assert (media["width"], media["height"]) == download_image(client, media).size


def test_image_over_200_megapixels_is_refused(client):
    content = bytearray(encode_image(image_format="GIF"))
    # Bytes 6 to 9 of a GIF are its width and height.
    content[6:10] = (15_000).to_bytes(2, "little") * 2

    response = upload_file(client, content, "image")

    assert response.json["error"]["code"] == "image_too_large"
