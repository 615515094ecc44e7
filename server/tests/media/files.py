"""Small generated files, and a helper that uploads them."""

import io
import subprocess
import tempfile
from pathlib import Path

from PIL import Image
from pypdf import PdfWriter

from goodstead.context import get_config

SRT_CAPTIONS = "1\r\n00:00:00,000 --> 00:00:01,500\r\nSit tall, and breathe.\r\n"
VTT_CAPTIONS = "WEBVTT\n\n00:00:00.000 --> 00:00:01.500\nSit tall, and breathe.\n"


def upload_file(client, data, kind=None, file_name="photo.jpg"):
    query = {"kind": kind} if kind else {}
    return client.post("/media", query_string=query, data={"file": (io.BytesIO(data), file_name)})


def list_media_directory():
    return set(get_config().media_directory.iterdir())


def create_image(image_format="JPEG", image=None, **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "red")).save(output, image_format, **options)
    return output.getvalue()


def create_pdf(page_count=1, password=None):
    writer = PdfWriter()
    for _ in range(page_count):
        writer.add_blank_page(595, 842)
    if password:
        writer.encrypt(password)
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def generate_media(arguments, suffix):
    with tempfile.TemporaryDirectory() as directory:
        output_path = Path(directory, f"output{suffix}")
        subprocess.run(["ffmpeg", "-v", "error", *arguments.split(), output_path], check=True)
        return output_path.read_bytes()


def create_video(size="160x90", duration_sec=2, has_audio=True, options=""):
    video_input = f"-f lavfi -i testsrc=size={size}:rate=10:duration={duration_sec}"
    audio_input = f"-f lavfi -i sine=duration={duration_sec}" if has_audio else ""
    return generate_media(f"{video_input} {audio_input} -preset ultrafast {options}", ".mp4")


def create_audio(suffix=".mp3", options=""):
    return generate_media(f"-f lavfi -i sine=duration=2 {options}", suffix)
