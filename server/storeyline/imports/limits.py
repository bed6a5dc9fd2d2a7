"""Size limits that the command and the upload share."""

MEGABYTE = 1024 * 1024
MAX_FILE_BYTES = 500 * MEGABYTE
