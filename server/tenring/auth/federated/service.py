import secrets
from dataclasses import asdict, dataclass
from datetime import UTC, date, datetime, timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import select

from tenring.auth.federated.models import FederatedIdentity, SignInCode
from tenring.auth.federated.provider import IdentityClaims
from tenring.auth.service import create_account
from tenring.auth.sessions import SessionTokens, create_session, hash_token
from tenring.core.errors import ConflictError, InvalidInputError, UnauthorizedError
from tenring.core.i18n import Locale
from tenring.extensions import db
from tenring.users.models import User

# Long enough for a new user to enter a name and a birth date.
CODE_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True)
class CodeExchange:
    session: SessionTokens | None
    suggested_name: str


def issue_code(claims: IdentityClaims, code_challenge: str) -> str:
    code = secrets.token_urlsafe(32)
    db.session.add(
        SignInCode(
            code_hash=hash_token(code),
            code_challenge=code_challenge,
            expires_at=datetime.now(UTC) + CODE_LIFETIME,
            **asdict(claims),
        )
    )
    return code


def exchange_code(code: str, code_verifier: str) -> CodeExchange:
    """Sign in a known identity. For a new one, the code stays valid for `sign_up_with_code`."""
    sign_in_code = _lock_code(code, code_verifier)
    user = _find_user(sign_in_code)
    if user is None:
        _require_available_email(sign_in_code)
        return CodeExchange(None, sign_in_code.name)
    db.session.delete(sign_in_code)
    return CodeExchange(create_session(user), sign_in_code.name)


def sign_up_with_code(
    code: str, code_verifier: str, name: str, date_of_birth: date, locale: Locale
) -> SessionTokens:
    sign_in_code = _lock_code(code, code_verifier)
    user = _find_user(sign_in_code)
    if user is None:
        email = _require_available_email(sign_in_code)
        user = create_account(name, email, None, date_of_birth, locale)
        db.session.add(
            FederatedIdentity(
                user_id=user.id, issuer=sign_in_code.issuer, subject=sign_in_code.subject
            )
        )
    db.session.delete(sign_in_code)
    return create_session(user)


def _lock_code(code: str, code_verifier: str) -> SignInCode:
    sign_in_code = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.code_hash == hash_token(code),
            SignInCode.code_challenge == create_s256_code_challenge(code_verifier),
            SignInCode.expires_at > datetime.now(UTC),
        )
        .with_for_update()
    )
    if sign_in_code is None:
        raise UnauthorizedError(
            "invalid_sign_in_code", "code is unknown, used, expired or not bound to codeVerifier"
        )
    return sign_in_code


def _find_user(sign_in_code: SignInCode) -> User | None:
    return db.session.scalar(
        select(User)
        .join(FederatedIdentity)
        .where(
            FederatedIdentity.issuer == sign_in_code.issuer,
            FederatedIdentity.subject == sign_in_code.subject,
        )
    )


def _require_available_email(sign_in_code: SignInCode) -> str:
    """An equal email never links accounts, because nothing proves that one person has both."""
    if sign_in_code.email is None:
        raise InvalidInputError(
            "federated_email_missing", f"issuer={sign_in_code.issuer} gave no verified email"
        )
    if db.session.scalar(select(User.id).where(User.email == sign_in_code.email)):
        raise ConflictError("federated_email_taken", "email claim belongs to another account")
    return sign_in_code.email
