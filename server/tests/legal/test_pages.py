import dataclasses

import pytest


@pytest.mark.parametrize("page_name", ["terms", "privacy", "account-deletion", "contact"])
def test_page_is_public_and_names_operator(anonymous_client, config, page_name):
    html = anonymous_client.get(f"/legal/{page_name}").text

    assert config.operator_name in html
    assert f'<a href="mailto:{config.operator_email}">' in html


def test_page_escapes_operator_name(app, anonymous_client, config, monkeypatch):
    new_config = dataclasses.replace(config, operator_name="Hale & <Hearty>")
    monkeypatch.setitem(app.extensions, "goodstead.config", new_config)

    assert "Hale &amp; &lt;Hearty&gt;" in anonymous_client.get("/legal/terms").text


def test_layout_template_is_not_a_page(anonymous_client):
    assert anonymous_client.get("/legal/base").status_code == 404
