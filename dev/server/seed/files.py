"""Stores images and PDFs that the seed draws."""

import hashlib
import io
from functools import cache
from pathlib import Path
from uuid import uuid4

from PIL import Image, ImageFont

from tenring.extensions import db
from tenring.uploads.models import Upload
from tenring.uploads.service import get_upload_path
from tenring.users.models import User

FONT_DIRECTORY = Path(__file__).parents[3] / "src/assets/fonts"


@cache
def load_font(size: int, weight: str = "Regular") -> ImageFont.FreeTypeFont:
    """`weight` is Regular, Medium, SemiBold, Bold or ExtraBold."""
    return ImageFont.truetype(FONT_DIRECTORY / f"Outfit-{weight}.ttf", size)


def store_image(owner: User, file_name: str, image: Image.Image) -> Upload:
    """Store `image` in the format of `file_name`'s suffix: .png, .jpg, or .pdf with one page.

    A drawn image needs none of the normalization of a real upload, which would encode it twice.
    """
    image_format = {".png": "PNG", ".jpg": "JPEG", ".pdf": "PDF"}[Path(file_name).suffix]
    output = io.BytesIO()
    image.save(output, image_format, quality=88)
    content = output.getvalue()
    upload = Upload(
        id=uuid4(),
        owner_id=owner.id,
        file_name=file_name,
        content_type=Image.MIME[image_format],
        size_bytes=len(content),
        sha256=hashlib.sha256(content).hexdigest(),
    )
    path = get_upload_path(upload.id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)
    db.session.add(upload)
    return upload
