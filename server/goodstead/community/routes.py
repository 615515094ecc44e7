from goodstead.api import Blueprint

blueprint = Blueprint("community", __name__)
