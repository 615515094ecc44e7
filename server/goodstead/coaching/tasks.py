"""Periodic tasks. Each finds its work in PostgreSQL, so a Redis outage only delays an e-mail."""

from celery import shared_task

from goodstead.coaching import email_scheduling
from goodstead.coaching.email_delivery import send_pending_emails
from goodstead.transactions import commit_transaction


@shared_task
def send_flag_emails() -> None:
    email_scheduling.schedule_flag_emails()
    commit_transaction()
    send_pending_emails()


@shared_task
def send_unread_reply_emails() -> None:
    email_scheduling.schedule_unread_reply_emails()
    commit_transaction()
    send_pending_emails()


@shared_task
def send_inactivity_emails() -> None:
    email_scheduling.schedule_inactivity_emails()
    commit_transaction()
    send_pending_emails()
