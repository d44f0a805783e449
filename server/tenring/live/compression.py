from collections.abc import Iterable
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment


def disable_websocket_compression(application: WSGIApplication) -> WSGIApplication:
    """Hide a client's offer of permessage-deflate, which simple-websocket always accepts.

    Events are about 2 kB, while a compressor takes about 250 kB for each connection.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        environ.pop("HTTP_SEC_WEBSOCKET_EXTENSIONS", None)
        return application(environ, start_response)

    return handle_request
