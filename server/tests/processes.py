"""Real server processes on loopback, for tests that cross a process boundary."""

import os
import socket
import subprocess
import sys
import time
from contextlib import ExitStack, contextmanager

import requests
from sqlalchemy import make_url

from dev.config import SERVER_DIRECTORY

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.1


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def wait_until(condition):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition was false for {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_process(command, **popen_options):
    with subprocess.Popen(command, **popen_options) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_server_module(config, arguments, **popen_options):
    """Run `python -m` with the database and the Redis of `config`."""
    settings = {
        "DATABASE_NAME": make_url(config.database_url).database,
        "REDIS_URL": config.redis_url,
    }
    return run_process(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **settings},
        **popen_options,
    )


@contextmanager
def run_api_process(config):
    """Serve the API and its sockets from a new process group. Yield its leader and the base URL."""
    with ExitStack() as stack:
        with socket.create_server(("127.0.0.1", 0)) as listener:
            url = f"http://127.0.0.1:{listener.getsockname()[1]}"
            arguments = ["gunicorn", "dev.wsgi:app", "--no-control-socket", "--worker-class=gevent"]
            arguments += ["--graceful-timeout=1", f"--bind=fd://{listener.fileno()}"]
            process = stack.enter_context(
                run_server_module(config, arguments, pass_fds=[listener.fileno()], process_group=0)
            )
        # Returns once the server has started.
        requests.get(f"{url}/health/live", timeout=TIMEOUT_SECONDS)
        yield process, url


@contextmanager
def run_api_server(config):
    with run_api_process(config) as (_, url):
        yield url


def run_redis_server(port, data_directory):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(command, cwd=data_directory)
