from goodstead.api import Blueprint

blueprint = Blueprint("coaching", __name__)
