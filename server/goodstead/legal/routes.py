"""The public pages that the app and its store listings link to."""

from flask import Blueprint, render_template

from goodstead.accounts.models import DELETION_GRACE_PERIOD
from goodstead.accounts.tokens import REFRESH_TOKEN_LIFETIME
from goodstead.context import get_config

blueprint = Blueprint("legal", __name__, template_folder="templates")


@blueprint.get("/legal/<any(terms, privacy, 'account-deletion', contact):page_name>")
def render_page(page_name: str) -> str:
    config = get_config()
    return render_template(
        f"legal/{page_name}.html",
        operator_name=config.operator_name,
        operator_email=config.operator_email,
        grace_days=DELETION_GRACE_PERIOD.days,
        device_days=REFRESH_TOKEN_LIFETIME.days,
    )
