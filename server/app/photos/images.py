from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from app.core.body_limit import MEBIBYTE
from app.core.errors import InvalidInputError, PayloadTooLargeError

MAX_PHOTO_BYTES = 5 * MEBIBYTE
# A JPEG is decoded at a reduced scale, but a PNG must be held in memory at full size.
MAX_JPEG_PIXELS = 16_000_000
MAX_PNG_PIXELS = 4_000_000
MAX_STORED_SIZE = (1280, 1280)
ACCEPTED_FORMATS = ("JPEG", "PNG")


def sanitize_image(upload: BinaryIO) -> bytes:
    """Return `upload` as an upright JPEG without metadata or trailing data."""
    content = upload.read(MAX_PHOTO_BYTES + 1)
    if len(content) > MAX_PHOTO_BYTES:
        raise PayloadTooLargeError("photoTooLarge", f"file exceeds {MAX_PHOTO_BYTES} bytes", "file")
    try:
        image = _decode_image(content)
    except Image.DecompressionBombError as error:
        detail = f"file exceeds {MAX_JPEG_PIXELS} pixels (JPEG) or {MAX_PNG_PIXELS} pixels (PNG)"
        raise PayloadTooLargeError("photoTooLarge", detail, "file") from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = "file is not a complete JPEG or PNG image"
        raise InvalidInputError("invalidImage", detail, "file") from error
    # Pillow would copy a JPEG comment from `info` to the output.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=85)
    return output.getvalue()


def _decode_image(content: bytes) -> Image.Image:
    # `open` reads only the header, so the pixel limit applies before any allocation.
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        max_pixels = MAX_PNG_PIXELS if image.format == "PNG" else MAX_JPEG_PIXELS
        if image.width * image.height > max_pixels:
            raise Image.DecompressionBombError(image.size)
        image.thumbnail(MAX_STORED_SIZE)
        return ImageOps.exif_transpose(image).convert("RGB")
