import pytest

from tenring.config import ConfigurationError, load_config

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///tenring",
    "REDIS_URL": "redis://redis.example.org/0",
    "SECRET_KEY": "secret",
    "PUBLIC_URL": "https://tenring.example.org",
    "UPLOAD_DIRECTORY": "uploads",
}
MAIL_VARIABLES = {"MAIL_SERVER": "smtp.example.org", "MAIL_SENDER": "club@example.org"}


@pytest.mark.parametrize(
    ("variables", "expected_name"),
    [
        ({"SECRET_KEY": ""}, "SECRET_KEY"),
        ({"MAIL_SERVER": "smtp.example.org"}, "MAIL_SENDER"),
        ({**MAIL_VARIABLES, "MAIL_SECURITY": "ssl"}, "MAIL_SECURITY"),
        ({"OIDC_ISSUER": "https://id.example.org"}, "OIDC_CLIENT_ID"),
    ],
)
def test_error_names_missing_or_invalid_variable(variables, expected_name):
    with pytest.raises(ConfigurationError, match=expected_name):
        load_config(ENVIRONMENT | variables)


def test_mail_uses_starttls_by_default():
    config = load_config(ENVIRONMENT | MAIL_VARIABLES)

    assert (config["MAIL_USE_TLS"], config["MAIL_PORT"]) == (True, 587)


def test_rate_limit_counters_depend_on_secret():
    other_config = load_config(ENVIRONMENT | {"SECRET_KEY": "other"})

    assert other_config["RATELIMIT_KEY_PREFIX"] != load_config(ENVIRONMENT)["RATELIMIT_KEY_PREFIX"]
