from goodstead.errors import ApiError, InvalidFieldError


class MediaError(InvalidFieldError):
    """A file that cannot be used."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__("file", code, message)


class FileTooLargeError(ApiError):
    def __init__(self, kind: str, max_bytes: int) -> None:
        message = f"{kind} file must be at most {max_bytes} bytes"
        super().__init__(413, f"{kind}_too_large", message, {"file": [message]})


class StorageFullError(ApiError):
    def __init__(self) -> None:
        super().__init__(507, "storage_full", "the media directory's disk is full")
