"""Decoding an uploaded image into upright sRGB pixels without metadata."""

import io
from typing import IO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from goodstead.media.errors import MediaError

INPUT_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP")
MAX_PIXEL_COUNT = 100_000_000
MAX_SIDE_PIXELS = 1600
OUTPUT_QUALITY = 85

register_heif_opener()
# Pillow's own limit is lower than MAX_PIXEL_COUNT, which load_image checks before it decodes.
Image.MAX_IMAGE_PIXELS = None


def convert_to_srgb(image: Image.Image, icc_profile: bytes) -> Image.Image:
    """Apply the colour profile, such as an iPhone's Display P3, since the output has none."""
    try:
        source_profile = ImageCms.ImageCmsProfile(io.BytesIO(icc_profile))
        srgb_profile = ImageCms.createProfile("sRGB")
        return ImageCms.profileToProfile(image, source_profile, srgb_profile) or image
    except (OSError, ImageCms.PyCMSError):
        # The profile is damaged, or describes the greyscale or CMYK source of these RGB pixels.
        return image


def normalise_image(source: Image.Image) -> Image.Image:
    max_size = (MAX_SIDE_PIXELS, MAX_SIDE_PIXELS)
    source.draft("RGB", max_size)
    ImageOps.exif_transpose(source, in_place=True)
    # convert() clips 16-bit greyscale values instead of scaling them.
    image = source.point(lambda value: value / 256) if source.mode == "I;16" else source
    image = image.convert("RGBA")
    image.thumbnail(max_size)
    # A new image has no metadata, and its white background replaces transparency.
    output = Image.new("RGB", image.size, "white")
    output.paste(image, mask=image)
    icc_profile = source.info.get("icc_profile")
    return convert_to_srgb(output, icc_profile) if icc_profile else output


def load_image(file: IO[bytes]) -> Image.Image:
    try:
        with Image.open(file, formats=INPUT_FORMATS) as source:
            if source.width * source.height > MAX_PIXEL_COUNT:
                message = f"image must have at most {MAX_PIXEL_COUNT} pixels; got {source.size}"
                raise MediaError("image_too_many_pixels", message)
            return normalise_image(source)
    except UnidentifiedImageError as error:
        message = "file must be a JPEG, PNG, HEIC or WebP image"
        raise MediaError("image_unsupported", message) from error
    # The types that Pillow's and libheif's decoders raise for invalid data.
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        raise MediaError("image_corrupt", "image is truncated or corrupt") from error


def encode_image(image: Image.Image, image_format: str) -> bytes:
    output = io.BytesIO()
    image.save(output, image_format, quality=OUTPUT_QUALITY, icc_profile=None)
    return output.getvalue()
