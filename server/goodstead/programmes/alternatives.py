"""Finding a gentler session for a member who feels tired or sore. Pure functions."""

from collections.abc import Collection, Iterable
from operator import le, lt

from goodstead.content.models import DisciplineId, Posture
from goodstead.programmes.safety import Member, Video, is_selectable

POSTURE_DEMANDS = {Posture.SEATED: 0, Posture.BOTH: 1, Posture.STANDING: 2, None: 2}


def get_demands(video: Video) -> tuple[int, int, int]:
    return video.duration_sec, POSTURE_DEMANDS[video.posture], video.level.rank


def count_gentler_respects(video: Video, original: Video) -> int:
    return sum(map(lt, get_demands(video), get_demands(original)))


def is_gentler(video: Video, original: Video) -> bool:
    """Return whether `video` is gentler in at least one respect, and harder in none."""
    is_no_harder = all(map(le, get_demands(video), get_demands(original)))
    return is_no_harder and count_gentler_respects(video, original) > 0


def rank_gentler_videos(
    original: Video,
    member: Member,
    catalogue: Iterable[Video],
    neighbour_disciplines: Collection[DisciplineId | None] = (),
) -> list[Video]:
    """Return the gentler videos that obey the hard rules, best first."""
    videos = [
        video
        for video in catalogue
        if is_selectable(video, member)
        and video.discipline_id not in neighbour_disciplines
        and is_gentler(video, original)
    ]
    return sorted(
        videos,
        key=lambda video: (
            video.discipline_id is not original.discipline_id,
            -count_gentler_respects(video, original),
            # The closest to half the length is clearly easier, and still worth starting.
            abs(video.duration_sec - original.duration_sec / 2),
            video.title,
            video.id,
        ),
    )
