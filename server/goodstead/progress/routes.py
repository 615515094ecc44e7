from goodstead.api import Blueprint

blueprint = Blueprint("progress", __name__)
