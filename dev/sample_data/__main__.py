from datetime import UTC, datetime
from pathlib import Path

import typer

from dev.sample_data.files import write_files
from dev.sample_data.records import generate_market


def write_sample_data(output_directory: Path) -> None:
    """Write five years of sample data, ending last month, into OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    write_files(generate_market(today=datetime.now(UTC).date()), output_directory)


typer.run(write_sample_data)
