"""Flask extensions, bound to an application by `create_app`."""

from flask_jwt_extended import JWTManager
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from goodstead.database import Base

db = SQLAlchemy(metadata=Base.metadata)
migrate = Migrate()
jwt = JWTManager()
# While Redis is down, each process counts in memory, and no request fails because of it.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)
socketio = SocketIO()
