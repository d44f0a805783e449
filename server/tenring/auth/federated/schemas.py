from marshmallow import fields, validate

from tenring.auth.schemas import NewProfileSchema, SessionSchema
from tenring.core.schemas import BaseSchema, Text


class IdentityProviderSchema(BaseSchema):
    name = fields.String(required=True)
    start_url = fields.String(required=True)
    redirect_url = fields.String(required=True)


class SignInOptionsSchema(BaseSchema):
    provider = fields.Nested(IdentityProviderSchema, required=True, allow_none=True)


class CodeChallengeSchema(BaseSchema):
    code_challenge = fields.String(required=True, validate=validate.Regexp(r"[A-Za-z0-9_-]{43}\Z"))


class SignInCodeSchema(BaseSchema):
    code = Text(required=True)
    # The lengths and characters are those of RFC 7636.
    code_verifier = Text(
        max_length=128, min_length=43, required=True, validate=validate.Regexp("^[A-Za-z0-9._~-]+$")
    )


class CodeExchangeSchema(BaseSchema):
    """`session` is null for a new identity, which must sign up."""

    session = fields.Nested(SessionSchema, required=True, allow_none=True)
    suggested_name = fields.String(required=True)


class FederatedSignUpSchema(SignInCodeSchema, NewProfileSchema):
    pass
