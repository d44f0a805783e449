from werkzeug import Client, Request, Response

from tenring.live.compression import disable_websocket_compression


@Request.application
def echo_extensions(request):
    return Response(request.headers.get("Sec-WebSocket-Extensions", "none"))


def test_compression_offer_does_not_reach_the_application():
    client = Client(disable_websocket_compression(echo_extensions))

    response = client.get("/live", headers={"Sec-WebSocket-Extensions": "permessage-deflate"})

    assert response.text == "none"
