import pytest

from tests.faults.stack import Stack


@pytest.fixture(scope="session")
def session_stack(app, tmp_path_factory):
    with app.app_context():
        stack = Stack(app, tmp_path_factory.mktemp("stack"))
    stack.smtp.start()
    yield stack
    for service in stack.services:
        service.kill_process()
    stack.smtp.stop()


@pytest.fixture
def stack(session_stack, database):
    """The stack with every service running. Only those that a test stopped are started again."""
    for service in session_stack.services:
        service.start_process()
    session_stack.mail.is_refusing = False
    return session_stack
