"""Settings that gunicorn loads from its working directory."""

# With a thread per connection, idle WebSockets and slow photo uploads would exhaust the pool.
worker_class = "gevent"

# Longer than the idle timeout of common proxies, so that they never reuse a closing connection.
keepalive = 75
