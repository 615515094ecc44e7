import pytest

from goodstead.clock import get_current_time
from tests.accounts.api_calls import get_error
from tests.client import create_client, run_concurrently
from tests.factories import UserFactory, create_member

PROFILE = {
    "birthYear": 1958,
    "level": "beginner",
    "conditions": ["knee"],
    "goals": ["better-balance"],
    "availableDays": [1, 3, 5],
    "sessionMinutes": 20,
    "timeZone": "Europe/London",
    "healthConsent": True,
}
INVALID_FIELDS = [
    ("level", "expert"),
    ("conditions", ["none", "knee"]),
    ("availableDays", []),
    ("sessionMinutes", 25),
    ("sessionMinutes", 20.5),
    ("timeZone", "Europe/Atlantis"),
    ("textScale", None),
]


@pytest.fixture
def new_member(app):
    return UserFactory()


@pytest.fixture
def client(new_member):
    return create_client(new_member)


def test_profile_is_missing_before_onboarding(client):
    assert get_error(client.get("/profile")) == (404, "profile_missing")


def test_save_records_consent_time_once(new_member, client):
    start_time = get_current_time()
    client.put("/profile", json=PROFILE)
    consent_time = new_member.profile.health_consent_at

    client.put("/profile", json=PROFILE | {"sessionMinutes": 30})

    assert start_time <= consent_time == new_member.profile.health_consent_at


def test_save_sorts_and_deduplicates_days(client):
    response = client.put("/profile", json=PROFILE | {"availableDays": [5, 0, 5]})

    assert response.json["availableDays"] == [0, 5]


def test_concurrent_first_saves_both_succeed(client):
    def save_profile():
        return client.put("/profile", json=PROFILE).status_code

    assert run_concurrently(save_profile, save_profile) == [200, 200]


@pytest.mark.parametrize(("age", "expected_status"), [(17, 422), (18, 200), (110, 200), (111, 422)])
def test_save_accepts_ages_18_to_110(client, age, expected_status):
    response = client.put("/profile", json=PROFILE | {"birthYear": get_current_time().year - age})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("field_name", "value"), [*INVALID_FIELDS, ("healthConsent", False)])
def test_save_names_invalid_field(client, field_name, value):
    response = client.put("/profile", json=PROFILE | {field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


@pytest.mark.parametrize(("field_name", "value"), INVALID_FIELDS)
def test_update_names_invalid_field(member_client, field_name, value):
    response = member_client.patch("/profile", json={field_name: value})

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field_name])


def test_update_changes_only_given_fields(member_client):
    old_profile = member_client.get("/profile").json

    new_profile = member_client.patch("/profile", json={"timeZone": "Asia/Kolkata"}).json

    changed_names = {name for name, value in new_profile.items() if value != old_profile[name]}
    assert changed_names == {"timeZone", "updatedAt"}


def test_update_cannot_create_profile_without_consent(client):
    assert get_error(client.patch("/profile", json={"level": "active"})) == (404, "profile_missing")


@pytest.mark.parametrize(("level", "is_changed"), [("beginner", False), ("active", True)])
def test_update_records_time_of_level_change(member, member_client, level, is_changed):
    old_time = member.profile.level_changed_at

    member_client.patch("/profile", json={"level": level})

    assert (member.profile.level_changed_at > old_time) == is_changed


def test_removing_heart_condition_clears_medical_clearance(app):
    client = create_client(create_member(conditions=["heart"], medical_clearance=True))

    response = client.patch("/profile", json={"conditions": ["knee"]})

    assert response.json["medicalClearance"] is False


def test_staff_have_no_profile(editor_client):
    assert editor_client.put("/profile", json=PROFILE).status_code == 403


def test_staff_can_change_their_name(coach, coach_client):
    coach_client.patch("/account", json={"displayName": " Sam Reid "})

    assert coach.display_name == "Sam Reid"
