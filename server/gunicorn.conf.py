import ctypes
import gc
import os
import platform

M_MMAP_THRESHOLD = -3

wsgi_app = "tenring.app:create_app()"
bind = f"{os.environ.get('BIND_ADDRESS', '0.0.0.0')}:{os.environ.get('PORT', '8000')}"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
worker_connections = 2000
keepalive = 75
# Open WebSockets never finish by themselves; the app reconnects after a restart.
graceful_timeout = 5


def on_starting(_server: object) -> None:
    """By default, glibc keeps the memory of a decoded photo or an export after it is freed."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(M_MMAP_THRESHOLD, 1024 * 1024)


def post_worker_init(_worker: object) -> None:
    """Exempt the imported application from garbage collection, which would pause requests."""
    gc.collect()
    gc.freeze()
    # With the default of 700, a response of 2,000 rows starts dozens of collections.
    gc.set_threshold(20_000, 2, 2)
