"""Generates seeded, fictional market data in the file formats that the import reads."""
