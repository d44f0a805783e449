import logging
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

LOG_FORMAT = "%(asctime)s %(levelname)s request_id=%(request_id)s %(message)s"

logger = logging.getLogger("tenring")


def init_request_logging(app: Flask) -> None:
    handler = logging.StreamHandler()
    handler.addFilter(_add_request_id)
    handler.setFormatter(logging.Formatter(LOG_FORMAT))
    logger.handlers = [handler]
    logger.setLevel(logging.INFO)
    app.before_request(_start_request)
    app.after_request(_log_request)


def _add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = g.get("request_id", "-") if has_request_context() else "-"
    return True


def _start_request() -> None:
    g.request_id = uuid4().hex
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    # The URL can hold a token, so the log has its rule only.
    logger.info(
        "%s %s %d %.1fms", request.method, request.url_rule, response.status_code, duration_ms
    )
    response.headers["X-Request-Id"] = g.request_id
    return response
