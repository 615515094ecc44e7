"""The export of all of a member's data."""

import uuid
from typing import Any

import orjson
from marshmallow import fields
from sqlalchemy import select

from goodstead.accounts.models import RefreshToken, User
from goodstead.accounts.schemas import ProfileSchema
from goodstead.billing.export import export_billing_data
from goodstead.clock import get_current_time
from goodstead.coaching.export import export_coaching_data
from goodstead.community.export import export_community_data
from goodstead.extensions import db
from goodstead.media.models import MediaAsset
from goodstead.programmes.export import export_programmes_data
from goodstead.progress.export import export_progress_data
from goodstead.schemas import ResponseSchema


class ExportedUserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    created_at = fields.AwareDateTime()
    terms_accepted_at = fields.AwareDateTime()


class ExportedProfileSchema(ProfileSchema):
    health_consent_at = fields.AwareDateTime()
    level_changed_at = fields.AwareDateTime()


class ExportedDeviceSchema(ResponseSchema):
    created_at = fields.AwareDateTime()
    last_used_at = fields.AwareDateTime()


class ExportedPhotoSchema(ResponseSchema):
    key = fields.UUID()
    width = fields.Integer()
    height = fields.Integer()
    created_at = fields.AwareDateTime()


def export_accounts_data(user_id: uuid.UUID) -> dict[str, Any]:
    user = db.session.get_one(User, user_id)
    devices = select(RefreshToken).filter_by(user_id=user_id).order_by(RefreshToken.created_at)
    photos = select(MediaAsset).filter_by(uploader_id=user_id).order_by(MediaAsset.created_at)
    return {
        "account": ExportedUserSchema().dump(user),
        "profile": ExportedProfileSchema().dump(user.profile) if user.profile else None,
        "devices": ExportedDeviceSchema(many=True).dump(db.session.scalars(devices)),
        "photos": ExportedPhotoSchema(many=True).dump(db.session.scalars(photos)),
    }


def export_member_data(user_id: uuid.UUID) -> bytes:
    """Return a JSON object. orjson embeds the parts that PostgreSQL has already serialised."""
    data = {
        "exportedAt": get_current_time().isoformat(),
        **export_accounts_data(user_id),
        **export_billing_data(user_id),
        **export_coaching_data(user_id),
        **export_community_data(user_id),
        **export_programmes_data(user_id),
        **export_progress_data(user_id),
    }
    return orjson.dumps(data)
