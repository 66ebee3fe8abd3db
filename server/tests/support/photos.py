from io import BytesIO
from uuid import uuid4

from PIL import Image


def build_image(image_format="JPEG", size=(40, 30), mode="RGB"):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format)
    return output.getvalue()


def upload_photo(actor, content=None, **fields):
    """Send POST /photos. Keyword arguments use the API's field names."""
    file = ("photo.jpg", build_image() if content is None else content, "image/jpeg")
    return actor.post("/photos", data={"clientId": str(uuid4())} | fields, files={"file": file})
