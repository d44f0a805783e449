from datetime import date

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tenring.auth.passwords import hash_password, verify_password
from tenring.core.errors import ConflictError, UnauthorizedError
from tenring.core.i18n import Locale
from tenring.extensions import db
from tenring.users.age import require_account_age
from tenring.users.models import User


def create_account(
    name: str, email: str, password: str | None, date_of_birth: date, locale: Locale
) -> User:
    """`password` is None for an account that signs in through the OIDC provider."""
    require_account_age(date_of_birth)
    password_hash = None if password is None else hash_password(password)
    user = User(name=name, date_of_birth=date_of_birth, locale=locale, password_hash=password_hash)
    db.session.add(user)
    assign_email(user, email)
    return user


def add_credentials(user: User, email: str, password: str) -> None:
    user.password_hash = hash_password(password)
    assign_email(user, email)


def assign_email(user: User, email: str) -> None:
    user.email = email
    try:
        db.session.flush()
    except IntegrityError:
        raise ConflictError(
            "email_taken", "email belongs to another account", {"field": "email"}
        ) from None


def authenticate_user(email: str, password: str) -> User:
    user = db.session.scalar(select(User).where(User.email == email))
    is_password_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_valid:
        raise UnauthorizedError("invalid_credentials", "email and password match no account")
    return user
