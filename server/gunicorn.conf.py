"""Settings that gunicorn loads from its working directory."""

import gc

# With a thread per connection, idle WebSockets and slow photo uploads would exhaust the pool.
worker_class = "gevent"

# Longer than the idle timeout of common proxies, so that they never reuse a closing connection.
keepalive = 75

# Every instance on a host would share the control socket's default path.
control_socket_disable = True


def post_worker_init(worker: object) -> None:
    """Exclude the loaded modules from garbage collection, which large batches trigger often."""
    gc.freeze()
