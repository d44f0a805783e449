from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from flask.testing import FlaskClient

from tenring.auth.sessions import create_session
from tenring.extensions import db, socketio
from tests.support.database import record_statements


def issue_access_token(user):
    access_token = create_session(user).access_token
    db.session.commit()
    return access_token


def build_auth_headers(user):
    return {"Authorization": f"Bearer {issue_access_token(user)}"}


class ApiClient(FlaskClient):
    """A test client whose requests take `user=` and run in their own database session."""

    def open(self, *args, user=None, **kwargs):
        if user:
            kwargs["headers"] = {**build_auth_headers(user), **kwargs.get("headers", {})}
        db.session.commit()
        with self.application.app_context():
            response = super().open(*args, **kwargs)
        db.session.expire_all()
        return response

    def post_concurrently(self, requests):
        """Send `(path, body, user)` requests at the same instant and return their responses."""
        barrier = Barrier(len(requests))
        signed_requests = [(path, body, build_auth_headers(user)) for path, body, user in requests]

        def send_request(path, body, headers):
            client = FlaskClient(self.application, self.application.response_class)
            barrier.wait()
            return client.post(path, json=body, headers=headers)

        with ThreadPoolExecutor(len(requests)) as executor:
            futures = [executor.submit(send_request, *request) for request in signed_requests]
        db.session.expire_all()
        return [future.result() for future in futures]

    def count_statements(self, path, user):
        """Return the number of SQL statements that a successful GET of `path` executes."""
        headers = build_auth_headers(user)
        with record_statements() as statements:
            response = self.get(path, headers=headers)
        assert response.status_code == 200
        return len(statements)

    def connect_socket(self, user):
        return socketio.test_client(self.application, auth={"token": issue_access_token(user)})
