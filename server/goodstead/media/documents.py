from typing import IO

from pypdf import PdfReader

from goodstead.media.errors import MediaError


def count_pdf_pages(file: IO[bytes]) -> int:
    """Raise MediaError unless `file` is a PDF that opens without a password."""
    try:
        reader = PdfReader(file)
        needs_password = reader.is_encrypted and not reader.decrypt("")
        page_count = 0 if needs_password else len(reader.pages)
    # For malformed input, pypdf raises built-in exception types as well as its own.
    except Exception as error:
        raise MediaError("pdf_invalid", "file is not a readable PDF") from error
    if needs_password:
        raise MediaError("pdf_encrypted", "PDF must open without a password")
    if page_count == 0:
        raise MediaError("pdf_invalid", "PDF has no pages")
    return page_count
