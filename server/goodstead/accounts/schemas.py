from typing import Any
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate, validates

from goodstead.accounts.models import SESSION_MINUTES, Goal, Role, TextScale
from goodstead.clock import get_current_time
from goodstead.content.models import Condition, Level
from goodstead.schemas import RequestSchema, ResponseSchema, Text

MIN_AGE = 18
MAX_AGE = 110
RESET_CODE_LENGTH = 6
TIME_ZONES = available_timezones()


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, validate=validate.Email(), **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).lower()


class NewPassword(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=8, max_length=128, trim=False, **kwargs)


class CurrentPassword(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim=False, **kwargs)


class DisplayName(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_length=2, max_length=40, **kwargs)


class RegistrationSchema(RequestSchema):
    display_name = DisplayName(required=True)
    email = EmailAddress(required=True)
    password = NewPassword(required=True)
    terms_accepted = fields.Boolean(required=True, validate=validate.Equal(True))


class CredentialsSchema(RequestSchema):
    email = EmailAddress(required=True)
    password = CurrentPassword(required=True)
    cancel_deletion = fields.Boolean()


class ResetCodeRequestSchema(RequestSchema):
    email = EmailAddress(required=True)


class PasswordResetSchema(RequestSchema):
    email = EmailAddress(required=True)
    code = Text(required=True, min_length=RESET_CODE_LENGTH, max_length=RESET_CODE_LENGTH)
    password = NewPassword(required=True)
    cancel_deletion = fields.Boolean()


class PasswordChangeSchema(RequestSchema):
    current_password = CurrentPassword(required=True)
    new_password = NewPassword(required=True)


class AccountChangesSchema(RequestSchema):
    display_name = DisplayName(required=True)


class ProfileFieldsSchema(RequestSchema):
    birth_year = fields.Integer(required=True, strict=True)
    level = fields.Enum(Level, by_value=True, required=True)
    conditions = fields.List(fields.Enum(Condition, by_value=True), required=True)
    goals = fields.List(fields.Enum(Goal, by_value=True), required=True)
    available_days = fields.List(
        fields.Integer(strict=True, validate=validate.Range(0, 6)),
        required=True,
        validate=validate.Length(1, 7),
    )
    session_minutes = fields.Integer(
        required=True, strict=True, validate=validate.OneOf(SESSION_MINUTES)
    )
    text_scale = fields.Enum(TextScale, by_value=True)
    time_zone = fields.String(required=True)
    medical_clearance = fields.Boolean()

    @validates("birth_year")
    def validate_age(self, birth_year: int, **_: Any) -> None:
        age = get_current_time().year - birth_year
        if not MIN_AGE <= age <= MAX_AGE:
            raise ValidationError(f"Age must be between {MIN_AGE} and {MAX_AGE}; got {age}.")

    @validates("conditions")
    def validate_conditions(self, conditions: list[Condition], **_: Any) -> None:
        if Condition.NONE in conditions and len(set(conditions)) > 1:
            raise ValidationError("Must not combine none with another condition.")

    @validates("time_zone")
    def validate_time_zone(self, time_zone: str, **_: Any) -> None:
        if time_zone not in TIME_ZONES:
            raise ValidationError("Must be an IANA time zone name, such as Europe/London.")


class ProfileInputSchema(ProfileFieldsSchema):
    display_name = DisplayName()
    health_consent = fields.Boolean(required=True, validate=validate.Equal(True))


class ProfileChangesSchema(ProfileFieldsSchema):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(partial=True, **kwargs)


class ProfileSchema(ResponseSchema):
    display_name = fields.String()
    birth_year = fields.Integer()
    level = fields.Enum(Level, by_value=True)
    conditions = fields.List(fields.String(validate=validate.OneOf(list(map(str, Condition)))))
    goals = fields.List(fields.String(validate=validate.OneOf(list(map(str, Goal)))))
    available_days = fields.List(fields.Integer())
    session_minutes = fields.Integer(validate=validate.OneOf(SESSION_MINUTES))
    text_scale = fields.Enum(TextScale, by_value=True)
    time_zone = fields.String()
    medical_clearance = fields.Boolean()
    updated_at = fields.AwareDateTime()


class UserSchema(ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    display_name = fields.String()
    role = fields.Enum(Role, by_value=True)
    thread_id = fields.UUID(allow_none=True)
    has_profile = fields.Boolean()


class AuthSessionSchema(ResponseSchema):
    access_token = fields.String(attribute="tokens.access_token")
    refresh_token = fields.String(attribute="tokens.refresh_token")
    user = fields.Nested(UserSchema)
