from goodstead.api import Blueprint
from goodstead.programmes import models  # noqa: F401

blueprint = Blueprint("programmes", __name__)
