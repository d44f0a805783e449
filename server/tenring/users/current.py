import flask_login

from tenring.users.models import User

# Flask-Login's proxy, typed for views under `login_required`. Store its `id`, not the proxy.
current_user: User = flask_login.current_user
