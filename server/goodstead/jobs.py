"""The Celery application."""

from pathlib import Path
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask

from goodstead.config import Config
from goodstead.transactions import commit_transaction, run_after_commit

TASK_MODULE_PATHS = sorted(Path(__file__).parent.glob("*/tasks.py"))
# Periodic tasks by name, with their intervals in seconds or as crontabs.
TASK_SCHEDULES: dict[str, Any] = {
    "media.delete_unused_media": 3600,
    "media.process_next_asset": 30,
    "goodstead.accounts.tasks.delete_expired_credentials": crontab(minute=40),
    "goodstead.accounts.tasks.purge_deleted_accounts": crontab(minute=10),
    "goodstead.accounts.tasks.send_reset_codes": 10,
    "goodstead.billing.tasks.verify_due_purchases": 60,
    "goodstead.coaching.tasks.send_flag_emails": 10,
    "goodstead.coaching.tasks.send_inactivity_emails": crontab(minute=25),
    "goodstead.coaching.tasks.send_unread_reply_emails": 60,
}


def create_celery(app: Flask, config: Config) -> Celery:
    class TransactionalTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> None:
            with app.app_context():
                self.run(*args, **kwargs)
                commit_transaction()

    celery: Celery = Celery(app.name, task_cls=TransactionalTask)
    celery.conf.update(
        broker_url=config.redis_url,
        broker_transport_options={
            "global_keyprefix": f"{config.redis_namespace}:",
            # A request must not wait for an unreachable broker.
            "max_retries": 0,
            "socket_connect_timeout": 1,
            "socket_timeout": 2,
        },
        imports=[f"goodstead.{path.parent.name}.tasks" for path in TASK_MODULE_PATHS],
        task_routes={"media.process_next_asset": {"queue": "media"}},
        task_publish_retry=False,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        broker_connection_max_retries=None,
        beat_schedule={
            name: {"task": name, "schedule": schedule} for name, schedule in TASK_SCHEDULES.items()
        },
    )
    celery.set_default()
    return celery


def enqueue_after_commit(task: "Task[..., None]") -> None:
    """Run a periodic `task` early if the transaction commits. Its schedule covers an outage."""
    run_after_commit(task.delay)
