from fastapi import APIRouter, UploadFile

from app.api.dependencies import Context, DetachedOwnerCaller
from app.api.uploads import read_upload
from app.schemas.customer_imports import CustomerImportResult
from app.services.customer_import.importer import import_customer_file, preview_customer_file

router = APIRouter(prefix="/customers/import")


@router.post("/preview")
async def preview_customer_import(
    context: Context, owner: DetachedOwnerCaller, file: UploadFile
) -> CustomerImportResult:
    """Returns what importing a CSV or XLSX file would do, and saves nothing."""
    return await preview_customer_file(context, owner.business_id, await read_upload(file))


@router.post("")
async def import_customers(
    context: Context, owner: DetachedOwnerCaller, file: UploadFile
) -> CustomerImportResult:
    """Saves the valid rows of a CSV or XLSX file. A saved customer is never overwritten."""
    return await import_customer_file(context, owner.business_id, await read_upload(file))
