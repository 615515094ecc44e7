import dataclasses

import pytest


def test_short_secret_key_is_refused(config):
    with pytest.raises(ValueError, match="SECRET_KEY must have at least 32 characters"):
        dataclasses.replace(config, secret_key="a" * 31)
