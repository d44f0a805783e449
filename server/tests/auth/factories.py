from werkzeug.security import generate_password_hash

from tenring.auth.sessions import create_session
from tenring.extensions import db
from tests.support.factories import UserFactory

PASSWORD = "correct horse"
# One iteration keeps the tests fast; verification reads the method from the hash.
PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


class AccountFactory(UserFactory):
    password_hash = PASSWORD_HASH


def start_session(user):
    tokens = create_session(user)
    db.session.commit()
    return tokens


def build_bearer_headers(access_token):
    return {"Authorization": f"Bearer {access_token}"}


def is_token_accepted(client, access_token):
    return client.get("/users/me", headers=build_bearer_headers(access_token)).status_code == 200


def sign_in(client, email, password=PASSWORD, **options):
    return client.post("/auth/login", json={"email": email, "password": password}, **options)


def sign_up(client, **overrides):
    body = {
        "name": "Elena Costa",
        "email": "elena@example.org",
        "password": PASSWORD,
        "dateOfBirth": "1999-04-12",
    }
    return client.post("/auth/signup", json=body | overrides)
