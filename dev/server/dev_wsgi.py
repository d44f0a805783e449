"""The production application plus the CORS headers that the browser preview needs."""

from flask_cors import CORS

from tenring.app import create_app

app = create_app()
CORS(app, origins=[r"http://localhost:\d+$"], expose_headers=["Date"], max_age=3600)
