"""A sample community feed, with two reported posts for the moderation queue."""

from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select

from dev.seed.samples import SAMPLES_DIRECTORY
from goodstead.accounts.models import Role, User
from goodstead.clock import get_current_time
from goodstead.community.models import Comment, ItemStatus, Like, Post, Report, ReportReason
from goodstead.community.moderation import HIDING_REPORT_COUNT
from goodstead.extensions import db
from goodstead.media.models import MediaKind
from goodstead.media.service import store_file

COMMENT_INTERVAL = timedelta(minutes=17)


class SampleComment(NamedTuple):
    author: str
    text: str


@dataclass(frozen=True)
class SamplePost:
    """Authors and reporters are the first names of sample users."""

    author: str
    age_hours: int
    like_count: int
    text: str
    comments: tuple[SampleComment, ...] = ()
    photo: str | None = None
    reports: tuple[tuple[str, ReportReason], ...] = ()


SAMPLE_POSTS = [
    SamplePost("David", 2, 8, "All the way round the reservoir, and not one stop for my hip.", photo="reservoir.jpg", comments=(
        SampleComment("Sheila", "That’s a fair old distance! How long did it take you?"),
        SampleComment("David", "An hour and ten. In the autumn I only got as far as the first bench."),
        SampleComment("Priya", "Wonderful, David. What a view."),
    )),
    SamplePost("Ray", 3, 0, "Throw away your tablets! My herbal drops cure arthritis in a week. Message me to order.", reports=(
        ("Alan", ReportReason.UNSAFE_ADVICE), ("Joyce", ReportReason.UNSAFE_ADVICE), ("Harjit", ReportReason.ADVERTISING),
    )),
    SamplePost("Sheila", 20, 9, "Reached the top shelf for the teapot this morning without thinking about it. Only noticed when the kettle boiled. Six weeks of shoulder sessions!", comments=(
        SampleComment("Linda", "It’s the little things, isn’t it? Well done you."),
        SampleComment("Margaret", "This has cheered me right up, Sheila."),
    )),
    SamplePost("Linda", 26, 2, "Anyone near Harrogate fancy a Sunday walk? We meet by the bandstand at ten.", reports=(
        ("Alan", ReportReason.PERSONAL_DETAILS),
    )),
    SamplePost("Joyce", 31, 6, "Lentil and carrot soup, my first go with the healthy plate planner. Even my husband had seconds, and he doesn’t hold with lentils.", photo="soup.jpg", comments=(
        SampleComment("Harjit", "Try a little cumin and ginger next time, Joyce. You won’t go back."),
    )),
    SamplePost("Alan", 50, 5, "Missed a whole week with a cold and I’m finding it hard to get going again. How do the rest of you do it?", comments=(
        SampleComment("Joyce", "I tell myself it’s only the warm-up. By the end of that I usually carry on."),
        SampleComment("Margaret", "Shoes on straight after breakfast, before I can argue."),
        SampleComment("Tom", "A week off undoes very little, Alan. Start with ten gentle minutes and see how you feel."),
    )),
    SamplePost("Margaret", 74, 7, "Stood on one leg for the whole time it took to brush my teeth. One hand near the basin, but I didn’t need it!", comments=(
        SampleComment("Priya", "Keeping a hand near the basin is exactly right, Margaret. Lovely progress."),
    )),
    SamplePost("Harjit", 98, 8, "Hello everyone. I’m 72 and haven’t exercised since school. My daughter signed me up. Did the first ten minutes today, from my chair.", comments=(
        SampleComment("David", "Welcome, Harjit. The first one is the hardest."),
        SampleComment("Sheila", "I started in a chair too. You’re in good company."),
    )),
    SamplePost("Linda", 125, 6, "Last spring’s tulips, to cheer us all up. I planted the new bulbs myself this year, which I couldn’t have managed before.", photo="tulips.jpg"),
    SamplePost("Ray", 170, 4, "Tried the Latin dance in the kitchen. The dog left the room, but I haven’t laughed so much in months.", comments=(
        SampleComment("Joyce", "Curtains closed, that’s my advice."),
    )),
    SamplePost("Sheila", 220, 3, "Did the breathing session before bed and slept until six. Has anyone else tried it?"),
]  # fmt: skip


def add_post(sample: SamplePost, users: dict[str, User]) -> Post:
    post = Post(
        author_id=users[sample.author].id,
        text=sample.text,
        created_at=get_current_time() - timedelta(hours=sample.age_hours),
    )
    if sample.reports:
        is_hidden = len(sample.reports) >= HIDING_REPORT_COUNT
        post.status = ItemStatus.HIDDEN if is_hidden else ItemStatus.REPORTED
    if sample.photo:
        with (SAMPLES_DIRECTORY / "photos" / sample.photo).open("rb") as file:
            asset = store_file(MediaKind.IMAGE, file)
        asset.uploader_id = post.author_id
        post.image_key = asset.key
        db.session.add(asset)
        db.session.flush()
    db.session.add(post)
    db.session.flush()
    return post


def add_responses(post: Post, sample: SamplePost, users: dict[str, User]) -> None:
    readers = [user for name, user in users.items() if name != sample.author]
    db.session.add_all(
        Like(post_id=post.id, user_id=reader.id) for reader in readers[: sample.like_count]
    )
    db.session.add_all(
        Comment(
            post_id=post.id,
            author_id=users[comment.author].id,
            text=comment.text,
            created_at=post.created_at + position * COMMENT_INTERVAL,
        )
        for position, comment in enumerate(sample.comments, start=1)
    )
    db.session.add_all(
        Report(post_id=post.id, reporter_id=users[reporter].id, reason=reason)
        for reporter, reason in sample.reports
    )


def seed_feed() -> None:
    statement = select(User).where(User.role != Role.EDITOR).order_by(User.display_name)
    users = {user.display_name.split()[0]: user for user in db.session.scalars(statement)}
    for sample in SAMPLE_POSTS:
        add_responses(add_post(sample, users), sample, users)
