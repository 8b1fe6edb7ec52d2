"""Import of customers from a CSV or XLSX file. See docs/import-export.md."""

from app.services.customer_import.importer import import_customer_file, preview_customer_file

__all__ = ["import_customer_file", "preview_customer_file"]
