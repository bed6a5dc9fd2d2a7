"""ETag revalidation. A market response depends only on its URL, the data and the code."""

import hashlib
from pathlib import Path
from typing import Annotated

from fastapi import Header, HTTPException, Response, status

import storeyline
from storeyline.dataset.service import CurrentDataset


def compute_build_digest(package_directory: Path) -> str:
    """Hash the source files, so that every process of one release computes the same value."""
    digest = hashlib.sha256()
    for path in sorted(package_directory.rglob("*")):
        if path.suffix in (".py", ".csv"):
            digest.update(path.read_bytes())
    return digest.hexdigest()


BUILD_DIGEST = compute_build_digest(Path(storeyline.__file__).parent)


async def check_etag(
    dataset: CurrentDataset,
    response: Response,
    if_none_match: Annotated[str, Header(include_in_schema=False)] = "",
) -> None:
    """Set the ETag, and answer 304 before the endpoint runs when the client already has it."""
    version = dataset.version if dataset else ""
    digest = hashlib.sha256(f"{BUILD_DIGEST}:{version}".encode()).hexdigest()
    tag = f'"{digest[:24]}"'
    # Weak, because the gzip and identity encodings share it.
    headers = {"ETag": f"W/{tag}", "Cache-Control": "no-cache"}
    if tag in (value.strip().removeprefix("W/") for value in if_none_match.split(",")):
        raise HTTPException(status.HTTP_304_NOT_MODIFIED, headers=headers)
    response.headers.update(headers)
