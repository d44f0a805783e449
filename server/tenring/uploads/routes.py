from uuid import UUID

from flask import Response, request, send_file
from flask_login import current_user, login_required
from werkzeug.datastructures import FileStorage

from tenring.core.blueprint import ApiBlueprint
from tenring.core.events import commit_and_publish
from tenring.core.queries import get_entity
from tenring.core.rate_limits import limit_per_user
from tenring.uploads import service
from tenring.uploads.models import Upload
from tenring.uploads.schemas import FileFormSchema, UploadSchema
from tenring.uploads.urls import URL_PERIOD_SECONDS, verify_upload_url

# Anyone can sign up, so these bound one account's disk use. They allow for scanning paper waivers.
MAX_UPLOADS_PER_HOUR = 120
MAX_UPLOADS_PER_DAY = 300

blueprint = ApiBlueprint("uploads", __name__)
blueprints = [blueprint]


@blueprint.route("/uploads", methods=["POST"])
@login_required
@limit_per_user(f"{MAX_UPLOADS_PER_HOUR} per hour; {MAX_UPLOADS_PER_DAY} per day")
@blueprint.arguments(FileFormSchema, location="files", as_kwargs=True)
@blueprint.response(201, UploadSchema)
def create_upload(file: FileStorage) -> Upload:
    """Store a JPEG, PNG or PDF file of at most 20 MB."""
    upload = service.create_upload(current_user.id, file.filename or "", file.read())
    commit_and_publish()
    return upload


@blueprint.browser_route("/uploads/<uuid:upload_id>")
def download_upload(upload_id: UUID) -> Response:
    expires = request.args.get("expires", default=0, type=int)
    verify_upload_url(upload_id, expires, request.args.get("signature", ""))
    upload = get_entity(Upload, upload_id)
    path = service.get_upload_path(upload.id)
    response = send_file(path, mimetype=upload.content_type, download_name=upload.file_name)
    response.headers["Cache-Control"] = f"private, max-age={URL_PERIOD_SECONDS}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
