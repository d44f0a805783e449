from tests.access.conftest import sandbox  # noqa: F401
