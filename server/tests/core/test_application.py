import pytest

from tenring.config import ConfigurationError, load_config


def test_load_config_names_missing_variables():
    with pytest.raises(ConfigurationError, match="SECRET_KEY"):
        load_config({"DATABASE_URL": "postgresql:///tenring"})


def test_health_returns_200(client):
    assert client.get("/health").status_code == 200


def test_unknown_route_returns_error_format(client):
    response = client.get("/unknown")

    assert response.json.keys() == {"code", "message", "details"}
    assert response.json["code"] == "not_found"


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["truncated", "binary", "nested", "long_integer"],
)
def test_unreadable_json_returns_400(client, body):
    response = client.post("/auth/refresh", data=body, content_type="application/json")

    assert response.status_code == 400


def test_log_has_request_id_of_response(client, caplog):
    response = client.get("/health")

    assert caplog.records[-1].request_id == response.headers["X-Request-Id"]


def test_log_omits_secrets_of_request(client, caplog):
    client.get("/open/reset/SECRET?signature=SECRET", headers={"Authorization": "Bearer SECRET"})

    assert "/open/" in caplog.text
    assert "SECRET" not in caplog.text


def test_app_link_page_escapes_path(client):
    response = client.get('/open/join/"><script>')

    assert 'href="tenring://join/%22%3E%3Cscript%3E"' in response.text


def test_app_link_page_keeps_query(client):
    response = client.get("/open/tournaments/1?tab=bracket")

    assert 'href="tenring://tournaments/1?tab=bracket"' in response.text
