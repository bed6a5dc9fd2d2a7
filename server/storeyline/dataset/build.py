"""Identifies the server's code, which the derived tables and the responses depend on."""

import hashlib
from pathlib import Path

import storeyline


def compute_build_digest(package_directory: Path) -> str:
    """Hash the source files, so that every process of one release computes the same value."""
    digest = hashlib.sha256()
    for path in sorted(package_directory.rglob("*")):
        if path.suffix in (".py", ".csv"):
            digest.update(path.read_bytes())
    return digest.hexdigest()


BUILD_DIGEST = compute_build_digest(Path(storeyline.__file__).parent)
