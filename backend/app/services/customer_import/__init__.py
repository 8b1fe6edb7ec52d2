"""Import of customers from a CSV or XLSX file. See docs/import-export.md.

Nothing is re-exported, so that a worker process imports the parsers without the database layer.
"""
