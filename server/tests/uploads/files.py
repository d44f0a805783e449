import io

from PIL import Image

PDF_CONTENT = b"%PDF-1.4\n%%EOF\n"


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_file(client, user, content, file_name="file"):
    return client.post("/uploads", data={"file": (io.BytesIO(content), file_name)}, user=user)
