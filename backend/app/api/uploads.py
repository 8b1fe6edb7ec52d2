from fastapi import UploadFile

from app.core.error_codes import FieldErrorCode
from app.core.errors import InvalidFieldsError

MAX_UPLOAD_BYTES = 10_000_000


async def read_upload(file: UploadFile) -> bytes:
    content = await file.read(MAX_UPLOAD_BYTES + 1)
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidFieldsError(
            f"file: expected at most {MAX_UPLOAD_BYTES} bytes",
            fields={"file": FieldErrorCode.FILE_TOO_LARGE},
        )
    return content
