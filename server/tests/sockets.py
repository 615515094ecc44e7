"""A real server process, and Socket.IO clients that connect to it over loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from queue import Queue

import socketio
from sqlalchemy import make_url

from dev.config import SERVER_DIRECTORY

EVENT_TIMEOUT_SECONDS = 30


@contextmanager
def run_socket_server(config):
    """Serve `config`'s database and Redis channel from another process, and yield its URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        command = [sys.executable, "-m", "gunicorn", "dev.wsgi:app", "--no-control-socket"]
        command += ["--worker-class=gevent", "--graceful-timeout=1"]
        process = subprocess.Popen(
            [*command, f"--bind=fd://{listener.fileno()}"],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, "DATABASE_NAME": make_url(config.database_url).database},
            pass_fds=[listener.fileno()],
        )
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            process.terminate()
            process.wait()


class SocketClient(socketio.Client):
    """Records the topic of each `changed` event, and "disconnect"."""

    def __init__(self):
        super().__init__(reconnection=False, request_timeout=60, handle_sigint=False)
        self.events = Queue()
        self.on("changed", self.events.put)
        self.on("disconnect", lambda _reason: self.events.put("disconnect"))

    def wait_for_event(self):
        return self.events.get(timeout=EVENT_TIMEOUT_SECONDS)
