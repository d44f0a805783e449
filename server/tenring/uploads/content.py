"""Identifies an uploaded file by its content and normalizes photos."""

import io
import math

from PIL import Image, ImageOps

from tenring.core.errors import InvalidInputError
from tenring.core.threads import run_in_thread

PDF_TYPE = "application/pdf"
IMAGE_TYPES = ("image/jpeg", "image/png")
MAX_UPLOAD_MEGABYTES = 20
MAX_IMAGE_MEGAPIXELS = 25
MAX_STORED_PIXELS_PER_SIDE = 2000


def normalize_content(content: bytes) -> tuple[bytes, str]:
    """Return the bytes to store and their content type."""
    if len(content) > MAX_UPLOAD_MEGABYTES * 1024 * 1024:
        raise InvalidInputError(
            "file_too_large",
            f"size_bytes={len(content)} exceeds {MAX_UPLOAD_MEGABYTES} MB",
            {"maxMegabytes": MAX_UPLOAD_MEGABYTES},
        )
    if content.startswith(b"%PDF-"):
        return content, PDF_TYPE
    try:
        image = _open_image(content)
        image_format = "PNG" if image.format == "PNG" else "JPEG"
        return run_in_thread(lambda: _encode_image(image, image_format)), Image.MIME[image_format]
    except Image.DecompressionBombError as error:
        details = {"maxMegapixels": MAX_IMAGE_MEGAPIXELS}
        raise InvalidInputError("image_too_large", str(error), details) from None
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError(
            "unsupported_file", "file is not a valid JPEG, PNG or PDF"
        ) from None


def _open_image(content: bytes) -> Image.Image:
    image = Image.open(io.BytesIO(content), formats=("JPEG", "PNG"))
    # A JPEG decodes at a reduced scale, so the limit applies to the decoded size.
    scale = MAX_STORED_PIXELS_PER_SIDE / max(image.size)
    image.draft("RGB", (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    if image.width * image.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
        raise Image.DecompressionBombError(
            f"size={image.size} exceeds {MAX_IMAGE_MEGAPIXELS} megapixels"
        )
    return image


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    image.thumbnail((MAX_STORED_PIXELS_PER_SIDE, MAX_STORED_PIXELS_PER_SIDE))
    ImageOps.exif_transpose(image, in_place=True)
    mode = "RGBA" if image.has_transparency_data else "RGB"
    # `convert` copies the pixels even when the mode does not change.
    stored_image = image if image.mode == mode else image.convert(mode)
    stored_image.info.clear()
    output = io.BytesIO()
    stored_image.save(output, image_format, quality=85)
    return output.getvalue()
