import enum
import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from goodstead.database import Base, CreationTime, UuidPrimaryKey


class MediaKind(enum.StrEnum):
    VIDEO = "video"
    AUDIO = "audio"
    PDF = "pdf"
    IMAGE = "image"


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
    status: Mapped[MediaStatus]
    duration_sec: Mapped[int | None]
    page_count: Mapped[int | None]
    width: Mapped[int | None]
    height: Mapped[int | None]
    created_at: Mapped[CreationTime]
