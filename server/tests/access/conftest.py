import pytest

from tests.access.sandbox import open_sandbox


@pytest.fixture(scope="module")
def sandbox(app):
    with open_sandbox(app) as sandbox:
        yield sandbox
