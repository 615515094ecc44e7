from datetime import timedelta

import pytest

from goodstead.clock import get_current_time
from goodstead.content.models import ContentKind, ContentStatus
from tests.factories import ContentItemFactory, EntitlementFactory, MediaAssetFactory


@pytest.mark.parametrize("kind", ContentKind)
def test_premium_item_is_refused_without_entitlement(member_client, kind):
    item = ContentItemFactory(kind=kind, premium=True)

    response = member_client.get(f"/content/{item.id}")

    assert (response.status_code, response.json["code"]) == (403, "entitlement_required")


def test_premium_item_is_refused_after_entitlement_expires(member, member_client):
    EntitlementFactory(user_id=member.id, expires_at=get_current_time() - timedelta(seconds=1))
    item = ContentItemFactory(premium=True)

    assert member_client.get(f"/content/{item.id}").status_code == 403


def test_subscriber_gets_signed_url_of_premium_video(member, member_client):
    EntitlementFactory(user_id=member.id)
    item = ContentItemFactory(premium=True)

    assert member_client.get(f"/content/{item.id}").json["mediaKey"].endswith("/index.m3u8")


def test_media_version_identifies_current_file(member_client):
    asset = MediaAssetFactory()
    item = ContentItemFactory(premium=False, media_key=asset.key)

    assert member_client.get(f"/content/{item.id}").json["mediaVersion"] == str(asset.key)


def test_catalogue_omits_premium_article_body(member_client):
    ContentItemFactory(kind=ContentKind.ARTICLE, premium=True, media_key=None, body="Paid text")

    assert "Paid text" not in member_client.get("/content").text


def test_draft_is_not_found_for_member(member_client):
    item = ContentItemFactory(status=ContentStatus.DRAFT)

    assert member_client.get(f"/content/{item.id}").status_code == 404
