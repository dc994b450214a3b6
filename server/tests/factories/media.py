import subprocess
from io import BytesIO

from PIL import Image

from linnet.extensions import db
from linnet.media.conversion_output import CONTENT_FILE_NAME
from linnet.media.models import Media, MediaKind
from linnet.media.storage import get_media_directory


def create_media(uploader, content=b"content", **columns):
    """Stores `content` as it is, without validation or conversion."""
    defaults = {
        "uploader_id": uploader.id,
        "kind": MediaKind.IMAGE,
        "mime_type": "image/jpeg",
        "file_name": "image.jpg",
        "size_bytes": len(content),
    }
    media = Media(**defaults | columns)
    db.session.add(media)
    db.session.commit()
    directory = get_media_directory(media.key)
    directory.mkdir(parents=True)
    (directory / CONTENT_FILE_NAME).write_bytes(content)
    return media


def upload_file(client, content, kind, *, part_file_name="upload", **fields):
    file = (BytesIO(content), part_file_name)
    return client.post("/media", data={"file": file, "kind": kind, **fields})


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (400, 300), "teal")).save(
        output, image_format, **options
    )
    return output.getvalue()


def encode_with_ffmpeg(output_path, *arguments):
    subprocess.run(
        ["ffmpeg", "-loglevel", "error", *arguments, output_path], check=True
    )
    return output_path.read_bytes()
