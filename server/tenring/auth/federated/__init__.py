"""Sign-in through an OpenID Connect provider.

1. The app opens `/auth/oidc/start` in the system browser with its PKCE challenge.
2. The provider returns to `/auth/oidc/callback`, which redirects to the app with a single-use code.
3. The app exchanges the code and its PKCE verifier for a session. A new identity first sends a name
   and a birth date with the same code.
"""
