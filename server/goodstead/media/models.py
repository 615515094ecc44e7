import enum
import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, CreationTime, UuidPrimaryKey


class MediaKind(enum.StrEnum):
    VIDEO = "video"
    AUDIO = "audio"
    PDF = "pdf"
    # A photo in a post, which is served only from a signed URL.
    IMAGE = "image"
    # A content item's picture, which is public.
    POSTER = "poster"


class MediaStatus(enum.StrEnum):
    PROCESSING = "processing"
    READY = "ready"
    FAILED = "failed"


class MediaAsset(Base):
    """An uploaded file. Its outputs are in the media directory's subdirectory `key`."""

    __tablename__ = "media_assets"

    key: Mapped[UuidPrimaryKey]
    uploader_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    kind: Mapped[MediaKind]
    status: Mapped[MediaStatus] = mapped_column(index=True)
    # The name of an editor's source file. A photo's name is not stored.
    file_name: Mapped[str | None]
    # Why processing failed: the `code` of a MediaError.
    error_code: Mapped[str | None]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    # A worker extends its lease while it transcodes. After expiry, any worker can claim the asset.
    lease_expires_at: Mapped[datetime | None]
    # When the clean-up task first found no row that references the asset.
    unreferenced_since: Mapped[datetime | None]
    duration_sec: Mapped[int | None]
    page_count: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[CreationTime]
