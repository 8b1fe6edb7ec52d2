"""Draws the simulator's proof of delivery: a parcel at a door."""

from io import BytesIO

from PIL import Image, ImageDraw


def draw_proof_photo() -> bytes:
    image = Image.new("RGB", (1200, 900), "#efe6d8")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 720, 1200, 900), fill="#cfc3b0")
    canvas.rectangle((330, 90, 730, 720), fill="#4a39d2", outline="#ffffff", width=18)
    canvas.ellipse((650, 400, 684, 434), fill="#ffc85c")
    canvas.rounded_rectangle((680, 560, 960, 790), radius=10, fill="#c8965a")
    canvas.rectangle((798, 560, 842, 650), fill="#ffc85c")
    canvas.rectangle((710, 700, 800, 760), fill="#ffffff")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
