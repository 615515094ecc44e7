"""Finding a gentler session for a member who feels tired or sore. Pure functions."""

from collections.abc import Collection
from operator import le, lt

from goodstead.content.models import DisciplineId, Posture
from goodstead.programmes.safety import Member, Video, is_selectable
from goodstead.programmes.videos import VideoIndex

POSTURE_DEMANDS = {Posture.SEATED: 0, Posture.BOTH: 1, Posture.STANDING: 2, None: 2}


def get_demands(video: Video) -> tuple[int, int, int]:
    return video.duration_sec, POSTURE_DEMANDS[video.posture], video.level.rank


def count_gentler_respects(video: Video, original: Video) -> int:
    return sum(map(lt, get_demands(video), get_demands(original)))


def is_gentler(video: Video, original: Video) -> bool:
    """Return whether `video` is gentler in at least one respect, and harder in none."""
    is_no_harder = all(map(le, get_demands(video), get_demands(original)))
    return is_no_harder and count_gentler_respects(video, original) > 0


def is_alternative(
    video: Video, original: Video, member: Member, neighbours: Collection[DisciplineId | None]
) -> bool:
    """Return whether `video` is gentler than `original`, and obeys the hard rules."""
    return (
        video.discipline_id not in neighbours
        and is_selectable(video, member)
        and is_gentler(video, original)
    )


def find_best_alternative(
    original: Video,
    member: Member,
    videos: VideoIndex,
    neighbours: Collection[DisciplineId | None] = (),
) -> Video | None:
    """Return an alternative in the discipline of `original`, or else in any other."""
    for candidates in (videos.by_discipline[original.discipline_id], videos.by_id.values()):
        alternatives = [
            video for video in candidates if is_alternative(video, original, member, neighbours)
        ]
        if alternatives:
            return min(
                alternatives,
                key=lambda video: (
                    -count_gentler_respects(video, original),
                    # The closest to half the length is clearly easier, and still worth starting.
                    abs(video.duration_sec - original.duration_sec / 2),
                    video.title,
                    video.id,
                ),
            )
    return None
