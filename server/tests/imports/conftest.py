import secrets

import pytest

from tests.imports.support import Importer


@pytest.fixture
def importer(session, tmp_path):
    return Importer(session, tmp_path)


@pytest.fixture
def upload_overrides(tmp_path):
    """Settings that enable the upload endpoints."""
    return {"operator_key": secrets.token_hex(32), "upload_directory": tmp_path / "uploads"}


@pytest.fixture
def operator_headers(upload_overrides):
    return {"X-Operator-Key": upload_overrides["operator_key"]}
