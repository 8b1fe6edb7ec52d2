"""Checks an uploaded image and re-encodes it without its metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError

CONTENT_TYPES = {"JPEG": "image/jpeg", "PNG": "image/png", "WEBP": "image/webp"}
MAX_PIXEL_COUNT = 50_000_000
MAX_STORED_SIZE = (2048, 2048)
ENCODING_QUALITY = 85
# These affect how the image looks. All other metadata, the location included, is dropped.
RETAINED_INFO_KEYS = ("icc_profile", "transparency")

# MAX_PIXEL_COUNT is stricter than Pillow's own limit, which would only add a warning.
Image.MAX_IMAGE_PIXELS = None
# One image at a time, because the largest decodes to 200 MB.
DECODING_EXECUTOR = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True)
class SanitizedImage:
    content_type: str
    content: bytes


async def sanitize_image(content: bytes) -> SanitizedImage:
    try:
        return await asyncio.wrap_future(DECODING_EXECUTOR.submit(reencode_image, content))
    # Pillow raises each of these for corrupt pixels or metadata.
    except (OSError, SyntaxError, ValueError, TypeError, struct.error) as error:
        raise InvalidFieldsError(
            "file: expected a complete JPEG, PNG or WebP image",
            fields={"file": FieldErrorCode.UNREADABLE_IMAGE},
        ) from error


def reencode_image(content: bytes) -> SanitizedImage:
    with Image.open(BytesIO(content), formats=list(CONTENT_TYPES)) as image:
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise InvalidFieldsError(
                f"file: size={image.size} exceeds {MAX_PIXEL_COUNT} pixels",
                fields={"file": FieldErrorCode.TOO_MANY_PIXELS},
            )
        # Pillow reports a phone's JPEG with a second, embedded picture as MPO.
        image_format = image.format if image.format in ("PNG", "WEBP") else "JPEG"
        image.thumbnail(MAX_STORED_SIZE)
        upright_image = ImageOps.exif_transpose(image)

    retained_info = {key: image.info[key] for key in RETAINED_INFO_KEYS if key in image.info}
    upright_image.info.clear()
    output = BytesIO()
    upright_image.save(output, image_format, quality=ENCODING_QUALITY, **retained_info)
    return SanitizedImage(CONTENT_TYPES[image_format], output.getvalue())
