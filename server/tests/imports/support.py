"""Runs imports and reads back what they stored."""

import io
import time
from collections import Counter
from itertools import count

import openpyxl
from sqlalchemy import select

from storeyline.dataset.models import Dataset
from storeyline.imports.files import InputFile, identify_sources
from storeyline.imports.records import Rental, Sale, load_records
from storeyline.imports.schemas import ImportOptions
from storeyline.imports.service import run_import
from storeyline.projects.models import Project
from tests.support import TIMEOUT_SECONDS


def write_file(path, content):
    path.write_bytes(content.encode() if isinstance(content, str) else content)
    return path


def parse_content(directory, content):
    """Parse a file without storing it."""
    (source,) = identify_sources(InputFile(write_file(directory / "input", content), "input"))
    return source.read_table()


def build_workbook(*sheets):
    workbook = openpyxl.Workbook()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()


def wait_until(get_result):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met in {TIMEOUT_SECONDS} seconds")
        time.sleep(0.05)
    return result


class Importer:
    def __init__(self, session, directory):
        self.session = session
        self._directory = directory
        self._file_numbers = count(1)

    def import_files(self, *contents, **options):
        """Import files named file-1, file-2 and so on, and return the summary."""
        names = [f"file-{next(self._file_numbers)}" for _ in contents]
        files = [
            InputFile(write_file(self._directory / name, content), name)
            for name, content in zip(names, contents, strict=True)
        ]
        return run_import(self.session, files=files, options=ImportOptions(**options))

    def import_file(self, content, **options):
        """Import one file and return its summary."""
        return self.import_files(content, **options).files[0]

    def list_sales(self):
        return load_records(self.session, Sale)

    def list_rentals(self):
        return load_records(self.session, Rental)

    def count_prices(self):
        """Count the stored sales by month number and price."""
        return Counter((sale.month.month, sale.price) for sale in self.list_sales())

    def list_projects(self):
        return self.session.scalars(select(Project).order_by(Project.id)).all()

    def get_project(self, project_id="example-court"):
        return self.session.get_one(Project, project_id)

    def get_dataset(self):
        return self.session.scalar(select(Dataset))


def count_prices(sales):
    """The value that `Importer.count_prices` has when exactly `sales` are stored."""
    return Counter((sale.month, sale.price) for sale in sales)
